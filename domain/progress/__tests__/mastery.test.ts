import {
  confirmMastery,
  findWeakestSet,
  getChapterMasteryPct,
  getChapterState,
  getHighestOpenChapterId,
  getSetMasteryPct,
  getTargetScore,
  markGrammarSeen,
  mergeChanges,
  recordBossResult,
  recordChapterTestResult,
  scoreTarget,
} from "..";
import type { LearnerProgress, TargetScore } from "..";
import { buildChapterProgress, buildCourse, buildProgress, buildSet, parseTime } from "./builders";

const now = parseTime("2027-03-01 10:00");
const course = buildCourse();

function listChapterStates(progress: LearnerProgress, chapters = course) {
  const highestOpenChapterId = getHighestOpenChapterId(progress, chapters);
  return chapters.map((chapter) => getChapterState(progress, chapter, highestOpenChapterId));
}

function buildScoredProgress(targetScores: Record<string, TargetScore>) {
  return buildProgress({ chapters: [buildChapterProgress({ targetScores })] });
}

describe("scores", () => {
  test.each([
    [0, "recognition", 1],
    [0, "production", 1],
    [1, "recognition", 1],
    [1, "production", 2],
    [2, "recognition", 2],
    [2, "production", 2],
  ] as const)("a score of %i becomes, by %s, %i", (score, mode, expected) => {
    const progress = buildScoredProgress({ word: score });

    const changes = scoreTarget(progress, course[0], "word", mode, now);

    expect(getTargetScore(mergeChanges(progress, changes), 1, "word")).toBe(expected);
  });

  test("set mastery counts words, forms and sentences and rounds down", () => {
    const progress = buildScoredProgress({ word: 2, form: 1, sentence: 1 });

    expect(getSetMasteryPct(progress, 1, course[0].sets[0])).toBe(66);
  });

  test("a target that left the chapter does not count", () => {
    expect(getChapterMasteryPct(buildScoredProgress({ removed: 2 }), course[0])).toBe(0);
  });

  test("the weakest set is the first with the lowest mastery", () => {
    const sets = [buildSet("a"), buildSet("b"), buildSet("c")];

    expect(findWeakestSet(buildScoredProgress({ a: 2, b: 1, c: 1 }), { id: 1, sets })).toBe(
      sets[1]
    );
  });

  test("a boss chapter has no weakest set", () => {
    expect(findWeakestSet(buildProgress(), course[7])).toBeUndefined();
  });
});

describe("unlocking", () => {
  const correctedCourse = [{ ...course[0], sets: [buildSet("word", "a", "b", "c")] }, course[1]];

  test("a new learner has chapter 1 open and 103 chapters locked", () => {
    expect(listChapterStates(buildProgress())).toEqual(["open", ...Array(103).fill("locked")]);
  });

  test("going from 79 % to 80 % masters chapter 1 and opens chapter 2", () => {
    const targetIds = Array.from({ length: 50 }, (_, index) => `t${index}`);
    const chapters = [{ ...course[0], sets: [buildSet(...targetIds)] }, course[1], course[2]];
    const fullScores = Object.fromEntries(targetIds.slice(0, 39).map((id) => [id, 2 as const]));
    const before = buildScoredProgress({ ...fullScores, t39: 1 });

    const after = mergeChanges(before, scoreTarget(before, chapters[0], "t39", "production", now));

    expect(getChapterMasteryPct(before, chapters[0])).toBe(79);
    expect(listChapterStates(before, chapters)).toEqual(["open", "locked", "locked"]);
    expect(listChapterStates(after, chapters)).toEqual(["mastered", "open", "locked"]);
  });

  test("a mastered chapter stays mastered when a content correction replaces its targets", () => {
    const before = buildScoredProgress({ word: 2, form: 2 });

    const after = mergeChanges(
      before,
      scoreTarget(before, course[0], "sentence", "recognition", now)
    );

    expect(listChapterStates(after, correctedCourse)).toEqual(["mastered", "open"]);
    expect(getChapterMasteryPct(after, correctedCourse[0])).toBe(80);
  });

  test("confirmMastery preserves a mastery that two devices reached together", () => {
    const merged = mergeChanges(buildScoredProgress({ word: 2 }), {
      chapters: [buildChapterProgress({ targetScores: { form: 2, sentence: 1 } })],
    });

    const confirmed = mergeChanges(merged, confirmMastery(merged, course, now));

    expect(listChapterStates(confirmed, correctedCourse)).toEqual(["mastered", "open"]);
  });

  test("confirmMastery does not write a confirmed chapter again", () => {
    const progress = buildScoredProgress({ word: 2, form: 2, sentence: 1 });

    const confirmed = mergeChanges(progress, confirmMastery(progress, course, now));

    expect(confirmMastery(confirmed, course, now).chapters).toEqual([]);
  });

  test("a chapter without sets is not mastered", () => {
    const chapters = [{ id: 1, isBoss: false, sets: [] }, course[1]];

    expect(listChapterStates(buildScoredProgress({}), chapters)).toEqual(["open", "locked"]);
  });

  test.each([
    [11, ["open", "locked"]],
    [12, ["mastered", "open"]],
  ])("a boss with %i of 15 correct leaves chapters 8 and 9 %j", (correctCount, expected) => {
    const before = buildProgress({
      chapters: [buildChapterProgress({ chapterId: 7, mastered: true })],
    });

    const after = mergeChanges(before, recordBossResult(before, course[7], correctCount, now));

    expect(listChapterStates(after).slice(7, 9)).toEqual(expected);
  });

  test.each([
    [7, 0, 1],
    [8, 80, 2],
  ])(
    "a chapter test with %i of 10 correct gives masteryPct %i and opens chapter %i",
    (correctCount, masteryPct, chapterId) => {
      const progress = buildProgress(
        recordChapterTestResult(buildProgress(), course[0], correctCount, now)
      );

      expect(getChapterMasteryPct(progress, course[0])).toBe(masteryPct);
      expect(getHighestOpenChapterId(progress, course)).toBe(chapterId);
    }
  );

  test("a chapter test cannot skip a boss", () => {
    const before = buildProgress({
      chapters: [buildChapterProgress({ chapterId: 7, mastered: true })],
    });

    const after = mergeChanges(before, recordChapterTestResult(before, course[7], 10, now));

    expect(getHighestOpenChapterId(after, course)).toBe(8);
  });

  test("passing the last boss masters the course", () => {
    const before = buildProgress({
      chapters: [buildChapterProgress({ chapterId: 103, mastered: true })],
    });

    const after = mergeChanges(before, recordBossResult(before, course[103], 15, now));

    expect(getHighestOpenChapterId(after, course)).toBe(104);
    expect(listChapterStates(after)).toEqual(Array(104).fill("mastered"));
    expect(getChapterMasteryPct(after, course[103])).toBe(100);
  });
});

test("markGrammarSeen changes the chapter only once", () => {
  const progress = buildProgress(markGrammarSeen(buildProgress(), 1, now));

  expect(progress.chapters[1].grammarSeen).toBe(true);
  expect(markGrammarSeen(progress, 1, now).chapters).toEqual([]);
});
