import type { ChapterSummary, Course, CourseSection } from "@/domain/course";

import type { Waypoint } from "./roadGeometry";

type RowFrame = { top: number; height: number; waypoint: Waypoint };
type SectionFrame = RowFrame & { section: CourseSection };
export type ChapterRowLayout = SectionFrame & { type: "chapter"; chapter: ChapterSummary };
export type RowLayout = ChapterRowLayout | (SectionFrame & { type: "section" | "arrival" });

/** One item of the virtualised list. */
export type PathItem = { top: number; height: number; rows: RowLayout[] };

export type PathLayout = {
  width: number;
  rows: RowLayout[];
  items: PathItem[];
  waypoints: Waypoint[];
  currentRow: ChapterRowLayout;
  previousRow: ChapterRowLayout | undefined;
};

type Viewport = { width: number; fontScale: number };

/** Rows have fixed heights, which grow with the font scale up to this limit. */
export const MAX_ROW_FONT_SCALE = 1.5;
export const BANNER_CLEARANCE = 96;

const CHAPTER_ROW_HEIGHT = 128;
const MAX_AMPLITUDE = 110;
/** The space above and below a row's waypoint. */
const ROW_EXTENTS = {
  firstSection: [130 + BANNER_CLEARANCE, 110],
  section: [130, 110],
  chapter: [CHAPTER_ROW_HEIGHT / 2, CHAPTER_ROW_HEIGHT / 2],
  currentChapter: [164, 124],
  arrival: [190, 290],
};

/** The rows from the previous chapter to the current one share an item, so that the mascot can move across them. */
function groupRows(
  rows: RowLayout[],
  firstSharedRow: RowLayout,
  lastSharedRow: RowLayout
): PathItem[] {
  const items: PathItem[] = [];
  for (const row of rows) {
    if (row.top <= firstSharedRow.top || row.top > lastSharedRow.top) {
      items.push({ top: row.top, height: 0, rows: [] });
    }
    const item = items[items.length - 1];
    item.rows.push(row);
    item.height += row.height;
  }
  return items;
}

export function createPathLayout(
  course: Pick<Course, "sections" | "chapters">,
  currentChapterId: number,
  { width, fontScale }: Viewport
): PathLayout {
  const scale = Math.min(Math.max(1, fontScale), MAX_ROW_FONT_SCALE);
  const rows: RowLayout[] = [];
  let nextTop = 0;

  function allocateFrame(extent: keyof typeof ROW_EXTENTS, offsetX: number, slope = 0): RowFrame {
    const [above, below] = ROW_EXTENTS[extent].map((length) => Math.round(length * scale));
    const top = nextTop;
    nextTop += above + below;
    return {
      top,
      height: above + below,
      waypoint: { x: width / 2 + offsetX, y: top + above, slope },
    };
  }

  for (const section of course.sections) {
    // The road is a sine wave with a period of four chapters, mirrored in every other section.
    const amplitude = Math.min(width * 0.24, MAX_AMPLITUDE) * (section.id % 2 === 1 ? 1 : -1);
    rows.push({
      type: "section",
      section,
      ...allocateFrame(section.id === 1 ? "firstSection" : "section", -1.3 * amplitude),
    });

    section.chapterIds.forEach((chapterId, index) => {
      const phase = Math.PI / 6 + (index * Math.PI) / 2;
      const slope = (amplitude * Math.cos(phase) * Math.PI) / (2 * CHAPTER_ROW_HEIGHT * scale);
      const offsetX = amplitude * Math.sin(phase);
      const frame =
        chapterId === currentChapterId
          ? allocateFrame("currentChapter", offsetX, slope / 2)
          : allocateFrame("chapter", offsetX, slope);
      rows.push({ type: "chapter", section, chapter: course.chapters[chapterId - 1], ...frame });
    });
  }
  rows.push({
    type: "arrival",
    section: rows[rows.length - 1].section,
    ...allocateFrame("arrival", 0),
  });

  const chapterRows = rows.filter((row) => row.type === "chapter");
  const currentRow = chapterRows[currentChapterId - 1];
  const previousRow = chapterRows.find((row) => row.chapter.id === currentChapterId - 1);
  return {
    width,
    rows,
    items: groupRows(rows, previousRow ?? rows[0], currentRow),
    waypoints: rows.map((row) => row.waypoint),
    currentRow,
    previousRow,
  };
}

/** 1 if there is more room to the right of the row's waypoint, -1 if there is more to its left. */
export function getWideSideSign(layout: PathLayout, row: RowLayout): 1 | -1 {
  return row.waypoint.x < layout.width / 2 ? 1 : -1;
}
