export { BattleMeter } from "./BattleMeter";
export { BossCard } from "./BossCard";
export { BossHeader } from "./BossHeader";
