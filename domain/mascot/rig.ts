import type { MascotGesture } from "./gestures";
import type { PoseParameters } from "./poses";

export type JointName =
  | "shadow"
  | "body"
  | "tail"
  | "leftLeg"
  | "rightLeg"
  | "head"
  | "leftEar"
  | "rightEar"
  | "eyes"
  | "pupils"
  | "brow"
  | "effect";

type JointTransform = { x?: number; y?: number; angle?: number; scaleX?: number; scaleY?: number };

export type RigFrame = Record<JointName, JointTransform>;

type RigInput = {
  pose: PoseParameters;
  /** `pose.headAngle` on a slower spring. The difference between the two swings the ears. */
  delayedHeadAngle: number;
  /** Position in the idle loop, from 0 to 1. At 0 the loop adds nothing to the pose. */
  idlePhase: number;
  /** 0 with open eyes, 1 with closed eyes. */
  blink: number;
  gesture: MascotGesture | null;
  gestureProgress: number;
};

/** The fraction of a gesture by which the ears trail the head. */
const EAR_DELAY = 0.14;
const RAISED_LEG_ANGLE = 86;

// A worklet captures its helpers when it is defined, so each helper precedes its callers.

function sampleTrack(keyframes: number[] | undefined, progress: number): number {
  "worklet";
  if (!keyframes) {
    return 0;
  }
  const position = progress * (keyframes.length + 1) - 1;
  const index = Math.floor(position);
  const start = keyframes[index] ?? 0;
  const end = keyframes[index + 1] ?? 0;
  const weight = (1 - Math.cos((position - index) * Math.PI)) / 2;
  return start + (end - start) * weight;
}

function sampleSine(phase: number, cycleCount: number): number {
  "worklet";
  return Math.sin(2 * Math.PI * cycleCount * phase);
}

/** A raised leg also moves out to the shoulder, and only a raised leg waves. */
function computeLegTransform(angle: number, waveAngle: number): JointTransform {
  "worklet";
  const lift = Math.max(0, Math.min(1, angle / RAISED_LEG_ANGLE));
  return { x: -12 * lift, y: -2 * lift, angle: angle + waveAngle * lift };
}

/** Combines a pose, the idle loop and a gesture into the transform of every joint. */
export function computeRigFrame(input: RigInput): RigFrame {
  "worklet";
  const { pose, delayedHeadAngle, idlePhase, blink, gesture } = input;
  const progress = input.gestureProgress * (1 + EAR_DELAY);

  const breath = sampleSine(idlePhase, 1) * pose.breathAmplitude;
  const wave = sampleSine(idlePhase, 5) * pose.waveAmplitude;
  const wag =
    sampleSine(idlePhase, 3) * pose.slowWagAmplitude +
    sampleSine(idlePhase, 11) * pose.fastWagAmplitude;

  const hopY = sampleTrack(gesture?.bodyY, progress);
  const headShake = sampleTrack(gesture?.headAngle, progress);
  const stretch = sampleTrack(gesture?.stretch, progress) + breath * 0.011;
  const bodyY = pose.bodyY * (1 + 0.4 * sampleSine(idlePhase, 5)) + hopY;

  const earLift =
    Math.max(-10, (hopY - sampleTrack(gesture?.bodyY, progress - EAR_DELAY)) * 1.5) +
    breath * 1.5 +
    wave * 0.3;
  const earSwing =
    delayedHeadAngle -
    pose.headAngle +
    sampleTrack(gesture?.headAngle, progress - EAR_DELAY) -
    headShake;

  return {
    shadow: { scaleX: Math.max(0.5, 1 + bodyY / 45) },
    body: {
      y: bodyY,
      angle: sampleTrack(gesture?.bodyAngle, progress),
      scaleX: 1 - stretch * 0.6,
      scaleY: 1 + stretch,
    },
    tail: { angle: pose.tailAngle + wag },
    leftLeg: computeLegTransform(pose.leftLegAngle, wave),
    rightLeg: computeLegTransform(pose.rightLegAngle, wave),
    head: { y: pose.headY, angle: pose.headAngle + headShake + breath * 0.6 },
    leftEar: { angle: pose.leftEarAngle + earLift + earSwing },
    rightEar: { angle: pose.rightEarAngle + earLift - earSwing },
    eyes: { scaleY: 1 - blink * 0.92 },
    pupils: { x: pose.gazeX, y: pose.gazeY },
    brow: { y: pose.browY + blink * 1.5, angle: pose.browAngle },
    effect: { y: sampleSine(idlePhase, 2) * 3 },
  };
}
