import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/text";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";

import { MAX_ROW_FONT_SCALE, type RowLayout } from "./pathLayout";

type ArrivalRowProps = { row: RowLayout; remainingChapterCount: number };

const IMAGE_SOURCE = require("@/assets/images/golden-milestone.svg") as number;
/** The y of the square's centre within the image; the road ends there. */
const IMAGE_ANCHOR_Y = 160;

export function ArrivalRow({ row, remainingChapterCount }: ArrivalRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={[styles.frame, { paddingTop: row.waypoint.y - row.top - IMAGE_ANCHOR_Y }]}>
      <Image source={IMAGE_SOURCE} style={styles.image} alt="" />
      <Text
        role="heading"
        variant="inscription"
        isCentered
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
      >
        {t("path.arrival.title")}
      </Text>
      <Text variant="callout" isCentered>
        {remainingChapterCount > 0
          ? t("path.arrival.remaining", { count: remainingChapterCount })
          : t("path.arrival.reached")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  image: { width: 300, height: 225 },
});
