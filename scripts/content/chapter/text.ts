import { z } from "zod";

import type { ReadingText, Sentence, TextSentence, Word } from "@/domain/course";

import { createDictionary } from "../dictionary/dictionary";
import { compileEntries, entriesSchema } from "../dictionary/entries";
import { checkCount } from "../source/errors";
import { createNotationSchema, parseLocalized } from "../source/notation";
import { parsePassages, type Passage, splitParagraphs } from "../source/passages";
import type { SourceDirectory, YamlFile } from "../source/yamlFile";
import { getTextSize } from "../syllabus";
import { analyzeLine, resolveTokens } from "../tokens/resolveTokens";
import type { Scope } from "../tokens/scope";
import { tokenizeLatin } from "../tokens/tokenize";
import { compileQuestion } from "./questions";

const GLOSS_COUNT = { min: 0, max: 5 };
const QUESTION_COUNT = { min: 1, max: 3 };

const textSchema = z.strictObject({
  title: createNotationSchema(parseTitle),
  laterWords: z.array(z.string()).default([]),
  glosses: entriesSchema.default({}),
  sentences: z.string(),
  questions: z.string(),
});

type TextFile = YamlFile<z.infer<typeof textSchema>>;

export function compileText(
  directory: SourceDirectory,
  scope: Scope
): { text: ReadingText; glossedWords: Word[] } | undefined {
  const file = directory.readYaml("text.yaml", textSchema);
  if (!file) {
    return undefined;
  }
  const { chapterId } = scope;
  const glossedWords = compileGlossedWords(file, scope);
  const textScope = {
    ...scope,
    exemptDictionary: createDictionary([...scope.exemptDictionary.words, ...glossedWords]),
  };
  const sentences = parsePassages(file, ["sentences"], file.data.sentences).map((passage) =>
    compileTextSentence(passage, textScope)
  );
  checkTextSize(file, sentences, chapterId);

  const paragraphs = splitParagraphs(file, ["questions"], file.data.questions);
  checkCount(file.getReporter(["questions"]), "questions", paragraphs.length, QUESTION_COUNT);
  const questions = paragraphs.flatMap((lines) => compileQuestion(lines) ?? []);
  return {
    text: { id: `${chapterId}.text`, chapterId, title: file.data.title, sentences, questions },
    glossedWords,
  };
}

function parseTitle(text: string): Sentence {
  const [la, ...translations] = text.split("|");
  if (translations.length !== 2) {
    throw new Error(`expected "Latin | German | English", found "${text}"`);
  }
  return { la: la.trim(), ...parseLocalized(translations.join("|")) };
}

function compileGlossedWords(file: TextFile, { chapterId, courseDictionary }: Scope): Word[] {
  const laterWords = file.data.laterWords.flatMap((id) => {
    const word = courseDictionary.wordsById.get(id);
    if (!word) {
      file.getReporter(["laterWords"])(`${id} is not a word id; give it an entry under glosses`);
    }
    return word ?? [];
  });
  const entrySource = { file, path: ["glosses"], chapterId, areNames: false };
  const glosses = compileEntries(file.data.glosses, entrySource);
  for (const { id, lemma, pos } of glosses) {
    const duplicate = courseDictionary.words.find(
      (word) => word.lemma === lemma && word.pos === pos
    );
    if (duplicate) {
      file.getReporter(["glosses", id])(
        `${id} duplicates the word ${duplicate.id}; list that id under laterWords`
      );
    }
  }
  const glossedWords = [...laterWords, ...glosses];
  for (const { id } of glossedWords) {
    const word = courseDictionary.wordsById.get(id);
    if (word && word.chapterId <= chapterId) {
      const path = id in file.data.glosses ? ["glosses", id] : ["laterWords"];
      file.getReporter(path)(`${id} is already reached in chapter ${word.chapterId}`);
    }
  }
  checkCount(file.getReporter(["glosses"]), "glossed words", glossedWords.length, GLOSS_COUNT);
  return glossedWords;
}

function compileTextSentence({ latin, translations }: Passage, scope: Scope): TextSentence {
  const { la, tokens } = analyzeLine(latin, scope);
  return {
    la,
    ...translations,
    tokens: resolveTokens(tokens, latin.report).map((token, index) => ({
      ...token,
      start: tokens[index].start,
    })),
  };
}

function checkTextSize(file: TextFile, sentences: TextSentence[], chapterId: number): void {
  const report = file.getReporter(["sentences"]);
  const { sentenceCount, wordCount } = getTextSize(chapterId);
  checkCount(report, "sentences", sentences.length, sentenceCount);
  if (wordCount) {
    checkCount(
      report,
      "Latin words",
      sentences.flatMap(({ la }) => tokenizeLatin(la).tokens).length,
      wordCount
    );
  }
}
