import { screen } from "@testing-library/react-native";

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
