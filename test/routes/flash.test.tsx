import { screen } from "@testing-library/react-native";

import { createFakeDevice } from "@/dev/fakes/fakeDevice";

import { advanceTimers, pressButton } from "../interactions";
import { renderApp } from "../renderApp";
import { enterAnswer, startFlashRound } from "../sessionDriver";

/** Starts a round and gives one answer for each of `results`. */
async function playRound(results) {
  const device = await createFakeDevice({ chapterId: 3 });
  await renderApp(device, "/flash");
  await startFlashRound();
  for (const isCorrect of results) {
    await enterAnswer(isCorrect);
    await advanceTimers(1400);
  }
  return device;
}

async function advanceClock(device, durationMs) {
  device.time += durationMs;
  await advanceTimers(500);
}

test("the timer follows the clock across time in the background", async () => {
  await advanceClock(await playRound([]), 45_000);

  expect(screen.getByLabelText("Seconds left: 15")).toBeOnTheScreen();
});

test("after 60 seconds each right answer is worth 1 XP", async () => {
  await advanceClock(await playRound([true, false, true]), 60_000);

  expect(screen.getByLabelText("XP: +2")).toBeOnTheScreen();
});

test("the next round shows the personal best", async () => {
  await advanceClock(await playRound([true, true, true]), 60_000);
  await advanceTimers(300);
  await pressButton("Play again");

  expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Personal best: 3")).toBeOnTheScreen();
});
