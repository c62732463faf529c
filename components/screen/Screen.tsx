import { type ReactNode, useEffect, useRef } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ColorName } from "@/constants/colors";
import { RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useTheme } from "@/hooks/useTheme";

type ScreenProps = {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  footerColor?: ColorName;
  /** Keeps the end of the content in view, so that the keyboard never covers a field there. */
  keepsEndVisible?: boolean;
  /** The content scrolls back to its top whenever this value changes. */
  scrollResetKey?: string | number;
  /** Pass false when `children` holds its own list; the caller then applies margins and the bottom inset. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  footerColor = "background",
  keepsEndVisible = false,
  scrollResetKey,
  isScrollable = true,
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef<ScrollView>(null);
  const bottomPadding = { paddingBottom: bottomInset + SPACING.lg };

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  function handleResize(): void {
    if (keepsEndVisible) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { backgroundColor: colors.background, paddingTop: top }]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          onLayout={handleResize}
          onContentSizeChange={handleResize}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.screen, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, bottomPadding, { backgroundColor: colors[footerColor] }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
  },
  footer: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
});
