import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import type { Accessory } from "@/domain/mascot";

import { Layer, Stroke, Symmetric } from "./Layer";
import { PALETTE } from "./palette";

const SPARKLE_TRANSFORMS = [
  "translate(34 18) scale(1.1)",
  "translate(206 18) scale(1.2)",
  "translate(226 150) scale(0.7)",
  "translate(14 140) scale(0.8)",
];

/** `held` moves with the body; `effect` floats beside it. */
export const ACCESSORIES: Record<Accessory, { held?: ReactNode; effect?: ReactNode }> = {
  questionMark: {
    effect: (
      <Layer bounds={[196, 10, 34, 52]}>
        <Stroke d="M202 26c0-14 22-14 22 0 0 9-11 8-11 18" color={PALETTE.redLight} width={5} />
        <Circle cx={213} cy={55} r={3.2} fill={PALETTE.redLight} />
      </Layer>
    ),
  },
  sparkles: {
    effect: (
      <Layer bounds={[0, 0, 240, 160]}>
        {SPARKLE_TRANSFORMS.map((transform) => (
          <Path
            key={transform}
            transform={transform}
            d="M0-10Q2-2 10 0 2 2 0 10-2 2-10 0-2-2 0-10Z"
            fill={PALETTE.gold}
          />
        ))}
      </Layer>
    ),
  },
  snore: {
    effect: (
      <Layer bounds={[182, 12, 46, 50]}>
        <Stroke d="M186 44h12l-12 14h12M206 16h17l-17 19h17" color={PALETTE.gray} width={3.8} />
      </Layer>
    ),
  },
  scroll: {
    held: (
      <Layer bounds={[56, 150, 128, 64]}>
        <Rect x={74} y={160} width={92} height={44} fill={PALETTE.parchment} />
        <Stroke d="M94 172h52M94 182h52M94 192h34" color={PALETTE.parchmentShadow} width={3} />
        <Symmetric>
          <Rect x={66} y={153} width={14} height={58} rx={7} fill={PALETTE.parchmentShade} />
          <Ellipse
            cx={70}
            cy={182}
            rx={12}
            ry={11}
            fill={PALETTE.cream}
            stroke={PALETTE.creamShade}
            strokeWidth={1.5}
          />
        </Symmetric>
      </Layer>
    ),
  },
  shield: {
    held: (
      <Layer bounds={[48, 138, 72, 94]}>
        <G transform="rotate(-6 84 186)">
          <Rect
            x={56}
            y={146}
            width={56}
            height={78}
            rx={12}
            fill={PALETTE.red}
            stroke={PALETTE.gold}
            strokeWidth={4}
          />
          <Stroke
            d="M84 156v58M68 166l10 12M100 166l-10 12M68 204l10-12M100 204l-10-12"
            color={PALETTE.gold}
            width={3}
          />
          <Circle cx={84} cy={185} r={8} fill={PALETTE.gold} />
        </G>
      </Layer>
    ),
  },
};
