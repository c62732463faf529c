import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { GrammarScreen } from "@/components/grammar";
import { UnavailableScreen } from "@/components/state-message";
import { useRouteChapter } from "@/hooks/useRouteChapter";

export default function GrammarRoute(): ReactNode {
  const chapter = useRouteChapter();
  const { setId } = useLocalSearchParams<{ setId?: string }>();
  return chapter ? <GrammarScreen chapter={chapter} setId={setId} /> : <UnavailableScreen />;
}
