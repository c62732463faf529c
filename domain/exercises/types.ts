import type {
  Clause,
  ClauseKind,
  Course,
  GovernedCase,
  Language,
  SentenceElement,
} from "@/domain/course";
import type { InflectionClass, PartOfSpeech, Tag } from "@/domain/latin";
import type { CardTarget, LearnerProgress, SessionKind, Skill, Timestamp } from "@/domain/progress";

export type ExerciseSkill = Exclude<Skill, "reading">;

/** Returns a number from 0 (inclusive) to 1 (exclusive), like `Math.random`. */
export type Random = () => number;

/** Start (inclusive) and end (exclusive) offset in a string. */
export type TextRange = readonly [start: number, end: number];

/** `stem + ending` is the whole spelling. Either can be empty. */
export type SplitForm = Readonly<{ stem: string; ending: string }>;

/** A course word in the answer language. */
export type WordSummary = Readonly<{
  id: string;
  lemma: string;
  /** Such as `amīcus, amīcī m.`. */
  dictionaryEntry: string;
  pos: PartOfSpeech;
  governedCases: readonly GovernedCase[];
  meanings: readonly string[];
}>;

// Items.

export type Hint =
  | { kind: "removeChoices"; choices: readonly string[] }
  /** `tileCount` is the number of tiles in the solution. */
  | { kind: "removeTile"; tileId: string; tileCount: number }
  /** `prefix` is empty for a solution of one letter. */
  | { kind: "initialLetters"; prefix: string; letterCount: number }
  /** The written word of a listening item. */
  | { kind: "spelling"; lemma: string }
  /** The requested form of another word of the same inflection class. */
  | { kind: "modelForm"; lemma: string; form: SplitForm }
  /** The tags of a word in the prompt. */
  | { kind: "wordAnalysis"; text: string; tags: readonly Tag[] }
  /** The tags that identify the correct choice. */
  | { kind: "expectedTags"; tags: readonly Tag[] };

/** The correction shown after an answer. */
export type Solution = Readonly<{
  text: string;
  /** The ending to emphasise in `text`. */
  endingRange: TextRange | null;
  /** The translation of a Latin `text`, or the dictionary entry when `text` lists meanings. */
  detail: string;
}>;

/** A word, form item or sentence of an exercise set. */
export type SetTarget = Readonly<{ id: string; chapterId: number; skill: ExerciseSkill }>;

export type ItemBase = Readonly<{
  skill: ExerciseSkill;
  language: Language;
  /** The highest chapter whose words and forms the item and its diagnosis may use. */
  scopeChapterId: number;
  /** The review card that the answer grades. */
  card: CardTarget;
  /** The target that a correct answer scores; null for an item outside the exercise sets. */
  target: SetTarget | null;
  /** Null in a session without help. */
  hint: Hint | null;
  solution: Solution;
}>;

/** Three or four distinct options in display order. */
type Choices<Choice extends string = string> = Readonly<{
  choices: readonly Choice[];
  correctChoice: Choice;
}>;

/** `chooseMeaning` and `listen` offer meanings; `chooseLatin` offers lemmas. */
export type WordChoiceItem = ItemBase &
  Choices &
  Readonly<{
    type: "chooseMeaning" | "chooseLatin" | "listen";
    word: WordSummary;
    wordIdsByChoice: Readonly<Record<string, string>>;
  }>;

export type WordTextItem = ItemBase &
  Readonly<{ type: "typeMeaning" | "typeLatin"; word: WordSummary }>;

export type FormTask =
  | { kind: "inflection" }
  /** `nounMeaning` is null in a session without help. */
  | { kind: "agreement"; nounForm: string; nounMeaning: string | null }
  /** The introduced principal parts, with null for the requested one. */
  | { kind: "principalPart"; parts: readonly (string | null)[] };

export type FormPrompt = Readonly<{
  wordId: string;
  lemma: string;
  /** Null in a session without help. */
  meaning: string | null;
  task: FormTask;
  /** The tags to show. An agreement item omits those that its noun determines, which can be all. */
  displayTags: readonly Tag[];
  /** Every form with these tags passes. */
  tags: readonly Tag[];
}>;

export type ChooseFormItem = ItemBase & FormPrompt & Choices & Readonly<{ type: "chooseForm" }>;

export type TypeFormItem = ItemBase & FormPrompt & Readonly<{ type: "typeForm" }>;

/** Two tiles can have the same `text`, but never the same `id`. */
export type Tile = Readonly<{ id: string; text: string }>;

export type BuildSentenceItem = ItemBase &
  Readonly<{
    type: "buildSentence";
    translation: string;
    /** In display order, distractors included. */
    tiles: readonly Tile[];
    clauses: readonly Clause[];
  }>;

/** The reason for a phrase's sentence element. */
export type PhraseAnalysis = Readonly<{
  text: string;
  element: SentenceElement;
  clauseKind: ClauseKind;
  /** The word that decides the element. `ending` is empty for a name or an uninflected word. */
  head: SplitForm;
  /** The deciding tags of `head`, such as its case; empty if none decides. */
  tags: readonly Tag[];
}>;

