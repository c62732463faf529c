import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { createFakeDevice } from "@/dev/fakes/fakeDevice";
import { listCards, listLogs } from "@/domain/progress";

import { advanceTimers, pressButton, typeText } from "../interactions";
import { renderApp } from "../renderApp";
import {
  advanceToItemType,
  answerItems,
  BOSS_URL,
  enterAnswer,
  LESSON_URL,
  readItem,
} from "../sessionDriver";
import { readStoredProgress } from "../storedProgress";

const CHAPTER_TEST_URL = "/exercise?kind=chapterTest&chapterId=1";

async function renderFirstChapter(url) {
  const device = await createFakeDevice({ chapterId: 1 });
  await renderApp(device, url);
  return device;
}

test("offers the grammar unit before a chapter's first set", async () => {
  await renderFirstChapter("/chapter/1");
  await pressButton("Start with set 1");

  expect(screen).toHavePathname("/chapter/1/grammar");
});

test("plays a new word when it is introduced", async () => {
  const device = await renderFirstChapter(LESSON_URL);
  const [wordId] = device.audioPlayer.playedWordIds;

  expect(
    screen.getByRole("heading", { name: device.course.getWord(wordId).lemma })
  ).toBeOnTheScreen();
});

test("a perfect lesson earns 10 XP and 6 bones", async () => {
  await renderFirstChapter(LESSON_URL);
  await answerItems(10);

  expect(screen.getByLabelText("XP: +10")).toBeOnTheScreen();
  expect(screen.getByLabelText("Bones: +6")).toBeOnTheScreen();
});

test("a hint lowers the card's easiness", async () => {
  const device = await renderFirstChapter(LESSON_URL);
  await readItem();
  await pressButton("Hint");
  await answerItems(1);

  expect(listCards(await readStoredProgress(device))[0].easiness).toBeCloseTo(2.36);
});

test("Check tapped twice records one answer and one reward", async () => {
  const device = await renderFirstChapter(LESSON_URL);
  await answerItems(9);
  await enterAnswer();
  const checkButton = screen.getByRole("button", { name: "Check" });
  act(() => {
    fireEvent.press(checkButton);
    fireEvent.press(checkButton);
  });
  await advanceTimers(0);

  const progress = await readStoredProgress(device);
  expect(progress.recentAnswers).toHaveLength(10);
  expect(listLogs(progress)).toHaveLength(1);
});

test("the second tap on Check does not dismiss the feedback", async () => {
  await renderFirstChapter(LESSON_URL);
  await enterAnswer();
  fireEvent.press(screen.getByRole("button", { name: "Check" }));
  fireEvent.press(screen.getByRole("button", { name: "Continue" }));

  expect(screen.getByTestId("solution")).toBeOnTheScreen();
});

test("a tile tapped in and out ten times is neither lost nor doubled", async () => {
  await renderFirstChapter(CHAPTER_TEST_URL);
  await advanceToItemType("buildSentence");
  const getTiles = (testId) => within(screen.getByTestId(testId)).queryAllByRole("button");
  const tileCount = getTiles("sentence-bank").length;

  for (let index = 0; index < 10; index++) {
    fireEvent.press(getTiles("sentence-bank")[0]);
    fireEvent.press(getTiles("sentence-answer")[0]);
  }

  expect([getTiles("sentence-answer").length, getTiles("sentence-bank").length]).toEqual([
    0,
    tileCount,
  ]);
});

test("the answer field has no autocorrection, suggestions or capitals", async () => {
  await renderFirstChapter(CHAPTER_TEST_URL);
  await advanceToItemType("typeForm");

  expect(screen.getByLabelText("Your answer").props).toMatchObject({
    autoCapitalize: "none",
    autoComplete: "off",
    autoCorrect: false,
    spellCheck: false,
  });
});

test("a blank answer cannot be submitted", async () => {
  await renderFirstChapter(CHAPTER_TEST_URL);
  await advanceToItemType("typeForm");
  typeText("Your answer", "  ");

  expect(screen.getByRole("button", { name: "Check" })).toBeDisabled();
});

test("cancelling the question on close keeps the session", async () => {
  const device = await renderFirstChapter(LESSON_URL);
  device.dialogs.isConfirmed = false;
  await pressButton("Close");

  expect(screen).toHavePathname("/exercise");
});

test("leaving a session keeps its cards and earns no XP", async () => {
  const device = await renderFirstChapter(LESSON_URL);
  await answerItems(1);
  await pressButton("Close");

  const progress = await readStoredProgress(device);
  expect(screen).toHavePathname("/");
  expect([listCards(progress).length, listLogs(progress).length]).toEqual([1, 0]);
});

test("replaying mistakes changes no progress", async () => {
  const device = await renderFirstChapter(LESSON_URL);
  await answerItems(2, false);
  await answerItems(8);
  const progress = await readStoredProgress(device);

  await pressButton(/^Try these again/);
  await answerItems(2);

  expect(await readStoredProgress(device)).toEqual(progress);
});

test("a passed chapter test leads on to the next chapter's test", async () => {
  await renderFirstChapter("/chapter/1");
  await pressButton(/^Know this already/);
  await answerItems(2, false);
  await answerItems(8);
  await pressButton("Take the chapter 2 test");

  expect((await readItem()).scopeChapterId).toBe(2);
});

test("12 of 15 beats the boss", async () => {
  const device = await createFakeDevice({ chapterId: 8 });
  await renderApp(device, BOSS_URL);
  await answerItems(3, false);
  await answerItems(12);

  expect((await readStoredProgress(device)).chapters[8].bossPassed).toBe(true);
});

test("a lesson without clips has no listening item", async () => {
  const device = await createFakeDevice({ chapterId: 1 });
  device.course
    .getChapterWords(1)
    .forEach((word) => device.audioPlayer.missingWordIds.add(word.id));
  await renderApp(device, LESSON_URL);

  for (let index = 0; index < 10; index++) {
    expect((await readItem()).type).not.toBe("listen");
    await answerItems(1);
  }
});

test.each([
  "/chapter/2",
  "/chapter/x",
  "/word/amare",
  "/exercise?kind=boss&chapterId=8",
  "/exercise?kind=boss&chapterId=1",
  "/exercise?kind=review",
  "/nowhere",
])("the link %s is refused at chapter 1", async (url) => {
  await renderFirstChapter(url);

  expect(screen.getByText("This way is closed")).toBeOnTheScreen();
});
