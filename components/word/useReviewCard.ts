import type { Word } from "@/domain/course";
import { getWordCardTarget } from "@/domain/exercises";
import { findCard, type ReviewCard } from "@/domain/progress";
import { useProgressStore } from "@/hooks/useProgressStore";

export function useReviewCard(word: Word): ReviewCard | undefined {
  return useProgressStore((state) => findCard(state.progress, getWordCardTarget(word)));
}
