import type { Course } from "@/domain/course";
import {
  buildBossSession,
  buildChapterTestSession,
  buildLessonSession,
  buildPracticeSession,
  buildReviewSession,
} from "@/domain/exercises";
import type { SessionBuilder } from "@/stores/sessionStore";

export type SessionParams = {
  kind?: string;
  chapterId?: string;
  setId?: string;
  chapterIds?: string;
};

/** Returns undefined for parameters that name no session or an unreached chapter, as a link can. */
export function parseSessionParams(
  params: SessionParams,
  course: Course,
  highestOpenChapterId: number
): SessionBuilder | undefined {
  const reachedChapters = course.chapters.filter(
    ({ id, isComplete }) => isComplete && id <= highestOpenChapterId
  );
  const chapter = reachedChapters.find(({ id }) => id === Number(params.chapterId));
  const set = chapter?.sets.find(({ id }) => id === params.setId);

  switch (params.kind) {
    case "review":
      return buildReviewSession;
    case "practice": {
      const reachedIds = reachedChapters.map(({ id }) => id);
      const requestedIds = params.chapterIds
        ? params.chapterIds.split(",").map(Number)
        : reachedIds;
      return (context) =>
        buildPracticeSession(
          context,
          reachedIds.filter((id) => requestedIds.includes(id))
        );
    }
    case "lesson":
      return chapter && set && ((context) => buildLessonSession(context, chapter.id, set.id));
    case "boss":
      return chapter?.isBoss ? (context) => buildBossSession(context, chapter.id) : undefined;
    case "chapterTest":
      return chapter && !chapter.isBoss
        ? (context) => buildChapterTestSession(context, chapter.id)
        : undefined;
    default:
      return undefined;
  }
}
