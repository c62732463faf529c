import { screen } from "@testing-library/react-native";
import { addDays } from "date-fns";

import { createFakeDevice } from "@/dev/fakes/fakeDevice";
import { findCard } from "@/domain/progress";

import { advanceTimers, pressButton, typeText } from "../interactions";
import { renderApp } from "../renderApp";
import { answerItems, BOSS_URL, enterAnswer, readItem, startFlashRound } from "../sessionDriver";
import { readStoredProgress, storeDueWordCard } from "../storedProgress";

function getChapterNode(chapterId, state) {
  return screen.getByRole("button", { name: new RegExp(`^Chapter ${chapterId}, .*, ${state}`) });
}

test("1: onboarding leads to a path with only chapter 1 open and no rewards", async () => {
  await renderApp(await createFakeDevice());
  await pressButton("Continue");
  typeText("Nickname", "Flavia");
  await pressButton("Start");

  expect(screen.getAllByRole("button", { name: /^Chapter \d+, .*, (open|mastered)/ })).toEqual([
    getChapterNode(1, "open"),
  ]);
  expect(getChapterNode(2, "locked")).toBeOnTheScreen();
  expect(screen.getByLabelText("Streak: 0 days")).toBeOnTheScreen();
  expect(screen.getByLabelText("0 bones")).toBeOnTheScreen();
});

test("2: a set that lifts chapter 1 from 79% past 80% opens chapter 2", async () => {
  // 70 of the chapter's 88 points.
  await renderApp(await createFakeDevice({ chapterId: 1, masteryPct: 79.6 }), "/chapter/1");
  expect(screen.getByText("79%")).toBeOnTheScreen();

  await pressButton("Continue with set 4");
  await answerItems(10);
  await pressButton("Continue");
  await pressButton("Back");

  expect(getChapterNode(1, "mastered")).toBeOnTheScreen();
  expect(getChapterNode(2, "open")).toBeOnTheScreen();
});

test("3: the boss battle has 15 items and offers no help", async () => {
  await renderApp(await createFakeDevice({ chapterId: 8 }), "/chapter/8");
  await pressButton("Start the battle");

  for (let index = 0; index < 15; index++) {
    expect(screen.queryByText(/^(Hint|Show answer)$/)).toBeNull();
    await answerItems(1);
  }
  expect(screen.getByText(/^15 of 15 right/)).toBeOnTheScreen();
});

test("4: 11 of 15 leaves the boss unbeaten and chapter 9 locked", async () => {
  const device = await createFakeDevice({ chapterId: 8 });
  await renderApp(device, BOSS_URL);
  await answerItems(11);
  await answerItems(4, false);
  await pressButton("Continue");

  expect((await readStoredProgress(device)).chapters[8]?.bossPassed).not.toBe(true);
  expect(getChapterNode(9, "locked")).toBeOnTheScreen();
});

test("5: at chapter 3 the word bank filter offers chapters 1 to 3", async () => {
  await renderApp(await createFakeDevice({ chapterId: 3 }), "/words");
  expect(screen.getByText("60 words")).toBeOnTheScreen();

  await pressButton("All chapters");

  expect(screen.getAllByRole("checkbox")).toHaveLength(3);
});

test("5: at chapter 3 flash items use no later word", async () => {
  const device = await createFakeDevice({ chapterId: 3 });
  await renderApp(device, "/flash");
  await startFlashRound();

  const chapterIds = [];
  for (let index = 0; index < 25; index++) {
    const item = await readItem();
    const wordIds = "wordIdsByChoice" in item ? Object.values(item.wordIdsByChoice) : [];
    chapterIds.push(
      item.card.chapterId,
      ...wordIds.map((id) => device.course.getWord(id).chapterId)
    );
    await enterAnswer();
    await advanceTimers(300);
  }
  expect(Math.max(...chapterIds)).toBeLessThanOrEqual(3);
});

test("6: a right answer moves a 6-day card with easiness 2.5 to 15 days", async () => {
  const device = await createFakeDevice({ chapterId: 3 });
  const card = await storeDueWordCard(device, "amare");
  await renderApp(device, "/review");
  await pressButton("Start review");
  await answerItems(1);

  expect(findCard(await readStoredProgress(device), card)).toMatchObject({
    intervalDays: 15,
    dueAt: new Date("2027-03-25T00:00:00").getTime(),
  });
});

test("7: typing amare for amāre is marked correct", async () => {
  const device = await createFakeDevice({ chapterId: 3 });
  await storeDueWordCard(device, "amare");
  await renderApp({ ...device, getRandom: () => 0.3 }, "/exercise?kind=review");
  expect(screen.getByText("Type the Latin word")).toBeOnTheScreen();

  typeText("Your answer", "amare");
  await pressButton("Check");
  await pressButton("Continue");

  expect(screen.getByText("1 of 1 right")).toBeOnTheScreen();
});

test("8: chapter 7 has no Read text button", async () => {
  await renderApp(await createFakeDevice({ chapterId: 7 }), "/chapter/7");

  expect(screen.getByText("Grammar")).toBeOnTheScreen();
  expect(screen.queryByText("Read text")).toBeNull();
});

test("8: chapter 8 has a Read text button", async () => {
  await renderApp(await createFakeDevice({ chapterId: 8 }), "/chapter/8");

  expect(screen.getByRole("button", { name: /^Read text/ })).toBeOnTheScreen();
});

test("10: a skipped day without a freeze resets a streak of 5 at the next launch", async () => {
  const device = await createFakeDevice({ chapterId: 2, streakDays: 5 });
  await renderApp(device);
  expect(screen.getByLabelText("Streak: 5 days")).toBeOnTheScreen();
  screen.unmount();

  device.time = addDays(device.time, 1).getTime();
  await renderApp(device);

  expect(screen.getByLabelText("Streak: 0 days")).toBeOnTheScreen();
});
