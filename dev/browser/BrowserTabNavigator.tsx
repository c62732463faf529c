import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon, type IconName } from "@/components/icon";
import { TABS } from "@/components/tab-navigator";
import { Text } from "@/components/text";
import { useTheme } from "@/hooks/useTheme";

const ICONS_BY_TAB: Record<(typeof TABS)[number]["name"], IconName> = {
  index: "map",
  review: "repeat",
  words: "book",
  league: "trophy",
  profile: "person",
};

export function BrowserTabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tabBarStyle = { height: 64, backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <Tabs screenOptions={{ headerShown: false, tabBarLabelPosition: "below-icon", tabBarStyle }}>
      {TABS.map(({ name }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            tabBarIcon: ({ focused }) => (
              <Icon name={ICONS_BY_TAB[name]} color={focused ? "primary" : "textMuted"} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="footnote"
                font={focused ? "bold" : "regular"}
                color={focused ? "primary" : "textMuted"}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
