import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListRow } from "@/components/grouped-list";
import { Text } from "@/components/text";
import { RADIUS, SPACING } from "@/constants/layout";
import { MAX_FONT_SCALE, TYPE_SCALE } from "@/constants/typography";
import type { Word } from "@/domain/course";
import { getStrengthLevel } from "@/domain/scheduling";
import { useSetting } from "@/hooks/useSetting";
import { useTheme } from "@/hooks/useTheme";

import { StrengthMeter } from "./StrengthMeter";
import { useReviewCard } from "./useReviewCard";

type WordRowProps = { word: Word; height: number; isFirst: boolean; isLast: boolean };

export function getWordRowHeight(fontScale: number): number {
  const textHeight = TYPE_SCALE.headline.lineHeight + TYPE_SCALE.callout.lineHeight;
  return Math.ceil(textHeight * Math.min(fontScale, MAX_FONT_SCALE)) + 2 * SPACING.md;
}

export function WordRow({ word, height, isFirst, isLast }: WordRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const meanings = word.meanings[useSetting("language")].join(", ");
  const level = getStrengthLevel(useReviewCard(word));

  return (
    <View
      style={[
        styles.row,
        { height, backgroundColor: colors.surface },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
      <ListRow
        title={word.lemma}
        accessibilityLabel={`${word.lemma}: ${meanings}. ${t(`words.strength.level${level}`)}`}
        trailing={<StrengthMeter level={level} style={styles.meter} />}
        onPress={() => router.navigate(`/word/${word.id}`)}
      >
        <Text variant="callout" color="textMuted" numberOfLines={1}>
          {meanings}
        </Text>
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: "hidden" },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { height: 1, marginHorizontal: SPACING.lg },
  meter: { width: 37, height: 16, gap: 3 },
});
