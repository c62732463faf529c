import type { CourseSection } from "@/domain/course";

import { BANNER_CLEARANCE, type PathLayout } from "./pathLayout";

// Distances below the top of the list, as fractions of the window height.
const FOCUS_FRACTION = 0.4;
const MAX_NODE_FRACTION = 0.56;

/** Shows the current chapter's row below the banner, and as much of the row above it as fits. */
export function getCurrentScrollOffset(
  { rows, currentRow }: PathLayout,
  windowHeight: number
): number {
  const rowAbove = rows[rows.indexOf(currentRow) - 1];
  const minOffset = currentRow.waypoint.y - Math.round(windowHeight * MAX_NODE_FRACTION);
  const maxOffset = currentRow.top - BANNER_CLEARANCE;
  return Math.min(Math.max(0, rowAbove.top - BANNER_CLEARANCE, minOffset), maxOffset);
}

export function findSectionInView(
  { rows }: PathLayout,
  offset: number,
  windowHeight: number
): CourseSection {
  const focusY = offset + windowHeight * FOCUS_FRACTION;
  return (rows.find(({ top, height }) => top + height > focusY) ?? rows[rows.length - 1]).section;
}

/** Where the current chapter lies once it has left the view; null while it is near. */
export function getReturnDirection(
  layout: PathLayout,
  offset: number,
  windowHeight: number
): "up" | "down" | null {
  const distance = offset - getCurrentScrollOffset(layout, windowHeight);
  if (Math.abs(distance) < windowHeight * FOCUS_FRACTION) {
    return null;
  }
  return distance > 0 ? "up" : "down";
}
