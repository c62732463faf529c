export const SECTION_COUNT = 13;
const CHAPTERS_PER_SECTION = 8;
export const WORDS_PER_SET = 5;

export const CHAPTER_IDS = createSequence(SECTION_COUNT * CHAPTERS_PER_SECTION);

/** Both bounds are inclusive. */
export type Range = { min: number; max: number };

/** Returns 1 to `length`. */
export function createSequence(length: number): number[] {
  return Array.from({ length }, (_, index) => index + 1);
}

export function padChapterId(chapterId: number): string {
  return String(chapterId).padStart(3, "0");
}

export function getSectionId(chapterId: number): number {
  return Math.ceil(chapterId / CHAPTERS_PER_SECTION);
}

export function isBossChapter(chapterId: number): boolean {
  return chapterId % CHAPTERS_PER_SECTION === 0;
}

export function hasText(chapterId: number): boolean {
  return chapterId >= 8;
}

export function getSetCount(chapterId: number): number {
  if (isBossChapter(chapterId)) {
    return 0;
  }
  if (chapterId < 8) {
    return 4;
  }
  return chapterId < 24 ? 5 : 6;
}

export function getTextSize(chapterId: number): { sentenceCount: Range; wordCount?: Range } {
  if (chapterId > 96) {
    return { sentenceCount: { min: 7, max: Infinity }, wordCount: { min: 120, max: 180 } };
  }
  if (chapterId > 24) {
    return { sentenceCount: { min: 9, max: 14 } };
  }
  return { sentenceCount: { min: 7, max: isBossChapter(chapterId) ? 14 : 10 } };
}
