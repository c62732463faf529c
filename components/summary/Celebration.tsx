import { type ReactNode, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { LearnerMascot } from "@/components/learner-mascot";
import type { MascotPose } from "@/domain/mascot";
import { useTheme } from "@/hooks/useTheme";

import { Confetti } from "./Confetti";

type CelebrationProps = { pose: MascotPose; hasConfetti: boolean; hasHelmet: boolean };

const RAY_COUNT = 12;
const ROTATION_PERIOD_MS = 40_000;
const MAX_SIZE = 270;
const HEIGHT_FRACTION = 0.3;

export function Celebration({ pose, hasConfetti, hasHelmet }: CelebrationProps): ReactNode {
  const { colors } = useTheme();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * HEIGHT_FRACTION);
  const degrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));
  // A dashed stroke as wide as the circle's diameter draws the rays as sectors.
  const radius = size / 4;
  const dashLength = (Math.PI * radius) / RAY_COUNT;

  useEffect(() => {
    degrees.set(
      withRepeat(withTiming(360, { duration: ROTATION_PERIOD_MS, easing: Easing.linear }), -1)
    );
  }, [degrees]);

  return (
    <View style={[styles.container, { height: size }]}>
      <Animated.View style={[styles.rays, rotationStyle]}>
        <Svg width={size} height={size}>
          <Circle
            cx={size / 2}
            cy={size / 2}
            r={radius}
            fill="none"
            stroke={colors.rewardSurface}
            strokeWidth={radius * 2}
            strokeDasharray={pose === "celebrate" ? [dashLength, dashLength] : undefined}
          />
        </Svg>
      </Animated.View>
      <LearnerMascot pose={pose} hasHelmet={hasHelmet} size={size * 0.88} />
      {hasConfetti && <Confetti radius={size * 0.7} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  rays: { position: "absolute" },
});
