import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { type AppEnvironment, AppProvider, DEVICE_COMPONENTS } from "@/components/app-root";
import type { Services } from "@/services/types";

export function registerApp(
  services: Services,
  systemComponents: AppEnvironment["systemComponents"] = DEVICE_COMPONENTS
): void {
  const routeContext = require.context("./app");

  function App(): ReactNode {
    return (
      <AppProvider environment={{ services, systemComponents }}>
        <ExpoRoot context={routeContext} />
      </AppProvider>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
