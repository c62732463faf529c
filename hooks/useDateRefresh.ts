import { addDays, parseISO } from "date-fns";
import { useEffect } from "react";

import { useOnForeground } from "./useOnForeground";
import { useProgressStore } from "./useProgressStore";
import { useServices } from "./useServices";

/** Timers may fire slightly early; the margin puts the refresh after midnight. */
const TIMER_MARGIN_MS = 1000;

/** Refreshes the streak, today's XP and the due cards at midnight and on return to the app. */
export function useDateRefresh(): void {
  const { getTime } = useServices();
  const today = useProgressStore((state) => state.today);
  const refreshSnapshot = useProgressStore((state) => state.refreshSnapshot);

  useOnForeground(refreshSnapshot);
  useEffect(() => {
    const delayMs = addDays(parseISO(today), 1).getTime() - getTime() + TIMER_MARGIN_MS;
    const timer = setTimeout(refreshSnapshot, delayMs);
    return () => clearTimeout(timer);
  }, [today, getTime, refreshSnapshot]);
}