/** In an element item, `object` always means the accusative object. */
type ElementPrompt = Readonly<{
  sentence: string;
  /** Set when the endings alone do not decide the answer; it is then part of the question. */
  translation: string | null;
}>;

/** Asks for the element of the phrase at `phraseRange`. */
export type IdentifyElementItem = ItemBase &
  ElementPrompt &
  Choices<SentenceElement> &
  Readonly<{
    type: "identifyElement";
    phraseRange: TextRange;
    phrase: PhraseAnalysis;
  }>;

type ConstructionKind = Extract<ClauseKind, "accusativeWithInfinitive" | "ablativeAbsolute">;

/** `clauseKind` is null when the sentence has a single clause. */
export type ElementQuery =
  | { kind: "element"; element: SentenceElement; clauseKind: ClauseKind | null }
  | { kind: "construction"; clauseKind: ConstructionKind };

/** Asks which words of `sentence` match `query`. */
export type FindElementItem = ItemBase &
  ElementPrompt &
  Choices &
  Readonly<{
    type: "findElement";
    query: ElementQuery;
    /** The requested phrase, or the subject of the requested construction. */
    phrase: PhraseAnalysis;
  }>;

export type ChoiceItem = WordChoiceItem | ChooseFormItem | IdentifyElementItem | FindElementItem;

export type TextItem = WordTextItem | TypeFormItem;

export type ExerciseItem = ChoiceItem | TextItem | BuildSentenceItem;

export type ExerciseItemType = ExerciseItem["type"];

// Answers.

export type Answer =
  | { type: "choice"; choice: string }
  | { type: "text"; text: string }
  | { type: "tiles"; tileIds: readonly string[] }
  /** "Show answer". */
  | { type: "revealed" };

/** A remark on a correct answer. */
export type AnswerNote =
  | { kind: "typo"; expected: string }
  | { kind: "synonym"; given: string; expected: string };

export type AnswerCheck = Readonly<{ isCorrect: boolean; note: AnswerNote | null }>;

export type DiffSegment = Readonly<{ text: string; isDifferent: boolean }>;

export type OrderRule = "clauseContiguity" | "postpositive" | "leading" | "correlative";

export type Diagnosis =
  /** The tags that only one of the two lists has differ. `givenTags` can have several cases. */
  | {
      kind: "otherForm";
      given: string;
      givenTags: readonly Tag[];
      expected: SplitForm;
      expectedTags: readonly Tag[];
    }
  | {
      kind: "foreignEnding";
      givenEnding: string;
      givenClass: InflectionClass;
      expected: SplitForm;
      expectedClass: InflectionClass;
    }
  | { kind: "wrongStem"; givenStem: string; expected: SplitForm }
  /** The answer is a form or a meaning of `word`. */
  | { kind: "differentWord"; word: WordSummary }
  | { kind: "wrongElement"; phrase: PhraseAnalysis }
  /** `text` is the requested construction. */
  | { kind: "wrongConstruction"; clauseKind: ConstructionKind; text: string }
  /** `expected` is the similar tile that was left out, if there is exactly one. */
  | { kind: "wrongTile"; text: string; expected: string | null }
  | { kind: "missingTiles"; texts: readonly string[] }
  | { kind: "wordOrder"; rule: OrderRule }
  /** The solution, with the letters marked that differ from the answer. */
  | { kind: "unrecognized"; given: readonly DiffSegment[]; expected: readonly DiffSegment[] };

export type AnsweredItem = AnswerCheck &
  Readonly<{
    item: ExerciseItem;
    answer: Answer;
    usedHint: boolean;
    /** Null for a correct or revealed answer. */
    diagnosis: Diagnosis | null;
  }>;

// Sessions.

/** The inputs of every session builder. The answer language is a setting of `progress`. */
export type SessionContext = Readonly<{
  course: Course;
  progress: LearnerProgress;
  now: Timestamp;
  random: Random;
  canListen: boolean;
  hasClip: (wordId: string) => boolean;
}>;

export type WordIntroduction = Readonly<{
  /** The index of the item that this introduction precedes. */
  itemIndex: number;
  word: WordSummary;
  example: Readonly<{ la: string; wordRange: TextRange; translation: string }>;
}>;

/** A `replay` repeats mistakes and changes no progress. */
export type ExerciseSessionKind = Exclude<SessionKind, "reading"> | "replay";

export type ExerciseSession = Readonly<{
  kind: ExerciseSessionKind;
  /** Set for a lesson, a boss and a chapter test. */
  chapterId: number | null;
  startedAt: Timestamp;
  /** Whether hints, glosses and "Show answer" are available. */
  allowsHelp: boolean;
  items: readonly ExerciseItem[];
  introductions: readonly WordIntroduction[];
}>;
