import { format } from "date-fns";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import type { i18n } from "i18next";

/** `pattern` is a date-fns format string. */
export function formatDate(date: Date | number, pattern: string, { language }: i18n): string {
  return format(date, pattern, { locale: language === "de" ? de : enGB });
}
