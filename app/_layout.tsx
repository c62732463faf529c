import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { LaunchGate, RootStack, SaveErrorBanner } from "@/components/app-root";

export { CrashScreen as ErrorBoundary } from "@/components/app-root";

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <StatusBar />
      <LaunchGate>
        <RootStack />
        <SaveErrorBanner />
      </LaunchGate>
    </GestureHandlerRootView>
  );
}
