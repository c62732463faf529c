import type { ReactNode } from "react";

import { ChapterWords } from "@/components/chapter";
import { UnavailableScreen } from "@/components/state-message";
import { useRouteChapter } from "@/hooks/useRouteChapter";

export default function ChapterWordsRoute(): ReactNode {
  const chapter = useRouteChapter();
  return chapter && !chapter.isBoss ? (
    <ChapterWords chapterId={chapter.id} />
  ) : (
    <UnavailableScreen />
  );
}
