import type { i18n } from "i18next";

import {
  CASES,
  DEGREES,
  GENDERS,
  MOODS,
  NUMBERS,
  PERSONS,
  type Tag,
  TENSES,
  VOICES,
} from "@/domain/latin";

/**
 * Returns the labels of `tags` in the order used at school: "3. Person Plural Indikativ Perfekt
 * Aktiv" in German, and "3rd person plural perfect indicative active" in English.
 */
export function getTagLabels(tags: readonly Tag[], { t, language }: i18n): string[] {
  const verbTags =
    language === "de" ? [...MOODS, ...TENSES, ...VOICES] : [...TENSES, ...MOODS, ...VOICES];
  const isFinite = PERSONS.some((person) => tags.includes(person));
  const order: Tag[] = isFinite
    ? [...PERSONS, ...NUMBERS, ...verbTags, ...GENDERS]
    : [...verbTags, "adverb", ...DEGREES, ...CASES, ...NUMBERS, ...GENDERS];
  // German says "Futur I" only in the indicative, where there is a "Futur II".
  const isIndicative = !MOODS.some((mood) => mood !== "indicative" && tags.includes(mood));
  return order
    .filter((tag) => tags.includes(tag))
    .map((tag) =>
      t(tag === "future" && !isIndicative ? "grammar.nonIndicativeFuture" : `grammar.tags.${tag}`)
    );
}

/** Several cases are alternatives: "dative or ablative plural". */
export function formatTags(tags: readonly Tag[], translator: i18n): string {
  const caseLabels = getTagLabels(
    CASES.filter((tag) => tags.includes(tag)),
    translator
  );
  return getTagLabels(tags, translator)
    .join(" ")
    .replace(caseLabels.join(" "), caseLabels.join(` ${translator.t("grammar.or")} `));
}
