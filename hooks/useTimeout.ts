import { useEffect, useEffectEvent } from "react";

/** Calls `onTimeout` once after `delayMs`. A new `delayMs` restarts the timer, and null stops it. */
export function useTimeout(onTimeout: () => void, delayMs: number | null): void {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
