import { createContext, use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** True below a navigator whose bar already keeps the content clear of the bottom edge. */
export const IsBottomInsetAppliedContext = createContext(false);

/** Returns the height that the home indicator or an overlaid tab bar covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(IsBottomInsetAppliedContext) ? 0 : bottom;
}
