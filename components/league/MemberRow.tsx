import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "@/hooks/useIsLargeText";
import { Avatar } from "@/components/avatar";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import type { LeagueMember } from "@/services/api";

import { APPEARANCE_BY_OUTCOME, type Outcome } from "./outcomes";

type MemberRowProps = { member: LeagueMember; outcome: Outcome; isOwn: boolean };

export function MemberRow({ member, outcome, isOwn }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { position, weeklyXp: xp } = member;
  const name = isOwn ? t("league.you") : member.displayName;
  const font = isOwn ? "bold" : "regular";

  return (
    <View
      accessible
      aria-label={t("league.memberLabel", { position, name, xp })}
      style={[styles.row, isOwn && { backgroundColor: colors.infoSurface }]}
    >
      <Text variant="headline" color={APPEARANCE_BY_OUTCOME[outcome].color} style={styles.position}>
        {position}
      </Text>
      <Avatar learner={member} />
      <View style={[styles.flexible, !isLargeText && styles.inline]}>
        <Text font={font} numberOfLines={1} style={!isLargeText && styles.flexible}>
          {name}
        </Text>
        <Text variant="callout" font={font} color="textMuted">
          {t("common.xp", { xp })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  position: { minWidth: 22 },
  flexible: { flex: 1 },
  inline: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
});
