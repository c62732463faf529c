import { screen } from "@testing-library/react-native";

import { createFakeDevice } from "@/dev/fakes/fakeDevice";

import { createAccountDevice } from "../createAccountDevice";
import { advanceTimers, pressButton, typeText } from "../interactions";
import { renderApp } from "../renderApp";

async function renderFriends(options?) {
  const device = await createAccountDevice(options);
  await renderApp(device, "/friends");
  return device;
}

async function searchName(name) {
  typeText("Search by nickname", name);
  await advanceTimers(300);
}

test("shows a guest the save-progress prompt", async () => {
  await renderApp(await createFakeDevice({ chapterId: 1 }), "/friends");

  expect(screen.getByRole("button", { name: "Save progress" })).toBeOnTheScreen();
});

test("lists followed learners with weekly XP and streak", async () => {
  await renderFriends();

  expect(screen.getByLabelText("Discipulus, 180 XP this week, streak of 4 days")).toBeOnTheScreen();
});

test("adds a learner from the search to the list", async () => {
  await renderFriends();
  await searchName(" quin");

  await pressButton("Follow Quintus");
  await pressButton("Clear search");

  expect(screen.getByRole("button", { name: "Unfollow Quintus" })).toBeOnTheScreen();
});

test("removes an unfollowed learner", async () => {
  const device = await renderFriends();

  await pressButton("Unfollow Aurelia");

  expect(screen.queryByText("Aurelia")).toBeNull();
  expect(device.server.users[0].followeeIds.size).toBe(4);
});

test("keeps the learner and shows the error when unfollowing fails", async () => {
  const device = await renderFriends();
  device.server.failureMode = "serverError";

  await pressButton("Unfollow Aurelia");

  expect(screen.getByText("Aurelia")).toBeOnTheScreen();
  expect(screen.getByText(/The server is having trouble/)).toBeOnTheScreen();
});

test("sends one search for quickly typed letters", async () => {
  const device = await renderFriends();
  device.server.requestLog.length = 0;

  typeText("Search by nickname", "Ha");
  await searchName("Hannibal");

  expect(device.server.requestLog).toEqual(["GET /users"]);
  expect(screen.getByText(/No nickname contains “Hannibal”/)).toBeOnTheScreen();
});

test("shows the cached list marked offline", async () => {
  await renderFriends({ isCached: true, failureMode: "offline" });

  expect(screen.getByText("Offline")).toBeOnTheScreen();
  expect(screen.getByText("Aurelia")).toBeOnTheScreen();
});
