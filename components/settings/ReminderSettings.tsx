import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useStore } from "zustand";

import { GroupedList, ListRow, SwitchRow } from "@/components/grouped-list";
import { useAppContext } from "@/hooks/useAppContext";
import { useProgressStore } from "@/hooks/useProgressStore";
import { createReminderContent } from "@/hooks/useReminderSchedule";
import { useSetting } from "@/hooks/useSetting";

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const {
    stores,
    systemComponents: { TimePicker },
  } = useAppContext();
  const { permission, hasSchedulingFailed, enableReminder } = useStore(stores.reminder);
  const changeSettings = useProgressStore((state) => state.changeSettings);
  const time = useSetting("reminderTime");
  const isOn = time !== null && permission === "granted" && !hasSchedulingFailed;

  return (
    <GroupedList>
      <SwitchRow
        title={t("profile.reminder.title")}
        subtitle={t(hasSchedulingFailed ? "profile.reminder.failed" : "profile.reminder.note")}
        isOn={isOn}
        onChange={(shouldEnable) =>
          shouldEnable
            ? void enableReminder(createReminderContent(t))
            : changeSettings({ reminderTime: null })
        }
      />
      {isOn && (
        <ListRow
          title={t("profile.reminder.time")}
          trailing={
            <TimePicker
              label={t("profile.reminder.time")}
              time={time}
              onChange={(reminderTime) => changeSettings({ reminderTime })}
            />
          }
        />
      )}
      {permission === "denied" && (
        <ListRow
          title={t("profile.reminder.openSettings")}
          titleColor="info"
          subtitle={t("profile.reminder.denied")}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </GroupedList>
  );
}
