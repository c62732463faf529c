import { getTagKey, type Tag } from "@/domain/latin";

import type { FormRule, FormSelector, Word } from "./types";

type SelectableWord = Pick<Word, "id" | "wordClasses">;
type ScopedWord = SelectableWord & Pick<Word, "chapterId" | "earlyFormKeys">;

export function selectsWord(selector: FormSelector, word: SelectableWord): boolean {
  return selector.wordTerms.every((term) =>
    term.some((name) => name === word.id || word.wordClasses.includes(name))
  );
}

export function selectsTags(selector: FormSelector, tags: readonly Tag[]): boolean {
  return selector.tagTerms.every((term) => term.some((tag) => tags.includes(tag)));
}

/** Returns the first chapter in which both `word` and its form with `tags` are taught. */
export function getFormChapterId(
  formRules: readonly FormRule[],
  word: ScopedWord,
  tags: readonly Tag[]
): number {
  if (word.earlyFormKeys?.includes(getTagKey(tags))) {
    return word.chapterId;
  }
  let chapterId = word.chapterId;
  for (const rule of formRules) {
    if (rule.chapterId > chapterId && selectsTags(rule, tags) && selectsWord(rule, word)) {
      chapterId = rule.chapterId;
    }
  }
  return chapterId;
}
