import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/button";
import { ProgressBar } from "@/components/progress-bar";
import type { ColorName } from "@/constants/colors";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { useGoBack } from "@/hooks/useGoBack";

type SessionHeaderProps = { fraction: number; color?: ColorName; trailing?: ReactNode };

export function SessionHeader({
  fraction,
  color = "progress",
  trailing,
}: SessionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <View style={styles.header}>
      <IconButton icon="close" color="textMuted" label={t("common.close")} onPress={goBack} />
      <ProgressBar
        label={t("common.progress")}
        fraction={fraction}
        color={color}
        height={14}
        style={styles.bar}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
  },
  bar: { flex: 1 },
});
