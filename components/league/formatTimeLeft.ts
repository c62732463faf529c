import { millisecondsInMinute } from "date-fns/constants";
import type { TFunction } from "i18next";

export function formatTimeLeft(t: TFunction, remainingMs: number): string {
  if (remainingMs <= 0) {
    return t("league.weekOver");
  }
  const totalMinutes = Math.ceil(remainingMs / millisecondsInMinute);
  const totalHours = Math.floor(totalMinutes / 60);
  const counts = {
    days: Math.floor(totalHours / 24),
    hours: totalHours % 24,
    minutes: totalMinutes % 60,
  };
  const units: (keyof typeof counts)[] = counts.days > 0 ? ["days", "hours"] : ["hours", "minutes"];
  const duration = units
    .filter((unit) => counts[unit] > 0)
    .map((unit) => t(`league.${unit}`, { count: counts[unit] }))
    .join(" ");
  return t("league.timeLeft", { duration });
}
