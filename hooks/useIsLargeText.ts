import { useWindowDimensions } from "react-native";

const MIN_LARGE_FONT_SCALE = 1.4;

/** True at font scales where text beside another element would break inside its words. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
