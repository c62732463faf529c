export { Icon } from "./Icon";
export type { IconName } from "./iconPaths";
export { RewardIcon, type RewardIconName } from "./RewardIcon";
