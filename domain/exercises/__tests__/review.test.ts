import { getDayStart, listCards, mergeChanges } from "@/domain/progress";
import { course } from "@/services/course";

import { buildReviewSession, omitOrphanedCards } from "..";
import {
  countSkills,
  createCard,
  createContext,
  createProgressAt,
  NOW,
  SEEDS,
} from "./sessionHelpers";

const wordCards = course.getChapterWords(1).map(({ id }) => createCard(`word:${id}`, "vocab"));
const formCards = [
  "accusative-singular",
  "accusative-plural",
  "genitive-singular",
  "genitive-plural",
  "ablative-plural",
].map((key) => createCard(`form:noun-1:${key}`, "form"));
const unitCards = [1, 2, 3].map((chapterId) => createCard(`unit:${chapterId}.g1`, "syntax"));

function buildReview(cards, seed) {
  return buildReviewSession(createContext(mergeChanges(createProgressAt(8), { cards }), { seed }));
}

function listCardIds({ items }) {
  return items.map(({ card }) => card.id);
}

test("takes due cards only: lapsed ones first, then the most overdue", () => {
  const cards = [
    createCard("word:puella", "vocab"),
    createCard("word:servus", "vocab", { dueAt: getDayStart(NOW, 1) }),
    createCard("word:nauta", "vocab", { dueAt: getDayStart(NOW, -3) }),
    createCard("word:amicus", "vocab", { repetitions: 0, lapses: 1 }),
  ];

  expect(listCardIds(buildReview(cards))).toEqual(["word:amicus", "word:nauta", "word:puella"]);
});

test("keeps the mix when enough cards are due", () => {
  expect(countSkills(buildReview([...wordCards, ...formCards, ...unitCards]))).toEqual([4, 4, 2]);
});

test("fills up from other skills when one has too few due cards", () => {
  expect(countSkills(buildReview([...wordCards, formCards[0]]))).toEqual([9, 1, 0]);
});

test("asks a class card on varying words", () => {
  const wordIds = SEEDS.map((seed) => buildReview([formCards[0]], seed).items[0].wordId);

  expect(new Set(wordIds).size).toBeGreaterThan(5);
});

test("asks a lapsed class card on the word that was missed", () => {
  const card = { ...formCards[0], repetitions: 0, lapses: 1, missedWordId: "nauta" };

  expect(buildReview([card]).items[0].solution.text).toBe("nautam");
});

test("introduces a word that was never asked", () => {
  const cards = [
    createCard("word:puella", "vocab", { repetitions: 0 }),
    createCard("word:servus", "vocab"),
  ];

  expect(buildReview(cards).introductions).toMatchObject([{ word: { id: "puella" } }]);
});

describe.each([
  ["word:removed", "vocab"],
  ["word:rex", "vocab"],
  ["parts:puella", "form"],
  ["form:irregular-removed:genitive-plural", "form"],
  ["form:noun-9:genitive-plural", "form"],
  ["form:noun-1:instrumental-plural", "form"],
  ["form:noun-1:", "form"],
  ["unit:1.g9", "syntax"],
  ["unit:8.g1", "syntax"],
  ["idiom:1", "vocab"],
])("the orphaned card %s", (id, skill) => {
  const cards = [createCard(id, skill), createCard("word:puella", "vocab")];

  test("is skipped by a review", () => {
    expect(listCardIds(buildReview(cards))).toEqual(["word:puella"]);
  });

  test("is omitted from the due cards", () => {
    const progress = mergeChanges(createProgressAt(8), { cards });

    expect(listCards(omitOrphanedCards(course, progress, NOW))).toEqual([cards[1]]);
  });
});

test("omitOrphanedCards checks only the cards of the next review", () => {
  const cards = course.getReachedWords(7).map(({ id }) => createCard(`word:${id}`, "vocab"));
  const findWord = jest.fn(course.findWord);

  omitOrphanedCards({ ...course, findWord }, mergeChanges(createProgressAt(8), { cards }), NOW);

  expect(findWord).toHaveBeenCalledTimes(10);
});
