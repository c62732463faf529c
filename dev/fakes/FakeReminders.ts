import type { ReminderContent, ReminderPermission, Reminders } from "@/services/reminders/types";

type RecordedCall =
  | { method: "schedule"; time: string; content: ReminderContent }
  | { method: "cancel" };

/** Records calls. `promptResult` is the learner's answer to the first permission prompt. */
export class FakeReminders implements Reminders {
  readonly calls: RecordedCall[] = [];
  permission: ReminderPermission = "undetermined";

  constructor(private readonly promptResult: ReminderPermission = "granted") {}

  async schedule(time: string, content: ReminderContent): Promise<ReminderPermission> {
    this.calls.push({ method: "schedule", time, content });
    if (this.permission === "undetermined") {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async cancel(): Promise<void> {
    this.calls.push({ method: "cancel" });
  }

  async permissionStatus(): Promise<ReminderPermission> {
    return this.permission;
  }
}
