import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createFakeDevice } from "@/dev/fakes/fakeDevice";

import { createAccountDevice } from "../createAccountDevice";
import { advanceTimers, pressButton } from "../interactions";
import { renderApp } from "../renderApp";

test("shows a guest the save-progress prompt and no ranking", async () => {
  const device = await createFakeDevice({ chapterId: 1 });

  await renderApp(device, "/league");

  expect(screen.getByRole("button", { name: "Save progress" })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Place/)).toBeNull();
  expect(device.server.requestLog).toEqual([]);
});

test("shows the ranking with both zones, the time left and last week's result", async () => {
  await renderApp(await createAccountDevice({}, { chapterId: 3, todayXp: 500 }), "/league");

  expect(screen.getByText("Cohors league")).toBeOnTheScreen();
  expect(screen.getByText("Top 7 move up · 4 days 10 hours left")).toBeOnTheScreen();
  expect(screen.getByLabelText("Place 1, You, 500 XP")).toBeOnTheScreen();
  expect(screen.getAllByText(/(Promotion|Relegation) zone/)).toHaveLength(2);
  expect(screen.getByText("Last week: place 4, 240 XP")).toBeOnTheScreen();
});

test("invites a learner without XP this week to join", async () => {
  await renderApp(await createAccountDevice({}, { chapterId: 3 }), "/league");

  expect(screen.getByRole("button", { name: "Start learning" })).toBeOnTheScreen();
});

test("shows the ranking of an earlier launch marked offline, until reconnecting", async () => {
  const device = await createAccountDevice();
  await renderApp(device, "/league");
  screen.unmount();
  device.server.failureMode = "offline";

  await renderApp(device, "/league");
  expect(screen.getByText("Offline")).toBeOnTheScreen();
  expect(screen.getByText("Aurelia")).toBeOnTheScreen();

  device.server.failureMode = "none";
  device.networkMonitor.emitConnect();
  await advanceTimers();
  expect(screen.queryByText("Offline")).toBeNull();
});

test("offers Retry when nothing is cached", async () => {
  const device = await createAccountDevice({ failureMode: "serverError" });
  await renderApp(device, "/league");
  device.server.failureMode = "none";

  await pressButton("Retry");

  expect(screen.getByText("Aurelia")).toBeOnTheScreen();
});

test("loads the new week when the week ends while the screen is open", async () => {
  const device = await createAccountDevice();
  await renderApp(device, "/league");
  device.server.requestLog.length = 0;

  device.time = Date.parse("2027-03-15T00:00:00Z");
  await advanceTimers(60_000);

  expect(device.server.requestLog).toEqual(["GET /league"]);
});

test.each(["active", "background"] as const)(
  "syncs and refreshes when the app state becomes %s",
  async (status) => {
    const addListener = jest.mocked(AppState).addEventListener.mockClear();
    const device = await createAccountDevice();
    await renderApp(device, "/league");
    device.server.requestLog.length = 0;

    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener(status)));
    await advanceTimers();

    expect(device.server.requestLog).toEqual(["GET /sync", "GET /league"]);
  }
);
