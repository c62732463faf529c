import { course } from "@/services/course";

import { createPathLayout } from "../pathLayout";
import { findSectionInView, getCurrentScrollOffset, getReturnDirection } from "../scrollPosition";

const layout = createPathLayout(course, 9, { width: 320, fontScale: 1 });

test("opens with the current chapter's section in the banner", () => {
  expect(findSectionInView(layout, getCurrentScrollOffset(layout, 640), 640).town).toBe("Tarentum");
});

test.each([
  [-600, "down"],
  [100, null],
  [600, "up"],
])("at %i points from the current chapter the return direction is %s", (distance, expected) => {
  expect(getReturnDirection(layout, getCurrentScrollOffset(layout, 640) + distance, 640)).toBe(
    expected
  );
});
