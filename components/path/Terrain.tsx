import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";

import type { PathLayout, RowLayout } from "./pathLayout";
import { createRoadPaths, ROAD_WIDTH } from "./roadGeometry";
import { getGroundColor, ROAD_COLORS } from "./sectionThemes";

type TerrainProps = { layout: PathLayout; row: RowLayout };

/** Covers the gap that pixel rounding can leave between two rows. */
const ROW_OVERLAP = 1;

/** The ground and the road of one row. */
export function Terrain({ layout: { width, waypoints }, row }: TerrainProps): ReactNode {
  const { isDark } = useTheme();
  const roadColors = ROAD_COLORS[isDark ? "dark" : "light"];
  const height = row.height + ROW_OVERLAP;
  const { centerLine, stones } = createRoadPaths(waypoints, row.top, row.top + height);

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 ${row.top} ${width} ${height}`}
      style={styles.terrain}
      aria-hidden
    >
      <Rect
        y={row.top}
        width={width}
        height={height}
        fill={getGroundColor(row.section.id, isDark)}
      />
      {row.type === "section" && (
        <Path
          d={`M0 ${row.top}v${row.waypoint.y - row.top - 108}q${width / 4} -28 ${width / 2} 0t${width / 2} 0V${row.top}Z`}
          fill={getGroundColor(row.section.id - 1, isDark)}
        />
      )}
      <Path
        d={centerLine}
        fill="none"
        stroke={roadColors.bed}
        strokeWidth={ROAD_WIDTH}
        strokeLinejoin="round"
      />
      {roadColors.stones.map((color, index) => (
        <Path
          key={color}
          d={stones[index]}
          fill={color}
          stroke={color}
          strokeWidth={6.5}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  terrain: { position: "absolute", top: 0, left: 0 },
});
