import type { ChapterBody, ChapterSummary, CourseIndex, Lexicon } from "@/domain/course";

import { compileChapter, type CompiledChapter } from "./chapter/compileChapter";
import { type ChapterHeader, headerSchema } from "./chapter/header";
import { createChapterSummary, loadSections } from "./courseIndex";
import {
  createDictionary,
  type Dictionary,
  loadCourseWords,
  loadNames,
} from "./dictionary/dictionary";
import { type FormSchedule, loadFormSchedule } from "./dictionary/formSchedule";
import type { ContentError } from "./source/errors";
import { openSourceDirectory, type ReadFile, type SourceDirectory } from "./source/yamlFile";
import { CHAPTER_IDS } from "./syllabus";

export type CompiledCourse = { index: CourseIndex; lexicon: Lexicon; bodies: ChapterBody[] };

/** The sources that every chapter is compiled against, and the errors found so far. */
type Compilation = {
  errors: ContentError[];
  openDirectory: (chapterId?: number) => SourceDirectory;
  courseDictionary: Dictionary;
  sharedNames: Dictionary["words"];
  schedule: FormSchedule | undefined;
};

/** Compiles the complete chapters. `course` is valid only if `errors` is empty. */
export function compileCourse(readFile: ReadFile): {
  course: CompiledCourse;
  errors: ContentError[];
} {
  const compilation = startCompilation(readFile);
  const { openDirectory, courseDictionary, schedule } = compilation;
  const sections = loadSections(openDirectory());
  const chapters: ChapterSummary[] = [];
  const bodies: ChapterBody[] = [];
  for (const chapterId of CHAPTER_IDS) {
    const header = readHeader(compilation, chapterId);
    if (!header) {
      continue;
    }
    const chapter = header.data.complete
      ? compileInScope(compilation, chapterId, header)
      : undefined;
    chapters.push(createChapterSummary(chapterId, header, chapter));
    if (chapter) {
      bodies.push(chapter.body);
    }
  }

  const draftIds = chapters.filter((chapter) => !chapter.isComplete).map((chapter) => chapter.id);
  return {
    course: {
      index: { sections, chapters, formRules: schedule?.rules ?? [] },
      lexicon: { words: courseDictionary.words, stemIndex: courseDictionary.stemIndex },
      bodies,
    },
    errors: selectErrors(
      compilation.errors,
      CHAPTER_IDS.filter((id) => !draftIds.includes(id))
    ),
  };
}

/** Compiles `chapterIds`, complete or not, and ignores errors in other chapters. */
export function checkChapters(
  readFile: ReadFile,
  chapterIds: number[]
): { bodies: ChapterBody[]; errors: ContentError[] } {
  const compilation = startCompilation(readFile);
  const bodies = chapterIds.flatMap((chapterId) => {
    const header = readHeader(compilation, chapterId);
    return (header && compileInScope(compilation, chapterId, header)?.body) ?? [];
  });
  return { bodies, errors: selectErrors(compilation.errors, chapterIds) };
}

/** Checks only the `words.yaml` of `chapterIds`. */
export function checkWords(readFile: ReadFile, chapterIds: number[]): ContentError[] {
  const errors: ContentError[] = [];
  loadCourseWords((chapterId) => openSourceDirectory(readFile, errors, chapterId));
  return selectErrors(errors, chapterIds);
}

function startCompilation(readFile: ReadFile): Compilation {
  const errors: ContentError[] = [];
  const openDirectory = (chapterId?: number): SourceDirectory =>
    openSourceDirectory(readFile, errors, chapterId);
  return {
    errors,
    openDirectory,
    courseDictionary: createDictionary(loadCourseWords(openDirectory)),
    sharedNames: loadNames(openDirectory()),
    schedule: loadFormSchedule(openDirectory()),
  };
}

function readHeader({ openDirectory }: Compilation, chapterId: number): ChapterHeader | undefined {
  return openDirectory(chapterId).readYaml("chapter.yaml", headerSchema);
}

function compileInScope(
  compilation: Compilation,
  chapterId: number,
  header: ChapterHeader
): CompiledChapter | undefined {
  const { courseDictionary, sharedNames, schedule } = compilation;
  if (!schedule) {
    return undefined;
  }
  const directory = compilation.openDirectory(chapterId);
  // A chapter's own name replaces a shared one with the same id.
  const namesById = new Map(
    [...sharedNames, ...loadNames(directory)].map((name) => [name.id, name])
  );
  const exemptDictionary = createDictionary([...namesById.values()]);
  return compileChapter(directory, header, {
    chapterId,
    schedule,
    courseDictionary,
    exemptDictionary,
  });
}

/** Returns the errors in shared files and in `chapterIds`, in file and line order. */
function selectErrors(errors: ContentError[], chapterIds: number[]): ContentError[] {
  return errors
    .filter(({ chapterId }) => chapterId === undefined || chapterIds.includes(chapterId))
    .sort((left, right) => left.filePath.localeCompare(right.filePath) || left.line - right.line);
}
