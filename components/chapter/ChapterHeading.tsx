import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import type { ChapterSummary } from "@/domain/course";
import { useServices } from "@/hooks/useServices";

type ChapterHeadingProps = { chapter: ChapterSummary; subtitle: string; trailing?: ReactNode };

export function ChapterHeading({ chapter, subtitle, trailing }: ChapterHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { town } = useServices().course.getSectionOfChapter(chapter.id);

  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text variant="overline" color="textMuted">
          {t("common.chapter", { chapterId: chapter.id })} · {town}
        </Text>
        <Text role="heading" variant="largeTitle">
          {chapter.title}
        </Text>
        <Text variant="callout" color="textMuted">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginTop: -SPACING.sm },
  titles: { flex: 1 },
});
