import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { SPACING } from "@/constants/layout";
import { useTimeout } from "@/hooks/useTimeout";

type DoubleTapGuardProps = { children: ReactNode };

const DOUBLE_TAP_INTERVAL_MS = 250;

/** Wraps buttons that appear under the finger, so that the second half of a double tap misses them. */
export function DoubleTapGuard({ children }: DoubleTapGuardProps): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);

  useTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);

  return (
    <View style={{ gap: SPACING.sm, pointerEvents: isEnabled ? "auto" : "none" }}>{children}</View>
  );
}
