import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { EMBLEM_COLORS } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const WIDTH = 38;
const CURRENT_WIDTH = 66;
const ASPECT_RATIO = 3 / 4;

/** `tier` is the learner's, from 1. Without it, all five are shown alike. */
type TierShieldsProps = { tier?: number };

/** One shield per tier: the current one enlarged, the higher ones faded. */
export function TierShields({ tier = Infinity }: TierShieldsProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.row}>
      {EMBLEM_COLORS.map((color, index) => {
        const width = index + 1 === tier ? CURRENT_WIDTH : WIDTH;
        return (
          <View key={color} style={index + 1 > tier && styles.faded}>
            <Svg width={width} height={width / ASPECT_RATIO} viewBox="0 0 48 64">
              <Rect
                x={1.5}
                y={1.5}
                width={45}
                height={61}
                rx={9}
                fill={color}
                stroke={colors.reward}
                strokeWidth={3}
              />
              <Path
                d="M35 3h2.5A7.5 7.5 0 0 1 45 10.5v43a7.5 7.5 0 0 1-7.5 7.5H35q6-29 0-58z"
                fill="black"
                opacity={0.14}
              />
              <Path
                d="M24 9v46M12 15l24 34M36 15 12 49M9 32h30"
                stroke={colors.reward}
                strokeWidth={2.2}
                strokeLinecap="round"
              />
              <Circle cx={24} cy={32} r={7.5} fill={colors.reward} />
              <Circle
                cx={24}
                cy={32}
                r={4}
                fill="none"
                stroke={colors.rewardShadow}
                strokeWidth={1.5}
              />
            </Svg>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 15,
    paddingTop: SPACING.sm,
  },
  faded: { opacity: 0.35 },
});
