import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/card";
import { FormTables } from "@/components/form-table";
import { GroupedList, ListRow } from "@/components/grouped-list";
import { MascotRow } from "@/components/learner-mascot";
import { Text } from "@/components/text";
import type { GrammarUnit } from "@/domain/course";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";

import { GrammarBody } from "./GrammarBody";

type GrammarUnitViewProps = { unit: GrammarUnit };

export function GrammarUnitView({ unit }: GrammarUnitViewProps): ReactNode {
  const { t } = useTranslation();
  const { course } = useServices();
  const language = useSetting("language");

  return (
    <>
      <MascotRow pose="read">
        <Text variant="overline" color="textMuted">
          {t("chapter.grammar")}
        </Text>
        <Text role="heading" variant="headline">
          {unit.title[language]}
        </Text>
      </MascotRow>
      <Card>
        <GrammarBody html={unit.bodyHtml[language]} />
      </Card>
      {unit.tables.map(({ wordId, tags }, index) => {
        const word = course.getWord(wordId);
        return (
          <FormTables
            key={index}
            title={`${word.lemma} · ${word.meanings[language][0]}`}
            word={word}
            chapterId={unit.chapterId}
            tags={tags}
          />
        );
      })}
      <GroupedList title={t("chapter.examples")}>
        {unit.examples.map((example) => (
          <ListRow key={example.la} title={example.la} subtitle={example[language]} />
        ))}
      </GroupedList>
    </>
  );
}
