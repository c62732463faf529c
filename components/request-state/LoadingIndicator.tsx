import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "@/hooks/useTheme";

export function LoadingIndicator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      aria-label={t("account.resource.loading")}
      size="large"
      color={colors.textMuted}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1 } });
