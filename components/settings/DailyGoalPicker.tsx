import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TileGroup } from "@/components/tile";
import type { DailyGoalXp } from "@/domain/progress";
import { getSessionXp } from "@/domain/rewards";

type DailyGoalPickerProps = { value: DailyGoalXp; onChange: (value: DailyGoalXp) => void };

const DAILY_GOALS_XP: DailyGoalXp[] = [10, 20, 30];

export function DailyGoalPicker({ value, onChange }: DailyGoalPickerProps): ReactNode {
  const { t } = useTranslation();
  const options = DAILY_GOALS_XP.map((xp) => ({
    value: xp,
    label: t("common.xp", { xp }),
    caption: t("profile.lessonCount", { count: xp / getSessionXp("lesson", 0) }),
  }));

  return (
    <TileGroup label={t("profile.dailyGoal")} options={options} value={value} onChange={onChange} />
  );
}
