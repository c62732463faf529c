import { markSemivowels } from "../semivowels";

test.each([
  ["iam", "jam"],
  ["maior", "majjor"],
  ["cuius", "cujjus"],
  ["vīvere", "wīwere"],
  ["lingua", "lingwa"],
  ["persuādēre", "perswādēre"],
  ["suāvis", "swāwis"],
  ["cōnsuētūdō", "cōnswētūdō"],
  ["adiuvāre", "adjuwāre"],
  ["coniūnx", "conjūnx"],
  ["iniūria", "injūria"],
  ["sēiungere", "sējungere"],
  ["abicere", "abjicere"],
  ["ēicere", "ējicere"],
  ["reicere", "rejjicere"],
])("marks the semivowels of %s as %s", (word, expected) => {
  expect(markSemivowels(word)).toBe(expected);
});

test.each(["etiam", "quia", "abiēs", "perīculum", "interior", "suus", "suās", "angulus"])(
  "keeps the vowels of %s",
  (word) => {
    expect(markSemivowels(word)).toBe(word);
  }
);
