import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { Scenery } from "@/components/artwork";
import { RADIUS, SPACING } from "@/constants/layout";
import { getChapterMasteryPct, getChapterState, type LearnerProgress } from "@/domain/progress";
import { useTheme } from "@/hooks/useTheme";

import { ChapterLabel } from "./ChapterLabel";
import { ChapterNode, NODE_SIZE } from "./ChapterNode";
import { type ChapterRowLayout, getWideSideSign, type PathLayout } from "./pathLayout";
import { getSectionTheme } from "./sectionThemes";

type ChapterRowProps = {
  layout: PathLayout;
  row: ChapterRowLayout;
  progress: LearnerProgress;
  onPress: () => void;
};

const MAX_SCENERY_SIZE = 104;
const SCENERY_OFFSET_Y = 14;
/** Extra label distance per unit of slope: a diagonal road is wider in the horizontal direction. */
const SLOPE_CLEARANCE = 20;

export function ChapterRow({ layout, row, progress, onPress }: ChapterRowProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { chapter, waypoint } = row;
  const centerY = waypoint.y - row.top;
  const nearEdge = getWideSideSign(layout, row) > 0 ? "left" : "right";
  const edgeDistance = Math.min(waypoint.x, layout.width - waypoint.x);
  const { scenery } = getSectionTheme(chapter.sectionId);
  const scenerySize = Math.min(MAX_SCENERY_SIZE, edgeDistance - NODE_SIZE / 2);

  const sideLabelFrame: ViewStyle = {
    top: 0,
    bottom: 0,
    left: SPACING.md,
    right: SPACING.md,
    [nearEdge]: edgeDistance + NODE_SIZE / 2 + Math.abs(waypoint.slope) * SLOPE_CLEARANCE,
    justifyContent: "center",
    alignItems: nearEdge === "left" ? "flex-start" : "flex-end",
  };
  const lowerLabelFrame: ViewStyle = {
    top: centerY + NODE_SIZE / 2 + SPACING.sm,
    [nearEdge]: SPACING.sm,
    width: 2 * (edgeDistance - SPACING.sm),
    alignItems: "center",
  };
  const isCurrent = chapter.id === layout.currentRow.chapter.id;

  return (
    <>
      <View
        style={[
          styles.positioned,
          { top: centerY - SCENERY_OFFSET_Y - scenerySize / 2, [nearEdge]: 2 },
          isDark && styles.dimmed,
        ]}
      >
        <Scenery name={scenery[(chapter.id - 1) % scenery.length]} size={scenerySize} />
      </View>
      <View
        style={[
          styles.positioned,
          { top: centerY - NODE_SIZE / 2, left: waypoint.x - NODE_SIZE / 2 },
        ]}
      >
        <ChapterNode
          chapter={chapter}
          state={getChapterState(progress, chapter, layout.currentRow.chapter.id)}
          masteryPct={getChapterMasteryPct(progress, chapter)}
          onPress={onPress}
        />
      </View>
      <View style={[styles.positioned, isCurrent ? lowerLabelFrame : sideLabelFrame]}>
        <ChapterLabel
          chapter={chapter}
          textAlign={isCurrent ? "center" : nearEdge}
          onPress={onPress}
          style={
            isCurrent && [
              styles.card,
              { backgroundColor: colors.surface, borderColor: colors.divider },
            ]
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  positioned: { position: "absolute" },
  dimmed: { opacity: 0.7 },
  card: {
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
});
