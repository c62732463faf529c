import type { Enclitic, Lexeme, StemIndex, Tag } from "@/domain/latin";

export type Language = "de" | "en";

export type Localized<Value = string> = Record<Language, Value>;

export type Sentence = Localized & { la: string };

// The index, loaded at launch.

export type CourseSection = {
  /** 1 to 13. */
  id: number;
  town: string;
  subtitle: Localized;
  bossOpponent: Localized;
  chapterIds: number[];
};

/** The fixed targets of one lesson. Every target id is unique in the whole course. */
export type ExerciseSet = {
  /** `<chapter>.<set number>`, such as `12.3`. */
  id: string;
  /** Five word ids. */
  wordIds: string[];
  /** Four ids such as `12.3.f1`; two in a syntax chapter. */
  formItemIds: string[];
  /** Two ids such as `12.3.s1`; four in a syntax chapter. */
  sentenceIds: string[];
};

export type ChapterSummary = {
  /** 1 to 104. */
  id: number;
  sectionId: number;
  /** In Latin. */
  title: string;
  topic: Localized;
  isBoss: boolean;
  isSyntax: boolean;
  /** An incomplete chapter has no sets, no grammar units and no body. */
  isComplete: boolean;
  hasText: boolean;
  grammarUnitIds: string[];
  /** Empty in a boss chapter. */
  sets: ExerciseSet[];
};

/** Selects forms. Every term must match, and a term matches if one of its alternatives does. */
export type FormSelector = {
  /** The alternatives are word ids and `Word.wordClasses`. */
  wordTerms: string[][];
  tagTerms: Tag[][];
};

/** The selected forms are not introduced before `chapterId`. */
export type FormRule = FormSelector & { chapterId: number };

export type CourseIndex = {
  sections: CourseSection[];
  chapters: ChapterSummary[];
  formRules: FormRule[];
};

// The lexicon, loaded on first use.

export type GovernedCase = "genitive" | "dative" | "accusative" | "ablative";

export type Word = Lexeme & {
  chapterId: number;
  /** With macra; the infinitive of a verb. */
  lemma: string;
  /** Lower case, without macra. */
  lemmaPlain: string;
  /** The one to four meanings that are shown, the main one first. */
  meanings: Localized<string[]>;
  /** Further answers that pass when typed and are never shown. */
  acceptedMeanings: Localized<string[]>;
  governedCases: GovernedCase[];
  /** The classes that a `FormSelector` can name, such as `noun`, `declension-3` and `noun-3-i`. */
  wordClasses: string[];
  /** `Form.key` of each form that is taught with the word, ahead of its grammar. */
  earlyFormKeys?: string[];
  /** The id of the word that this entry is a fixed form of: `quis` for quid. */
  formOf?: string;
  /** A respelling for the audio generator, where the spelling does not settle the sound. */
  pronunciation?: string;
  /** `assets/audio/<3-digit chapter>/<id>.m4a`. */
  audioFile: string;
};

export type Lexicon = {
  /** In course order. */
  words: Word[];
  stemIndex: StemIndex;
};

// A chapter body, loaded on first use.

export type WordExample = Sentence & {
  /** Start (inclusive) and end (exclusive) offset of the word in `la`. */
  wordRange: [number, number];
};

export type GrammarTopic = "declension" | "conjugation" | "adjective" | "syntax";

/** Stands for those of `findForms(word, tags)` that are introduced by the unit's chapter. */
export type TableReference = { wordId: string; tags: Tag[] };

export type GrammarUnit = {
  /** `<chapter>.g<unit number>`, such as `12.g1`. */
  id: string;
  chapterId: number;
  topic: GrammarTopic;
  title: Localized;
  /** Latin is in `<em>`; terms and endings are in `<strong>`. */
  bodyHtml: Localized;
  tables: TableReference[];
  examples: Sentence[];
};

export type FormItem = {
  id: string;
  chapterId: number;
  wordId: string;
  /** The tags of one paradigm cell. A finite compound form (amātus est) has no gender tag. */
  tags: Tag[];
  /** The taught spelling of that cell; never equal to the lemma, even without macra. */
  form: string;
  /** In an agreement item, the noun form that `form` agrees with. */
  agreesWith?: { wordId: string; form: string };
};

/** One Latin word of a sentence, resolved to a single dictionary entry. */
export type Token = {
  /** As written, with any enclitic. A compound form (amātus est, rēs pūblica) is one token. */
  text: string;
  /** A key of the chapter's `glossary`, or else the id of a reached word. */
  wordId: string;
  /** The forms that the token can be in this sentence; `[[]]` for an uninflected word. */
  analyses: Tag[][];
  enclitic?: Enclitic;
};

