import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { startOfDay } from "date-fns/startOfDay";

import type { LocalDate, Timestamp } from "./types";

export function toLocalDate(time: Timestamp): LocalDate {
  return formatISO(time, { representation: "date" });
}

/** Returns the `yyyy-MM` key of `LearnerProgress.logsByMonth`. */
export function getMonthKey(localDate: LocalDate): string {
  return localDate.slice(0, 7);
}

/** Returns the start of the local day that lies `dayOffset` calendar days after `time`. */
export function getDayStart(time: Timestamp, dayOffset: number): Timestamp {
  return startOfDay(addDays(time, dayOffset)).getTime();
}
