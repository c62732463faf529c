import { Image } from "expo-image";
import type { ReactNode } from "react";

const IMAGE_SOURCES = {
  bone: require("@/assets/icons/bone.svg") as number,
  flame: require("@/assets/icons/flame.svg") as number,
};

export type RewardIconName = keyof typeof IMAGE_SOURCES;
type RewardIconProps = { name: RewardIconName; size?: number };

export function RewardIcon({ name, size = 26 }: RewardIconProps): ReactNode {
  return <Image source={IMAGE_SOURCES[name]} style={{ width: size, height: size }} alt="" />;
}
