import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { LearnerMascot } from "@/components/learner-mascot";
import { MessageText, SpeechBubble } from "@/components/speech-bubble";
import { SPACING } from "@/constants/layout";
import type { MascotMessage } from "@/domain/mascot";
import { useTimeout } from "@/hooks/useTimeout";
import type { MascotText } from "@/locales/mascotText";

import { NODE_SIZE } from "./ChapterNode";
import { getWideSideSign, MAX_ROW_FONT_SCALE, type PathLayout } from "./pathLayout";
import { getRoadPoint } from "./roadGeometry";

type PathMascotProps = {
  layout: PathLayout;
  message: MascotMessage & MascotText;
  onMessagePress?: () => void;
  isCourseComplete: boolean;
  /** True while the mascot moves from the previous chapter to the current one. */
  isMoving: boolean;
  onMoveEnd: () => void;
};

const MASCOT_SIZE = 116;
const MAX_BUBBLE_WIDTH = 288;
const MOVE_DURATION_MS = 1800;
const HOP_COUNT = 6;
const HOP_HEIGHT = 16;
/** The progress values at which the mascot is on the road; at 1 it is beside the node. */
const ROAD_KEYFRAMES = [0, 0.15, 0.3, 0.45, 0.6, 0.75];

/** The mascot and its speech bubble, positioned from the bottom of the current chapter's row. */
export function PathMascot({
  layout,
  message,
  onMessagePress,
  isCourseComplete,
  isMoving,
  onMoveEnd,
}: PathMascotProps): ReactNode {
  const { currentRow, previousRow = currentRow, width } = layout;
  const { waypoint } = currentRow;
  const sideSign = getWideSideSign(layout, currentRow);
  const centerX = waypoint.x + (sideSign * (NODE_SIZE + MASCOT_SIZE + SPACING.sm)) / 2;
  const bottom = currentRow.top + currentRow.height - waypoint.y - MASCOT_SIZE / 2;
  const bubbleWidth = Math.min(MAX_BUBBLE_WIDTH, width - 2 * SPACING.md);
  const bubbleLeft = Math.max(
    SPACING.md,
    Math.min(centerX - bubbleWidth / 2, width - SPACING.md - bubbleWidth)
  );

  const startY = previousRow.waypoint.y - waypoint.y;
  const keyframes = [...ROAD_KEYFRAMES, 1];
  const offsetsX = [
    ...ROAD_KEYFRAMES.map(
      (keyframe) => getRoadPoint(layout.waypoints, waypoint.y + startY * (1 - keyframe)).x - centerX
    ),
    0,
  ];

  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const progress = useSharedValue(isMoving ? 0 : 1);
  useEffect(() => {
    if (isMoving) {
      progress.set(withTiming(1, { duration: durationMs, easing: Easing.inOut(Easing.sin) }));
    }
  }, [isMoving, durationMs, progress]);
  useTimeout(onMoveEnd, isMoving ? durationMs : null);

  const moveStyle = useAnimatedStyle(() => {
    const hopY = Math.abs(Math.sin(progress.get() * Math.PI * HOP_COUNT)) * HOP_HEIGHT;
    return {
      transform: [
        { translateX: interpolate(progress.get(), keyframes, offsetsX) },
        { translateY: startY * (1 - progress.get()) - hopY },
      ],
    };
  });

  return (
    <>
      <Animated.View
        style={[styles.positioned, { bottom, left: centerX - MASCOT_SIZE / 2 }, moveStyle]}
      >
        <LearnerMascot
          pose={isMoving ? "correct" : message.pose}
          size={MASCOT_SIZE}
          hasHelmet={currentRow.chapter.isBoss && !isCourseComplete}
          isMirrored={sideSign > 0}
        />
      </Animated.View>
      {!isMoving && (
        <View
          testID="path-advice"
          style={[
            styles.positioned,
            { bottom: bottom + MASCOT_SIZE - SPACING.xs, left: bubbleLeft, width: bubbleWidth },
          ]}
        >
          <SpeechBubble tail="bottom" tailOffset={centerX - bubbleLeft} onPress={onMessagePress}>
            <MessageText message={message} maxFontSizeMultiplier={MAX_ROW_FONT_SCALE} />
          </SpeechBubble>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  positioned: { position: "absolute" },
});
