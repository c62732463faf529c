import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

const routeContext = require.context("./routes");

/** The gallery has its own router because the mascot animates only on a focused screen. */
export function MascotGallery(): ReactNode {
  return <ExpoRoot context={routeContext} />;
}
