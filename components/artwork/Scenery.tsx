import { Image } from "expo-image";
import type { ReactNode } from "react";

const IMAGE_SOURCES = {
  amphorae: require("@/assets/images/roadside/amphorae.svg") as number,
  cypresses: require("@/assets/images/roadside/cypresses.svg") as number,
  flowers: require("@/assets/images/roadside/flowers.svg") as number,
  milestone: require("@/assets/images/roadside/milestone.svg") as number,
  oak: require("@/assets/images/roadside/oak.svg") as number,
  olive: require("@/assets/images/roadside/olive.svg") as number,
  pine: require("@/assets/images/roadside/pine.svg") as number,
  pond: require("@/assets/images/roadside/pond.svg") as number,
  rocks: require("@/assets/images/roadside/rocks.svg") as number,
  ruin: require("@/assets/images/roadside/ruin.svg") as number,
  sheep: require("@/assets/images/roadside/sheep.svg") as number,
  tent: require("@/assets/images/roadside/tent.svg") as number,
  tomb: require("@/assets/images/roadside/tomb.svg") as number,
  vines: require("@/assets/images/roadside/vines.svg") as number,
};

export type SceneryName = keyof typeof IMAGE_SOURCES;
type SceneryProps = { name: SceneryName; size: number };

export function Scenery({ name, size }: SceneryProps): ReactNode {
  return <Image source={IMAGE_SOURCES[name]} style={{ width: size, height: size }} alt="" />;
}
