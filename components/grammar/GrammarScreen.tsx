import { useRouter } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { getSessionHref } from "@/components/navigation";
import { BackHeader, Screen } from "@/components/screen";
import type { ChapterSummary } from "@/domain/course";
import { markGrammarSeen } from "@/domain/progress";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useServices } from "@/hooks/useServices";

import { GrammarUnitView } from "./GrammarUnitView";

type GrammarScreenProps = {
  chapter: ChapterSummary;
  /** The set that the learner was about to start. */
  setId?: string;
};

export function GrammarScreen({ chapter, setId }: GrammarScreenProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const chapterId = chapter.id;
  const { grammarUnits } = useServices().course.getChapterBody(chapterId);
  const editProgress = useProgressStore((state) => state.editProgress);
  const set = chapter.sets.find(({ id }) => id === setId);
  const footer = set && (
    <Button
      label={t("chapter.toExercises", { setNumber: chapter.sets.indexOf(set) + 1 })}
      onPress={() => router.replace(getSessionHref({ kind: "lesson", chapterId, setId: set.id }))}
    />
  );

  useEffect(() => {
    editProgress((progress, { now }) => markGrammarSeen(progress, chapterId, now));
  }, [chapterId, editProgress]);

  return (
    <Screen header={<BackHeader title={t("common.chapter", { chapterId })} />} footer={footer}>
      {grammarUnits.map((unit) => (
        <GrammarUnitView key={unit.id} unit={unit} />
      ))}
    </Screen>
  );
}
