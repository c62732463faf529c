import { getLocales } from "expo-localization";

import type { Language } from "@/domain/course";

/** Returns the first supported language among the device's preferences, or English. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === "de" || code === "en") ?? "en";
}
