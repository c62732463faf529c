import { groupByKey } from "@/domain/collections";
import type { Course, GlossaryEntry, Token, Word } from "@/domain/course";
import {
  formatDictionaryEntry,
  type Gender,
  GENDERS,
  getDisplayTags,
  type Tag,
} from "@/domain/latin";

/** The analyses that differ only in gender. */
type AnalysisGroup = { tags: Tag[]; genders: Gender[] };

type Gloss = GlossaryEntry & { analyses: AnalysisGroup[] };

export function getGloss(course: Course, chapterId: number, token: Token): Gloss {
  const { glossary } = course.getChapterBody(chapterId);
  const entry = glossary[token.wordId] ?? createGlossaryEntry(course.getWord(token.wordId));
  const word = course.findWord(token.wordId);
  const analyses = token.analyses
    .map((tags) => (word ? getDisplayTags(word, tags) : tags))
    .filter((tags) => tags.length > 0);
  return { ...entry, analyses: groupAnalyses(analyses) };
}

export function createGlossaryEntry(word: Word): GlossaryEntry {
  return { lemma: word.lemma, citation: formatDictionaryEntry(word), meanings: word.meanings };
}

function groupAnalyses(analyses: readonly (readonly Tag[])[]): AnalysisGroup[] {
  const groups = groupByKey(analyses, (tags) => omitGender(tags).join());
  return [...groups.values()].map((group) => ({
    tags: omitGender(group[0]),
    genders: group.flat().filter(isGender),
  }));
}

function omitGender(tags: readonly Tag[]): Tag[] {
  return tags.filter((tag) => !isGender(tag));
}

function isGender(tag: Tag): tag is Gender {
  return GENDERS.some((gender) => gender === tag);
}
