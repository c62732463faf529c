import { Cinzel_700Bold } from "@expo-google-fonts/cinzel/700Bold";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_400Regular_Italic } from "@expo-google-fonts/literata/400Regular_Italic";
import { Literata_700Bold } from "@expo-google-fonts/literata/700Bold";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { StateMessage } from "@/components/state-message";
import { FONTS } from "@/constants/typography";
import { useProgressStore } from "@/hooks/useProgressStore";

const FONT_FILES = {
  [FONTS.regular]: Literata_400Regular,
  [FONTS.italic]: Literata_400Regular_Italic,
  [FONTS.bold]: Literata_700Bold,
  [FONTS.inscription]: Cinzel_700Bold,
};

type LaunchGateProps = { children: ReactNode };

/** Keeps the splash screen until fonts and progress are loaded. A failed read shows Retry. */
export function LaunchGate({ children }: LaunchGateProps): ReactNode {
  const { t } = useTranslation();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isLoaded = useProgressStore((state) => state.isLoaded);
  const loadError = useProgressStore((state) => state.loadError);
  const loadProgress = useProgressStore((state) => state.loadProgress);
  const isSettled = (areFontsLoaded || fontError !== null) && (isLoaded || loadError !== null);

  useEffect(() => {
    void loadProgress();
  }, [loadProgress]);

  useEffect(() => {
    if (isSettled) {
      void hideAsync();
    }
  }, [isSettled]);

  if (!isSettled) {
    return null;
  }
  if (loadError) {
    return (
      <Screen>
        <StateMessage
          pose="think"
          title={t("common.loadError.title")}
          message={t(`common.loadError.${loadError.reason}`)}
          action={{ label: t("common.retry"), onPress: () => void loadProgress() }}
        />
      </Screen>
    );
  }
  return children;
}
