/**
 * Ending tables are parsed once from a notation close to a grammar book's, and shared by all words:
 *
 *     "us ī ō um ō e | ī ōrum īs ōs īs ī"   singular | plural, in the order of CASES or PERSONS
 *     "ērunt/ēre"                           the taught ending, then variants
 *     "su-mus"                              letters before the hyphen belong to the stem
 *     "us+est"                              two words
 *     "-"                                   the bare stem
 *     "*"                                   the lemma, where the stem does not yield it (rēx)
 *     "_"                                   no such form
 */
import { parseTags } from "./tags";
import { CASES, GENDERS, NUMBERS, PERSONS, type Gender, type Tag } from "./types";

export type Cell = {
  readonly tags: readonly Tag[];
  readonly key: string;
  /** Appended to the stem, one per spelling. */
  readonly suffixes: readonly string[];
  /** `stemExtension + ending` is `suffixes[0]`. */
  readonly stemExtension: string;
  readonly ending: string;
  readonly isLemma: boolean;
};

export type Table = readonly Cell[];

export type GenderRows = Readonly<Partial<Record<Gender, string>>>;

/** Rows by their space-separated tags. A row without "|" is a single cell with just those tags. */
export type TaggedRows = Readonly<Record<string, string>>;

export function createCell(tags: readonly Tag[], notation: string): Cell {
  const suffixes = notation.replaceAll("-", "").replaceAll("+", " ").split("/");
  const splitIndex = Math.max(notation.split("/")[0].indexOf("-"), 0);
  return {
    tags,
    key: tags.join("-"),
    suffixes,
    stemExtension: suffixes[0].slice(0, splitIndex),
    ending: suffixes[0].slice(splitIndex),
    isLemma: notation === "*",
  };
}

function parseRow(row: string, getTags: (index: number, number: Tag) => Tag[]): Table {
  return row
    .split("|")
    .flatMap((half, numberIndex) =>
      (half.match(/\S+/g) ?? []).flatMap((notation, index) =>
        notation === "_" ? [] : createCell(getTags(index, NUMBERS[numberIndex]), notation)
      )
    );
}

export function createCaseTable(row: string): Table {
  return parseRow(row, (index, number) => [CASES[index], number]);
}

/** `leadingTags` must be in canonical order. */
export function createGenderTable(rows: GenderRows, leadingTags: readonly Tag[] = []): Table {
  return GENDERS.flatMap((gender) =>
    parseRow(rows[gender] ?? "", (index, number) => [...leadingTags, CASES[index], number, gender])
  );
}

export function createTaggedTable(rows: TaggedRows): Table {
  return Object.entries(rows).flatMap(([tagText, row]) => {
    const tags = parseTags(tagText);
    return row.includes("|")
      ? parseRow(row, (index, number) => [...tags, PERSONS[index], number])
      : createCell(tags, row);
  });
}

/** Replaces every ending in `rows`, variants included, by the result of `transform`. */
export function mapEndings(rows: TaggedRows, transform: (ending: string) => string): TaggedRows {
  return Object.fromEntries(
    Object.entries(rows).map(([name, row]) => [name, row.replace(/[^\s|/_*]+/g, transform)])
  );
}
