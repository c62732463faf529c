import type { Language, Word } from "@/domain/course";
import { formatDictionaryEntry } from "@/domain/latin";

import type { WordSummary } from "./types";

export function summarizeWord(word: Word, language: Language): WordSummary {
  return {
    id: word.id,
    lemma: word.lemma,
    dictionaryEntry: formatDictionaryEntry(word),
    pos: word.pos,
    governedCases: word.governedCases,
    meanings: word.meanings[language],
  };
}
