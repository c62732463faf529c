import type { TFunction } from "i18next";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { listReminderMessages } from "@/locales/mascotText";
import type { ReminderContent } from "@/services/reminders/types";

import { useAppContext } from "./useAppContext";
import { useOnForeground } from "./useOnForeground";
import { useSetting } from "./useSetting";

/** Reschedules the reminder when its time, the language or the system permission may have changed. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { applyReminderSetting } = useAppContext().stores.reminder.getState();
  const time = useSetting("reminderTime");

  useOnForeground(() => void applyReminderSetting(time, createReminderContent(t)));
  useEffect(() => {
    void applyReminderSetting(time, createReminderContent(t));
  }, [applyReminderSetting, time, t]);
}

export function createReminderContent(t: TFunction): ReminderContent {
  return { channelName: t("profile.reminder.title"), messages: listReminderMessages(t) };
}
