import type { ChapterBody, ExerciseSet, GlossaryEntry, Token, Word } from "@/domain/course";
import { createGlossaryEntry } from "@/domain/reading";

import { collectPhrases } from "../sentences/clauses";
import { compileSentences } from "../sentences/sentences";
import type { SourceDirectory } from "../source/yamlFile";
import { hasText, isBossChapter } from "../syllabus";
import type { Scope } from "../tokens/scope";
import { compileExamples } from "./examples";
import { pickFormItems } from "./formItems";
import { compileGrammarUnits } from "./grammar";
import { type ChapterHeader, createSets } from "./header";
import { compileText } from "./text";

export type CompiledChapter = { sets: ExerciseSet[]; body: ChapterBody };

export function compileChapter(
  directory: SourceDirectory,
  header: ChapterHeader,
  scope: Scope
): CompiledChapter {
  const { chapterId } = scope;
  const isBoss = isBossChapter(chapterId);
  const words = scope.courseDictionary.words.filter((word) => word.chapterId === chapterId);
  const sets = createSets(chapterId, header.data.syntax, words);
  const grammarUnits = compileGrammarUnits(directory, scope);
  const sentenceUnit = grammarUnits.find((unit) => unit.topic === "syntax") ?? grammarUnits.at(0);
  const sentences = isBoss ? [] : compileSentences(directory, sets, sentenceUnit?.id ?? "", scope);
  const reading = hasText(chapterId) ? compileText(directory, scope) : undefined;

  const phrases = sentences.flatMap((sentence) => sentence.clauses.flatMap(collectPhrases));
  const tokens = [...phrases, ...(reading?.text.sentences ?? [])].flatMap(
    (parent) => parent.tokens
  );
  return {
    sets,
    body: {
      id: chapterId,
      examples: isBoss ? {} : compileExamples(directory, words, scope),
      grammarUnits,
      formItems: pickFormItems(header, sets, scope),
      sentences,
      text: reading?.text ?? null,
      glossary: createGlossary(
        [...scope.exemptDictionary.words, ...(reading?.glossedWords ?? [])],
        tokens
      ),
    },
  };
}

function createGlossary(words: Word[], tokens: Token[]): Record<string, GlossaryEntry> {
  const usedWordIds = new Set(tokens.map((token) => token.wordId));
  return Object.fromEntries(
    words
      .filter((word) => usedWordIds.has(word.id))
      .map((word) => [word.id, createGlossaryEntry(word)])
  );
}
