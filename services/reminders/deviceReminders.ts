import * as Notifications from "expo-notifications";

import type { ReminderPermission, Reminders } from "./types";

const CHANNEL_ID = "daily-reminder";
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

async function getPermission(): Promise<ReminderPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 reports `denied` before the first prompt, because notifications start disabled.
  return !granted && canAskAgain ? "undetermined" : status;
}

async function requestPermission(): Promise<ReminderPermission> {
  // On Android even a redundant request pauses the activity, and each resume reschedules: a loop.
  if ((await getPermission()) === "granted") {
    return "granted";
  }
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status;
}

export const deviceReminders: Reminders = {
  async schedule(time, { channelName, messages }): Promise<ReminderPermission> {
    // Android 13 shows the permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const status = await requestPermission();
    if (status !== "granted") {
      return status;
    }

    const [hour, minute] = time.split(":").map(Number);
    for (const weekday of WEEKDAYS) {
      // A request replaces the pending one with the same identifier.
      await Notifications.scheduleNotificationAsync({
        identifier: `${CHANNEL_ID}-${weekday}`,
        content: messages[weekday % messages.length],
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
          channelId: CHANNEL_ID,
          weekday,
          hour,
          minute,
        },
      });
    }
    return status;
  },
  cancel: () => Notifications.cancelAllScheduledNotificationsAsync(),
  permissionStatus: getPermission,
};
