import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useIsLargeText } from "@/hooks/useIsLargeText";
import { SpeechBubble } from "@/components/speech-bubble";
import { SPACING } from "@/constants/layout";
import type { MascotPose } from "@/domain/mascot";

import { LearnerMascot } from "./LearnerMascot";

type MascotRowProps = { pose: MascotPose; onPress?: () => void; children: ReactNode };

const MAX_MASCOT_SIZE = 116;
const MASCOT_WIDTH_FRACTION = 0.28;
const STACKED_MASCOT_SIZE = 72;

/** The mascot with a speech bubble to its right, or above it when the text is large. */
export function MascotRow({ pose, onPress, children }: MascotRowProps): ReactNode {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();

  if (isLargeText) {
    return (
      <View>
        <SpeechBubble tail="bottom" tailOffset={STACKED_MASCOT_SIZE / 2} onPress={onPress}>
          {children}
        </SpeechBubble>
        <LearnerMascot pose={pose} size={STACKED_MASCOT_SIZE} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <LearnerMascot pose={pose} size={Math.min(MAX_MASCOT_SIZE, width * MASCOT_WIDTH_FRACTION)} />
      <View style={styles.bubble}>
        <SpeechBubble tail="left" onPress={onPress}>
          {children}
        </SpeechBubble>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  bubble: { flex: 1 },
});
