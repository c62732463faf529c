import { type ReactNode, useEffect } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import type { ColorName } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type ProgressBarProps = {
  /** 0 to 1; a larger value fills the bar. */
  fraction: number;
  /** The bar animates from this value when it mounts. */
  initialFraction?: number;
  /** Draws a threshold marker. */
  markerFraction?: number;
  label: string;
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({
  fraction,
  initialFraction = fraction,
  markerFraction,
  label,
  color = "reward",
  height = 10,
  style,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const animatedFraction = useSharedValue(initialFraction);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${Math.min(1, animatedFraction.get()) * 100}%`,
  }));

  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: 450 }));
  }, [animatedFraction, fraction]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(1, fraction) * 100)}
      style={style}
    >
      <View style={[styles.track, { height, backgroundColor: colors.divider }]}>
        <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
      </View>
      {markerFraction !== undefined && (
        <View
          style={[
            styles.marker,
            { left: `${markerFraction * 100}%`, backgroundColor: colors.textPrimary },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: RADIUS.pill },
  marker: { position: "absolute", top: -4, bottom: -4, width: 3, borderRadius: 2 },
});
