import { z } from "zod";

import type { Word, WordExample } from "@/domain/course";

import { checkCount } from "../source/errors";
import { parsePassages, type Passage } from "../source/passages";
import type { SourceDirectory } from "../source/yamlFile";
import { analyzeLine, resolveTokens } from "../tokens/resolveTokens";
import type { Candidate, Scope } from "../tokens/scope";

export function compileExamples(
  directory: SourceDirectory,
  words: Word[],
  scope: Scope
): Record<string, WordExample> {
  const file = directory.readYaml("examples.yaml", z.record(z.string(), z.string()));
  if (!file) {
    return {};
  }
  for (const id of Object.keys(file.data)) {
    if (!words.some((word) => word.id === id)) {
      file.getReporter([id])(`${id}: words.yaml has no valid entry with this id`);
    }
  }
  return Object.fromEntries(
    words.flatMap((word) => {
      const passages = parsePassages(file, [word.id], file.data[word.id] ?? "");
      checkCount(file.getReporter([word.id]), `example for ${word.id}`, passages.length, 1);
      return passages.map((passage) => [word.id, compileExample(passage, word, scope)]);
    })
  );
}

function compileExample({ latin, translations }: Passage, word: Word, scope: Scope): WordExample {
  const { la, tokens } = analyzeLine(latin, scope);
  const isWord = (candidate: Candidate): boolean => candidate.word.id === word.id;
  const matches = tokens.filter((token) => token.candidates.some(isWord));
  // The only token that can be the word needs no annotation.
  if (matches.length === 1) {
    matches[0].candidates = matches[0].candidates.filter(isWord);
  }

  const index = resolveTokens(tokens, latin.report).findIndex(
    ({ wordId, enclitic }) => wordId === word.id || `-${enclitic}` === word.lemma
  );
  if (index === -1) {
    if (tokens.every((token) => token.candidates.length > 0)) {
      latin.report(`the example does not contain ${word.id}`);
    }
    return { la, ...translations, wordRange: [0, 0] };
  }
  const { start, text } = tokens[index];
  return { la, ...translations, wordRange: [start, start + text.length] };
}
