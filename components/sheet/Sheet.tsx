import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { IconButton } from "@/components/button";
import { Screen } from "@/components/screen";
import { Text } from "@/components/text";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { IsBottomInsetAppliedContext } from "@/hooks/useBottomInset";

type SheetProps = {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
};

/** The system page sheet on iOS and a full-screen dialog on Android. */
export function Sheet({ title, isVisible, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" color="textMuted" label={t("common.close")} onPress={onClose} />
    </View>
  );

  return (
    <Modal
      visible={isVisible}
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <IsBottomInsetAppliedContext value={false}>
          <Screen header={header} footer={footer}>
            {children}
          </Screen>
        </IsBottomInsetAppliedContext>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
  },
  title: { flex: 1 },
});
