import * as Notifications from "expo-notifications";

import { deviceReminders } from "../deviceReminders";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: "weekly" },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const CONTENT = { channelName: "Reminder", messages: [{ title: "Salvē", body: "Time for Latin" }] };

/** The responses of expo-notifications on Android 13. */
const RESPONSES = {
  neverAsked: { status: "denied", granted: false, canAskAgain: true },
  allowed: { status: "granted", granted: true, canAskAgain: true },
  blocked: { status: "denied", granted: false, canAskAgain: false },
};

function mockPermission(name) {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(RESPONSES[name]);
}

afterEach(() => jest.clearAllMocks());

test.each([
  ["neverAsked", "undetermined"],
  ["allowed", "granted"],
  ["blocked", "denied"],
])("maps the %s response to %s", async (name, expected) => {
  mockPermission(name);

  expect(await deviceReminders.permissionStatus()).toBe(expected);
});

test("schedules every weekday after the first prompt is accepted", async () => {
  mockPermission("neverAsked");
  await deviceReminders.schedule("17:00", CONTENT);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(7);
});

test("does not request a permission that is already granted", async () => {
  mockPermission("allowed");
  await deviceReminders.schedule("17:00", CONTENT);

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});
