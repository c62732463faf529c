import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import type { ColorName } from "@/constants/colors";
import { useTheme } from "@/hooks/useTheme";

import { ICON_PATHS, type IconName } from "./iconPaths";

type IconProps = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 24, color = "textPrimary" }: IconProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
