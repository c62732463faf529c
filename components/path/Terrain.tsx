import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Ellipse, Path, Rect } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";

import {
  type ChapterRowLayout,
  getWideSideSign,
  type PathLayout,
  type RowLayout,
} from "./pathLayout";
import { createRoadPaths, ROAD_WIDTH } from "./roadGeometry";
import { getGroundColor, TERRAIN_COLORS } from "./sectionThemes";

type TerrainProps = { layout: PathLayout; row: RowLayout };

/** Covers the gap that pixel rounding can leave between two rows. */
const ROW_OVERLAP = 1;

const GRASS_PATH = "l-3-6m6 6v-9m3 9 3-6m14 13-2-5m5 5 2-7";

/** A tuft at the bottom of the row's wide side. Its distance from the centre alternates. */
function createGrassPath(layout: PathLayout, row: ChapterRowLayout): string {
  const offsetFraction = getWideSideSign(layout, row) * (row.chapter.id % 2 === 0 ? 0.38 : 0.24);
  const x = layout.width * (0.48 + offsetFraction);
  const y = row.top + row.height - 10;
  return `M${x} ${y}${GRASS_PATH}`;
}

/** The top of a section row, which keeps the previous section's colour down to a wavy edge. */
function createTransitionPath({ width }: PathLayout, { top, waypoint }: RowLayout): string {
  const edgeY = waypoint.y - 108;
  return `M0 ${top}V${edgeY}q${width / 4} -28 ${width / 2} 0t${width / 2} 0V${top}Z`;
}

/** The ground and the road of one row. */
export function Terrain({ layout, row }: TerrainProps): ReactNode {
  const { isDark } = useTheme();
  const terrainColors = TERRAIN_COLORS[isDark ? "dark" : "light"];
  const { width, waypoints } = layout;
  const sideSign = getWideSideSign(layout, row);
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
      {row.type === "chapter" && (
        <>
          <Ellipse
            cx={sideSign > 0 ? 0 : width}
            cy={row.waypoint.y + 26}
            rx={Math.min(row.waypoint.x, width - row.waypoint.x) - 20}
            ry={28}
            fill={terrainColors.patch}
          />
          <Path
            d={createGrassPath(layout, row)}
            fill="none"
            stroke={terrainColors.grass}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </>
      )}
      {row.type === "section" && (
        <Path
          d={createTransitionPath(layout, row)}
          fill={getGroundColor(row.section.id - 1, isDark)}
        />
      )}
      <Path
        d={centerLine}
        fill="none"
        stroke={terrainColors.bed}
        strokeWidth={ROAD_WIDTH}
        strokeLinejoin="round"
      />
      {terrainColors.stones.map((color, index) => (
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
