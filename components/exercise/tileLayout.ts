import type { LayoutRectangle } from "react-native";

export type Point = { x: number; y: number };

/** Returns the index at which a tile dropped at `point` enters the wrapped row of `layouts`. */
export function getDropIndex(layouts: LayoutRectangle[], point: Point): number {
  const index = layouts.findIndex(
    ({ x, y, width, height }) => point.y < y + height && point.x < x + width / 2
  );
  const nextLineIndex = layouts.findIndex(({ y }) => y > Math.max(point.y, layouts[0].y));
  return Math.min(...[index, nextLineIndex, layouts.length].filter((candidate) => candidate >= 0));
}