export type SentenceElement =
  | "subject"
  | "predicate"
  /** In the accusative, or in the genitive or ablative that the verb governs. */
  | "object"
  /** Any dative that depends on the predicate: also of advantage, agent, possession or purpose. */
  | "dativeObject"
  /** A noun or adjective that completes the predicate. */
  | "predicateNoun"
  | "adverbial"
  | "attribute"
  /** An infinitive that completes the predicate. */
  | "infinitive"
  | "address"
  | "conjunction"
  /** An interjection or question particle; not an element to ask for. */
  | "particle";

/**
 * Where a phrase may stand in its clause.
 * - `leading`: first; several keep their written order. In a `subordinate` clause the subject may precede.
 * - `postpositive`: anywhere but first.
 * - `detached`: anywhere, even before a leading phrase.
 * - `free`: anywhere after the leading phrases.
 */
export type PhrasePosition = "leading" | "postpositive" | "detached" | "free";

/** One tile. */
export type Phrase = {
  type: "phrase";
  /** Without punctuation, and capitalised only where a word always is. */
  text: string;
  /** Its role in its own clause: the accusative of an accusative with infinitive is a `subject`. */
  element: SentenceElement;
  position: PhrasePosition;
  tokens: Token[];
  /** Index in `tokens` of the word whose form decides the element. */
  headIndex: number;
};

export type ClauseKind =
  | "main"
  | "subordinate"
  | "relative"
  | "indirectQuestion"
  | "accusativeWithInfinitive"
  | "ablativeAbsolute"
  | "participlePhrase";

/** Phrases that stay in one piece, in their usual order. */
export type Clause = { type: "clause"; kind: ClauseKind; children: (Phrase | Clause)[] };

export type AnnotatedSentence = Sentence & {
  id: string;
  chapterId: number;
  /** The unit whose review card this sentence belongs to. */
  grammarUnitId: string;
  /** The main clauses, in fixed order; usually one. */
  clauses: Clause[];
  /** Two or three tiles in real forms that do not fit the translations. */
  distractors: string[];
};

export type TextSentence = Sentence & {
  /** `start` is the token's offset in `la`; what lies between tokens is punctuation and space. */
  tokens: (Token & { start: number })[];
};

export type TextQuestion = { prompt: Localized; options: Localized[]; answerIndex: number };

export type ReadingText = {
  /** `<chapter>.text`. */
  id: string;
  chapterId: number;
  title: Sentence;
  sentences: TextSentence[];
  questions: TextQuestion[];
};

/** A proper name, or a word that a text glosses. Neither is among the reached words. */
export type GlossaryEntry = {
  lemma: string;
  /** The dictionary entry as shown, such as `Rōma, Rōmae f.`. */
  citation: string;
  meanings: Localized<string[]>;
};

export type ChapterBody = {
  id: number;
  /** By word id. */
  examples: Record<string, WordExample>;
  grammarUnits: GrammarUnit[];
  formItems: FormItem[];
  sentences: AnnotatedSentence[];
  text: ReadingText | null;
  /** Every name and glossed word that a token of this chapter refers to, by `wordId`. */
  glossary: Record<string, GlossaryEntry>;
};

// Access.

export type CourseSource = {
  index: CourseIndex;
  loadLexicon: () => Lexicon;
  /** Called only for a complete chapter. */
  loadChapterBody: (chapterId: number) => ChapterBody;
};

/** A `get` method throws on an unknown id; a `find` method returns undefined. */
export type Course = {
  sections: CourseSection[];
  chapters: ChapterSummary[];
  getChapter: (chapterId: number) => ChapterSummary;
  getSectionOfChapter: (chapterId: number) => CourseSection;
  /** Whether both the word and this form of it are taught by `chapterId`. */
  isFormIntroduced: (word: Word, tags: readonly Tag[], chapterId: number) => boolean;

  // These load the lexicon.
  getWord: (wordId: string) => Word;
  findWord: (wordId: string) => Word | undefined;
  getChapterWords: (chapterId: number) => Word[];
  /** The words of chapters 1 to `chapterId`, in course order. */
  getReachedWords: (chapterId: number) => Word[];
  getStemIndex: () => StemIndex;

  // These load one chapter body, and throw for an incomplete chapter.
  getChapterBody: (chapterId: number) => ChapterBody;
  getExample: (word: Word) => WordExample;
  getGrammarUnit: (grammarUnitId: string) => GrammarUnit;
  getFormItem: (formItemId: string) => FormItem;
  getSentence: (sentenceId: string) => AnnotatedSentence;
};
