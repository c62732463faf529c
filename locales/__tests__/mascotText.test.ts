import { SITUATIONS } from "@/domain/mascot";

import { I18N_BY_LANGUAGE } from "..";
import { listReminderMessages, translateMascotMessage } from "../mascotText";

const values = {
  name: "Flavia",
  xp: 10,
  days: 6,
  count: 2,
  chapterId: 9,
  setNumber: 2,
  correct: 7,
  total: 10,
  skill: "form",
  rank: "tiro",
};

describe.each(["de", "en"])("the %s catalogue", (language) => {
  const { t } = I18N_BY_LANGUAGE[language];

  test.each(Object.entries(SITUATIONS))(
    "has every variant of %s",
    (situation, { variantCount }) => {
      const texts = Array.from({ length: variantCount }, (_, variant) =>
        Object.values(translateMascotMessage(t, { situation, variant, values })).join(" ")
      );

      expect(t(`mascot.messages.${situation}`, { returnObjects: true })).toHaveLength(variantCount);
      expect(texts.join("\n")).not.toMatch(/mascot\.|common\.|\{\{|\$t/);
    }
  );
});

test.each([
  ["reviewsDue", { count: 1 }, "One review is due. Let’s fetch it."],
  ["newRank", { rank: "tiro" }, "Your new rank is Tīrō. I’ve dressed for it."],
  ["bossLost", { skill: "form" }, "Don’t lose heart. Let’s practise the forms and come back."],
])("interpolates the values of %s", (situation, messageValues, expected) => {
  expect(
    translateMascotMessage(I18N_BY_LANGUAGE.en.t, { situation, variant: 0, values: messageValues })
      .body
  ).toBe(expected);
});

test.each(["O'Neil & <Co>", "$t(common.back)", "{{name}}"])("keeps the name %s as text", (name) => {
  const text = translateMascotMessage(I18N_BY_LANGUAGE.en.t, {
    situation: "nameGreeting",
    variant: 0,
    values: { name },
  });

  expect(text.headline).toBe(`Salvē, ${name}!`);
});

test("has a different reminder for each day of the week", () => {
  expect(new Set(listReminderMessages(I18N_BY_LANGUAGE.de.t).map(({ body }) => body)).size).toBe(7);
});
