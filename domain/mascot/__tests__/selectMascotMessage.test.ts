import { selectMascotMessage } from "../selectMascotMessage";

const chapter = {
  kind: "chapter",
  chapterId: 3,
  isBoss: false,
  isGrammarSeen: true,
  isMastered: false,
  nextSetNumber: 2,
};

test.each([
  ["goal30", "celebrate", { kind: "goalChoice", dailyGoalXp: 30 }],
  ["nameQuestion", "listen", { kind: "nameChoice", name: null }],
  ["nameGreeting", "wave", { kind: "nameChoice", name: "Flavia" }],
  ["chapterGrammar", "read", { ...chapter, isGrammarSeen: false }],
  ["chapterNextSet", "explain", chapter],
  ["bossIntro", "boss", { ...chapter, isBoss: true }],
  ["chapterRevisited", "reward", { ...chapter, isMastered: true }],
  ["reviewEmpty", "sleep", { kind: "review", dueCount: 0, emphasizedSkill: "form" }],
  ["reviewForms", "think", { kind: "review", dueCount: 4, emphasizedSkill: "form" }],
  ["reviewEven", "reward", { kind: "review", dueCount: 4, emphasizedSkill: null }],
])("selects %s with the pose %s", (situation, pose, context) => {
  expect(selectMascotMessage(context, {}, () => 0)).toMatchObject({ situation, pose });
});

test.each([
  [undefined, [0, 1, 2]],
  [0, [1, 2, 2]],
  [1, [2, 0, 0]],
  [2, [0, 1, 1]],
])("after variant %s selects the variants %j", (previous, expected) => {
  const variants = [0, 0.5, 0.999].map(
    (value) => selectMascotMessage(chapter, { chapterNextSet: previous }, () => value).variant
  );

  expect(variants).toEqual(expected);
});

test("repeats the only variant of a one-time situation", () => {
  expect(selectMascotMessage({ kind: "greeting" }, { greeting: 0 }, () => 0.9).variant).toBe(0);
});
