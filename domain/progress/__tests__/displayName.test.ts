import { displayNameSchema } from "..";

test.each([
  [" Leo ", "Leo"],
  ["Ju\u0308rgen", "Jürgen"],
  ["Marcus Tullius Tiro2", "Marcus Tullius Tiro2"],
  ["🐕".repeat(20), "🐕".repeat(20)],
  ["Mia 👩\u200D🎓", "Mia 👩\u200D🎓"],
  ["<b>O'Neil</b>", "<b>O'Neil</b>"],
])("accepts %j as %j", (input, expected) => {
  expect(displayNameSchema.parse(input)).toBe(expected);
});

test.each([
  ["", "tooShort"],
  [" Al  ", "tooShort"],
  ["🐕🐕", "tooShort"],
  ["Marcus Tullius Cicero", "tooLong"],
  ["Li\nvia", "invalidCharacters"],
  ["Li\u0000via", "invalidCharacters"],
  ["Li\u202Evia", "invalidCharacters"],
  ["Livia\uD83D", "invalidCharacters"],
  ["\u200D\u200D\u200D", "invalidCharacters"],
])("rejects %j with %s", (input, expected) => {
  expect(displayNameSchema.safeParse(input).error?.issues[0].message).toBe(expected);
});
