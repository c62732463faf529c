import { course } from "@/services/course";

import { createPathLayout } from "../pathLayout";
import { getRoadPoint, ROAD_WIDTH } from "../roadGeometry";

const layout = createPathLayout(course, 9, { width: 320, fontScale: 1 });

test.each([
  ["chapter", 104],
  ["section", 13],
  ["arrival", 1],
])("has every %s row", (type, expected) => {
  expect(layout.rows.filter((row) => row.type === type)).toHaveLength(expected);
});

test("puts the rows from the previous chapter to the current one into one item", () => {
  const item = layout.items.find((candidate) => candidate.rows.includes(layout.currentRow));

  expect(item.rows.map((row) => row.chapter?.id ?? row.type)).toEqual([8, "section", 9]);
});

test.each([1, 2, 3, 4, 8, 9, 104])(
  "keeps the road on a narrow screen at chapter %i",
  (chapterId) => {
    const { waypoints } = createPathLayout(course, chapterId, { width: 320, fontScale: 1 });
    const offsets = Array.from({ length: 1800 }, (_, index) =>
      Math.abs(getRoadPoint(waypoints, index * 10).x - 160)
    );

    expect(Math.max(...offsets) + ROAD_WIDTH / 2).toBeLessThan(160);
  }
);
