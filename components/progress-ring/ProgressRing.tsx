import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import type { ColorName } from "@/constants/colors";
import { useTheme } from "@/hooks/useTheme";

type ProgressRingProps = {
  fraction: number;
  size: number;
  strokeWidth?: number;
  trackColor?: ColorName;
  children?: ReactNode;
};

export function ProgressRing({
  fraction,
  size,
  strokeWidth = 7,
  trackColor = "divider",
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors.reward}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
