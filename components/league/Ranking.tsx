import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GroupedList } from "@/components/grouped-list";
import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import { useAccountStore } from "@/hooks/useAccountStore";
import type { League, LeagueMember } from "@/services/api";

import { MemberRow } from "./MemberRow";
import { APPEARANCE_BY_OUTCOME, getOutcome, type Outcome } from "./outcomes";

/** A row after this position can be off screen, so the learner's own is repeated at the top. */
const LAST_VISIBLE_POSITION = 7;

type RankingProps = { league: League };

export function Ranking({ league: { tier, members } }: RankingProps): ReactNode {
  const userId = useAccountStore((state) => state.session?.userId);

  function renderRow(member: LeagueMember): ReactNode {
    return (
      <MemberRow
        key={member.userId}
        member={member}
        outcome={getOutcome(tier, member.nextTier)}
        isOwn={member.userId === userId}
      />
    );
  }

  function renderRows(outcome: Outcome): ReactNode[] {
    return members.filter(({ nextTier }) => getOutcome(tier, nextTier) === outcome).map(renderRow);
  }

  const ownMember = members.find((member) => member.userId === userId);
  const promotionRows = renderRows("promotion");
  const relegationRows = renderRows("relegation");
  return (
    <>
      {ownMember && ownMember.position > LAST_VISIBLE_POSITION && (
        <GroupedList>{renderRow(ownMember)}</GroupedList>
      )}
      <GroupedList>
        {promotionRows}
        {promotionRows.length > 0 && <ZoneLabel outcome="promotion" />}
        {renderRows("retention")}
        {relegationRows.length > 0 && <ZoneLabel outcome="relegation" />}
        {relegationRows}
      </GroupedList>
    </>
  );
}

type ZoneLabelProps = { outcome: "promotion" | "relegation" };

function ZoneLabel({ outcome }: ZoneLabelProps): ReactNode {
  const { t } = useTranslation();
  const { icon, color } = APPEARANCE_BY_OUTCOME[outcome];

  return (
    <View style={styles.zone}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="overline" color={color}>
        {t(`league.zones.${outcome}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  zone: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
});
