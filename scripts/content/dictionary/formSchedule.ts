import { z } from "zod";

import type { FormRule } from "@/domain/course";
import type { Enclitic } from "@/domain/latin";

import { createNotationSchema, splitTerms } from "../source/notation";
import type { SourceDirectory } from "../source/yamlFile";
import { parseSelector } from "./selectors";

/** The chapters that introduce forms, enclitics and short forms. */
export type FormSchedule = {
  rules: FormRule[];
  encliticChapterIds: Record<Enclitic, number>;
  shortFormChapterId: number;
};

const chapterIdSchema = z.coerce.number().int().positive();
const selectorSchema = createNotationSchema((text) => parseSelector(splitTerms(text)));
const formsSchema = z.strictObject({
  forms: z.record(z.string().regex(/^\d+$/), z.array(selectorSchema)),
  enclitics: z.strictObject({ ne: chapterIdSchema, que: chapterIdSchema, ve: chapterIdSchema }),
  shortForms: chapterIdSchema,
});

export function loadFormSchedule(directory: SourceDirectory): FormSchedule | undefined {
  const data = directory.readYaml("forms.yaml", formsSchema)?.data;
  if (!data) {
    return undefined;
  }
  return {
    rules: Object.entries(data.forms).flatMap(([chapterId, selectors]) =>
      selectors.map((selector) => ({ ...selector, chapterId: Number(chapterId) }))
    ),
    encliticChapterIds: data.enclitics,
    shortFormChapterId: data.shortForms,
  };
}
