import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";

import type { JointName, RigFrame } from "@/domain/mascot";

/** Right-hand joints render inside `Mirrored`, so they share the pivot of their left counterpart. */
const PIVOTS: Record<JointName, [x: number, y: number]> = {
  shadow: [120, 222],
  body: [120, 220],
  tail: [164, 200],
  leftLeg: [104, 166],
  rightLeg: [104, 166],
  head: [120, 132],
  leftEar: [76, 58],
  rightEar: [76, 58],
  eyes: [120, 92],
  pupils: [120, 89],
  brow: [97, 70],
  effect: [120, 120],
};

export type Rig = { frame: DerivedValue<RigFrame>; pointsPerUnit: number };

type JointProps = { rig: Rig; name: JointName; children: ReactNode };

/** Transforms a View, because animated SVG transform props are unreliable on iOS and Android. */
export function Joint({ rig, name, children }: JointProps): ReactNode {
  const { frame, pointsPerUnit } = rig;
  const [pivotX, pivotY] = PIVOTS[name];
  const transformOrigin = [pivotX * pointsPerUnit, pivotY * pointsPerUnit, 0];

  const animatedStyle = useAnimatedStyle(() => {
    const { x = 0, y = 0, angle = 0, scaleX = 1, scaleY = 1 } = frame.get()[name];
    return {
      transform: [
        { translateX: x * pointsPerUnit },
        { translateY: y * pointsPerUnit },
        { rotate: `${angle.toFixed(2)}deg` },
        { scaleX },
        { scaleY },
      ],
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

export function Mirrored({ children }: { children: ReactNode }): ReactNode {
  return <View style={[StyleSheet.absoluteFill, styles.mirrored]}>{children}</View>;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
