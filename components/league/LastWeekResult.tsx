import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GroupedList, ListRow, RowBadge } from "@/components/grouped-list";
import { Icon } from "@/components/icon";
import type { LeagueResult } from "@/services/api";

import { APPEARANCE_BY_OUTCOME, getOutcome } from "./outcomes";
import { getTierName } from "./tierNames";

type LastWeekResultProps = { result: LeagueResult };

export function LastWeekResult({
  result: { tier, nextTier, position, weeklyXp },
}: LastWeekResultProps): ReactNode {
  const { t } = useTranslation();
  const outcome = getOutcome(tier, nextTier);
  const { icon, color, surface } = APPEARANCE_BY_OUTCOME[outcome];

  return (
    <GroupedList>
      <ListRow
        title={t(`league.lastWeek.${outcome}`, { name: getTierName(nextTier) })}
        subtitle={t("league.lastWeek.score", { position, xp: weeklyXp })}
        leading={
          <RowBadge color={surface}>
            <Icon name={icon} size={20} color={color} />
          </RowBadge>
        }
      />
    </GroupedList>
  );
}
