import { groupByKey } from "@/domain/collections";
import { CASES, type Form, GENDERS, MOODS, NUMBERS, PERSONS, type Tag } from "@/domain/latin";
import type { CaseOrder } from "@/domain/progress";

export type FormTable = {
  titleTags: Tag[];
  /** Empty when the table is a plain list with one cell in each row. */
  columnTags: Tag[];
  rows: { tags: Tag[]; cells: (Form | undefined)[] }[];
};

type PositionedForm = { form: Form; titleTags: Tag[]; rowTags: Tag[]; columnTag?: Tag };

const CASES_BY_ORDER: Record<CaseOrder, readonly Tag[]> = {
  traditional: CASES,
  british: ["nominative", "vocative", "accusative", "genitive", "dative", "ablative", "locative"],
};
const COLUMN_TAGS: Tag[] = [...GENDERS, ...NUMBERS];
const LIST_TITLE_TAGS: Tag[] = [...MOODS, "adverb"];

/** Arranges forms in school tables: cases or persons as rows, genders or numbers as columns. */
export function createFormTables(forms: readonly Form[], caseOrder: CaseOrder): FormTable[] {
  const cases = CASES_BY_ORDER[caseOrder];
  const positionedForms = forms
    .filter((form) => form.tags.length > 0)
    .map((form) => positionForm(form, cases));

  return groupByTags(positionedForms, (entry) => entry.titleTags).map((entries) => {
    const columnTags = COLUMN_TAGS.filter((tag) =>
      entries.some((entry) => entry.columnTag === tag)
    );
    const rows = groupByTags(entries, (entry) => entry.rowTags).map((rowEntries) => ({
      tags: rowEntries[0].rowTags,
      cells:
        columnTags.length === 0
          ? [rowEntries[0].form]
          : columnTags.map((tag) => rowEntries.find((entry) => entry.columnTag === tag)?.form),
    }));
    rows.sort((first, second) => cases.indexOf(first.tags[0]) - cases.indexOf(second.tags[0]));
    return { titleTags: entries[0].titleTags, columnTags, rows };
  });
}

function positionForm(form: Form, cases: readonly Tag[]): PositionedForm {
  const findTag = (candidates: readonly Tag[]): Tag | undefined =>
    form.tags.find((tag) => candidates.includes(tag));
  const omitTags = (...omitted: (Tag | undefined)[]): Tag[] =>
    form.tags.filter((tag) => !omitted.includes(tag));
  const [person, grammaticalCase, number, gender] = [PERSONS, cases, NUMBERS, GENDERS].map(findTag);

  if (person) {
    // A compound form exists in each gender; its cell shows the first one.
    return {
      form,
      titleTags: omitTags(person, number, gender),
      rowTags: [person],
      columnTag: number,
    };
  }
  const columnTag = gender ?? number;
  if (grammaticalCase && columnTag) {
    return {
      form,
      titleTags: omitTags(grammaticalCase, columnTag),
      rowTags: [grammaticalCase],
      columnTag,
    };
  }
  const titleTag = findTag(LIST_TITLE_TAGS);
  return { form, titleTags: titleTag ? [titleTag] : [], rowTags: omitTags(titleTag) };
}

function groupByTags(
  entries: PositionedForm[],
  getTags: (entry: PositionedForm) => Tag[]
): PositionedForm[][] {
  return [...groupByKey(entries, (entry) => getTags(entry).join()).values()];
}
