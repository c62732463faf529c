import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader, Screen } from "@/components/screen";
import { WordList } from "@/components/word";
import { SPACING } from "@/constants/layout";
import { useServices } from "@/hooks/useServices";

type ChapterWordsProps = { chapterId: number };

export function ChapterWords({ chapterId }: ChapterWordsProps): ReactNode {
  const { t } = useTranslation();
  const words = useServices().course.getChapterWords(chapterId);

  return (
    <Screen
      header={<BackHeader title={t("chapter.wordsTitle", { chapterId })} />}
      isScrollable={false}
      contentStyle={{ paddingTop: SPACING.sm }}
    >
      <WordList words={words} />
    </Screen>
  );
}
