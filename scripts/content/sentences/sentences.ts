import { z } from "zod";

import type { AnnotatedSentence, ExerciseSet } from "@/domain/course";

import { catchError, checkCount } from "../source/errors";
import { parsePassages, type Passage } from "../source/passages";
import type { SourceDirectory } from "../source/yamlFile";
import type { Scope } from "../tokens/scope";
import { tokenizeLatin } from "../tokens/tokenize";
import { parseAnnotation } from "./annotation";
import { collectPhrases, compileClause } from "./clauses";
import { compileDistractors } from "./distractors";

const TILE_COUNT = { min: 2, max: 10 };

type SentenceContent = Omit<AnnotatedSentence, "id" | "chapterId" | "grammarUnitId">;

export function compileSentences(
  directory: SourceDirectory,
  sets: ExerciseSet[],
  grammarUnitId: string,
  scope: Scope
): AnnotatedSentence[] {
  const setKeys = sets.map((_, index) => String(index + 1));
  const file = directory.readYaml("sentences.yaml", z.partialRecord(z.enum(setKeys), z.string()));
  if (!file) {
    return [];
  }
  return sets.flatMap(({ sentenceIds }, setIndex) => {
    const key = setKeys[setIndex];
    const setScope = { ...scope, laterSets: sets.slice(setIndex + 1) };
    const passages = parsePassages(file, [key], file.data[key] ?? "", ["distractors"]);
    checkCount(
      file.getReporter([key]),
      `sentences in set ${key}`,
      passages.length,
      sentenceIds.length
    );
    return passages.flatMap((passage, index) => {
      const content = catchError(passage.latin.report, () => compileSentence(passage, setScope));
      return content
        ? { id: sentenceIds[index], chapterId: scope.chapterId, grammarUnitId, ...content }
        : [];
    });
  });
}

export function compileSentence(
  { latin, translations, extraLines }: Passage,
  scope: Scope
): SentenceContent {
  const annotation = parseAnnotation(latin.text);
  const clauses = annotation.clauses.map((clause) => compileClause(clause, scope, latin.report));
  const phrases = clauses.flatMap(collectPhrases);
  checkCount(latin.report, "tiles", phrases.length, TILE_COUNT);
  return {
    la: tokenizeLatin(annotation.source).la,
    ...translations,
    clauses,
    distractors: compileDistractors(extraLines[0], phrases, scope),
  };
}
