export type ReminderPermission = "granted" | "denied" | "undetermined";

export type ReminderContent = {
  /** The name of the Android notification channel. */
  channelName: string;
  /** Rotated over the days of the week. */
  messages: { title: string; body: string }[];
};

export type Reminders = {
  /**
   * Asks for permission if necessary, then replaces the daily reminder with one at `time` (`HH:mm`).
   * Nothing is scheduled unless the result is `granted`.
   */
  schedule: (time: string, content: ReminderContent) => Promise<ReminderPermission>;
  cancel: () => Promise<void>;
  permissionStatus: () => Promise<ReminderPermission>;
};
