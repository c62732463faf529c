import { Image } from "expo-image";
import type { ReactNode } from "react";

/** In section order. */
const IMAGE_SOURCES = [
  require("@/assets/images/landmarks/brundisium.svg") as number,
  require("@/assets/images/landmarks/tarentum.svg") as number,
  require("@/assets/images/landmarks/venusia.svg") as number,
  require("@/assets/images/landmarks/aeclanum.svg") as number,
  require("@/assets/images/landmarks/beneventum.svg") as number,
  require("@/assets/images/landmarks/caudium.svg") as number,
  require("@/assets/images/landmarks/capua.svg") as number,
  require("@/assets/images/landmarks/sinuessa.svg") as number,
  require("@/assets/images/landmarks/minturnae.svg") as number,
  require("@/assets/images/landmarks/formiae.svg") as number,
  require("@/assets/images/landmarks/tarracina.svg") as number,
  require("@/assets/images/landmarks/aricia.svg") as number,
  require("@/assets/images/landmarks/roma.svg") as number,
];

type LandmarkProps = {
  sectionId: number;
  /** The width; the height is three quarters of it. */
  size: number;
};

export function Landmark({ sectionId, size }: LandmarkProps): ReactNode {
  return (
    <Image
      source={IMAGE_SOURCES[sectionId - 1]}
      style={{ width: size, height: size * 0.75 }}
      alt=""
    />
  );
}
