import { Literata_700Bold } from "@expo-google-fonts/literata/700Bold";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

const routeContext = require.context("./routes");

/** The gallery has its own router because the mascot animates only on a focused screen. */
export function MascotGallery(): ReactNode {
  const [isFontLoaded] = useFonts({ Literata_700Bold });
  return isFontLoaded && <ExpoRoot context={routeContext} />;
}
