import { z } from "zod";

import type { ExerciseSet, Word } from "@/domain/course";

import { localizedSchema } from "../source/notation";
import type { YamlFile } from "../source/yamlFile";
import { createSequence, getSetCount, WORDS_PER_SET } from "../syllabus";

export const headerSchema = z.strictObject({
  title: z.string().trim().min(1),
  topic: localizedSchema,
  complete: z.stringbool(),
  syntax: z.stringbool().default(false),
  drills: z.array(z.string()).default([]),
});

/** A parsed `chapter.yaml`. */
export type ChapterHeader = YamlFile<z.infer<typeof headerSchema>>;

/** Form item and sentence ids are positional, so that they survive a correction of the content. */
export function createSets(chapterId: number, isSyntax: boolean, words: Word[]): ExerciseSet[] {
  return createSequence(getSetCount(chapterId)).map((setNumber) => {
    const id = `${chapterId}.${setNumber}`;
    return {
      id,
      wordIds: words
        .slice((setNumber - 1) * WORDS_PER_SET, setNumber * WORDS_PER_SET)
        .map((word) => word.id),
      formItemIds: createSequence(isSyntax ? 2 : 4).map((number) => `${id}.f${number}`),
      sentenceIds: createSequence(isSyntax ? 4 : 2).map((number) => `${id}.s${number}`),
    };
  });
}
