import {
  type FormItem,
  type FormSelector,
  selectsTags,
  selectsWord,
  type Word,
} from "@/domain/course";
import {
  type Form,
  GENDERS,
  getDisplayTags,
  hasAnyTag,
  hasTags,
  inflectLexeme,
  matchesForm,
  MOODS,
  PERSONS,
  type Tag,
} from "@/domain/latin";

import { assertKnownTerms, parseSelector } from "../dictionary/selectors";
import { shuffleByKey } from "../shuffleByKey";
import { splitTerms } from "../source/notation";
import { isFormIntroduced, type Scope } from "../tokens/scope";

/** A form that a drill can ask for. */
export type DrillCell = Omit<FormItem, "id" | "chapterId">;

/** A drill skips forms with one of these tags unless it names that tag. */
const OPT_IN_TAGS: Tag[] = [
  ...MOODS.filter((mood) => mood !== "indicative"),
  "passive",
  "vocative",
  "locative",
  "adverb",
  "comparative",
  "superlative",
];

/** No chapter has more form items than this, so more words would only slow the build. */
const MAX_EARLIER_WORD_COUNT = 24;

/** Returns the cells that a line of `drills` selects, and throws if there is none. */
export function expandDrill(text: string, scope: Scope): DrillCell[] {
  const terms = splitTerms(text);
  const pairs = terms.filter((term) => term.includes("+"));
  const selector = parseSelector(terms.filter((term) => !pairs.includes(term)));
  assertKnownTerms(selector, scope.courseDictionary);
  const cells =
    pairs.length > 0
      ? pairs.flatMap((pair) => expandPair(pair, selector, scope))
      : expandSelector(selector, scope);
  if (cells.length === 0) {
    throw new Error(`drill "${text}" selects no introduced form other than a lemma`);
  }
  return cells;
}

function expandSelector(selector: FormSelector, scope: Scope): DrillCell[] {
  const { chapterId, courseDictionary } = scope;
  const words = courseDictionary.words.filter(
    (word) => word.chapterId <= chapterId && selectsWord(selector, word) && !isFixedForm(word)
  );

  const cells: DrillCell[] = [];
  let earlierWordCount = 0;
  for (const word of shuffleByKey(words, ({ id }) => `${chapterId} ${id}`)) {
    const isEarlier = word.chapterId < chapterId;
    if (isEarlier && earlierWordCount === MAX_EARLIER_WORD_COUNT) {
      continue;
    }
    const forms = selectForms(word, selector, scope);
    if (isEarlier && forms.length > 0) {
      earlierWordCount += 1;
    }
    cells.push(...forms.map((form) => createCell(word, form)));
  }
  return cells;
}

/** Verbs such as inquit and quaesō are learnt as they are cited. */
function isFixedForm(word: Word): boolean {
  return word.pos === "verb" && !/(re|ī|sse|lle)$/.test(word.lemma);
}

function selectForms(word: Word, selector: FormSelector, scope: Scope): Form[] {
  const namedTags = selector.tagTerms.flat();
  // The perfect participle has no active, so naming participles includes it.
  if (namedTags.includes("participle")) {
    namedTags.push("passive");
  }
  const skippedTags = OPT_IN_TAGS.filter((tag) => !namedTags.includes(tag));
  const forms = inflectLexeme(word);
  // Every form of melior is comparative.
  const isOptIn = (tag: Tag): boolean =>
    skippedTags.includes(tag) && !forms.every((form) => form.tags.includes(tag));
  return forms.filter(
    (form) =>
      selectsTags(selector, form.tags) &&
      !getDisplayTags(word, form.tags).some(isOptIn) &&
      !(isFiniteForm(form) && hasAnyTag(form, ["feminine", "neuter"])) &&
      isFormIntroduced(scope, word, form.tags) &&
      !matchesForm(word.lemma, form)
  );
}

function isFiniteForm(form: Form): boolean {
  return hasAnyTag(form, PERSONS);
}

function createCell(word: Word, form: Form): DrillCell {
  const tags = form.tags.filter((tag) => !(isFiniteForm(form) && tag === "masculine"));
  return { wordId: word.id, tags, form: form.spellings[0] };
}

/** A cell such as aliquid, aliquod accepts both spellings, but only one agrees with a noun. */
function hasSubstantiveSpelling(form: Form): boolean {
  return form.spellings.some((spelling) => /^(ali|ec|ūnum)?quid/.test(spelling));
}

/** Expands `adjective+noun` to the cells in which the noun's spelling alone decides the adjective's. */
function expandPair(pair: string, selector: FormSelector, scope: Scope): DrillCell[] {
  const [adjective, noun] = pair.split("+").map((id) => {
    const word = scope.courseDictionary.wordsById.get(id);
    if (!word || word.chapterId > scope.chapterId) {
      throw new Error(`${pair}: "${id}" is not the id of a reached word`);
    }
    return word;
  });
  const gender = GENDERS.find((candidate) => candidate === noun.gender);
  if (!gender) {
    throw new Error(`${pair}: expected adjective+noun, and a noun of one gender`);
  }

  const nounForms = inflectLexeme(noun).filter(
    (form) => !hasAnyTag(form, ["vocative", "locative"]) && isFormIntroduced(scope, noun, form.tags)
  );
  return selectForms(adjective, selector, scope).flatMap((form) => {
    const nounForm = nounForms.find(({ tags }) => hasTags(form, [...tags, gender]));
    if (!nounForm || hasSubstantiveSpelling(form)) {
      return [];
    }
    const [nounSpelling] = nounForm.spellings;
    const homographs = inflectLexeme(adjective).filter(
      ({ spellings }) => spellings[0] === form.spellings[0]
    );
    const isDecisive = nounForms
      .filter(({ spellings }) => spellings[0] === nounSpelling)
      .every(({ tags }) => homographs.some((homograph) => hasTags(homograph, [...tags, gender])));
    return isDecisive
      ? { ...createCell(adjective, form), agreesWith: { wordId: noun.id, form: nounSpelling } }
      : [];
  });
}
