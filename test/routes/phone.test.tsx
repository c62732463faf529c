import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo, BackHandler, Platform } from "react-native";

import { createFakeDevice } from "@/dev/fakes/fakeDevice";
import { createCourse } from "@/domain/course";
import { courseSource } from "@/generated/course";

import { advanceTimers, pressButton, typeText } from "../interactions";
import { renderApp } from "../renderApp";
import { answerItems, BOSS_URL, LESSON_URL, readItem } from "../sessionDriver";

async function openTab(href) {
  act(() => router.navigate(href));
  await advanceTimers(100);
}

test("launch loads neither the lexicon nor a chapter body", async () => {
  const loadLexicon = jest.fn(courseSource.loadLexicon);
  const loadChapterBody = jest.fn(courseSource.loadChapterBody);
  const course = createCourse({ ...courseSource, loadLexicon, loadChapterBody });
  await renderApp({ ...(await createFakeDevice({ chapterId: 3 })), course });

  expect([loadLexicon.mock.calls, loadChapterBody.mock.calls]).toEqual([[], []]);
});

test("a tab keeps its state after its first focus", async () => {
  await renderApp(await createFakeDevice({ chapterId: 3 }));
  await openTab("/words");
  typeText("Search words", "amic");
  await openTab("/review");
  await openTab("/words");

  expect(screen.getByDisplayValue("amic")).toBeOnTheScreen();
});

test("the mascot stays mounted from one item to the next", async () => {
  await renderApp(await createFakeDevice({ chapterId: 8 }), BOSS_URL);
  const mascot = screen.getByTestId("mascot-boss", { includeHiddenElements: true });
  await answerItems(1);

  expect(mascot).toBeOnTheScreen();
});

test("the next item starts without the previous draft", async () => {
  await renderApp(await createFakeDevice({ chapterId: 8 }), BOSS_URL);
  await answerItems(1);

  expect(screen.getByRole("button", { name: "Check" })).toBeDisabled();
});

test("the screen reader announces a hint", async () => {
  await renderApp(await createFakeDevice({ chapterId: 1 }), LESSON_URL);
  await readItem();
  const announcementMock = jest.mocked(AccessibilityInfo).announceForAccessibility.mockClear();
  await pressButton("Hint");

  expect(screen.getByRole("alert")).toHaveTextContent(announcementMock.mock.calls[0][0]);
});

if (Platform.OS === "android") {
  test("the back button returns from onboarding's second step to the first", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderApp(await createFakeDevice());
    await pressButton("Continue");
    const [, handleBack] = addListener.mock.lastCall;
    act(() => void handleBack({ type: "hardwareBackPress", timeStamp: 0 }));

    expect(screen.getByText("How far each day?")).toBeOnTheScreen();
  });
}
