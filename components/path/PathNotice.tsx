import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { IconButton } from "@/components/button";
import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { RADIUS, SPACING } from "@/constants/layout";
import type { ChapterSummary } from "@/domain/course";
import { MASTERY_THRESHOLD_PCT } from "@/domain/progress";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";

type PathNoticeProps = { chapter: ChapterSummary; onClose: () => void };

/** Says why a locked or unwritten chapter does not open. */
export function PathNotice({ chapter, onClose }: PathNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { course } = useServices();
  const previousId = chapter.id - 1;
  const values = { chapterId: chapter.id, previousId, masteryPct: MASTERY_THRESHOLD_PCT };
  const text = chapter.isComplete
    ? t(
        course.getChapter(previousId).isBoss
          ? "path.notices.needsBoss"
          : "path.notices.needsMastery",
        values
      )
    : t("path.notices.unwritten", values);
  useAnnouncement(text);

  return (
    <View style={[styles.notice, { backgroundColor: colors.textPrimary }]}>
      <Icon name={chapter.isComplete ? "lock" : "clock"} color="background" />
      <Text variant="callout" color="background" style={styles.text}>
        {text}
      </Text>
      <IconButton icon="close" color="background" label={t("common.close")} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.card,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, marginLeft: SPACING.md },
});
