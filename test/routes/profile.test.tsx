import { fireEvent, screen } from "@testing-library/react-native";
import { addDays } from "date-fns";
import { Linking } from "react-native";

import { createFakeDevice } from "@/dev/fakes/fakeDevice";
import { FakeReminders } from "@/dev/fakes/FakeReminders";

import { advanceTimers, pressButton, typeText } from "../interactions";
import { renderApp } from "../renderApp";
import { readStoredProgress } from "../storedProgress";

async function openProfile(overrides = {}) {
  const device = {
    ...(await createFakeDevice({ chapterId: 2, streakDays: 3, earlierXp: 1500 })),
    ...overrides,
  };
  await renderApp(device, "/profile");
  return device;
}

async function setSwitch(name, isOn) {
  fireEvent(screen.getByLabelText(name), "valueChange", isOn);
  await advanceTimers(0);
}

test("shows the XP that the next rank needs", async () => {
  await openProfile();

  expect(screen.getByText("440 XP to Mīles")).toBeOnTheScreen();
});

test("a freeze costs 50 bones", async () => {
  await openProfile();
  await pressButton("Buy for 50 bones");

  expect(screen.getByLabelText("Bones: 106")).toBeOnTheScreen();
});

test("a third freeze cannot be bought", async () => {
  await openProfile();
  await pressButton("Buy for 50 bones");
  await pressButton("Buy for 50 bones");

  expect(screen.getByRole("button", { name: "Buy for 50 bones" })).toBeDisabled();
});

test("the calendar marks the day that a freeze covered", async () => {
  const device = await openProfile();
  await pressButton("Buy for 50 bones");
  screen.unmount();
  device.time = addDays(device.time, 1).getTime();
  await renderApp(device, "/profile");

  expect(screen.getByLabelText("10 March 2027: streak freeze used")).toBeOnTheScreen();
});

test("the answer language is also the interface language", async () => {
  await openProfile();
  await pressButton(/^Answer language/);
  fireEvent.press(screen.getByRole("radio", { name: "Deutsch" }));
  await advanceTimers(0);

  expect(screen.getByText("Einstellungen")).toBeOnTheScreen();
});

test("asks for no permission at launch", async () => {
  const { reminders } = await openProfile();

  expect(reminders.permission).toBe("undetermined");
});

test("turning the reminder on schedules it", async () => {
  const { reminders } = await openProfile();
  await setSwitch("Daily reminder", true);

  expect(reminders.calls.at(-1)).toMatchObject({ method: "schedule", time: "17:00" });
});

test("turning the reminder off cancels it", async () => {
  const { reminders } = await openProfile();
  await setSwitch("Daily reminder", true);
  await setSwitch("Daily reminder", false);

  expect(reminders.calls.at(-1)).toEqual({ method: "cancel" });
});

test("a denied permission leaves the reminder off", async () => {
  await openProfile({ reminders: new FakeReminders("denied") });
  await setSwitch("Daily reminder", true);

  expect(screen.UNSAFE_getByProps({ accessibilityLabel: "Daily reminder" }).props.value).toBe(
    false
  );
});

test("the hint after a denied permission opens the system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await openProfile({ reminders: new FakeReminders("denied") });
  await setSwitch("Daily reminder", true);
  await pressButton(/^Open system settings/);

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("a nickname of two characters is refused with the reason", async () => {
  await openProfile();
  await pressButton(/^Nickname/);
  typeText("Nickname", "Io");
  await pressButton("Save");

  expect(screen.getByText("Please use at least 3 characters.")).toBeOnTheScreen();
});

test("a nickname is saved without surrounding spaces", async () => {
  const device = await openProfile();
  await pressButton(/^Nickname/);
  typeText("Nickname", " Quintus ");
  await pressButton("Save");

  expect((await readStoredProgress(device)).settings.displayName.value).toBe("Quintus");
});
