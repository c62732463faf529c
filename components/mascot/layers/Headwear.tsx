import { memo, type ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { Layer, Stroke, Symmetric } from "./Layer";
import { PALETTE } from "./palette";

type LeafPlacement = { x: number; y: number; angle: number; scale: number };
type HeadwearProps = { isGolden: boolean };

const WREATH_LEAVES: LeafPlacement[] = [
  { x: 99, y: 47, angle: -44, scale: 0.82 },
  { x: 87, y: 51, angle: -58, scale: 0.92 },
  { x: 77, y: 58, angle: -76, scale: 0.95 },
  { x: 70, y: 68, angle: -94, scale: 0.9 },
];

const HELMET_LEAVES: LeafPlacement[] = [
  { x: 100, y: 55.5, angle: -4, scale: 0.7 },
  { x: 86, y: 57.9, angle: -9, scale: 0.7 },
  { x: 72, y: 60.3, angle: -14, scale: 0.7 },
];

function Leaf({ x, y, angle, scale, color }: LeafPlacement & { color: string }): ReactNode {
  return (
    <Path
      transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}
      d="M0 0C5-7 15-7 23 0 15 7 5 7 0 0Z"
      fill={color}
    />
  );
}

export const Wreath = memo(function Wreath({ isGolden }: HeadwearProps): ReactNode {
  const outerColor = isGolden ? PALETTE.goldLeaf : PALETTE.leaf;
  const innerColor = isGolden ? PALETTE.gold : PALETTE.leafShadow;
  const stemColor = isGolden ? PALETTE.goldLeafShadow : PALETTE.leafShadow;
  return (
    <Layer bounds={[58, 26, 124, 54]}>
      <Symmetric>
        <Stroke d="M67 75Q76 50 106 46" color={stemColor} width={3} />
        {WREATH_LEAVES.map((leaf) => (
          <G
            key={leaf.x}
            stroke={isGolden ? stemColor : "none"}
            strokeWidth={1.4}
            strokeLinejoin="round"
          >
            <Leaf {...leaf} angle={leaf.angle + 70} scale={leaf.scale * 0.9} color={innerColor} />
            <Leaf {...leaf} color={outerColor} />
          </G>
        ))}
      </Symmetric>
    </Layer>
  );
});

export const Helmet = memo(function Helmet({ isGolden }: HeadwearProps): ReactNode {
  return (
    <Layer bounds={[58, 0, 124, 74]}>
      <Path d="M72 40C74 14 96 2 120 2s46 12 48 38l-26 8H98Z" fill={PALETTE.red} />
      <Stroke
        d="M120 7v20M102 10l7 19M138 10l-7 19M86 20l13 15M154 20l-13 15"
        color={PALETTE.redShadow}
        width={3}
      />
      <Path d="M68 68C70 42 92 28 120 28s50 14 52 40Z" fill={PALETTE.gold} />
      <Stroke d="M88 48q8-10 20-12" color={PALETTE.goldLight} width={4} />
      <Path
        d="M63 70Q120 50 177 70l-2-11Q120 40 65 59Z"
        fill={PALETTE.goldShadow}
        stroke={PALETTE.goldShadow}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Symmetric>
        {HELMET_LEAVES.map((leaf) => (
          <Leaf key={leaf.x} {...leaf} color={isGolden ? PALETTE.goldLight : PALETTE.leafShadow} />
        ))}
      </Symmetric>
    </Layer>
  );
});
