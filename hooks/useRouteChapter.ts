import { useLocalSearchParams } from "expo-router";

import type { ChapterSummary } from "@/domain/course";

import { useProgressStore } from "./useProgressStore";
import { useServices } from "./useServices";

/** Returns the chapter of the route's `id` parameter, if it is complete and reached. */
export function useRouteChapter(): ChapterSummary | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const highestOpenChapterId = useProgressStore((state) => state.highestOpenChapterId);
  const chapter = useServices().course.chapters.find((candidate) => candidate.id === Number(id));
  return chapter?.isComplete && chapter.id <= highestOpenChapterId ? chapter : undefined;
}
