import type { Word } from "@/domain/course";
import { createStemIndex, type StemIndex } from "@/domain/latin";

import { checkCount, type ReportError } from "../source/errors";
import type { SourceDirectory } from "../source/yamlFile";
import { CHAPTER_IDS, getSetCount, isBossChapter, WORDS_PER_SET } from "../syllabus";
import { compileEntries, entriesSchema } from "./entries";

export type Dictionary = { words: Word[]; wordsById: Map<string, Word>; stemIndex: StemIndex };

export function createDictionary(words: Word[]): Dictionary {
  return {
    words,
    wordsById: new Map(words.map((word) => [word.id, word])),
    stemIndex: createStemIndex(words),
  };
}

/** Reads the `words.yaml` of every chapter, complete or not. */
export function loadCourseWords(openChapter: (chapterId: number) => SourceDirectory): Word[] {
  const wordsById = new Map<string, Word>();
  const references: { id: string; formOf: string; report: ReportError }[] = [];
  for (const chapterId of CHAPTER_IDS) {
    if (isBossChapter(chapterId)) {
      continue;
    }
    const file = openChapter(chapterId).readYaml("words.yaml", entriesSchema);
    if (!file) {
      continue;
    }
    checkCount(
      file.getReporter([]),
      "words",
      Object.keys(file.data).length,
      getSetCount(chapterId) * WORDS_PER_SET
    );
    for (const word of compileEntries(file.data, { file, path: [], chapterId, areNames: false })) {
      const duplicate = wordsById.get(word.id);
      const report = file.getReporter([word.id]);
      if (duplicate) {
        report(`${word.id}: chapter ${duplicate.chapterId} already has this id`);
      } else {
        wordsById.set(word.id, word);
      }
      if (word.formOf !== undefined) {
        references.push({ id: word.id, formOf: word.formOf, report });
      }
    }
  }
  for (const { id, formOf, report } of references) {
    if (!wordsById.has(formOf)) {
      report(`${id}: formOf "${formOf}" is not a word id`);
    }
  }
  return [...wordsById.values()];
}

/** Reads the optional `names.yaml` of `directory`. */
export function loadNames(directory: SourceDirectory): Word[] {
  if (!directory.hasFile("names.yaml")) {
    return [];
  }
  const file = directory.readYaml("names.yaml", entriesSchema);
  return file ? compileEntries(file.data, { file, path: [], chapterId: 1, areNames: true }) : [];
}
