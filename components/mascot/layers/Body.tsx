import { memo, type ReactNode } from "react";
import { Ellipse, Path } from "react-native-svg";

import { Layer, Stroke, Symmetric } from "./Layer";
import { PALETTE } from "./palette";

export const Shadow = memo(function Shadow(): ReactNode {
  return (
    <Layer bounds={[46, 212, 148, 20]}>
      <Ellipse cx={120} cy={222} rx={72} ry={8} fill={PALETTE.ink} opacity={0.13} />
    </Layer>
  );
});

export const Tail = memo(function Tail(): ReactNode {
  return (
    <Layer bounds={[154, 148, 54, 64]}>
      <Path d="M160 208c30 2 48-20 43-50-1-6-7-6-10-1-6 16-12 30-35 31Z" fill={PALETTE.brown} />
      <Path
        d="M203.4 176q1.5-9 0-18c-1-6.5-7.6-6.5-10.8-1l-5 12q6 7 15.8 7Z"
        fill={PALETTE.creamShade}
      />
    </Layer>
  );
});

export const Torso = memo(function Torso(): ReactNode {
  return (
    <Layer bounds={[54, 128, 132, 96]}>
      <Symmetric>
        <Ellipse cx={82} cy={197} rx={21} ry={22} fill={PALETTE.furShadow} />
        <Path d="M56 214c0-12 32-13 34 0 0 8-34 9-34 0Z" fill={PALETTE.creamShade} />
      </Symmetric>
      <Path
        d="M95 130c-13 22-16 50-11 72 5 22 67 22 72 0 5-22 2-50-11-72Z"
        fill={PALETTE.furShade}
      />
      <Ellipse cx={120} cy={190} rx={20} ry={26} fill={PALETTE.creamShade} />
    </Layer>
  );
});

export const FrontLeg = memo(function FrontLeg(): ReactNode {
  return (
    <Layer bounds={[88, 152, 32, 72]}>
      <Path d="M92 166a12 12 0 0 1 24 0l-1 46H94Z" fill={PALETTE.fur} />
      <Path
        d="M93.5 203q11-5 21.7 0c4 8 5 19-11 19s-15-11-10.7-19Z"
        fill={PALETTE.cream}
        stroke={PALETTE.creamShade}
        strokeWidth={1.5}
      />
      <Stroke d="M100 215v6M108 215v6" color={PALETTE.creamShadow} width={2} />
    </Layer>
  );
});

export const Chest = memo(function Chest(): ReactNode {
  return (
    <Layer bounds={[98, 138, 44, 54]}>
      <Path d="M101 140c-1 20 7 38 19 50 12-12 20-30 19-50Z" fill={PALETTE.cream} />
    </Layer>
  );
});
