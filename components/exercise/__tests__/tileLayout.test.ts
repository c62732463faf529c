import { getDropIndex } from "../tileLayout";

const LAYOUTS = [
  { x: 0, y: 10, width: 100, height: 50 },
  { x: 110, y: 10, width: 100, height: 50 },
  { x: 0, y: 70, width: 100, height: 50 },
];

test.each([
  ["before the first tile", { x: 10, y: 30 }, 0],
  ["between two tiles", { x: 105, y: 30 }, 1],
  ["above the first line", { x: 105, y: -40 }, 1],
  ["at the end of the first line", { x: 300, y: 30 }, 2],
  ["after the last tile", { x: 300, y: 90 }, 3],
  ["below every tile", { x: 10, y: 140 }, 3],
])("a drop %s at %j has index %i", (_description, point, expected) => {
  expect(getDropIndex(LAYOUTS, point)).toBe(expected);
});

test("a drop into an empty sentence has index 0", () => {
  expect(getDropIndex([], { x: 50, y: 30 })).toBe(0);
});
