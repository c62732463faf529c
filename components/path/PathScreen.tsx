import { type Href, useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { getSessionHref } from "@/components/navigation";
import type { ChapterSummary } from "@/domain/course";
import { createPathContext, type MascotAction } from "@/domain/mascot";
import { useFocusedProgress } from "@/hooks/useFocusedProgress";
import { useMascotMessage } from "@/hooks/useMascotMessage";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";

import { PathHeader } from "./PathHeader";
import { createPathLayout, type PathItem } from "./pathLayout";
import { PathList } from "./PathList";
import { PathMascot } from "./PathMascot";
import { PathNotice } from "./PathNotice";
import { PathRow } from "./PathRow";

function getActionHref(action: MascotAction): Href {
  switch (action.type) {
    case "startReview":
      return getSessionHref({ kind: "review" });
    case "startFlash":
      return "/flash";
    case "readText":
      return `/chapter/${action.chapterId}/reading`;
    default:
      return `/chapter/${action.chapterId}`;
  }
}

export function PathScreen(): ReactNode {
  const router = useRouter();
  const { colors } = useTheme();
  const { course, getTime } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const snapshot = useFocusedProgress();
  const { progress, rewards, highestOpenChapterId } = snapshot;
  const context = createPathContext(snapshot, course.chapters, getTime());
  const message = useMascotMessage(context, rewards.sessionCount);
  const [mascotChapterId, setMascotChapterId] = useState(highestOpenChapterId);
  const [noticeChapter, setNoticeChapter] = useState<ChapterSummary | null>(null);

  const layout = createPathLayout(course, highestOpenChapterId, { width, fontScale });
  const isCourseComplete = context.chapterStatus === "courseComplete";
  const lastMasteredChapterId = highestOpenChapterId - (isCourseComplete ? 0 : 1);
  const { action } = message;

  function closeNotice(): void {
    setNoticeChapter(null);
  }

  function openRoute(href: Href): void {
    closeNotice();
    router.navigate(href);
  }

  function handleChapterPress(chapter: ChapterSummary): void {
    if (chapter.isComplete && chapter.id <= highestOpenChapterId) {
      openRoute(`/chapter/${chapter.id}`);
    } else {
      setNoticeChapter(chapter);
    }
  }

  function renderItem({ item }: { item: PathItem }): ReactNode {
    return (
      <View>
        {item.rows.map((row) => (
          <PathRow
            key={row.top}
            layout={layout}
            row={row}
            progress={progress}
            remainingChapterCount={course.chapters.length - lastMasteredChapterId}
            onChapterPress={handleChapterPress}
          />
        ))}
        {item.rows.some((row) => row.top === layout.currentRow.top) && (
          <PathMascot
            layout={layout}
            message={message}
            onMessagePress={action && (() => openRoute(getActionHref(action)))}
            isCourseComplete={isCourseComplete}
            isMoving={mascotChapterId !== highestOpenChapterId}
            onMoveEnd={() => setMascotChapterId(highestOpenChapterId)}
          />
        )}
      </View>
    );
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <PathHeader rewards={rewards} />
      {/* Every row moves when a value in the key changes, so the list reopens at the current chapter. */}
      <PathList
        key={`${highestOpenChapterId}:${fontScale}`}
        layout={layout}
        lastMasteredChapterId={lastMasteredChapterId}
        renderItem={renderItem}
        notice={noticeChapter && <PathNotice chapter={noticeChapter} onClose={closeNotice} />}
        onUserScroll={closeNotice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
