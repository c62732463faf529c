import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type StrengthMeterProps = { level: number; style: StyleProp<ViewStyle> };

const LEVELS = [1, 2, 3, 4, 5];

export function StrengthMeter({ level, style }: StrengthMeterProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.meter, style]}>
      {LEVELS.map((segmentLevel) => (
        <View
          key={segmentLevel}
          style={[
            styles.segment,
            { backgroundColor: segmentLevel <= level ? colors.progress : colors.divider },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: "row" },
  segment: { flex: 1, borderRadius: RADIUS.pill },
});
