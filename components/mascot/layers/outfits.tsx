import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import type { Rank } from "@/domain/rewards";

import { Layer, Stroke, Symmetric } from "./Layer";
import { PALETTE } from "./palette";

/** The slots of an outfit, from back to front. No slot attaches to a leg, so any pose fits. */
type Outfit = {
  back?: ReactNode;
  torso?: ReactNode;
  neck: ReactNode;

  hip?: ReactNode;
};

const COLLAR = (
  <Layer bounds={[86, 132, 68, 40]}>
    <Stroke d="M94 139q26 20 52 0" color={PALETTE.red} width={9} />
    <Circle cx={120} cy={160} r={8.5} fill={PALETTE.goldShadow} />
    <Circle cx={120} cy={159} r={6.5} fill={PALETTE.gold} />
  </Layer>
);

/** Its numeral, XIX, also reads correctly when the mascot is mirrored. */
const WAX_TABLET = (
  <Layer bounds={[20, 152, 72, 76]}>
    <G transform="rotate(9 56 198)">
      <Stroke d="M62 178l7-18" color={PALETTE.goldShadow} width={3.5} />
      <Stroke d="M66 158l7 2.5" color={PALETTE.gold} width={4} />
      <Rect x={28} y={177} width={54} height={44} rx={6} fill={PALETTE.brown} />
      <Rect x={28} y={174} width={54} height={43} rx={6} fill={PALETTE.wood} />
      <Rect x={34} y={180} width={42} height={31} rx={3} fill={PALETTE.wax} />
      <Stroke
        d="M39 189l9 13M48 189l-9 13M55 189v13M62 189l9 13M71 189l-9 13"
        color={PALETTE.parchment}
        width={2}
      />
    </G>
  </Layer>
);

const NECKERCHIEF = (
  <Layer bounds={[84, 124, 96, 64]}>
    <Path d="M148 141q13-11 27-5-9 13-27 5ZM148 142q17 2 21 17-17 0-21-17Z" fill={PALETTE.blue} />
    <Path d="M90 140h60c-3 18-14 32-27 41q-3 2-6 0c-13-9-24-23-27-41Z" fill={PALETTE.blue} />
    <Stroke d="M101 156q7 11 19 19 12-8 19-19" color={PALETTE.cream} width={2.2} />
    <Stroke d="M93 138q27 19 54 0" color={PALETTE.blueShadow} width={10} />
    <Circle cx={149} cy={141} r={6.5} fill={PALETTE.blueShadow} />
    <Circle cx={120} cy={162} r={3} fill={PALETTE.cream} />
  </Layer>
);

const ROUND_SHIELD = (
  <Layer bounds={[28, 162, 62, 64]}>
    <Circle cx={59} cy={196} r={28} fill={PALETTE.goldShadow} />
    <Circle cx={58} cy={193} r={28} fill={PALETTE.gold} />
    <Circle cx={58} cy={193} r={23.5} fill={PALETTE.blueShadow} />
    <Stroke
      d="M58 174v7M58 205v7M39 193h7M70 193h7M45 180l4 4M67 202l4 4M71 180l-4 4M49 202l-4 4"
      color={PALETTE.gold}
      width={2.8}
    />
    <Circle cx={58} cy={193} r={7.5} fill={PALETTE.gold} />
    <Circle cx={55.5} cy={190.5} r={2.4} fill={PALETTE.goldLight} />
  </Layer>
);

const CLOAK = (
  <Layer bounds={[36, 128, 168, 94]}>
    <Path
      d="M92 132C68 146 50 176 40 208q9 10 24 7h112q15 3 24-7c-10-32-28-62-52-76Z"
      fill={PALETTE.red}
    />
    <Path d="M96 138C76 156 62 184 56 215h128c-6-31-20-59-40-77Z" fill={PALETTE.redShadow} />
  </Layer>
);

const CLOAK_CLASP = (
  <Layer bounds={[66, 126, 108, 48]}>
    <Symmetric>
      <Path d="M93 131q-15 9-23 23c13 11 36 8 51-1v-11Z" fill={PALETTE.redLight} />
      <Stroke d="M84 150q13 5 26 2" color={PALETTE.red} width={2.5} />
    </Symmetric>
    <Circle cx={120} cy={156} r={10} fill={PALETTE.goldShadow} />
    <Circle cx={120} cy={155} r={8} fill={PALETTE.gold} />
    <Circle cx={120} cy={155} r={3.4} fill={PALETTE.red} />
  </Layer>
);

const TOGA = (
  <Layer bounds={[56, 128, 128, 94]}>
    <Path
      d="M146 131c8 13 12 28 13 44 13 1 22 12 21 27q-17-1-28 10c-14 10-50 10-64 0q-11-11-28-10c-1-15 8-26 22-27Z"
      fill={PALETTE.linen}
      stroke={PALETTE.linenShadow}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
    <Symmetric>
      <Stroke d="M62 200q15-1 27 10 12 8 31 8" color={PALETTE.purple} width={4.5} />
      <Stroke d="M70 187q10 1 17 8M96 201q10 6 24 6" color={PALETTE.linenShadow} width={2} />
    </Symmetric>
  </Layer>
);

const TOGA_SASH = (
  <Layer bounds={[76, 126, 90, 74]}>
    <Path
      d="M132 134l15-3q12 13 14 32c-14 22-48 35-78 31q-4-11-2-23c22-2 42-16 51-37Z"
      fill={PALETTE.linen}
      stroke={PALETTE.linenShadow}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
    <Path d="M132 134l8-1c-9 25-32 43-59.5 46l.5-8c22-2 42-16 51-37Z" fill={PALETTE.purple} />
    <Stroke d="M144 151q-14 24-46 33M153 159q-9 14-26 22" color={PALETTE.linenShadow} width={2} />
    <Circle cx={145} cy={146} r={6} fill={PALETTE.goldShadow} />
    <Circle cx={145} cy={145} r={4.5} fill={PALETTE.gold} />
  </Layer>
);

const RANK_OUTFITS: Record<Rank, Outfit> = {
  discipulus: { neck: COLLAR, hip: WAX_TABLET },
  tiro: { neck: NECKERCHIEF },
  miles: { neck: COLLAR, hip: ROUND_SHIELD },
  centurio: { back: CLOAK, neck: CLOAK_CLASP },
  magister: { torso: TOGA, neck: TOGA_SASH },
};

export function getOutfit(rank: Rank | undefined): Outfit {
  return rank ? RANK_OUTFITS[rank] : { neck: COLLAR };
}
