import type { ReactNode } from "react";

import { BossChapter, LessonChapter } from "@/components/chapter";
import { UnavailableScreen } from "@/components/state-message";
import { useRouteChapter } from "@/hooks/useRouteChapter";

export default function ChapterRoute(): ReactNode {
  const chapter = useRouteChapter();
  if (!chapter) {
    return <UnavailableScreen />;
  }
  return chapter.isBoss ? <BossChapter chapter={chapter} /> : <LessonChapter chapter={chapter} />;
}
