import { createStore, type StoreApi } from "zustand/vanilla";

import type { ReminderContent, ReminderPermission, Reminders } from "@/services/reminders/types";

import type { ProgressStore } from "./progressStore";

type ReminderState = {
  permission: ReminderPermission;
  hasSchedulingFailed: boolean;
  /** Asks for permission, and turns the reminder on only if it is granted. */
  enableReminder: (content: ReminderContent) => Promise<void>;
  /** Makes the scheduled notifications match the setting, without asking for permission. */
  applyReminderSetting: (time: string | null, content: ReminderContent) => Promise<void>;
};

export type ReminderStore = StoreApi<ReminderState>;

const DEFAULT_REMINDER_TIME = "17:00";

export function createReminderStore(
  reminders: Reminders,
  progressStore: ProgressStore
): ReminderStore {
  return createStore<ReminderState>((set, get) => {
    let lastOperation = Promise.resolve();

    /** Runs operations in order, so that a cancel never overtakes an earlier schedule. */
    function enqueueOperation(operation: () => Promise<ReminderPermission>): Promise<void> {
      lastOperation = lastOperation.then(operation).then(
        (permission) => set({ permission, hasSchedulingFailed: false }),
        () => set({ hasSchedulingFailed: true })
      );
      return lastOperation;
    }

    return {
      permission: "undetermined",
      hasSchedulingFailed: false,

      enableReminder: (content) =>
        enqueueOperation(async () => {
          const { progress, changeSettings } = progressStore.getState();
          const reminderTime = progress.settings.reminderTime.value ?? DEFAULT_REMINDER_TIME;
          const permission = await reminders.schedule(reminderTime, content);
          if (permission === "granted") {
            changeSettings({ reminderTime });
          }
          return permission;
        }),

      applyReminderSetting: (time, content) =>
        enqueueOperation(async () => {
          const permission = await reminders.permissionStatus();
          await (time && permission === "granted"
            ? reminders.schedule(time, content)
            : reminders.cancel());
          // After one refusal Android may prompt again, which reads as `undetermined`.
          const wasRefused = permission === "undetermined" && get().permission === "denied";
          return wasRefused ? "denied" : permission;
        }),
    };
  });
}
