import { createInstance, type i18n } from "i18next";

import type { Language } from "@/domain/course";

import { de } from "./de";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function createI18n(language: Language, translation: typeof en): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export const I18N_BY_LANGUAGE: Record<Language, i18n> = {
  de: createI18n("de", de),
  en: createI18n("en", en),
};
