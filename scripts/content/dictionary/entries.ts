import { z } from "zod";

import type { Word } from "@/domain/course";
import {
  type FormTable,
  inflectLexeme,
  type Lexeme,
  type PartOfSpeech,
  stripMacra,
} from "@/domain/latin";
import { transcribeLemma } from "@/scripts/audio/transcription";

import { catchError } from "../source/errors";
import { createNotationSchema, expandTag, splitList, splitTerms } from "../source/notation";
import { validateValue, type YamlFile, type YamlPath } from "../source/yamlFile";
import { padChapterId } from "../syllabus";
import { parseHeadline } from "./headline";
import { getWordClasses } from "./wordClasses";

const MAX_MEANING_COUNT = 4;
const WORD_ID_PATTERN = /^[a-z]+(-[a-z]+)*$/;
const NAME_ID_PATTERN = /^[A-Z][A-Za-z]*(-[A-Za-z]+)*$/;
const SEPARATOR_OUTSIDE_BRACKETS = /[,;](?![^(]*\))/;

const POS_BY_FIELD: Record<string, PartOfSpeech> = {
  noun: "noun",
  name: "properNoun",
  verb: "verb",
  adj: "adjective",
  pron: "pronoun",
  num: "numeral",
  adv: "adverb",
  prep: "preposition",
  conj: "conjunction",
  interj: "interjection",
  particle: "particle",
};

type Meanings = { shown: string[]; accepted: string[] };

const meaningsSchema = createNotationSchema(parseMeanings);
const formTableSchema = z.record(z.string(), z.string());
const entrySchema = z
  .object({
    de: meaningsSchema,
    en: meaningsSchema.optional(),
    early: z.string().optional(),
    formOf: z.string().optional(),
    pronunciation: z.string().optional(),
    overrides: formTableSchema.optional(),
    forms: formTableSchema.optional(),
  })
  .catchall(z.unknown());

/** Entries are validated one by one, so that a faulty one does not hide the rest of its file. */
export const entriesSchema = z.record(z.string(), z.unknown());

type EntrySource = {
  file: YamlFile<unknown>;
  path: YamlPath;
  chapterId: number;
  areNames: boolean;
};

/** Returns the valid ones of `entries`, which stand at `source.path`, and reports the others. */
export function compileEntries(entries: Record<string, unknown>, source: EntrySource): Word[] {
  return Object.entries(entries).flatMap(([id, value]) => {
    const path = [...source.path, id];
    const entry = validateValue(source.file, path, value, entrySchema);
    if (!entry) {
      return [];
    }
    const report = source.file.getReporter(path);
    return (
      catchError(
        (message) => report(`${id}: ${message}`),
        () => createWord(id, entry, source)
      ) ?? []
    );
  });
}

function createWord(
  id: string,
  entry: z.infer<typeof entrySchema>,
  { chapterId, areNames }: EntrySource
): Word {
  const {
    de,
    en = areNames ? de : undefined,
    early,
    formOf,
    pronunciation,
    overrides,
    forms,
    ...otherFields
  } = entry;
  if (!(areNames ? NAME_ID_PATTERN : WORD_ID_PATTERN).test(id)) {
    throw new Error(
      `the id must be ${areNames ? "capitalised" : "lower-case"} ASCII letters and hyphens`
    );
  }
  if (!en) {
    throw new Error("the field en is missing");
  }

  const fieldNames = Object.keys(otherFields);
  const pos = POS_BY_FIELD[fieldNames[0]];
  const headline = otherFields[fieldNames[0]];
  if (fieldNames.length !== 1 || !pos || typeof headline !== "string") {
    throw new Error(
      `expected one of the fields ${Object.keys(POS_BY_FIELD).join(", ")}; found ${fieldNames.join(", ") || "none"}`
    );
  }

  const { governedCases, ...inflection } = parseHeadline(headline, pos);
  const lexeme: Lexeme = {
    id,
    pos,
    ...inflection,
    overrides: overrides && parseFormTable(overrides),
    forms: forms && parseFormTable(forms),
  };
  // Inflecting throws on inconsistent principal parts.
  inflectLexeme(lexeme);
  const [lemma] = lexeme.principalParts;
  if (pronunciation !== undefined) {
    transcribeLemma(lemma, pronunciation);
  }
  // The lexeme is extended in place because its forms are cached by object identity.
  return Object.assign(lexeme, {
    chapterId,
    lemma,
    lemmaPlain: stripMacra(lemma).toLowerCase(),
    meanings: { de: de.shown, en: en.shown },
    acceptedMeanings: { de: de.accepted, en: en.accepted },
    governedCases,
    wordClasses: getWordClasses(lexeme),
    earlyFormKeys: early === undefined ? undefined : getFormKeys(lexeme, splitList(early, ",")),
    formOf,
    pronunciation,
    audioFile: `assets/audio/${padChapterId(chapterId)}/${id}.m4a`,
  });
}

function parseMeanings(text: string): Meanings {
  const [shownText, ...acceptedTexts] = text.replace(/\s+/g, " ").split("|");
  const shown = splitList(shownText, SEPARATOR_OUTSIDE_BRACKETS);
  if (shown.length === 0 || shown.length > MAX_MEANING_COUNT) {
    throw new Error(
      `expected 1 to ${MAX_MEANING_COUNT} meanings before "|", found ${shown.length}`
    );
  }
  return { shown, accepted: splitList(acceptedTexts.join(","), SEPARATOR_OUTSIDE_BRACKETS) };
}

function parseFormTable(table: Record<string, string>): FormTable {
  return Object.fromEntries(
    Object.entries(table).map(([tags, spellings]) => [
      splitTerms(tags).map(expandTag).join(" "),
      splitList(spellings, ","),
    ])
  );
}

function getFormKeys(lexeme: Lexeme, spellings: string[]): string[] {
  return spellings.flatMap((spelling) => {
    const forms = inflectLexeme(lexeme).filter((form) => form.spellings.includes(spelling));
    if (forms.length === 0) {
      throw new Error(`early form "${spelling}" is not a form of this word`);
    }
    return forms.map((form) => form.key);
  });
}
