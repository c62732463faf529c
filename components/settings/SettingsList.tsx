import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GroupedList, ListRow, SwitchRow } from "@/components/grouped-list";
import { TileGroup } from "@/components/tile";
import type { CaseOrder } from "@/domain/progress";
import { useProgressStore } from "@/hooks/useProgressStore";

import { DailyGoalPicker } from "./DailyGoalPicker";
import { LanguagePicker } from "./LanguagePicker";
import { SettingRow } from "./SettingRow";

const CASE_ORDERS: CaseOrder[] = ["traditional", "british"];

export function SettingsList(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const settings = useProgressStore((state) => state.progress.settings);
  const changeSettings = useProgressStore((state) => state.changeSettings);

  return (
    <GroupedList title={t("profile.settings")}>
      <ListRow
        title={t("profile.name.label")}
        value={settings.displayName.value}
        onPress={() => router.navigate("/nickname")}
      />
      <SettingRow
        title={t("profile.dailyGoal")}
        value={t("common.xp", { xp: settings.dailyGoalXp.value })}
      >
        <DailyGoalPicker
          value={settings.dailyGoalXp.value}
          onChange={(dailyGoalXp) => changeSettings({ dailyGoalXp })}
        />
      </SettingRow>
      <SettingRow
        title={t("profile.language")}
        value={t(`profile.languages.${settings.language.value}`)}
      >
        <LanguagePicker />
      </SettingRow>
      <SettingRow
        title={t("profile.caseOrder")}
        value={t(`profile.caseOrders.${settings.caseOrder.value}.name`)}
      >
        <TileGroup
          label={t("profile.caseOrder")}
          direction="column"
          options={CASE_ORDERS.map((value) => ({
            value,
            label: t(`profile.caseOrders.${value}.name`),
            caption: t(`profile.caseOrders.${value}.cases`),
          }))}
          value={settings.caseOrder.value}
          onChange={(caseOrder) => changeSettings({ caseOrder })}
        />
      </SettingRow>
      <SwitchRow
        title={t("profile.sound")}
        subtitle={t("profile.soundNote")}
        isOn={settings.sound.value}
        onChange={(sound) => changeSettings({ sound })}
      />
    </GroupedList>
  );
}
