import type { ReactNode } from "react";

import { Reading } from "@/components/reading";
import { UnavailableScreen } from "@/components/state-message";
import { useRouteChapter } from "@/hooks/useRouteChapter";
import { useServices } from "@/hooks/useServices";

export default function ReadingRoute(): ReactNode {
  const { course } = useServices();
  const chapter = useRouteChapter();
  const text = chapter && course.getChapterBody(chapter.id).text;
  return text ? <Reading text={text} /> : <UnavailableScreen />;
}
