import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getSessionHref } from "@/components/navigation";
import { withLazyMount } from "@/components/tab-navigator";
import { Card } from "@/components/card";
import { Screen } from "@/components/screen";
import { StateMessage } from "@/components/state-message";
import { Text } from "@/components/text";
import { getAdaptiveMix, omitOrphanedCards } from "@/domain/exercises";
import { getDayStart } from "@/domain/progress";
import { getDueForecast, getNextDueAt, getReviewTarget, listDueCards } from "@/domain/scheduling";
import { useFocusedProgress } from "@/hooks/useFocusedProgress";
import { useMascotMessage } from "@/hooks/useMascotMessage";
import { useServices } from "@/hooks/useServices";
import { formatDate } from "@/locales/formatDate";

import { AccuracyCard } from "./AccuracyCard";
import { DueCard } from "./DueCard";
import { ForecastCard } from "./ForecastCard";

const EMPHASIZED_SKILLS = {
  weakVocab: "vocab",
  weakForm: "form",
  balanced: null,
  insufficientData: null,
} as const;

export const ReviewOverview = withLazyMount(function ReviewOverview(): ReactNode {
  const { t, i18n } = useTranslation();
  const router = useRouter();
  const { course, getTime } = useServices();
  const now = getTime();
  const progress = omitOrphanedCards(course, useFocusedProgress().progress, now);
  const dueCards = listDueCards(progress, now);
  const nextDueAt = getNextDueAt(progress, now);
  const mix = getAdaptiveMix(progress);
  const message = useMascotMessage({
    kind: "review",
    dueCount: dueCards.length,
    emphasizedSkill: EMPHASIZED_SKILLS[mix.reason],
  });
  const hasCards = dueCards.length > 0 || nextDueAt !== null;

  function formatNextReview(): string {
    if (nextDueAt === null) {
      return t("review.noCards");
    }
    return nextDueAt < getDayStart(now, 2)
      ? t("review.nextTomorrow")
      : t("review.nextOn", { date: formatDate(nextDueAt, t("review.datePattern"), i18n) });
  }

  return (
    <Screen>
      <Text role="heading" variant="largeTitle">
        {t("review.title")}
      </Text>
      {dueCards.length > 0 ? (
        <DueCard dueCards={dueCards} target={getReviewTarget(progress, now)} pose={message.pose} />
      ) : (
        <Card color="infoSurface" style={{ paddingVertical: 0 }}>
          <StateMessage
            pose={message.pose}
            title={message.headline}
            message={`${message.body} ${formatNextReview()}`}
            action={
              hasCards
                ? {
                    label: t("review.practise"),
                    onPress: () =>
                      router.navigate(getSessionHref({ kind: "practice", chapterIds: [] })),
                  }
                : { label: t("review.toPath"), onPress: () => router.navigate("/") }
            }
          />
        </Card>
      )}
      {progress.recentAnswers.length > 0 && (
        <AccuracyCard
          accuracyPct={mix.accuracyPct}
          note={dueCards.length > 0 ? message.body : undefined}
        />
      )}
      {hasCards && <ForecastCard days={getDueForecast(progress, now)} />}
    </Screen>
  );
});
