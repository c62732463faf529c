export const MASCOT_POSES = [
  "idle",
  "wave",
  "explain",
  "think",
  "listen",
  "correct",
  "incorrect",
  "celebrate",
  "reward",
  "read",
  "boss",
  "sleep",
] as const;

export type MascotPose = (typeof MASCOT_POSES)[number];

/** Angles are in degrees, offsets in units of the 240-unit drawing. Positive ear and leg angles lift outwards. */
const NEUTRAL_PARAMETERS = {
  bodyY: 0,
  headY: 0,
  headAngle: 0,
  leftEarAngle: 0,
  rightEarAngle: 0,
  leftLegAngle: 0,
  rightLegAngle: 0,
  tailAngle: 4,
  browY: 0,
  browAngle: -10,
  gazeX: 0,
  gazeY: 0,
  breathAmplitude: 1,
  slowWagAmplitude: 7,
  fastWagAmplitude: 0,
  waveAmplitude: 0,
};

/** The numeric part of a pose, which springs interpolate. */
export type PoseParameters = typeof NEUTRAL_PARAMETERS;
export type EyeShape = "open" | "smiling" | "closed";
export type MouthShape = "smile" | "talk" | "pant" | "frown" | "bone";
export type Accessory = "questionMark" | "sparkles" | "snore" | "scroll" | "shield";

export type PoseDefinition = {
  parameters: PoseParameters;
  eyes: EyeShape;
  mouth: MouthShape;
  accessory?: Accessory;
};

type PoseOverrides = Partial<PoseParameters & Omit<PoseDefinition, "parameters">>;

function definePose({
  eyes = "open",
  mouth = "smile",
  accessory,
  ...parameters
}: PoseOverrides): PoseDefinition {
  return { eyes, mouth, accessory, parameters: { ...NEUTRAL_PARAMETERS, ...parameters } };
}

const FAST_WAG = { slowWagAmplitude: 0, fastWagAmplitude: 11 };

export const POSE_DEFINITIONS: Record<MascotPose, PoseDefinition> = {
  idle: definePose({}),
  wave: definePose({
    ...FAST_WAG,
    mouth: "pant",
    headAngle: -6,
    leftEarAngle: 4,
    rightEarAngle: 22,
    rightLegAngle: 112,
    tailAngle: 20,
    waveAmplitude: 11,
  }),
  explain: definePose({
    mouth: "talk",
    headAngle: -4,
    rightLegAngle: 86,
    tailAngle: 34,
    browAngle: -4,
    gazeX: 2,
    waveAmplitude: 1.5,
  }),
  think: definePose({
    mouth: "frown",
    accessory: "questionMark",
    headAngle: 10,
    leftEarAngle: 24,
    rightEarAngle: -4,
    gazeX: 2,
    gazeY: -2.5,
    slowWagAmplitude: 3,
  }),
  listen: definePose({
    headAngle: -12,
    leftEarAngle: -4,
    rightEarAngle: 78,
    gazeX: 2.5,
    gazeY: -1,
    slowWagAmplitude: 3,
  }),
  correct: definePose({
    ...FAST_WAG,
    eyes: "smiling",
    mouth: "pant",
    headAngle: 4,
    leftEarAngle: 20,
    rightEarAngle: 20,
    tailAngle: -4,
  }),
  incorrect: definePose({
    mouth: "frown",
    headAngle: -8,
    leftEarAngle: -10,
    rightEarAngle: -10,
    tailAngle: 42,
    browAngle: -22,
    gazeY: 1,
    slowWagAmplitude: 2,
  }),
  celebrate: definePose({
    ...FAST_WAG,
    eyes: "smiling",
    mouth: "pant",
    accessory: "sparkles",
    bodyY: -10,
    leftEarAngle: 52,
    rightEarAngle: 52,
    leftLegAngle: 116,
    rightLegAngle: 116,
    tailAngle: 22,
    waveAmplitude: 8,
  }),
  reward: definePose({
    ...FAST_WAG,
    eyes: "smiling",
    mouth: "bone",
    headAngle: 7,
    leftEarAngle: 12,
    rightEarAngle: 12,
  }),
  read: definePose({ accessory: "scroll", headAngle: 3, gazeY: 3, slowWagAmplitude: 4 }),
  boss: definePose({
    mouth: "frown",
    accessory: "shield",
    browY: 6,
    browAngle: 18,
    slowWagAmplitude: 3,
  }),
  sleep: definePose({
    eyes: "closed",
    accessory: "snore",
    headY: 12,
    headAngle: 12,
    leftEarAngle: -8,
    rightEarAngle: 4,
    tailAngle: 56,
    breathAmplitude: 2,
    slowWagAmplitude: 0,
  }),
};

/** The expression shown briefly after a tap: the sleep pose opens its eyes, and a held bone stays. */
export function getTapReaction(pose: MascotPose): PoseDefinition {
  const definition = POSE_DEFINITIONS[pose];
  if (pose === "sleep") {
    return { ...definition, eyes: "open", accessory: undefined };
  }
  return { ...definition, eyes: "smiling", mouth: definition.mouth === "bone" ? "bone" : "pant" };
}
