import { z } from "zod";

import type { Localized } from "@/domain/course";
import type { Tag } from "@/domain/latin";

import { catchError } from "./errors";
import { applyTypography } from "./typography";

const ABBREVIATIONS: Record<string, Tag> = {
  nom: "nominative",
  gen: "genitive",
  dat: "dative",
  acc: "accusative",
  abl: "ablative",
  voc: "vocative",
  loc: "locative",
  sg: "singular",
  pl: "plural",
  m: "masculine",
  f: "feminine",
  n: "neuter",
  1: "first",
  2: "second",
  3: "third",
  pres: "present",
  impf: "imperfect",
  fut: "future",
  perf: "perfect",
  plup: "pluperfect",
  futp: "futurePerfect",
  ind: "indicative",
  subj: "subjunctive",
  imp: "imperative",
  inf: "infinitive",
  ptcp: "participle",
  gerund: "gerund",
  gerundive: "gerundive",
  supine: "supine",
  act: "active",
  pass: "passive",
  adv: "adverb",
  comp: "comparative",
  superl: "superlative",
};

export function isTagAbbreviation(text: string): boolean {
  return Object.hasOwn(ABBREVIATIONS, text);
}

export function expandTag(abbreviation: string): Tag {
  if (isTagAbbreviation(abbreviation)) {
    return ABBREVIATIONS[abbreviation];
  }
  throw new Error(
    `unknown tag "${abbreviation}"; the tags are ${Object.keys(ABBREVIATIONS).join(" ")}`
  );
}

/** Returns the trimmed, non-empty parts of `text`. */
export function splitList(text: string, separator: string | RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter((part) => part !== "");
}

export function splitTerms(text: string): string[] {
  return splitList(text, /\s/);
}

export function parseLocalized(text: string): Localized {
  const parts = splitList(text, "|");
  if (parts.length !== 2) {
    throw new Error(`expected "German | English", found "${text}"`);
  }
  return { de: applyTypography(parts[0], "de"), en: applyTypography(parts[1], "en") };
}

/** Returns the schema of a string that `parse` converts, or rejects by throwing. */
export function createNotationSchema<Value>(parse: (text: string) => Value): z.ZodType<Value> {
  return z.string().transform(
    (text, context) =>
      catchError(
        (message) => context.addIssue(message),
        () => parse(text)
      ) ?? z.NEVER
  );
}

export const localizedSchema = createNotationSchema(parseLocalized);
