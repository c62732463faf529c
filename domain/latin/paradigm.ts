import { getCommonPrefix } from "./spelling";
import type { Cell, Table } from "./table";
import { DERIVATION_TAGS, hasTags, parseTags } from "./tags";
import type { Form, FormTable, RegularInflectionClass, Tag } from "./types";

/** One stem combined with one ending table. */
export type Block = {
  readonly stem: string;
  readonly table: Table;
  /** Further spellings on another stem, by `Cell.key` (amā-runt beside amāv-ērunt). */
  readonly variants?: {
    readonly stem: string;
    readonly suffixes: ReadonlyMap<string, readonly string[]>;
  };
  readonly isIrregular?: boolean;
};

/** Semantics as in `Lexeme.overrides`. */
export type Override = { readonly tags: readonly Tag[]; readonly spellings: readonly string[] };

/** The description from which a word's forms are generated on demand. */
export type Paradigm = {
  readonly inflectionClass: RegularInflectionClass | "irregular";
  /** The present stem of a verb, or the stem of the oblique cases. */
  readonly stem: string;
  readonly blocks: readonly Block[];
  /** Applied in order. */
  readonly overrides: readonly Override[];
};

export function parseOverrides(table: FormTable = {}): Override[] {
  return Object.entries(table).map(([tagText, spellings]) => ({
    tags: parseTags(tagText),
    spellings,
  }));
}

export function createRemoval(...tags: Tag[]): Override {
  return { tags, spellings: [] };
}

export function createIrregularParadigm(table: Table, stem = ""): Paradigm {
  return { inflectionClass: "irregular", stem, blocks: [{ stem, table }], overrides: [] };
}

/** Takes the common prefix of the taught spellings as the stem; without one, no form has an ending. */
export function createListedParadigm(entries: readonly Override[]): Paradigm {
  const forms = entries.filter(({ spellings }) => spellings.length > 0);
  if (forms.length === 0) {
    throw new Error("forms must list at least one spelling");
  }
  const stem = forms.map(({ spellings }) => spellings[0]).reduce(getCommonPrefix);
  return createIrregularParadigm(
    forms.map(({ tags, spellings }) => {
      const [taught] = spellings;
      const stemExtension = stem === "" || taught.includes(" ") ? taught : stem;
      const ending = taught.slice(stemExtension.length);
      return {
        tags,
        key: tags.join("-"),
        suffixes: spellings,
        stemExtension,
        ending,
        isLemma: false,
      };
    })
  );
}

export function createUninflectedParadigm(spellings: readonly string[]): Paradigm {
  return { ...createListedParadigm([{ tags: [], spellings }]), inflectionClass: "uninflected" };
}

/** A spelling that does not start with `regularStem` has no separable ending. */
function createListedForm(
  tags: readonly Tag[],
  spellings: readonly string[],
  regularStem: string,
  isIrregular?: boolean
): Form {
  const stem = spellings[0].startsWith(regularStem) ? regularStem : spellings[0];
  const ending = spellings[0].slice(stem.length);
  return { tags, key: tags.join("-"), spellings, stem, ending, isIrregular };
}

function createForm({ stem, variants, isIrregular }: Block, cell: Cell): Form {
  const { tags, key, suffixes, ending } = cell;
  const spellings =
    suffixes.length === 1 ? [stem + suffixes[0]] : suffixes.map((suffix) => stem + suffix);
  variants?.suffixes.get(key)?.forEach((suffix) => spellings.push(variants.stem + suffix));
  return { tags, key, spellings, stem: stem + cell.stemExtension, ending, isIrregular };
}

function applyOverride(forms: Form[], { tags, spellings }: Override, stem: string): Form[] {
  if (spellings.length === 0) {
    return forms.filter((form) => !hasTags(form, tags));
  }
  const targets = forms.filter((form) => matchesQuery(form, tags));
  if (targets.length === 0) {
    return [...forms, createListedForm(tags, spellings, stem)];
  }
  return forms.map((form) => {
    if (!targets.includes(form)) {
      return form;
    }
    const isIrregular = spellings[0] !== form.spellings[0] || form.isIrregular;
    return createListedForm(form.tags, spellings, form.stem, isIrregular);
  });
}

/** Like `hasTags`, but a comparative, superlative or derived adverb must be asked for. */
export function matchesQuery(form: Form, tags: readonly Tag[]): boolean {
  return (
    hasTags(form, tags) &&
    DERIVATION_TAGS.every((tag) => tags.includes(tag) || !form.tags.includes(tag))
  );
}

/** Generates the forms that have all of `tags`, without building the others. */
export function generateForms(
  paradigm: Paradigm,
  lemma: string,
  tags: readonly Tag[] = []
): Form[] {
  const isFiltered = tags.length > 0;
  let forms: Form[] = [];
  for (const block of paradigm.blocks) {
    block.table.forEach((cell) => {
      if (isFiltered && !hasTags(cell, tags)) {
        return;
      }
      forms.push(
        cell.isLemma ? createListedForm(cell.tags, [lemma], block.stem) : createForm(block, cell)
      );
    });
  }
  for (const override of paradigm.overrides) {
    forms = applyOverride(forms, override, paradigm.stem);
  }
  return isFiltered ? forms.filter((form) => hasTags(form, tags)) : forms;
}
