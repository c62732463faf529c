import type { Language } from "@/domain/course";

import { createChanges, stampEdit } from "./changes";
import type {
  LearnerProgress,
  ProgressChanges,
  SettingRecord,
  Settings,
  SettingValues,
  WriteContext,
} from "./types";

export function createDefaultSettings(language: Language): Settings {
  const stamp = { updatedAt: 0, writeId: "" };
  return {
    displayName: { key: "displayName", value: "", ...stamp },
    dailyGoalXp: { key: "dailyGoalXp", value: 20, ...stamp },
    reminderTime: { key: "reminderTime", value: null, ...stamp },
    sound: { key: "sound", value: true, ...stamp },
    language: { key: "language", value: language, ...stamp },
    caseOrder: { key: "caseOrder", value: "traditional", ...stamp },
    isDiscoverable: { key: "isDiscoverable", value: true, ...stamp },
    introducedItemTypes: { key: "introducedItemTypes", value: [], ...stamp },
  };
}

export function updateSettings(
  progress: LearnerProgress,
  values: Partial<SettingValues>,
  context: WriteContext
): ProgressChanges {
  const settings = Object.values(progress.settings)
    .filter(({ key }) => values[key] !== undefined)
    .map((previous) => ({
      key: previous.key,
      value: values[previous.key],
      ...stampEdit(previous, context),
    }));
  // TypeScript cannot correlate `key` with `values[key]` across the union.
  return createChanges({ settings: settings as SettingRecord[] });
}

export function isOnboarded(progress: LearnerProgress): boolean {
  return progress.settings.displayName.value !== "";
}
