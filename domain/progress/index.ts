export { combineChanges, createChanges, stampEdit } from "./changes";
export * from "./chapterEdits";
export * from "./displayName";
export { getDayStart, getMonthKey, toLocalDate } from "./localDate";
export {
  findWeakestSet,
  getChapterMasteryPct,
  getChapterState,
  getHighestOpenChapterId,
  getSetMasteryPct,
  getTargetScore,
  isChapterMastered,
  listTargetIds,
  MASTERY_THRESHOLD_PCT,
} from "./mastery";
export { mergeChanges, mergeProgress } from "./merge";
export * from "./records";
export { isOnboarded, updateSettings } from "./settings";
export * from "./summary";
export type * from "./types";
