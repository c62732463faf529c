import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/button";
import { Text } from "@/components/text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useGoBack } from "@/hooks/useGoBack";

type BackHeaderProps = { title?: string };

export function BackHeader({ title }: BackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <View style={styles.header}>
      <IconButton icon="chevronLeft" label={t("common.back")} onPress={goBack} />
      {title && (
        <Text role="heading" variant="headline" isCentered numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE },
});
