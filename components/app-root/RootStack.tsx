import { Stack } from "expo-router";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router/react-navigation";
import type { ReactNode } from "react";

import { isOnboarded } from "@/domain/progress";
import { useAutoSync } from "@/hooks/useAutoSync";
import { useDateRefresh } from "@/hooks/useDateRefresh";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useReminderSchedule } from "@/hooks/useReminderSchedule";
import { useTheme } from "@/hooks/useTheme";

const SESSION_OPTIONS = { animation: "slide_from_bottom", gestureEnabled: false } as const;

export function RootStack(): ReactNode {
  const { colors, isDark } = useTheme();
  const hasOnboarded = useProgressStore((state) => isOnboarded(state.progress));
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  useAutoSync();
  useDateRefresh();
  useReminderSchedule();

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack screenOptions={{ headerShown: false, freezeOnBlur: true }}>
        <Stack.Protected guard={hasOnboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="chapter/[id]/index" />
          <Stack.Screen name="chapter/[id]/grammar" />
          <Stack.Screen name="chapter/[id]/words" />
          <Stack.Screen name="chapter/[id]/reading" options={SESSION_OPTIONS} />
          <Stack.Screen name="exercise" options={SESSION_OPTIONS} />
          <Stack.Screen name="flash" options={SESSION_OPTIONS} />
          <Stack.Screen name="word/[id]" />
          <Stack.Screen name="account/index" />
          <Stack.Screen name="friends" />
          <Stack.Screen name="nickname" />
          <Stack.Screen name="about" />
        </Stack.Protected>
        <Stack.Protected guard={!hasOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
