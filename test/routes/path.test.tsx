import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { createFakeDevice } from "@/dev/fakes/fakeDevice";

import { layOutList } from "../layOutList";
import { renderApp } from "../renderApp";

async function renderPath(device) {
  await renderApp(device);
  await layOutList("path-list");
}

function pressChapter(chapterId) {
  fireEvent.press(screen.getByTestId(`chapter-node-${chapterId}`));
}

test("shows the streak, bones, rank and today's XP", async () => {
  await renderPath(await createFakeDevice({ chapterId: 2, streakDays: 3, todayXp: 10 }));

  expect(screen.getByLabelText("Streak: 3 days")).toBeOnTheScreen();
  expect(screen.getByLabelText("7 bones")).toBeOnTheScreen();
  expect(screen.getByLabelText("Rank: Discipulus")).toBeOnTheScreen();
  expect(screen.getByText("10 / 20 XP")).toBeOnTheScreen();
});

test("marks chapters as mastered, open or locked", async () => {
  await renderPath(await createFakeDevice({ chapterId: 7, masteryPct: 50 }));

  expect(screen.getByRole("button", { name: /^Chapter 6, .*, mastered$/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Chapter 7, .*, open, 50%$/ })).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: /^Chapter 8, .*, Boss battle, locked$/ })
  ).toBeOnTheScreen();
});

test("opens at the current chapter with at most 25 nodes mounted", async () => {
  await renderPath(await createFakeDevice({ chapterId: 60 }));

  expect(screen.getByTestId("chapter-node-60")).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^chapter-node-/).length).toBeLessThanOrEqual(25);
});

test("says what opens a locked chapter", async () => {
  await renderPath(await createFakeDevice({ chapterId: 1 }));
  pressChapter(2);

  expect(
    screen.getByText("Chapter 2 opens when you reach 80% in chapter 1 or pass its short test.")
  ).toBeOnTheScreen();
});

test("says that a chapter is not written yet", async () => {
  const device = await createFakeDevice({ chapterId: 2 });
  const chapters = device.course.chapters.map((chapter) => ({
    ...chapter,
    isComplete: chapter.id < 2,
  }));
  await renderPath({ ...device, course: { ...device.course, chapters } });
  pressChapter(2);

  expect(screen.getByText(/^Chapter 2 isn’t written yet/)).toBeOnTheScreen();
});

test("offers the due reviews as a button", async () => {
  await renderPath(await createFakeDevice({ chapterId: 4, dueCardCount: 23 }));

  expect(within(screen.getByTestId("path-advice")).getByRole("button")).toHaveTextContent(/23/);
});

test("offers the unread text of the chapter just mastered", async () => {
  await renderPath(await createFakeDevice({ chapterId: 9 }));

  expect(screen.getByTestId("path-advice")).toHaveTextContent(/chapter 8/i);
});

test("offers a way back after scrolling away from the current chapter", async () => {
  await renderPath(await createFakeDevice({ chapterId: 1 }));
  fireEvent.scroll(screen.getByTestId("path-list"), {
    nativeEvent: {
      contentOffset: { x: 0, y: 3000 },
      contentSize: { width: 390, height: 17000 },
      layoutMeasurement: { width: 390, height: 700 },
    },
  });
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByRole("button", { name: "Back to your station" })).toBeOnTheScreen();
});

test("opens a mastered chapter", async () => {
  await renderPath(await createFakeDevice({ chapterId: 2 }));
  pressChapter(1);

  expect(screen).toHavePathname("/chapter/1");
});

test("starts the review that the mascot suggests", async () => {
  await renderPath(await createFakeDevice({ chapterId: 4, dueCardCount: 23 }));
  fireEvent.press(within(screen.getByTestId("path-advice")).getByRole("button"));

  expect(screen).toHavePathnameWithParams("/exercise?kind=review");
});

test("welcomes the learner back after three days without a session", async () => {
  const device = await createFakeDevice({ chapterId: 2, todayXp: 10 });
  await renderPath({ ...device, time: new Date("2027-03-13T09:00:00").getTime() });

  expect(screen.getByTestId("path-advice")).toHaveTextContent(/^(Salvē iterum|Gaudeō|Ecce, ades)!/);
});
