import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { FONTS } from "@/constants/typography";
import { IsBottomInsetAppliedContext } from "@/hooks/useBottomInset";
import { useTheme } from "@/hooks/useTheme";

import { TABS } from "./tabs";

/** The iOS tab bar overlays its screens and is part of their safe area; Android's lies below them. */
const IS_TAB_BAR_OVERLAID = Platform.OS === "ios";

export function NativeTabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <IsBottomInsetAppliedContext value={!IS_TAB_BAR_OVERLAID}>
      <NativeTabs
        tintColor={colors.primary}
        backgroundColor={colors.surface}
        indicatorColor={colors.background}
        iconColor={{ default: colors.textMuted, selected: colors.primary }}
        labelStyle={{
          default: { fontFamily: FONTS.regular, color: colors.textMuted },
          selected: { fontFamily: FONTS.bold, color: colors.primary },
        }}
        labelVisibilityMode="labeled"
        disableTransparentOnScrollEdge
      >
        {TABS.map(({ name, sf, md }) => (
          <NativeTabs.Trigger
            key={name}
            name={name}
            disableAutomaticContentInsets={IS_TAB_BAR_OVERLAID}
          >
            <NativeTabs.Trigger.Icon sf={sf} md={md} />
            <NativeTabs.Trigger.Label>{t(`common.tabs.${name}`)}</NativeTabs.Trigger.Label>
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </IsBottomInsetAppliedContext>
  );
}
