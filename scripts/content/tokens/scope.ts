import { type ExerciseSet, getFormChapterId, selectsTags, type Word } from "@/domain/course";
import type { Analysis, Tag } from "@/domain/latin";

import type { Dictionary } from "../dictionary/dictionary";
import type { FormSchedule } from "../dictionary/formSchedule";

/** What the Latin of one chapter may use. */
export type Scope = {
  chapterId: number;
  schedule: FormSchedule;
  /** The words of all chapters, reached or not. */
  courseDictionary: Dictionary;
  /** Names and glossed words, which are exempt from chapter scope. */
  exemptDictionary: Dictionary;
  /** In a set's sentence, the sets whose words the learner has not met yet. */
  laterSets?: ExerciseSet[];
};

/** One way to read a token. */
export type Candidate = Analysis & { word: Word };

export function isFormIntroduced(scope: Scope, word: Word, tags: readonly Tag[]): boolean {
  return getFormChapterId(scope.schedule.rules, word, tags) <= scope.chapterId;
}

/** Whether the candidate is a variant such as amāvēre, amāsse, cīvīs or amābāre. */
export function isShortForm({ word, form, spelling }: Candidate): boolean {
  const [taughtSpelling] = form.spellings;
  if (spelling === taughtSpelling) {
    return false;
  }
  if (form.tags.includes("accusative")) {
    return spelling.endsWith("īs");
  }
  if (word.pos !== "verb" || spelling.includes(" ")) {
    return false;
  }
  const isContractedPerfect =
    /[āēō]v/.test(taughtSpelling) && spelling.length < taughtSpelling.length;
  return isContractedPerfect || (spelling.endsWith("re") && /(runt|ris)$/.test(taughtSpelling));
}

/** Returns the candidates that `scope` allows, and throws if there is none. */
export function restrictToScope(candidates: Candidate[], scope: Scope): Candidate[] {
  const violations = candidates.map((candidate) => findViolation(candidate, scope));
  const allowed = candidates.filter((_, index) => violations[index] === undefined);
  if (allowed.length === 0) {
    throw new Error([...new Set(violations)].slice(0, 2).join("; "));
  }

  // An exempt word may take any form, but a form that the learner knows is the likelier one.
  const pendingRules = scope.schedule.rules.filter(
    (rule) => rule.wordTerms.length === 0 && rule.chapterId > scope.chapterId
  );
  return preferCandidates(
    allowed,
    ({ word, form }) =>
      !isExempt(word, scope) || !pendingRules.some((rule) => selectsTags(rule, form.tags))
  );
}

/** Returns the candidates that satisfy `predicate`, or all if none does. */
export function preferCandidates(
  candidates: Candidate[],
  predicate: (candidate: Candidate) => boolean
): Candidate[] {
  const preferred = candidates.filter(predicate);
  return preferred.length > 0 ? preferred : candidates;
}

function isExempt(word: Word, scope: Scope): boolean {
  return scope.exemptDictionary.wordsById.has(word.id);
}

function findViolation(candidate: Candidate, scope: Scope): string | undefined {
  const { word, form, enclitic } = candidate;
  const { chapterId, schedule } = scope;
  if (enclitic && schedule.encliticChapterIds[enclitic] > chapterId) {
    return `-${enclitic} comes in chapter ${schedule.encliticChapterIds[enclitic]}`;
  }
  if (isExempt(word, scope)) {
    return undefined;
  }
  if (word.chapterId > chapterId) {
    return `word ${word.id} comes in chapter ${word.chapterId}`;
  }
  const laterSet = scope.laterSets?.find((set) => set.wordIds.includes(word.id));
  if (laterSet) {
    return `word ${word.id} comes in the later set ${laterSet.id}`;
  }
  const formChapterId = getFormChapterId(schedule.rules, word, form.tags);
  if (formChapterId > chapterId) {
    return `the ${form.tags.join(" ")} of ${word.id} comes in chapter ${formChapterId}`;
  }
  if (isShortForm(candidate) && schedule.shortFormChapterId > chapterId) {
    return `short forms come in chapter ${schedule.shortFormChapterId}; write "${form.spellings[0]}"`;
  }
  return undefined;
}
