export { type CloudSnapshot, downloadSnapshot } from "./cloudSnapshot";
export {
  keepCloudSide,
  mergeBothSides,
  type Migration,
  replaceCloudSide,
  revertReplacement,
  startNewAccount,
} from "./guestMigration";
export { syncProgress } from "./syncProgress";
