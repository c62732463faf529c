import { useColorScheme } from "react-native";

import { COLORS_BY_SCHEME, type Colors } from "@/constants/colors";

export function useTheme(): { colors: Colors; isDark: boolean } {
  const isDark = useColorScheme() === "dark";
  return { colors: COLORS_BY_SCHEME[isDark ? "dark" : "light"], isDark };
}
