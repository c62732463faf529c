import { memo, type ReactNode } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import type { EyeShape, MouthShape } from "@/domain/mascot";

import { Layer, Stroke, Symmetric } from "./Layer";
import { PALETTE } from "./palette";

export const Head = memo(function Head(): ReactNode {
  return (
    <Layer bounds={[62, 38, 116, 106]}>
      <Path
        d="M120 40c32 0 52 19 55 52 3 32-23 50-55 50s-58-18-55-50c3-33 23-52 55-52Z"
        fill={PALETTE.fur}
      />
      <Path
        d="M120 54c6 0 6 18 9 34 2 12 26 12 26 31 0 15-17 23-35 23s-35-8-35-23c0-19 24-19 26-31 3-16 3-34 9-34Z"
        fill={PALETTE.cream}
      />
      <Symmetric>
        <Ellipse cx={81} cy={109} rx={8} ry={5.5} fill={PALETTE.blush} opacity={0.7} />
      </Symmetric>
    </Layer>
  );
});

export const Ear = memo(function Ear(): ReactNode {
  return (
    <Layer bounds={[30, 44, 56, 82]}>
      <Path d="M84 50C60 40 37 60 33 94c-2 21 8 33 20 29 15-5 14-34 31-57Z" fill={PALETTE.brown} />
      <Path
        d="M53 123c15-5 14-34 31-57l-9-6C60 80 64 112 46 123q4 1 7 0Z"
        fill={PALETTE.brownShadow}
      />
    </Layer>
  );
});

const EYE_SHAPES: Record<EyeShape, ReactNode> = {
  open: <Ellipse cx={97} cy={89} rx={12} ry={13.5} fill={PALETTE.white} />,
  smiling: <Stroke d="M88 93q9-13 18 0" color={PALETTE.ink} width={4.5} />,
  closed: <Stroke d="M88 90q9 9 18 0" color={PALETTE.ink} width={4} />,
};

export const Eyes = memo(function Eyes({ shape }: { shape: EyeShape }): ReactNode {
  return (
    <Layer bounds={[82, 74, 76, 30]}>
      <Symmetric>{EYE_SHAPES[shape]}</Symmetric>
    </Layer>
  );
});

export const Pupils = memo(function Pupils(): ReactNode {
  return (
    <Layer bounds={[82, 74, 76, 30]}>
      {[98, 142].map((centerX) => (
        <G key={centerX} transform={`translate(${centerX} 89.5)`}>
          <Ellipse rx={9} ry={10.5} fill={PALETTE.ink} />
          <Circle cx={-3} cy={-4} r={3.4} fill={PALETTE.white} />
          <Circle cx={3.5} cy={4} r={1.5} fill={PALETTE.white} />
        </G>
      ))}
    </Layer>
  );
});

export const Brow = memo(function Brow(): ReactNode {
  return (
    <Layer bounds={[86, 64, 22, 12]}>
      <Rect x={89} y={67.5} width={16} height={5} rx={2.5} fill={PALETTE.brown} />
    </Layer>
  );
});

const LIPS = <Stroke d="M103 118q8 10 17 0 9 10 17 0M120 111v7" color={PALETTE.ink} width={3} />;

const MOUTH_SHAPES: Record<MouthShape, ReactNode> = {
  smile: LIPS,
  frown: <Stroke d="M120 111v9M110 124q10-7 20 0" color={PALETTE.ink} width={3} />,
  talk: (
    <>
      <Path d="M110 122q6 1 10-4 4 5 10 4c0 8-4 12-10 12s-10-4-10-12Z" fill={PALETTE.mouth} />
      <Ellipse cx={120} cy={130.5} rx={6} ry={3.5} fill={PALETTE.tongue} />
      {LIPS}
    </>
  ),
  pant: (
    <>
      <Path d="M105 121q8 5 15-3 7 8 15 3c0 12-7 18-15 18s-15-6-15-18Z" fill={PALETTE.mouth} />
      <Path d="M111 131q9-6 18 0v6c0 12-18 12-18 0Z" fill={PALETTE.tongue} />
      <Stroke d="M120 131v7" color={PALETTE.tongueShadow} width={1.8} />
      {LIPS}
    </>
  ),
  bone: (
    <>
      <Path
        transform="translate(120 126) scale(1.15)"
        d="M-22-6h44c2-12 19-11 18 0-.3 3-2 5-4 6 2 1 3.7 3 4 6 1 11-16 12-18 0h-44c-2 12-19 11-18 0 .3-3 2-5 4-6-2-1-3.7-3-4-6-1-11 16-12 18 0Z"
        fill={PALETTE.linen}
        stroke={PALETTE.parchmentShadow}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path d="M101 112h38v6q-9 11-19 1-10 10-19-1Z" fill={PALETTE.cream} />
      {LIPS}
    </>
  ),
};

export const Muzzle = memo(function Muzzle({ shape }: { shape: MouthShape }): ReactNode {
  return (
    <Layer bounds={[70, 94, 100, 56]}>
      {MOUTH_SHAPES[shape]}
      <Path d="M108 104c0-8 24-8 24 0 0 5-7 10-12 10s-12-5-12-10Z" fill={PALETTE.ink} />
      <Ellipse cx={116} cy={102.5} rx={4} ry={1.8} fill={PALETTE.white} opacity={0.45} />
    </Layer>
  );
});
