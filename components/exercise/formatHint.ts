import type { i18n } from "i18next";

import type { Hint } from "@/domain/exercises";
import { formatTags } from "@/locales/formatTags";

/** Returns text for `RichText`. */
export function formatHint(hint: Hint, translator: i18n): string {
  const { t } = translator;

  switch (hint.kind) {
    case "removeChoices":
      return t("exercise.hints.removeChoices", { count: hint.choices.length });
    case "removeTile":
      return t("exercise.hints.removeTile", hint);
    case "initialLetters":
      return hint.prefix === ""
        ? t("exercise.hints.letterCount", { count: hint.letterCount })
        : t("exercise.hints.initialLetters", {
            letters: hint.prefix,
            letterCount: hint.letterCount,
          });
    case "spelling":
      return t("exercise.hints.spelling", hint);
    case "modelForm": {
      const { stem, ending } = hint.form;
      return t("exercise.hints.modelForm", {
        lemma: hint.lemma,
        form: ending === "" ? stem : `${stem}**${ending}**`,
      });
    }
    case "wordAnalysis":
      return t("exercise.hints.wordAnalysis", {
        text: hint.text,
        tags: formatTags(hint.tags, translator),
      });
    case "expectedTags":
      return t("exercise.hints.expectedTags", { tags: formatTags(hint.tags, translator) });
  }
}
