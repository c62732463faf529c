export const CASES = [
  "nominative",
  "genitive",
  "dative",
  "accusative",
  "ablative",
  "vocative",
  "locative",
] as const;
export const NUMBERS = ["singular", "plural"] as const;
export const GENDERS = ["masculine", "feminine", "neuter"] as const;
export const PERSONS = ["first", "second", "third"] as const;
export const TENSES = [
  "present",
  "imperfect",
  "future",
  "perfect",
  "pluperfect",
  "futurePerfect",
] as const;
export const MOODS = [
  "indicative",
  "subjunctive",
  "imperative",
  "infinitive",
  "participle",
  "gerund",
  "gerundive",
  "supine",
] as const;
export const VOICES = ["active", "passive"] as const;
export const DEGREES = ["comparative", "superlative"] as const;

/** Every tag, in the canonical order of `Form.tags` and `Form.key`. */
export const TAGS = [
  ...TENSES,
  ...MOODS,
  ...VOICES,
  "adverb",
  ...DEGREES,
  ...PERSONS,
  ...CASES,
  ...NUMBERS,
  ...GENDERS,
] as const;

export const PARTS_OF_SPEECH = [
  "noun",
  "properNoun",
  "verb",
  "adjective",
  "pronoun",
  "numeral",
  "adverb",
  "preposition",
  "conjunction",
  "interjection",
  "particle",
] as const;

/** `common` nouns are masculine or feminine (cīvis). */
export const NOUN_GENDERS = [...GENDERS, "common"] as const;

/** Properties that the principal parts do not determine. */
export const LEXEME_FLAGS = [
  /** Noun without a plural. Implied for a proper noun cited in the singular. */
  "singularOnly",
  /** Proper noun that is cited in the singular and also has a plural (Gallus). */
  "hasPlural",
  /** Noun with a locative (Rōmae). */
  "locative",
  /** 3rd declension with -im, -ī, -ium (turris). */
  "pureIStem",
  /** 3rd declension with -em, -e, -ium (urbs). */
  "mixedIStem",
  /** 3rd declension noun or adjective with -e, -um (pater, vetus). */
  "consonantStem",
  /** Adjective with neither comparison nor a derived adverb (aureus). */
  "noComparison",
  /** Adjective with comparison but no derived adverb (niger). */
  "noAdverb",
  /** Verb whose passive is impersonal only (ventum est). */
  "intransitive",
  /** Verb whose object is a thing, so that its passive has no first or second person (bibere). */
  "thirdPersonPassive",
  /** Verb whose subject is a thing, so that it has no first or second person (accidere). */
  "thirdPersonOnly",
  /** Verb without a finite passive or passive infinitive. */
  "noPassive",
  /** Verb without an imperative (dēbēre). */
  "noImperative",
] as const;

export type Gender = (typeof GENDERS)[number];
export type Tag = (typeof TAGS)[number];
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];
export type NounGender = (typeof NOUN_GENDERS)[number];
export type LexemeFlag = (typeof LEXEME_FLAGS)[number];

/** Spellings by space-separated tags in any order: `{ "genitive plural": ["boum"] }`. */
export type FormTable = Readonly<Record<string, readonly string[]>>;

/** A dictionary word as plain JSON. Treat it as immutable: forms are cached by object identity. */
export type Lexeme = {
  readonly id: string;
  readonly pos: PartOfSpeech;
  /** Written in full, in NFC with macra. The first is the lemma; "-" is a missing part. */
  readonly principalParts: readonly string[];
  /** Other complete sets of principal parts (epistola, epistolae). Their forms pass as variants. */
  readonly alternativeParts?: readonly (readonly string[])[];
  /** Required for nouns and proper nouns. */
  readonly gender?: NounGender;
  readonly flags?: readonly LexemeFlag[];
  /**
   * Each entry replaces the spellings of every generated form that has its tags, or adds a form if
   * none has them. An empty list removes those forms.
   */
  readonly overrides?: FormTable;
  /** The complete paradigm. When present, no form is generated. */
  readonly forms?: FormTable;
};

export type Form = {
  /** In the order of `TAGS`; empty for an uninflected word. */
  readonly tags: readonly Tag[];
  /** `tags` joined by "-". Unique within a lexeme and stable across releases. */
  readonly key: string;
  /** The taught spelling, then attested variants. Compound forms contain a space. */
  readonly spellings: readonly string[];
  /** `stem + ending` is the taught spelling. Either can be empty. */
  readonly stem: string;
  readonly ending: string;
  /** Set when the taught spelling deviates from the lexeme's inflection class (deābus, dīc, fit). */
  readonly isIrregular?: boolean;
};

/** Class ids are part of stored card ids and must never change. */
export const REGULAR_INFLECTION_CLASSES = [
  "noun-1",
  "noun-2-us",
  "noun-2-er",
  "noun-2-um",
  "noun-3",
  "noun-3-neuter",
  "noun-3-mixed",
  "noun-3-i",
  "noun-3-i-neuter",
  "noun-4",
  "noun-4-neuter",
  "noun-5",
  "adjective-1-2",
  "adjective-1-2-er",
  "adjective-pronominal",
  "adjective-3",
  "adjective-3-consonant",
  "adjective-comparative",
  "verb-1",
  "verb-2",
  "verb-3",
  "verb-3-io",
  "verb-4",
  "verb-1-deponent",
  "verb-2-deponent",
  "verb-3-deponent",
  "verb-3-io-deponent",
  "verb-4-deponent",
  "verb-esse-compound",
  "verb-ire-compound",
  "verb-ferre-compound",
  "uninflected",
] as const;

export type RegularInflectionClass = (typeof REGULAR_INFLECTION_CLASSES)[number];

/** An irregular word is its own class, `irregular-<lexeme id>`. */
export type InflectionClass = RegularInflectionClass | `irregular-${string}`;

export type Enclitic = "que" | "ne" | "ve";

/** JSON-serialisable lookup table from stems to lexemes. Stems and endings are `foldSpelling` keys. */
export type StemIndex = {
  /** Each distinct set of endings, delimited by "|". */
  readonly endingSets: readonly string[];
  /** Stem -> lexeme id -> index into `endingSets`. */
  readonly stems: Readonly<Record<string, Readonly<Record<string, number>>>>;
};

export type Analysis = {
  readonly lexemeId: string;
  readonly form: Form;
  /** The matching element of `form.spellings`, without the enclitic. */
  readonly spelling: string;
  readonly enclitic?: Enclitic;
};

/** How a non-existent form was built. */
export type Malformation =
  | {
      readonly kind: "foreignEnding";
      readonly inflectionClass: InflectionClass;
      readonly ending: string;
    }
  | { readonly kind: "wrongStem"; readonly stem: string };
