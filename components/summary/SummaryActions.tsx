import { type Href, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, DoubleTapGuard } from "@/components/button";
import { getSessionHref } from "@/components/navigation";
import type { SessionSummary } from "@/domain/summary";
import { useGoBack } from "@/hooks/useGoBack";
import { useServices } from "@/hooks/useServices";

type SummaryActionsProps = { summary: SessionSummary };

export function SummaryActions({
  summary: { log, mastery, hasMasteredChapter },
}: SummaryActionsProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { course } = useServices();
  const nextChapter =
    mastery && hasMasteredChapter
      ? course.chapters.find(({ id }) => id === mastery.chapterId + 1)
      : undefined;

  /** Rebuilds the stack above the path, so that Back never returns to the finished chapter. */
  function openFromPath(...hrefs: Href[]): void {
    router.dismissTo("/");
    hrefs.forEach((href) => router.push(href));
  }

  function getSecondaryAction(): { label: string; onPress: () => void } | undefined {
    if (log.kind === "flash") {
      return { label: t("flash.again"), onPress: () => router.replace("/flash") };
    }
    if (!nextChapter?.isComplete) {
      return undefined;
    }
    const chapterId = nextChapter.id;
    if (log.kind === "chapterTest" && !nextChapter.isBoss) {
      return {
        label: t("summary.nextTest", { chapterId }),
        onPress: () =>
          openFromPath(`/chapter/${chapterId}`, getSessionHref({ kind: "chapterTest", chapterId })),
      };
    }
    return {
      label: t("summary.nextChapter", { chapterId }),
      onPress: () => openFromPath(`/chapter/${chapterId}`),
    };
  }

  const secondaryAction = getSecondaryAction();
  return (
    <DoubleTapGuard>
      {secondaryAction && <Button tone="secondary" {...secondaryAction} />}
      <Button label={t("common.continue")} onPress={goBack} />
    </DoubleTapGuard>
  );
}
