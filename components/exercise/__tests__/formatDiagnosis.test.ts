import { I18N_BY_LANGUAGE } from "@/locales";

import { formatDiagnosis } from "../formatDiagnosis";

const { de, en } = I18N_BY_LANGUAGE;

test("names the given and the expected case", () => {
  const diagnosis = {
    kind: "otherForm",
    given: "amīcōs",
    givenTags: ["accusative", "plural"],
    expected: { stem: "amīc", ending: "īs" },
    expectedTags: ["ablative", "plural"],
  };

  expect(formatDiagnosis(diagnosis, en)).toBe(
    "*amīcōs* is a real form, but it is **accusative plural**. We need **ablative plural**. Here the ending is **-īs**."
  );
});

test("names both declensions in German school terms", () => {
  const diagnosis = {
    kind: "foreignEnding",
    givenEnding: "ōrum",
    givenClass: "noun-2-us",
    expected: { stem: "rēg", ending: "um" },
    expectedClass: "noun-3",
  };

  expect(formatDiagnosis(diagnosis, de)).toBe(
    "**-ōrum** gehört zur o-Deklination, dieses Wort aber zur 3. Deklination. Die Endung lautet hier **-um**."
  );
});

test("names no declension when both classes belong to the same one", () => {
  const diagnosis = {
    kind: "foreignEnding",
    givenEnding: "um",
    givenClass: "noun-3",
    expected: { stem: "urb", ending: "ium" },
    expectedClass: "noun-3-mixed",
  };

  expect(formatDiagnosis(diagnosis, en)).toBe(
    "Other words take **-um**, but this one doesn’t. Here the ending is **-ium**."
  );
});

test("contrasts the positive with the comparative", () => {
  const diagnosis = {
    kind: "otherForm",
    given: "viridēs",
    givenTags: ["accusative", "plural", "masculine"],
    expected: { stem: "virid", ending: "iōrēs" },
    expectedTags: ["comparative", "accusative", "plural", "masculine"],
  };

  expect(formatDiagnosis(diagnosis, de)).toBe(
    "*viridēs* gibt es, aber das ist **Positiv**. Wir brauchen **Komparativ**. Die Endung lautet hier **-iōrēs**."
  );
});

test("names no ending for a compound form", () => {
  const diagnosis = {
    kind: "otherForm",
    given: "vīcistī",
    givenTags: ["perfect", "active", "second", "singular"],
    expected: { stem: "vict", ending: "us es" },
    expectedTags: ["perfect", "passive", "second", "singular"],
  };

  expect(formatDiagnosis(diagnosis, en)).toBe(
    "*vīcistī* is a real form, but it is **active**. We need **passive**."
  );
});
