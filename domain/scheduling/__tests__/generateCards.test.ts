import { type ReviewCard, toLocalDate } from "@/domain/progress";
import {
  buildCard,
  buildCards,
  buildProgress,
  parseTime,
} from "@/domain/progress/__tests__/builders";

import { generateCards } from "..";

const context = { now: parseTime("2027-03-01 15:00"), writeId: "b" };

function countByDueDate(cards: readonly ReviewCard[]) {
  const counts: Record<string, number> = {};
  for (const date of cards.map((card) => toLocalDate(card.dueAt))) {
    counts[date] = (counts[date] ?? 0) + 1;
  }
  return counts;
}

test("spreads cards at 10 a day from tomorrow", () => {
  const { cards } = generateCards(buildProgress(), buildCards(23), "mastery", context);

  expect(countByDueDate(cards)).toEqual({ "2027-03-02": 10, "2027-03-03": 10, "2027-03-04": 3 });
});

test("counts the generated cards of earlier chapters against the daily limit", () => {
  const progress = buildProgress(
    generateCards(buildProgress(), buildCards(13), "chapterTest", context)
  );

  const { cards } = generateCards(
    progress,
    buildCards(9, { chapterId: 2 }, "next"),
    "chapterTest",
    context
  );

  expect(countByDueDate(cards)).toEqual({ "2027-03-17": 7, "2027-03-18": 2 });
});

test("does not count answered cards against the daily limit", () => {
  const progress = buildProgress({
    cards: buildCards(10, { dueAt: parseTime("2027-03-02 00:00") }),
  });

  const { cards } = generateCards(progress, [buildCard()], "mastery", context);

  expect(countByDueDate(cards)).toEqual({ "2027-03-02": 1 });
});

test("starts at 2 repetitions and 15 days with the oldest updatedAt after a chapter test", () => {
  const { cards } = generateCards(buildProgress(), [buildCard()], "chapterTest", context);

  expect(cards).toMatchObject([
    { repetitions: 2, intervalDays: 15, dueAt: parseTime("2027-03-16 00:00"), updatedAt: 0 },
  ]);
});

test("skips duplicate targets and targets that have a card", () => {
  const progress = buildProgress({ cards: [buildCard({ id: "amare" })] });
  const targets = ["amare", "rosa", "rosa"].map((id) => buildCard({ id }));

  expect(generateCards(progress, targets, "mastery", context).cards).toMatchObject([
    { id: "rosa" },
  ]);
});
