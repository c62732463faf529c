import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "@/hooks/useTheme";

type ConfettiProps = { radius: number };
type ParticleProps = ConfettiProps & { index: number; progress: SharedValue<number> };

const PARTICLE_COUNT = 28;
const PARTICLE_COLORS = ["reward", "progress", "primary", "info"] as const;
const DURATION_MS = 1800;
/** The golden angle spreads the particles evenly without a random source. */
const ANGLE_STEP_RADIANS = 2.4;

export function Confetti({ radius }: ConfettiProps): ReactNode {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return Array.from({ length: PARTICLE_COUNT }, (_, index) => (
    <Particle key={index} index={index} radius={radius} progress={progress} />
  ));
}

function Particle({ index, radius, progress }: ParticleProps): ReactNode {
  const { colors } = useTheme();
  const angle = index * ANGLE_STEP_RADIANS;
  const distance = radius * (0.5 + (0.5 * index) / PARTICLE_COUNT);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, (1 - progress.get()) * 12),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${angle + progress.get() * 8}rad` },
    ],
  }));

  return (
    <Animated.View
      style={[
        styles.particle,
        { backgroundColor: colors[PARTICLE_COLORS[index % PARTICLE_COLORS.length]] },
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  particle: {
    position: "absolute",
    width: 14,
    height: 14,
    borderTopLeftRadius: 14,
    borderBottomRightRadius: 14,
    pointerEvents: "none",
  },
});
