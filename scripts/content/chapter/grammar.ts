import { z } from "zod";

import type { GrammarUnit, Language, TableReference } from "@/domain/course";
import { findForms, hasAnyTag, MOODS, type Tag, VOICES } from "@/domain/latin";

import { catchError, checkCount } from "../source/errors";
import { expandTag, localizedSchema, splitTerms } from "../source/notation";
import { parsePassages } from "../source/passages";
import type { SourceDirectory } from "../source/yamlFile";
import { analyzeLine, resolveTokens } from "../tokens/resolveTokens";
import { isFormIntroduced, type Scope } from "../tokens/scope";
import { compileProse } from "./prose";

const EXAMPLE_COUNT = { min: 5, max: Infinity };
const FINITE_MOODS: Tag[] = ["indicative", "subjunctive", "imperative"];

const unitSchema = z.strictObject({
  topic: z.enum(["declension", "conjugation", "adjective", "syntax"]),
  title: localizedSchema,
  tables: z.array(z.string()).default([]),
  de: z.string(),
  en: z.string(),
  examples: z.string(),
});

export function compileGrammarUnits(directory: SourceDirectory, scope: Scope): GrammarUnit[] {
  const file = directory.readYaml("grammar.yaml", z.array(unitSchema).min(1));
  if (!file) {
    return [];
  }
  return file.data.map((unit, index) => {
    const compileBody = (language: Language): string =>
      compileProse(unit[language], language, scope, (lineIndex) =>
        file.getReporter([index, language], lineIndex)
      );
    const passages = parsePassages(file, [index, "examples"], unit.examples);
    checkCount(file.getReporter([index, "examples"]), "examples", passages.length, EXAMPLE_COUNT);
    return {
      id: `${scope.chapterId}.g${index + 1}`,
      chapterId: scope.chapterId,
      topic: unit.topic,
      title: unit.title,
      bodyHtml: { de: compileBody("de"), en: compileBody("en") },
      tables: unit.tables.flatMap(
        (table) =>
          catchError(file.getReporter([index, "tables"]), () =>
            parseTableReference(table, scope)
          ) ?? []
      ),
      examples: passages.map(({ latin, translations }) => {
        const { la, tokens } = analyzeLine(latin, scope);
        resolveTokens(tokens, latin.report);
        return { la, ...translations };
      }),
    };
  });
}

/** Parses `amare pres`. A verb's table is indicative and active unless it names another mood or voice. */
function parseTableReference(text: string, scope: Scope): TableReference {
  const [wordId, ...abbreviations] = splitTerms(text);
  const word = scope.courseDictionary.wordsById.get(wordId);
  if (!word) {
    throw new Error(`table "${text}": "${wordId}" is not a word id`);
  }

  const tags = abbreviations.map(expandTag);
  if (word.pos === "verb" && !hasAnyTag({ tags }, MOODS)) {
    tags.push("indicative");
  }
  if (
    hasAnyTag({ tags }, FINITE_MOODS) &&
    !hasAnyTag({ tags }, VOICES) &&
    findForms(word, [...tags, "active"]).length > 0
  ) {
    tags.push("active");
  }
  if (!findForms(word, tags).some((form) => isFormIntroduced(scope, word, form.tags))) {
    throw new Error(`table "${text}": no such form is introduced by chapter ${scope.chapterId}`);
  }
  return { wordId, tags };
}
