import type { MascotPose } from "./poses";

/**
 * A one-shot animation added on top of a pose. Each track lists evenly spaced keyframes between an
 * implicit leading and trailing zero.
 */
export type MascotGesture = {
  durationMs: number;
  bodyY?: number[];
  bodyAngle?: number[];
  /** Positive values stretch the body vertically; negative values squash it. */
  stretch?: number[];
  headAngle?: number[];
};

const HIGH_HOP: MascotGesture = {
  durationMs: 540,
  bodyY: [0, -20, -27, -18, 0],
  stretch: [-0.1, 0.08, 0.02, 0.04, -0.09],
};
const DOUBLE_HOP: MascotGesture = {
  durationMs: 580,
  bodyY: [0, -13, 0, -18, 0],
  stretch: [-0.07, 0.05, -0.07, 0.06, -0.06],
};
const TWIST_HOP: MascotGesture = {
  durationMs: 560,
  bodyY: [0, -16, -21, -14, 0],
  bodyAngle: [3, -10, 0, 10, -2],
  stretch: [-0.08, 0.06, 0.02, 0.03, -0.07],
  headAngle: [0, -5, 0, 5, 0],
};
const HEAD_SHAKE: MascotGesture = { durationMs: 560, headAngle: [-11, 11, -9, 7, -3] };
const WIGGLE: MascotGesture = {
  durationMs: 520,
  bodyAngle: [-5, 5, -4, 2],
  stretch: [-0.06, 0.03, -0.03, 0.01],
  headAngle: [6, -6, 5, -2],
};
const HEAD_TILT: MascotGesture = { durationMs: 560, headAngle: [-6, -7], stretch: [-0.03, -0.02] };

const HOPS = [HIGH_HOP, DOUBLE_HOP, TWIST_HOP];

/** One of a pose's gestures plays when the mascot enters that pose. */
export const ENTRY_GESTURES: Partial<Record<MascotPose, MascotGesture[]>> = {
  correct: HOPS,
  celebrate: HOPS,
  reward: [WIGGLE],
  incorrect: [HEAD_TILT],
};

export const TAP_GESTURES = [HEAD_SHAKE, WIGGLE, DOUBLE_HOP];
