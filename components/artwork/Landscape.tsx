import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useTheme } from "@/hooks/useTheme";

const LIGHT_SOURCE = require("@/assets/images/landscape-light.svg") as number;
const DARK_SOURCE = require("@/assets/images/landscape-dark.svg") as number;

type LandscapeProps = { style?: StyleProp<ViewStyle>; children?: ReactNode };

/** A backdrop behind `children`, sized by `style`. A wide frame crops the sky. */
export function Landscape({ style, children }: LandscapeProps): ReactNode {
  const { isDark } = useTheme();

  return (
    <View style={[styles.frame, style]}>
      <Image
        source={isDark ? DARK_SOURCE : LIGHT_SOURCE}
        contentPosition="bottom"
        style={StyleSheet.absoluteFill}
        alt=""
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", alignItems: "center", justifyContent: "flex-end" },
});
