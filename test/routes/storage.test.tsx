import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createFakeDevice } from "@/dev/fakes/fakeDevice";

import { pressButton } from "../interactions";
import { renderApp } from "../renderApp";
import { answerItems, LESSON_URL } from "../sessionDriver";
import { readStoredProgress } from "../storedProgress";

test("a failed read shows an error, and Retry finds the progress intact", async () => {
  const device = await createFakeDevice({ chapterId: 3, streakDays: 4 });
  device.storage.failReads = true;
  await renderApp(device);
  expect(screen.getByText("I can’t open your progress")).toBeOnTheScreen();

  device.storage.failReads = false;
  await pressButton("Retry");

  expect(screen.getByLabelText("Streak: 4 days")).toBeOnTheScreen();
});

test("a failed write shows an error, and Retry saves every answer", async () => {
  const device = await createFakeDevice({ chapterId: 1 });
  await renderApp(device, LESSON_URL);
  device.storage.failWrites = true;
  await answerItems(3);
  expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();

  device.storage.failWrites = false;
  await pressButton("Retry");

  expect(screen.queryByText(/^Not saved yet/)).toBeNull();
  expect((await readStoredProgress(device)).recentAnswers).toHaveLength(3);
});

test("Retry after a render error keeps the answers that are not saved yet", async () => {
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});
  const device = await createFakeDevice({ chapterId: 1 });
  const hasClip = jest.spyOn(device.audioPlayer, "hasClip");
  const { progressRepository } = await renderApp(
    device,
    "/exercise?kind=lesson&chapterId=1&setId=1.1"
  );
  device.storage.failWrites = true;
  await answerItems(3);
  hasClip.mockImplementation(() => {
    throw new Error("hasClip failed");
  });
  act(() => router.push("/word/puella"));
  expect(screen.getByText("Ēheu! I tripped.")).toBeOnTheScreen();

  hasClip.mockReturnValue(true);
  await pressButton("Retry");
  logError.mockRestore();

  expect(progressRepository.getProgress().recentAnswers).toHaveLength(3);
});
