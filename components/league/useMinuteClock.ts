import { millisecondsInMinute } from "date-fns/constants";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { useServices } from "@/hooks/useServices";

/** Returns the time, updated each minute while the screen is focused. */
export function useMinuteClock(): number {
  const { getTime } = useServices();
  const [now, setNow] = useState(getTime);

  useFocusEffect(
    useCallback(() => {
      setNow(getTime());
      const timer = setInterval(() => setNow(getTime()), millisecondsInMinute);
      return () => clearInterval(timer);
    }, [getTime])
  );
  return now;
}
