import { useIsFocused } from "expo-router";
import { type ComponentType, type ReactNode, useState } from "react";

/** Native tabs all mount at launch. The returned component defers `Tab` until its first focus. */
export function withLazyMount(Tab: ComponentType): ComponentType {
  return function LazyTab(): ReactNode {
    const isFocused = useIsFocused();
    const [wasFocused, setWasFocused] = useState(isFocused);
    if (isFocused && !wasFocused) {
      setWasFocused(true);
    }
    return wasFocused && <Tab />;
  };
}
