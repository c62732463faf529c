import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Landmark } from "@/components/artwork";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";

import { getWideSideSign, MAX_ROW_FONT_SCALE, type PathLayout, type RowLayout } from "./pathLayout";
import { ROAD_WIDTH } from "./roadGeometry";
import { getSectionTheme } from "./sectionThemes";

type SectionRowProps = { layout: PathLayout; row: RowLayout };

const MAX_LANDMARK_SIZE = 244;
const LANDMARK_OFFSET_Y = 128;

/** The landmark and the name of a town, beside the road. */
export function SectionRow({ layout, row }: SectionRowProps): ReactNode {
  const { section, waypoint } = row;
  const farEdge = getWideSideSign(layout, row) > 0 ? "right" : "left";
  const width = Math.max(waypoint.x, layout.width - waypoint.x) - ROAD_WIDTH;
  const top = waypoint.y - row.top - LANDMARK_OFFSET_Y;

  return (
    <View style={[styles.frame, { [farEdge]: SPACING.sm, width, top }]}>
      <Landmark sectionId={section.id} size={Math.min(MAX_LANDMARK_SIZE, width)} />
      <View style={[styles.sign, { backgroundColor: getSectionTheme(section.id).banner }]}>
        <Text
          role="heading"
          variant="inscription"
          color="onBoss"
          maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
          style={styles.name}
        >
          {section.town}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", alignItems: "center" },
  sign: {
    marginTop: -SPACING.xs,
    borderRadius: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
  },
  name: { fontSize: 16, letterSpacing: 1 },
});
