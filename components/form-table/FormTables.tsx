import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GroupedList, ListRow } from "@/components/grouped-list";
import type { Word } from "@/domain/course";
import { getDisplayTags, hasTags, inflectLexeme, type Tag } from "@/domain/latin";
import { createFormTables } from "@/domain/word-bank";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";
import { formatTags } from "@/locales/formatTags";

import { FormGrid } from "./FormGrid";

type FormTablesProps = {
  word: Word;
  /** Only the forms that the course has taught by this chapter are shown. */
  chapterId: number;
  /** Only the forms with all of these tags are shown. */
  tags?: readonly Tag[];
  title?: string;
  /** The table with this form is expanded at first. */
  focusedTags?: readonly Tag[];
};

/** A paradigm with more tables than this starts with one table expanded. */
const MAX_EXPANDED_TABLE_COUNT = 2;

export function FormTables({
  word,
  chapterId,
  tags = [],
  title,
  focusedTags = [],
}: FormTablesProps): ReactNode {
  const { i18n } = useTranslation();
  const { course } = useServices();
  const forms = inflectLexeme(word)
    .filter((form) => hasTags(form, tags) && course.isFormIntroduced(word, form.tags, chapterId))
    .map((form) => ({ ...form, tags: getDisplayTags(word, form.tags) }));
  const focusedDisplayTags = getDisplayTags(word, focusedTags);
  const tables = createFormTables(forms, useSetting("caseOrder"));
  const [expandedByIndex, setExpandedByIndex] = useState<Partial<Record<number, boolean>>>({});
  const focusedIndex = tables.findIndex(({ rows }) =>
    rows.some(({ cells }) => cells.some((form) => form && hasTags(form, focusedDisplayTags)))
  );

  if (tables.length === 0) {
    return null;
  }
  return (
    <GroupedList title={title}>
      {tables.map((table, index) => {
        if (table.titleTags.length === 0) {
          return <FormGrid key={index} table={table} />;
        }
        const isExpanded =
          expandedByIndex[index] ??
          (index === focusedIndex || tables.length <= MAX_EXPANDED_TABLE_COUNT);
        return (
          <View key={index}>
            <ListRow
              title={formatTags(table.titleTags, i18n)}
              isExpanded={isExpanded}
              onPress={() => setExpandedByIndex({ ...expandedByIndex, [index]: !isExpanded })}
            />
            {isExpanded && <FormGrid table={table} />}
          </View>
        );
      })}
    </GroupedList>
  );
}
