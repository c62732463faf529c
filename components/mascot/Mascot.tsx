import { memo, useState, type ReactNode } from "react";
import { Pressable } from "react-native";

import { getTapReaction, POSE_DEFINITIONS, TAP_GESTURES, type MascotPose } from "@/domain/mascot";
import type { Rank } from "@/domain/rewards";
import { useTimeout } from "@/hooks/useTimeout";

import { Joint, Mirrored, type Rig } from "./Joint";
import { ACCESSORIES } from "./layers/accessories";
import { Chest, FrontLeg, Shadow, Tail, Torso } from "./layers/Body";
import { Brow, Ear, Eyes, Head, Muzzle, Pupils } from "./layers/Face";
import { Helmet, Wreath } from "./layers/Headwear";
import { DRAWING_SIZE } from "./layers/Layer";
import { getOutfit } from "./layers/outfits";
import { useMascotAnimation } from "./useMascotAnimation";

const TAP_REACTION_MS = 900;

type MascotProps = {
  pose: MascotPose;
  /** Width and height in points. */
  size: number;
  rank?: Rank;
  /** Keeps the helmet of the boss pose on in any other pose. */
  hasHelmet?: boolean;
  /** Flips the drawing horizontally. A pose with a floating symbol is never mirrored. */
  isMirrored?: boolean;
};

/**
 * The animated mascot. It is decorative, so screen readers skip it. Memoised, so that a keystroke
 * in its screen does not render every SVG layer again.
 */
export const Mascot = memo(function Mascot({
  pose,
  size,
  rank,
  hasHelmet = pose === "boss",
  isMirrored = false,
}: MascotProps): ReactNode {
  const [isReacting, setIsReacting] = useState(false);
  const { eyes, mouth, accessory } = isReacting ? getTapReaction(pose) : POSE_DEFINITIONS[pose];
  const { frame, playGesture } = useMascotAnimation(pose, eyes === "open");

  useTimeout(() => setIsReacting(false), isReacting ? TAP_REACTION_MS : null);

  function handlePress(): void {
    setIsReacting(true);
    playGesture(TAP_GESTURES);
  }

  const rig: Rig = { frame, pointsPerUnit: size / DRAWING_SIZE };
  const outfit = getOutfit(rank);
  const accessoryLayers = accessory && ACCESSORIES[accessory];
  const Headwear = hasHelmet ? Helmet : Wreath;

  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      testID={`mascot-${pose}`}
      onPress={handlePress}
      style={{
        width: size,
        height: size,
        transform: [{ scaleX: isMirrored && !accessoryLayers?.effect ? -1 : 1 }],
      }}
    >
      <Joint rig={rig} name="shadow">
        <Shadow />
      </Joint>
      <Joint rig={rig} name="body">
        {outfit.back}
        <Joint rig={rig} name="tail">
          <Tail />
        </Joint>
        <Torso />
        {outfit.torso}
        {accessory !== "shield" && outfit.hip}
        {accessory !== "scroll" && (
          <>
            <Joint rig={rig} name="leftLeg">
              <FrontLeg />
            </Joint>
            <Mirrored>
              <Joint rig={rig} name="rightLeg">
                <FrontLeg />
              </Joint>
            </Mirrored>
          </>
        )}
        <Chest />
        {outfit.neck}
        <Joint rig={rig} name="head">
          <Head />
          <Joint rig={rig} name="leftEar">
            <Ear />
          </Joint>
          <Mirrored>
            <Joint rig={rig} name="rightEar">
              <Ear />
            </Joint>
          </Mirrored>
          <Joint rig={rig} name="eyes">
            <Eyes shape={eyes} />
            {eyes === "open" && (
              <Joint rig={rig} name="pupils">
                <Pupils />
              </Joint>
            )}
          </Joint>
          <Joint rig={rig} name="brow">
            <Brow />
          </Joint>
          <Mirrored>
            <Joint rig={rig} name="brow">
              <Brow />
            </Joint>
          </Mirrored>
          <Muzzle shape={mouth} />
          <Headwear isGolden={rank === "magister"} />
        </Joint>
        {accessoryLayers?.held}
      </Joint>
      {accessoryLayers?.effect && (
        <Joint rig={rig} name="effect">
          {accessoryLayers.effect}
        </Joint>
      )}
    </Pressable>
  );
});
