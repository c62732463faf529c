import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { EDGE_HEIGHT } from "@/constants/layout";

type RaisedPressableProps = Omit<PressableProps, "style" | "children"> & {
  faceColor: string;
  edgeColor: string;
  borderRadius: number;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A control with a lower edge. Its face moves down onto the edge while it is pressed. */
export function RaisedPressable({
  faceColor,
  edgeColor,
  borderRadius,
  style,
  faceStyle,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactNode {
  return (
    <Pressable role="button" style={[styles.container, style]} {...pressableProps}>
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: edgeColor, borderRadius }]} />
          <View
            style={[
              styles.face,
              { backgroundColor: faceColor, borderRadius },
              faceStyle,
              pressed && styles.pressedFace,
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: EDGE_HEIGHT },
  edge: { position: "absolute", top: EDGE_HEIGHT, right: 0, bottom: 0, left: 0 },
  face: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  pressedFace: { transform: [{ translateY: EDGE_HEIGHT }] },
});
