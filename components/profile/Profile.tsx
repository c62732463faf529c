import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { withLazyMount } from "@/components/tab-navigator";
import { StatCards } from "@/components/card";
import { GroupedList, ListRow } from "@/components/grouped-list";
import { Screen } from "@/components/screen";
import { ReminderSettings, SettingsList } from "@/components/settings";
import { listCards } from "@/domain/progress";
import { useFocusedProgress } from "@/hooks/useFocusedProgress";

import { FreezeRow } from "./FreezeRow";
import { RankCard } from "./RankCard";
import { StreakCalendar } from "./StreakCalendar";

export const Profile = withLazyMount(function Profile(): ReactNode {
  const { t, i18n } = useTranslation();
  const router = useRouter();
  const { progress, rewards, today } = useFocusedProgress();
  const wordCount = listCards(progress).filter((card) => card.skill === "vocab").length;

  return (
    <Screen>
      <RankCard displayName={progress.settings.displayName.value} totalXp={rewards.totalXp} />
      <StatCards
        stats={[
          { label: t("profile.totalXp"), value: rewards.totalXp.toLocaleString(i18n.language) },
          { label: t("profile.words"), value: wordCount.toLocaleString(i18n.language) },
          {
            label: t("summary.bones"),
            value: rewards.bones.toLocaleString(i18n.language),
            icon: "bone",
          },
        ]}
      />
      <StreakCalendar streak={rewards.streak} today={today} />
      <GroupedList>
        <FreezeRow rewards={rewards} />
        <ListRow title={t("profile.friends")} onPress={() => router.navigate("/friends")} />
        <ListRow title={t("profile.account")} onPress={() => router.navigate("/account")} />
      </GroupedList>
      <SettingsList />
      <ReminderSettings />
      <GroupedList>
        <ListRow title={t("about.title")} onPress={() => router.navigate("/about")} />
      </GroupedList>
    </Screen>
  );
});
