import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/text";
import { RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import type { CourseSection } from "@/domain/course";
import { useSetting } from "@/hooks/useSetting";

import { getSectionTheme } from "./sectionThemes";

type SectionBannerProps = { section: CourseSection; masteredCount: number };

/** The banner covers the list and repeats what the rows show, so its text grows less. */
const TEXT_PROPS = { color: "onBoss", maxFontSizeMultiplier: 1.3 } as const;

/** Floats above the list and names the section in view. */
export function SectionBanner({ section, masteredCount }: SectionBannerProps): ReactNode {
  const { t } = useTranslation();
  const language = useSetting("language");
  const { chapterIds } = section;
  const chapterCount = chapterIds.length;

  return (
    <View
      accessible
      style={[styles.banner, { backgroundColor: getSectionTheme(section.id).banner }]}
    >
      <View style={styles.titleRow}>
        <Text {...TEXT_PROPS} variant="inscription" style={styles.town}>
          {section.town}
        </Text>
        <Text
          {...TEXT_PROPS}
          variant="callout"
          font="bold"
          aria-label={t("path.sectionProgress", { masteredCount, chapterCount })}
        >
          {masteredCount} / {chapterCount}
        </Text>
      </View>
      <Text {...TEXT_PROPS} variant="footnote">
        {t("path.chapterRange", { first: chapterIds[0], last: chapterIds[chapterCount - 1] })} ·{" "}
        {section.subtitle[language]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: SPACING.md,
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    boxShadow: "0 4px 0 rgba(0, 0, 0, 0.22)",
  },
  titleRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  town: { letterSpacing: 1 },
});
