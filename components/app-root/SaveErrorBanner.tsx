import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { IconButton } from "@/components/button";
import { Card } from "@/components/card";
import { Text } from "@/components/text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useTheme } from "@/hooks/useTheme";

export function SaveErrorBanner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const hasSaveFailed = useProgressStore((state) => state.hasSaveFailed);
  const retrySave = useProgressStore((state) => state.retrySave);
  useAnnouncement(hasSaveFailed ? t("common.saveError") : undefined);

  if (!hasSaveFailed) {
    return null;
  }
  return (
    <Card
      color="incorrectSurface"
      style={[styles.banner, { top: top + SPACING.xs, borderColor: colors.incorrect }]}
    >
      <Text role="alert" variant="footnote" style={styles.message}>
        {t("common.saveError")}
      </Text>
      <IconButton
        icon="repeat"
        label={t("common.retry")}
        color="incorrect"
        onPress={() => void retrySave()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    // The offset leaves each screen's back button uncovered.
    left: MIN_TOUCH_SIZE + SPACING.sm,
    right: SPACING.sm,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1.5,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  message: { flex: 1 },
});
