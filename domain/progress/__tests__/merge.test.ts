import { getRewards } from "@/domain/rewards";

import {
  combineChanges,
  createChanges,
  findCard,
  isChapterMastered,
  listCards,
  listLogs,
  mergeChanges,
  mergeProgress,
} from "..";
import {
  buildCard,
  buildChapterProgress,
  buildCourse,
  buildLog,
  buildProgress,
  buildPurchase,
  parseTime,
} from "./builders";

describe("mergeChanges", () => {
  test.each([
    ["the newer updatedAt", { updatedAt: 200, writeId: "a" }, { updatedAt: 100, writeId: "b" }],
    [
      "the greater writeId on a tie",
      { updatedAt: 100, writeId: "b" },
      { updatedAt: 100, writeId: "a" },
    ],
    [
      "an answer over a generated card",
      { updatedAt: 1, writeId: "a" },
      { updatedAt: 0, writeId: "z" },
    ],
  ])("keeps %s in either order", (_, winningStamp, losingStamp) => {
    const winner = buildCard(winningStamp);
    const loser = buildCard(losingStamp);

    expect(listCards(buildProgress({ cards: [winner, loser] }))).toEqual([winner]);
    expect(listCards(buildProgress({ cards: [loser, winner] }))).toEqual([winner]);
  });

  test("adopts the server's clamped updatedAt for the same write", () => {
    const progress = buildProgress({ cards: [buildCard({ updatedAt: 9_000, writeId: "a" })] });

    const merged = mergeChanges(progress, { cards: [buildCard({ updatedAt: 500, writeId: "a" })] });

    expect(listCards(merged)[0].updatedAt).toBe(500);
  });

  test("keeps one card when its target moves to another chapter", () => {
    const movedCard = buildCard({ chapterId: 2, updatedAt: 200, writeId: "b" });

    const progress = buildProgress({ cards: [buildCard({ chapterId: 1 }), movedCard] });

    expect(listCards(progress)).toEqual([movedCard]);
    expect(findCard(progress, { id: "amare", chapterId: 2 })).toBe(movedCard);
  });

  test("resolves each setting separately", () => {
    const progress = buildProgress({
      settings: [
        { key: "sound", value: false, updatedAt: 300, writeId: "a" },
        { key: "dailyGoalXp", value: 10, updatedAt: 100, writeId: "b" },
      ],
    });

    const { settings } = mergeChanges(progress, {
      settings: [
        { key: "sound", value: true, updatedAt: 200, writeId: "c" },
        { key: "dailyGoalXp", value: 30, updatedAt: 200, writeId: "c" },
      ],
    });

    expect([settings.sound.value, settings.dailyGoalXp.value]).toEqual([false, 30]);
  });

  test("merges target scores by maximum", () => {
    const progress = buildProgress({
      chapters: [
        buildChapterProgress({ targetScores: { a: 2, b: 1 } }),
        buildChapterProgress({ targetScores: { a: 1, b: 2, c: 1 } }),
      ],
    });

    expect(progress.chapters[1].targetScores).toEqual({ a: 2, b: 2, c: 1 });
  });

  test.each(["testPassed", "bossPassed", "grammarSeen", "mastered"] as const)(
    "merges %s by OR",
    (flag) => {
      const older = buildChapterProgress({ [flag]: true, updatedAt: 100 });
      const newer = buildChapterProgress({ updatedAt: 200 });

      expect(buildProgress({ chapters: [older, newer] }).chapters[1][flag]).toBe(true);
      expect(buildProgress({ chapters: [newer, older] }).chapters[1][flag]).toBe(true);
    }
  );

  test("keeps one log and one purchase per id", () => {
    const changes = createChanges({
      logs: [buildLog("2027-03-01 10:00")],
      purchases: [buildPurchase("2027-03-01 11:00")],
    });

    const progress = mergeChanges(buildProgress(combineChanges(changes, changes)), changes);

    expect([listLogs(progress).length, progress.purchases.length]).toEqual([1, 1]);
  });

  test("keeps the last 50 answers", () => {
    const progress = buildProgress({ answers: Array(50).fill({ skill: "vocab", correct: true }) });

    const { recentAnswers } = mergeChanges(progress, {
      answers: [{ skill: "form", correct: false }],
    });

    expect(recentAnswers).toHaveLength(50);
    expect(recentAnswers[49]).toEqual({ skill: "form", correct: false });
  });

  test("leaves its input unchanged", () => {
    const progress = buildProgress({ cards: [buildCard()] });

    mergeChanges(progress, { cards: [buildCard({ lapses: 1, updatedAt: 200, writeId: "b" })] });

    expect(progress.cardsByChapter[1].amare.lapses).toBe(0);
  });

  test("copies only the changed card group", () => {
    const progress = buildProgress({
      cards: [buildCard(), buildCard({ id: "rosa", chapterId: 2 })],
      logs: [buildLog("2027-03-01 10:00")],
    });

    const merged = mergeChanges(progress, {
      cards: [buildCard({ lapses: 1, updatedAt: 200, writeId: "b" })],
    });

    expect(merged.cardsByChapter[2]).toBe(progress.cardsByChapter[2]);
    expect(merged.logsByMonth).toBe(progress.logsByMonth);
  });

  test.each(["ABA", "ABB", "AAB", "BAA", "BAB", "BBA"])(
    "adds up two offline devices in request order %s",
    (order) => {
      const requests: Record<string, ReturnType<typeof createChanges>> = {
        A: createChanges({
          logs: [buildLog("2027-03-02 10:00"), buildLog("2027-03-02 10:05")],
          chapters: [
            buildChapterProgress({
              chapterId: 3,
              targetScores: { word: 2, form: 2, sentence: 1 },
              mastered: true,
            }),
          ],
        }),
        B: createChanges({
          logs: [buildLog("2027-03-02 18:00")],
          chapters: [
            buildChapterProgress({ chapterId: 3, targetScores: { word: 1 }, updatedAt: 900 }),
          ],
        }),
      };
      const initial = buildProgress({ logs: [buildLog("2027-03-01 10:00", { xp: 100 })] });

      const progress = order
        .split("")
        .reduce((merged, device) => mergeChanges(merged, requests[device]), initial);

      expect(getRewards(progress, parseTime("2027-03-02 20:00")).totalXp).toBe(130);
      expect(isChapterMastered(progress, buildCourse()[2])).toBe(true);
    }
  );
});

describe("mergeProgress", () => {
  test("keeps the records of both sides and the local answers", () => {
    const local = buildProgress({
      cards: [buildCard()],
      answers: [{ skill: "form", correct: true }],
    });
    const cloud = buildProgress({ cards: [buildCard({ id: "rosa" })] });

    const merged = mergeProgress(local, cloud);

    expect(listCards(merged).map((card) => card.id)).toEqual(["amare", "rosa"]);
    expect(merged.recentAnswers).toEqual([{ skill: "form", correct: true }]);
  });

  test("prefers an edited setting to a default", () => {
    const edited = buildProgress({
      settings: [{ key: "language", value: "de", updatedAt: 1, writeId: "a" }],
    });

    expect(mergeProgress(edited, buildProgress()).settings.language.value).toBe("de");
    expect(mergeProgress(buildProgress(), edited).settings.language.value).toBe("de");
  });
});
