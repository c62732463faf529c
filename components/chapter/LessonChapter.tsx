import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { GroupedList, ListRow } from "@/components/grouped-list";
import { MascotRow } from "@/components/learner-mascot";
import { getSessionHref } from "@/components/navigation";
import { ProgressRing } from "@/components/progress-ring";
import { BackHeader, Screen } from "@/components/screen";
import { MessageText } from "@/components/speech-bubble";
import { Text } from "@/components/text";
import type { ChapterSummary, ExerciseSet } from "@/domain/course";
import {
  findWeakestSet,
  getChapterMasteryPct,
  getChapterProgress,
  getSetMasteryPct,
  isChapterMastered,
  MASTERY_THRESHOLD_PCT,
} from "@/domain/progress";
import { useMascotMessage } from "@/hooks/useMascotMessage";
import { useFocusedProgress } from "@/hooks/useFocusedProgress";

import { ChapterHeading } from "./ChapterHeading";
import { MaterialList } from "./MaterialList";
import { SetRow } from "./SetRow";

type LessonChapterProps = { chapter: ChapterSummary };

export function LessonChapter({ chapter }: LessonChapterProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { progress } = useFocusedProgress();
  const chapterId = chapter.id;
  const masteryPct = getChapterMasteryPct(progress, chapter);
  const isMastered = isChapterMastered(progress, chapter);
  const isGrammarSeen = isMastered || getChapterProgress(progress, chapterId).grammarSeen;
  const nextSet = findWeakestSet(progress, chapter) ?? chapter.sets[0];
  const nextSetNumber = chapter.sets.indexOf(nextSet) + 1;
  const message = useMascotMessage({
    kind: "chapter",
    chapterId,
    isBoss: false,
    isGrammarSeen,
    isMastered,
    nextSetNumber,
  });

  function openSet({ id }: ExerciseSet): void {
    router.navigate(
      isGrammarSeen
        ? getSessionHref({ kind: "lesson", chapterId, setId: id })
        : `/chapter/${chapterId}/grammar?setId=${id}`
    );
  }

  const masteryRing = (
    <ProgressRing fraction={masteryPct / 100} size={72}>
      <Text variant="headline" maxFontSizeMultiplier={1}>
        {t("common.percent", { pct: masteryPct })}
      </Text>
    </ProgressRing>
  );
  const buttonLabel = t(masteryPct === 0 ? "chapter.startSet" : "chapter.continueSet", {
    setNumber: nextSetNumber,
  });

  return (
    <Screen
      header={<BackHeader />}
      footer={<Button label={buttonLabel} onPress={() => openSet(nextSet)} />}
    >
      <ChapterHeading
        chapter={chapter}
        subtitle={t(isMastered ? "chapter.mastered" : "chapter.unlockGoal", {
          pct: MASTERY_THRESHOLD_PCT,
          chapterId: chapterId + 1,
        })}
        trailing={masteryRing}
      />
      <MascotRow pose={message.pose} onPress={message.action && (() => openSet(nextSet))}>
        <MessageText message={message} />
      </MascotRow>
      <MaterialList chapter={chapter} />
      <GroupedList title={t("chapter.exercises")}>
        {chapter.sets.map((set, index) => (
          <SetRow
            key={set.id}
            set={set}
            setNumber={index + 1}
            masteryPct={getSetMasteryPct(progress, chapterId, set)}
            onPress={() => openSet(set)}
          />
        ))}
      </GroupedList>
      <GroupedList>
        <ListRow
          title={t("chapter.newWords", {
            wordCount: chapter.sets.flatMap((set) => set.wordIds).length,
          })}
          onPress={() => router.navigate(`/chapter/${chapterId}/words`)}
        />
        {!isMastered && (
          <ListRow
            title={t("chapter.testTitle")}
            subtitle={t("chapter.testNote")}
            onPress={() => router.navigate(getSessionHref({ kind: "chapterTest", chapterId }))}
          />
        )}
      </GroupedList>
    </Screen>
  );
}
