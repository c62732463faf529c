import type { Course, Word } from "@/domain/course";
import { getDisplayTags, type Tag } from "@/domain/latin";

/** Returns the tags that `tag` contrasts with, or undefined if it is always shown. */
function listContrastingTags(tag: Tag, tags: readonly Tag[]): Tag[] | undefined {
  if (tags.includes("participle")) {
    return undefined;
  }
  switch (tag) {
    case "active":
      return ["passive"];
    case "present":
      return [tags.includes("imperative") ? "future" : "perfect"];
    case "indicative":
      return tags.includes("present") && tags.includes("second")
        ? ["subjunctive", "imperative"]
        : ["subjunctive"];
    default:
      return undefined;
  }
}

/**
 * Returns the tags that name a form for a learner in `chapterId`. A default tag is left out until
 * its counterpart is introduced, so chapter 1 asks for "3rd person plural" and no more.
 */
export function listDisplayTags(
  course: Course,
  word: Word,
  tags: readonly Tag[],
  chapterId: number
): Tag[] {
  // The imperative gets a second tense and voice much later than the other moods.
  const moodTags = tags.filter((tag) => tag === "imperative");
  const isIntroduced = (tag: Tag): boolean =>
    course.isFormIntroduced(word, [tag, ...moodTags], chapterId);
  return getDisplayTags(word, tags).filter(
    (tag) => listContrastingTags(tag, tags)?.some(isIntroduced) ?? true
  );
}
