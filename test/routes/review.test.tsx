import { screen } from "@testing-library/react-native";

import { createFakeDevice } from "@/dev/fakes/fakeDevice";

import { advanceTimers, pressButton } from "../interactions";
import { renderApp } from "../renderApp";
import { answerItems } from "../sessionDriver";

test("the empty state names the next due time", async () => {
  await renderApp(await createFakeDevice({ chapterId: 3 }), "/review");

  expect(screen.getByText(/Your next review is tomorrow\.$/)).toBeOnTheScreen();
});

test("the due count drops after a review", async () => {
  await renderApp(await createFakeDevice({ chapterId: 4, dueCardCount: 23 }), "/review");
  await pressButton("Start review");
  await answerItems(10);
  await pressButton("Continue");

  expect(screen.getByLabelText("Wednesday: 13")).toBeOnTheScreen();
});

test("suggests a target over a large backlog", async () => {
  await renderApp(await createFakeDevice({ chapterId: 8, dueCardCount: 120 }), "/review");

  expect(screen.getByText(/60 is a good target for today/)).toBeOnTheScreen();
});

test("cards fall due at midnight while the app is open", async () => {
  const device = await createFakeDevice({ chapterId: 3 });
  device.time = new Date("2027-03-10T23:59:59").getTime();
  await renderApp(device, "/review");

  device.time += 2000;
  await advanceTimers(2000);

  expect(screen.getByRole("button", { name: "Start review" })).toBeOnTheScreen();
});
