import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RaisedPressable } from "@/components/button";
import { RowBadge } from "@/components/grouped-list";
import { Icon, type IconName } from "@/components/icon";
import { Text } from "@/components/text";
import { RADIUS, SPACING } from "@/constants/layout";
import type { ProgressSummary } from "@/domain/progress";
import { useTheme } from "@/hooks/useTheme";
import { formatDate } from "@/locales/formatDate";
import type { ProgressChoice } from "@/stores/accountStore";

const ICON_BY_CHOICE: Record<ProgressChoice, IconName> = {
  merge: "merge",
  cloud: "cloud",
  device: "phone",
};

type ChoiceOptionProps = {
  choice: ProgressChoice;
  summary: ProgressSummary;
  isSelected: boolean;
  onPress: () => void;
};

export function ChoiceOption({
  choice,
  summary,
  isSelected,
  onPress,
}: ChoiceOptionProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const borderColor = isSelected ? colors.info : colors.divider;
  const { highestOpenChapterId: chapterId, totalXp: xp, lastActiveAt } = summary;

  return (
    <RaisedPressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      faceColor={isSelected ? colors.infoSurface : colors.surface}
      edgeColor={borderColor}
      borderRadius={RADIUS.card}
      faceStyle={[styles.face, { borderColor }]}
    >
      <RowBadge color={isSelected ? "info" : "infoSurface"}>
        <Icon name={ICON_BY_CHOICE[choice]} size={21} color={isSelected ? "onAccent" : "info"} />
      </RowBadge>
      <View style={styles.body}>
        <Text variant="headline">{t(`account.conflict.${choice}.title`)}</Text>
        <Text variant="callout">
          {t("common.chapter", { chapterId })} · {t("common.xp", { xp })}
        </Text>
        <Text variant="footnote" color="textMuted">
          {choice === "merge"
            ? t("account.conflict.merge.note")
            : t("account.conflict.lastActive", { date: formatDate(lastActiveAt ?? 0, "PP", i18n) })}
        </Text>
      </View>
      <View style={styles.check}>{isSelected && <Icon name="check" size={20} color="info" />}</View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: "row", gap: SPACING.md, borderWidth: 2, padding: SPACING.md },
  body: { flex: 1 },
  check: { width: 20 },
});
