import { foldUmlauts, type MeaningVariant } from "../meanings";
import { getCommonEdges, getDifferingPart } from "./textDifference";

const MIN_TYPO_WORD_LENGTH = 6;
const UMLAUTS = "äöü";
const BASE_VOWELS = "aou";

/** Returns the index of the word with one added, missing, wrong or transposed letter, or -1. */
function findTypoWordIndex(given: string, expected: string): number {
  const edges = getCommonEdges(given, expected);
  const givenPart = getDifferingPart(given, edges);
  const expectedPart = getDifferingPart(expected, edges);
  const isSingleEdit = Math.max(givenPart.length, expectedPart.length) === 1;
  const isTransposition = givenPart.length === 2 && givenPart[1] + givenPart[0] === expectedPart;
  if (!isSingleEdit && !isTransposition) {
    return -1;
  }
  return expected.slice(0, edges.prefixLength).split(" ").length - 1;
}

function isMissingUmlaut(given: MeaningVariant, { text }: MeaningVariant): boolean {
  return text.split("").some((letter, index) => {
    const vowel = BASE_VOWELS.charAt(UMLAUTS.indexOf(letter));
    return (
      vowel !== "" &&
      foldUmlauts(text.slice(0, index) + vowel + text.slice(index + 1)) === given.key
    );
  });
}

/** True for one typo in a word of six letters or more, other than a missing umlaut. */
export function isTolerableTypo(given: MeaningVariant, expected: MeaningVariant): boolean {
  const wordIndex = Math.max(
    findTypoWordIndex(given.text, expected.text),
    findTypoWordIndex(given.key, expected.key)
  );
  return (
    wordIndex >= 0 &&
    expected.text.split(" ")[wordIndex].length >= MIN_TYPO_WORD_LENGTH &&
    !isMissingUmlaut(given, expected)
  );
}
