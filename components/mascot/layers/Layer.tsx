import type { ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import Svg, { G, Path } from "react-native-svg";

/** Width and height of the coordinate system that all layers share. */
export const DRAWING_SIZE = 240;

type LayerProps = {
  /** The part of the drawing that the children cover. Android allocates a bitmap of this size. */
  bounds: [x: number, y: number, width: number, height: number];
  children: ReactNode;
};

function convertToPercent(length: number): DimensionValue {
  return `${(length / DRAWING_SIZE) * 100}%`;
}

export function Layer({ bounds, children }: LayerProps): ReactNode {
  const [left, top, width, height] = bounds.map(convertToPercent);
  return (
    <View style={{ position: "absolute", left, top, width, height }}>
      <Svg width="100%" height="100%" viewBox={bounds.join(" ")}>
        {children}
      </Svg>
    </View>
  );
}

type StrokeProps = { d: string; color: string; width: number };

export function Stroke({ d, color, width }: StrokeProps): ReactNode {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Draws its children and their mirror image across the drawing's vertical axis. */
export function Symmetric({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <G transform={`translate(${DRAWING_SIZE} 0) scale(-1 1)`}>{children}</G>
    </>
  );
}
