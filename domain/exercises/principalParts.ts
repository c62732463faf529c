import type { Course, Word } from "@/domain/course";
import {
  findForms,
  type Form,
  hasUnpredictableParts,
  matchesForm,
  type PartOfSpeech,
  type Tag,
} from "@/domain/latin";

export type PrincipalPart = Readonly<{
  /** Index in `Word.principalParts`. */
  index: number;
  form: Form;
  /** Every form with these tags passes, so āctus passes for āctum. */
  tags: readonly Tag[];
}>;

/** The cells that a dictionary entry can cite and that the lemma does not determine. */
const CITED_TAGS: Partial<Record<PartOfSpeech, Tag[][]>> = {
  noun: [
    ["genitive", "singular"],
    ["genitive", "plural"],
  ],
  adjective: [
    ["nominative", "singular", "feminine"],
    ["genitive", "singular"],
  ],
  verb: [
    ["perfect", "indicative", "active", "first", "singular"],
    ["perfect", "indicative", "passive", "first", "singular"],
    ["perfect", "participle", "passive", "nominative", "singular"],
  ],
};

/** A test without inflection: false if `chapterId` introduces no principal part of `word`. */
export function canIntroduceParts(course: Course, word: Word, chapterId: number): boolean {
  return (CITED_TAGS[word.pos] ?? []).some(
    (tags) =>
      !course.isFormIntroduced(word, tags, chapterId - 1) &&
      course.isFormIntroduced(word, tags, chapterId)
  );
}

/** Returns the unpredictable principal parts of `word` that are introduced by `chapterId`. */
export function listDrillableParts(course: Course, word: Word, chapterId: number): PrincipalPart[] {
  if (!hasUnpredictableParts(word)) {
    return [];
  }
  return (CITED_TAGS[word.pos] ?? []).flatMap((tags) => {
    const forms = findForms(word, tags);
    const form = forms.find(({ spellings }) => word.principalParts.includes(spellings[0]));
    if (!form || !course.isFormIntroduced(word, form.tags, chapterId)) {
      return [];
    }
    if (forms.some((candidate) => matchesForm(word.lemma, candidate))) {
      return [];
    }
    return { index: word.principalParts.indexOf(form.spellings[0]), form, tags };
  });
}
