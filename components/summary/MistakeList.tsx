import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GroupedList, ListRow } from "@/components/grouped-list";
import { Icon } from "@/components/icon";
import type { AnsweredItem } from "@/domain/exercises";
import { formatTags } from "@/locales/formatTags";

type MistakeListProps = { mistakes: AnsweredItem[]; onReplay: () => void };

export function MistakeList({ mistakes, onReplay }: MistakeListProps): ReactNode {
  const { t, i18n } = useTranslation();

  return (
    <GroupedList title={t("summary.mistakes")}>
      <ListRow
        title={t("summary.replay")}
        titleColor="info"
        subtitle={t("summary.replayNote")}
        leading={<Icon name="repeat" color="info" />}
        onPress={onReplay}
      />
      {mistakes.map(({ item }, index) => (
        <ListRow
          key={index}
          title={item.solution.text}
          subtitle={
            "task" in item && item.displayTags.length > 0
              ? `${item.lemma}: ${formatTags(item.displayTags, i18n)}`
              : item.solution.detail
          }
        />
      ))}
    </GroupedList>
  );
}
