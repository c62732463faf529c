import { ENTRY_GESTURES, TAP_GESTURES } from "../gestures";
import { POSE_DEFINITIONS } from "../poses";
import { computeRigFrame } from "../rig";

const input = {
  pose: POSE_DEFINITIONS.idle.parameters,
  delayedHeadAngle: 0,
  idlePhase: 0,
  blink: 0,
  gesture: null,
  gestureProgress: 0,
};

test("moves a raised leg out to the shoulder", () => {
  const frame = computeRigFrame({ ...input, pose: POSE_DEFINITIONS.wave.parameters });

  expect(frame.rightLeg).toEqual({ x: -12, y: -2, angle: 112 });
});

test("swings the ears against a turn of the head", () => {
  const frame = computeRigFrame({ ...input, delayedHeadAngle: 10 });

  expect([frame.leftEar.angle, frame.rightEar.angle]).toEqual([10, -10]);
});

test("lifts the ears while the body falls", () => {
  const frame = computeRigFrame({
    ...input,
    gesture: { durationMs: 500, bodyY: [-20] },
    gestureProgress: 0.7,
  });

  expect(frame.leftEar.angle).toBeCloseTo(12.6, 0);
});

test.each([...Object.values(ENTRY_GESTURES).flat(), ...TAP_GESTURES])(
  "gesture %# ends in the resting pose",
  (gesture) => {
    expect(computeRigFrame({ ...input, gesture, gestureProgress: 1 })).toEqual(
      computeRigFrame(input)
    );
  }
);
