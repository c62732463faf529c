import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BossCard } from "@/components/boss";
import { Button } from "@/components/button";
import { GroupedList, ListRow, RowIcon } from "@/components/grouped-list";
import { getSessionHref } from "@/components/navigation";
import { BackHeader, Screen } from "@/components/screen";
import type { ChapterSummary } from "@/domain/course";
import { BOSS_ITEM_COUNT, BOSS_PASS_COUNT, isChapterMastered } from "@/domain/progress";
import { useMascotMessage } from "@/hooks/useMascotMessage";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useServices } from "@/hooks/useServices";

import { ChapterHeading } from "./ChapterHeading";
import { MaterialList } from "./MaterialList";

type BossChapterProps = { chapter: ChapterSummary };

export function BossChapter({ chapter }: BossChapterProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const chapterId = chapter.id;
  const section = useServices().course.getSectionOfChapter(chapterId);
  const isMastered = useProgressStore((state) => isChapterMastered(state.progress, chapter));
  const message = useMascotMessage({
    kind: "chapter",
    chapterId,
    isBoss: true,
    isGrammarSeen: true,
    isMastered,
    nextSetNumber: 0,
  });
  const footer = (
    <Button
      label={t(isMastered ? "chapter.boss.again" : "chapter.boss.start")}
      onPress={() => router.navigate(getSessionHref({ kind: "boss", chapterId }))}
    />
  );

  return (
    <Screen header={<BackHeader />} footer={footer}>
      <ChapterHeading
        chapter={chapter}
        subtitle={
          isMastered
            ? t("chapter.boss.passed")
            : t("chapter.boss.goal", { passCount: BOSS_PASS_COUNT, itemCount: BOSS_ITEM_COUNT })
        }
      />
      <BossCard section={section} isPassed={isMastered} message={message} />
      <MaterialList chapter={chapter} />
      <GroupedList>
        <ListRow
          title={t("chapter.boss.practise")}
          subtitle={t("words.filter.range", { first: section.chapterIds[0], last: chapterId - 1 })}
          leading={<RowIcon name="repeat" />}
          onPress={() =>
            router.navigate(getSessionHref({ kind: "practice", chapterIds: section.chapterIds }))
          }
        />
      </GroupedList>
    </Screen>
  );
}
