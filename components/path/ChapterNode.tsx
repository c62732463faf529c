import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BossEmblem } from "@/components/artwork";
import { RaisedPressable } from "@/components/button";
import { Icon } from "@/components/icon";
import { ProgressRing } from "@/components/progress-ring";
import { Text } from "@/components/text";
import type { ColorName } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import type { ChapterSummary } from "@/domain/course";
import type { ChapterState } from "@/domain/progress";
import { useTheme } from "@/hooks/useTheme";

import { formatRomanNumeral } from "./romanNumeral";

type ChapterNodeProps = {
  chapter: ChapterSummary;
  state: ChapterState;
  masteryPct: number;
  onPress: () => void;
};

/** The size of the mastery ring, and so of the box that every node is centred in. */
export const NODE_SIZE = 98;
const FACE_SIZE = 70;
const BOSS_FACE_SIZE = 92;
const HELMET_SOURCE = require("@/assets/images/helmet.svg") as number;

const COLORS_BY_STATE: Record<ChapterState, Record<"face" | "edge" | "numeral", ColorName>> = {
  locked: { face: "surface", edge: "divider", numeral: "textMuted" },
  open: { face: "primary", edge: "primaryShadow", numeral: "onAccent" },
  mastered: { face: "reward", edge: "rewardShadow", numeral: "onReward" },
};

/** Indexed by numeral length minus one; the longest is LXXXVIII. */
const NUMERAL_FONT_SIZES = [26, 24, 22, 19, 16, 14, 12.5, 11.5];

export function ChapterNode({ chapter, state, masteryPct, onPress }: ChapterNodeProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const colorNames = COLORS_BY_STATE[state];
  const numeral = formatRomanNumeral(chapter.id);
  const faceSize = chapter.isBoss ? BOSS_FACE_SIZE : FACE_SIZE;
  const hasRing = state === "open" && !chapter.isBoss;
  const labelParts = [
    t("common.chapter", { chapterId: chapter.id }),
    chapter.title,
    chapter.isBoss && t("path.bossBattle"),
    t(`path.states.${state}`),
    hasRing && t("path.mastery", { masteryPct }),
  ];

  const button = (
    <RaisedPressable
      testID={`chapter-node-${chapter.id}`}
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={onPress}
      faceColor={colors[chapter.isBoss ? "reward" : colorNames.face]}
      edgeColor={colors[chapter.isBoss ? "rewardShadow" : colorNames.edge]}
      borderRadius={faceSize / 2}
      faceStyle={[
        { width: faceSize, height: faceSize },
        state === "locked" && !chapter.isBoss && { borderWidth: 2, borderColor: colors.divider },
      ]}
    >
      {chapter.isBoss ? (
        <>
          <BossEmblem sectionId={chapter.sectionId} size={faceSize} />
          <View
            style={[
              styles.badge,
              styles.helmetBadge,
              { backgroundColor: colors.boss, borderColor: colors.reward },
            ]}
          >
            <Image source={HELMET_SOURCE} style={styles.helmet} alt="" />
          </View>
        </>
      ) : (
        <Text
          variant="inscription"
          color={colorNames.numeral}
          allowFontScaling={false}
          style={[styles.numeral, { fontSize: NUMERAL_FONT_SIZES[numeral.length - 1] }]}
        >
          {numeral}
        </Text>
      )}
      {state !== "open" && (
        <View
          style={[
            styles.badge,
            styles.stateBadge,
            {
              backgroundColor: state === "locked" ? colors.textMuted : colors.correct,
              borderColor: colors.surface,
            },
          ]}
        >
          <Icon name={state === "locked" ? "lock" : "check"} size={14} color="onAccent" />
        </View>
      )}
    </RaisedPressable>
  );

  return hasRing ? (
    <ProgressRing
      fraction={masteryPct / 100}
      size={NODE_SIZE}
      trackColor={isDark ? "divider" : "surface"}
    >
      {button}
    </ProgressRing>
  ) : (
    <View style={styles.frame}>{button}</View>
  );
}

const styles = StyleSheet.create({
  frame: { width: NODE_SIZE, height: NODE_SIZE, alignItems: "center", justifyContent: "center" },
  numeral: { lineHeight: 34 },
  badge: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  stateBadge: { right: -5, bottom: -6, width: 27, height: 27 },
  helmetBadge: { left: -8, bottom: -8, width: 38, height: 38 },
  helmet: { width: 26, height: 26 },
});
