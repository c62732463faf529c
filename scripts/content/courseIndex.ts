import { z } from "zod";

import type { ChapterSummary, CourseSection } from "@/domain/course";

import type { CompiledChapter } from "./chapter/compileChapter";
import type { ChapterHeader } from "./chapter/header";
import { localizedSchema } from "./source/notation";
import type { SourceDirectory } from "./source/yamlFile";
import { CHAPTER_IDS, getSectionId, hasText, isBossChapter, SECTION_COUNT } from "./syllabus";

const sectionSchema = z.strictObject({
  town: z.string(),
  subtitle: localizedSchema,
  boss: localizedSchema,
});
const courseSchema = z.strictObject({ sections: z.array(sectionSchema).length(SECTION_COUNT) });

export function loadSections(directory: SourceDirectory): CourseSection[] {
  const sections = directory.readYaml("course.yaml", courseSchema)?.data.sections ?? [];
  return sections.map(({ town, subtitle, boss }, index) => ({
    id: index + 1,
    town,
    subtitle,
    bossOpponent: boss,
    chapterIds: CHAPTER_IDS.filter((chapterId) => getSectionId(chapterId) === index + 1),
  }));
}

/** `chapter` is undefined if the chapter is incomplete. */
export function createChapterSummary(
  id: number,
  header: ChapterHeader,
  chapter: CompiledChapter | undefined
): ChapterSummary {
  return {
    id,
    sectionId: getSectionId(id),
    title: header.data.title,
    topic: header.data.topic,
    isBoss: isBossChapter(id),
    isSyntax: header.data.syntax,
    isComplete: chapter !== undefined,
    hasText: hasText(id),
    grammarUnitIds: chapter?.body.grammarUnits.map((unit) => unit.id) ?? [],
    sets: chapter?.sets ?? [],
  };
}
