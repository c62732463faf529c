import type { CourseSection } from "@/domain/course";

import { BANNER_CLEARANCE, type PathLayout } from "./pathLayout";

/** Where the current chapter sits below the top of the list, as a fraction of the window height. */
const FOCUS_FRACTION = 0.42;

/** The offset that shows the current chapter, with the mascot's advice clear of the banner. */
export function getCurrentScrollOffset({ currentRow }: PathLayout, windowHeight: number): number {
  const centeredOffset = currentRow.waypoint.y - Math.round(windowHeight * FOCUS_FRACTION);
  return Math.max(0, Math.min(centeredOffset, currentRow.top - BANNER_CLEARANCE));
}

export function findSectionInView(
  { items }: PathLayout,
  offset: number,
  windowHeight: number
): CourseSection {
  const focusY = offset + windowHeight * FOCUS_FRACTION;
  const item = items.find(({ top, height }) => top + height > focusY) ?? items[items.length - 1];
  return (item.rows.find(({ top, height }) => top + height > focusY) ?? item.rows[0]).section;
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
