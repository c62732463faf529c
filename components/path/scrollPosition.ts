import type { CourseSection } from "@/domain/course";

import { BANNER_CLEARANCE, type PathLayout } from "./pathLayout";

/** The distance of the point in view below the top of the list, as a fraction of the window height. */
const FOCUS_FRACTION = 0.4;
/** The window height taken by the header, the tab bar, the safe areas and the label below the node. */
const RESERVED_HEIGHT = 360;

/** Shows the current chapter's row below the banner, and as much of the row above it as fits. */
export function getCurrentScrollOffset(
  { rows, currentRow }: PathLayout,
  windowHeight: number
): number {
  const rowAbove = rows[rows.indexOf(currentRow) - 1];
  const minOffset = currentRow.waypoint.y - Math.round(windowHeight - RESERVED_HEIGHT);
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
