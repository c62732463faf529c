import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { RaisedPressable } from "@/components/button";
import { Icon } from "@/components/icon";
import { useClip } from "@/hooks/useClip";
import { useTheme } from "@/hooks/useTheme";

type PlayButtonProps = { wordId: string; size?: number; playsOnMount?: boolean };

/** Renders nothing when sound is off or the word has no clip. */
export function PlayButton({
  wordId,
  size = 48,
  playsOnMount = false,
}: PlayButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const playClip = useClip(wordId);
  const handleMount = useEffectEvent(() => {
    if (playsOnMount) {
      playClip?.();
    }
  });

  useEffect(() => {
    handleMount();
  }, []);

  if (!playClip) {
    return null;
  }
  return (
    <RaisedPressable
      aria-label={t("words.play")}
      onPress={playClip}
      faceColor={colors.info}
      edgeColor={colors.infoShadow}
      borderRadius={size / 2}
      faceStyle={{ width: size, height: size, flexGrow: 0 }}
    >
      <Icon name="speaker" size={size / 2} color="onAccent" />
    </RaisedPressable>
  );
}
