import { Image } from "expo-image";
import type { ReactNode } from "react";

/** In section order. */
const IMAGE_SOURCES = [
  require("@/assets/images/bosses/wolf.svg") as number,
  require("@/assets/images/bosses/sailors.svg") as number,
  require("@/assets/images/bosses/lion.svg") as number,
  require("@/assets/images/bosses/cyclops.svg") as number,
  require("@/assets/images/bosses/minotaur.svg") as number,
  require("@/assets/images/bosses/elephant.svg") as number,
  require("@/assets/images/bosses/medusa.svg") as number,
  require("@/assets/images/bosses/hydra.svg") as number,
  require("@/assets/images/bosses/dragon.svg") as number,
  require("@/assets/images/bosses/pirate-captain.svg") as number,
  require("@/assets/images/bosses/scylla.svg") as number,
  require("@/assets/images/bosses/cerberus.svg") as number,
  require("@/assets/images/bosses/catiline.svg") as number,
];

type BossEmblemProps = { sectionId: number; size: number };

export function BossEmblem({ sectionId, size }: BossEmblemProps): ReactNode {
  return (
    <Image source={IMAGE_SOURCES[sectionId - 1]} style={{ width: size, height: size }} alt="" />
  );
}
