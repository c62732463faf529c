import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ExerciseSession, parseSessionParams, type SessionParams } from "@/components/exercise";
import { UnavailableScreen } from "@/components/state-message";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useServices } from "@/hooks/useServices";

export default function ExerciseRoute(): ReactNode {
  const { course } = useServices();
  const highestOpenChapterId = useProgressStore((state) => state.highestOpenChapterId);
  const buildSession = parseSessionParams(
    useLocalSearchParams<SessionParams>(),
    course,
    highestOpenChapterId
  );
  return buildSession ? <ExerciseSession buildSession={buildSession} /> : <UnavailableScreen />;
}
