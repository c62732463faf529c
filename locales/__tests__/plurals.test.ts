import { I18N_BY_LANGUAGE } from "..";

const { PluralRules } = Intl;

afterEach(() => {
  Object.assign(Intl, { PluralRules });
});

test.each([
  [1, "1 Wort"],
  [2590, "2.590 Wörter"],
])("formats a count of %i without Intl.PluralRules, which Hermes lacks", (count, expected) => {
  Object.assign(Intl, { PluralRules: undefined });

  expect(I18N_BY_LANGUAGE.de.t("words.count", { count })).toBe(expected);
});
