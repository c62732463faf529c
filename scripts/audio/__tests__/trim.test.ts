import { trimPauses } from "../trim";

const samples = new Float32Array(13_230).fill(1);
const segments = [
  { symbol: "#", durationMs: 200 },
  { symbol: "a", durationMs: 200 },
  { symbol: "#", durationMs: 200 },
];

test("keeps 30 ms before and 60 ms after the speech", () => {
  expect(trimPauses(samples, segments)).toHaveLength(662 + 4410 + 1323);
});

test("fades the margins and not the speech", () => {
  const trimmed = trimPauses(samples, segments);

  expect([0, 331, 662, 5071, 6394].map((index) => trimmed[index])).toEqual([0, 0.5, 1, 1, 0]);
});
