import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GroupedList, ListRow, RowIcon } from "@/components/grouped-list";
import type { ChapterSummary } from "@/domain/course";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";

type MaterialListProps = { chapter: ChapterSummary };

/** Links to the chapter's grammar units and its reading text. */
export function MaterialList({ chapter }: MaterialListProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useSetting("language");
  const { grammarUnits, text } = useServices().course.getChapterBody(chapter.id);

  return (
    <GroupedList>
      <ListRow
        title={t("chapter.grammar")}
        subtitle={grammarUnits.map((unit) => unit.title[language]).join(" · ")}
        leading={<RowIcon name="bulb" />}
        onPress={() => router.navigate(`/chapter/${chapter.id}/grammar`)}
      />
      {text && (
        <ListRow
          title={t("chapter.readText")}
          subtitle={text.title.la}
          leading={<RowIcon name="book" />}
          onPress={() => router.navigate(`/chapter/${chapter.id}/reading`)}
        />
      )}
    </GroupedList>
  );
}
