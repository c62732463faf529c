import type { Word } from "@/domain/course";
import { findForm, matchesSpelling, normalizeLatin } from "@/domain/latin";

const GENDER_MARKS = {
  masculine: ["m"],
  feminine: ["f"],
  neuter: ["n"],
  common: ["m", "f", "c"],
};

const CASE_MARKS = {
  genitive: ["gen"],
  dative: ["dat"],
  accusative: ["acc", "akk"],
  ablative: ["abl"],
};

/** As in "m. Akk.", "mit Akk." and "with acc.". */
const CASE_MARK_PREFIXES = ["m", "mit", "with"];

export function splitLatinTerms(text: string): string[] {
  return normalizeLatin(text)
    .split(/[\s.,;:!?…"„“”()/+–-]+/)
    .filter(Boolean);
}

function listPartSets(word: Word): (readonly string[])[] {
  return [word.principalParts, ...(word.alternativeParts ?? [])];
}

/** The lemma, a verb's 1st person, and the alternative spellings of an uninflected word (ā, ab). */
function listHeadwords(word: Word): readonly string[] {
  if (word.pos === "verb") {
    return listPartSets(word).flatMap((parts) => parts.slice(0, 2));
  }
  const lemmas = listPartSets(word).map(([lemma]) => lemma);
  const form = findForm(word, []);
  return form?.tags.length === 0 ? [...lemmas, ...form.spellings] : lemmas;
}

function listMarks({ gender, governedCases }: Word): string[] {
  return [
    ...(gender ? [...GENDER_MARKS[gender], "pl"] : []),
    ...governedCases.flatMap((governedCase) => [
      ...CASE_MARK_PREFIXES,
      ...CASE_MARKS[governedCase],
    ]),
  ];
}

/**
 * True if `terms` are a headword of `word`, alone or followed by more of its dictionary entry. The
 * further parts can be shortened to their endings: "amīcus, -ī m.".
 */
export function matchesDictionaryEntry(terms: readonly string[], word: Word): boolean {
  const isEntryTerm = (term: string): boolean =>
    listMarks(word).includes(term) ||
    listPartSets(word)
      .flat()
      .flatMap(splitLatinTerms)
      .some((part) => matchesSpelling(term, part.slice(-term.length)));
  return listHeadwords(word)
    .map(splitLatinTerms)
    .some(
      (headword) =>
        headword.length > 0 &&
        headword.every((part, index) => matchesSpelling(terms[index] ?? "", part)) &&
        terms.slice(headword.length).every(isEntryTerm)
    );
}
