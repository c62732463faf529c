import type { Course, GlossaryEntry, Token } from "@/domain/course";
import { formatDictionaryEntry, GENDERS, getDisplayTags, type Tag } from "@/domain/latin";

/** Analyses that differ only in gender are one reading. */
type FormReading = { tags: Tag[]; genders: Tag[] };

type Gloss = GlossaryEntry & { readings: FormReading[] };

const GENDER_TAGS: readonly Tag[] = GENDERS;

export function getGloss(course: Course, chapterId: number, token: Token): Gloss {
  const word = course.findWord(token.wordId);
  if (!word) {
    return {
      ...course.getChapterBody(chapterId).glossary[token.wordId],
      readings: groupAnalyses(token.analyses),
    };
  }
  return {
    lemma: word.lemma,
    citation: formatDictionaryEntry(word),
    meanings: word.meanings,
    isName: false,
    readings: groupAnalyses(token.analyses.map((tags) => getDisplayTags(word, tags))),
  };
}

function groupAnalyses(analyses: readonly (readonly Tag[])[]): FormReading[] {
  const readings = new Map<string, FormReading>();
  for (const analysis of analyses.filter((tags) => tags.length > 0)) {
    const tags = analysis.filter((tag) => !GENDER_TAGS.includes(tag));
    const reading = readings.get(tags.join()) ?? { tags, genders: [] };
    reading.genders.push(...analysis.filter((tag) => GENDER_TAGS.includes(tag)));
    readings.set(tags.join(), reading);
  }
  return [...readings.values()];
}
