import { findStressIndex, splitSyllables } from "../syllables";

test.each([
  ["puella", ["pu", "el", "la"]],
  ["proelium", ["proe", "li", "um"]],
  ["poēta", ["po", "ē", "ta"]],
  ["tenebrae", ["te", "ne", "brae"]],
  ["aliquis", ["a", "li", "quis"]],
  ["philosophus", ["phi", "lo", "so", "phus"]],
  ["complexus", ["com", "plex", "us"]],
  ["urbs", ["urbs"]],
])("splits %s into %j", (word, expected) => {
  expect(splitSyllables(word)).toEqual(expected);
});

test.each([
  ["the first of two syllables", ["a", "mō"], 0],
  ["a penult with a long vowel", ["a", "mī", "cus"], 1],
  ["a penult with a diphthong", ["a", "moe", "nus"], 1],
  ["a closed penult", ["ma", "gis", "ter"], 1],
  ["the antepenult before a light penult", ["fa", "mi", "li", "a"], 1],
  ["a final syllable that lost its -e", ["il", "līc"], 1],
])("stresses %s", (_description, syllables, expected) => {
  expect(findStressIndex(syllables)).toBe(expected);
});
