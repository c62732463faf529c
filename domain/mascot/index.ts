export { createAnswerContext } from "./answerContext";
export { ENTRY_GESTURES, TAP_GESTURES, type MascotGesture } from "./gestures";
export {
  getTapReaction,
  MASCOT_POSES,
  POSE_DEFINITIONS,
  type Accessory,
  type EyeShape,
  type MascotPose,
  type MouthShape,
} from "./poses";
export { computeRigFrame, type JointName, type RigFrame } from "./rig";
export { selectVariantIndex } from "./variants";
export type { MascotContext } from "./context";
export { createPathContext } from "./pathContext";
export {
  type MascotMessage,
  selectMascotAdvice,
  selectMascotMessage,
  type VariantHistory,
} from "./selectMascotMessage";
export { type MascotAction, SITUATIONS } from "./situations";
