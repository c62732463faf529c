export { ExerciseSession } from "./ExerciseSession";
export { parseSessionParams, type SessionParams } from "./parseSessionParams";
