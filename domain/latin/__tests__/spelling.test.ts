import {
  findForms,
  foldSpelling,
  matchesForm,
  matchesSpelling,
  normalizeLatin,
  parseTags,
  stripMacra,
} from "..";
import { createVerb } from "./lexemes";

test("strips precomposed and combining macra and keeps the case", () => {
  expect(stripMacra("Īdūs ama\u0304re")).toBe("Idus amare");
});

test("normalizes case, spaces and composition and keeps macra", () => {
  expect(normalizeLatin("  AMA\u0304TUS   est ")).toBe("amātus est");
});

test("folds j and v into the lookup key", () => {
  expect(foldSpelling("Juvāre")).toBe("iuuare");
});

test.each([
  ["amare", "amāre"],
  [" AMĀRE ", "amāre"],
  ["ama\u0304re", "amāre"],
  ["veni!", "venī"],
  ["ueni", "venī"],
  ["jam", "iam"],
  ["que", "-que"],
])("accepts %j for %s", (input, spelling) => {
  expect(matchesSpelling(input, spelling)).toBe(true);
});

test.each([
  ["amet", "amat"],
  ["amant", "amat"],
  ["servvs", "servus"],
  ["", "ā"],
])("rejects %j for %s", (input, spelling) => {
  expect(matchesSpelling(input, spelling)).toBe(false);
});

test.each([
  ["laudaverunt", true],
  ["laudavere", true],
  ["laudarunt", true],
  ["laudare", false],
])("matches %s against laudāvērunt: %s", (input, expected) => {
  const [form] = findForms(
    createVerb("laudāre, laudō, laudāvī, laudātum"),
    parseTags("perfect indicative active third plural")
  );

  expect(matchesForm(input, form)).toBe(expected);
});

test.each(["ortus est", "orta est", "est ortum"])(
  "accepts %s when the gender is unstated",
  (input) => {
    const forms = findForms(
      createVerb("orīrī, orior, ortus sum"),
      parseTags("perfect indicative third singular")
    );

    expect(forms.some((form) => matchesForm(input, form))).toBe(true);
  }
);
