import type { TFunction } from "i18next";

import type { GovernedCase, Word } from "@/domain/course";
import { getConjugation, getDeclension, isDeponent, isSemiDeponent } from "@/domain/latin";

/** Returns the declension or conjugation of `word`, or else its part of speech. */
function getWordClassLabel(word: Word, t: TFunction): string {
  const declension = getDeclension(word);
  const conjugation = getConjugation(word);
  if (declension) {
    return t(`grammar.declensions.class${declension}`);
  }
  return conjugation
    ? t(`grammar.conjugations.class${conjugation}`)
    : t(`grammar.partsOfSpeech.${word.pos}`);
}

export function getWordLabels(word: Word, t: TFunction): string[] {
  return [
    getWordClassLabel(word, t),
    ...(isDeponent(word) ? [t("grammar.deponent")] : []),
    ...(isSemiDeponent(word) ? [t("grammar.semiDeponent")] : []),
    ...getGovernedCaseLabels(word.governedCases, t),
  ];
}

export function getGovernedCaseLabels(cases: readonly GovernedCase[], t: TFunction): string[] {
  return cases.map((governedCase) =>
    t("grammar.governedCase", { caseName: t(`grammar.tags.${governedCase}`) })
  );
}
