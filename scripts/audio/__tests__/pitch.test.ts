import { createPitchTargets } from "../pitch";

test("rises on the stressed nucleus and falls on the last", () => {
  const targets = createPitchTargets([
    { startMs: 0, endMs: 100, isStressed: false },
    { startMs: 200, endMs: 300, isStressed: true },
    { startMs: 400, endMs: 500, isStressed: false },
    { startMs: 600, endMs: 700, isStressed: false },
  ]);

  expect(targets.map((target) => target.frequencyHz)).toEqual([100, 100, 112, 125, 95, 95, 95, 83]);
});

test("rises and falls within a stressed final nucleus", () => {
  const targets = createPitchTargets([{ startMs: 0, endMs: 100, isStressed: true }]);

  expect(targets.map((target) => target.frequencyHz)).toEqual([112, 125, 83]);
});

test("gives adjacent nuclei distinct target times", () => {
  const targets = createPitchTargets([
    { startMs: 0, endMs: 100, isStressed: true },
    { startMs: 100, endMs: 200, isStressed: false },
  ]);

  expect(targets.map((target) => target.timeMs)).toEqual([0, 99, 100, 199]);
});
