import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormTables } from "@/components/form-table";
import { BackHeader, Screen } from "@/components/screen";
import { UnavailableScreen } from "@/components/state-message";
import { ExampleCard, StrengthCard, WordCard } from "@/components/word";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useServices } from "@/hooks/useServices";

type WordDetailProps = { wordId: string };

export function WordDetail({ wordId }: WordDetailProps): ReactNode {
  const { t } = useTranslation();
  const word = useServices().course.findWord(wordId);
  const highestOpenChapterId = useProgressStore((state) => state.highestOpenChapterId);

  if (!word || word.chapterId > highestOpenChapterId) {
    return <UnavailableScreen />;
  }
  return (
    <Screen header={<BackHeader />}>
      <WordCard word={word} />
      <StrengthCard word={word} />
      <ExampleCard word={word} />
      <FormTables title={t("grammar.forms")} word={word} chapterId={highestOpenChapterId} />
    </Screen>
  );
}
