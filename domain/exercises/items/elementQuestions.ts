import type { AnnotatedSentence, Clause, ClauseKind, Phrase } from "@/domain/course";

import { pickOne, shuffleValues } from "../random";
import { listClauses, listOwnPhrases, listPhrases } from "../sentencePhrases";
import type { FindElementItem, Hint, IdentifyElementItem, ItemBase } from "../types";
import { createChoices, MIN_DISTRACTOR_COUNT } from "./choices";
import {
  BASIC_ELEMENTS,
  hasUndisputedElement,
  isAlternativeElement,
  NAMED_ELEMENTS,
} from "./elementRules";
import { createEliminationHint } from "./hints";
import type { ItemContext } from "./itemContext";
import { analyzePhrase, getPhraseRange, isElementAmbiguous } from "./phraseAnalysis";

type Question<Item> = Omit<Item, keyof ItemBase> & { hint: Hint };

type ElementQuestion = Question<IdentifyElementItem> | Question<FindElementItem>;

type PhraseLocation = Readonly<{ sentence: AnnotatedSentence; clause: Clause; phrase: Phrase }>;

const FINITE_CLAUSE_KINDS: readonly ClauseKind[] = [
  "main",
  "subordinate",
  "relative",
  "indirectQuestion",
];

/** The predicate is the easiest element to spot, so it is asked less often than the others. */
const PREDICATE_PROBABILITY = 0.15;

function listLocations(sentence: AnnotatedSentence, clauses: readonly Clause[]): PhraseLocation[] {
  return clauses.flatMap((clause) =>
    listOwnPhrases(clause)
      .filter(hasUndisputedElement)
      .map((phrase) => ({ sentence, clause, phrase }))
  );
}

function createPrompt(
  { course, language }: ItemContext,
  { sentence, clause, phrase }: PhraseLocation
): Pick<FindElementItem, "sentence" | "translation" | "phrase"> {
  return {
    sentence: sentence.la,
    translation: isElementAmbiguous(course, phrase, clause) ? sentence[language] : null,
    phrase: analyzePhrase(course, phrase, clause),
  };
}

/** The distractors are elements that occur in the sentence's chapter, so all are introduced. */
function createIdentifyQuestion(context: ItemContext, location: PhraseLocation): ElementQuestion {
  const { sentence, phrase } = location;
  const chapterPhrases = listPhrases(
    context.course.getChapterBody(sentence.chapterId).sentences.flatMap(({ clauses }) => clauses)
  );
  const elements = NAMED_ELEMENTS.filter(
    (element) =>
      BASIC_ELEMENTS.includes(element) || chapterPhrases.some((other) => other.element === element)
  );
  const distractors = shuffleValues(elements, context.random).filter(
    (element) => !isAlternativeElement(location, element)
  );
  const choices = createChoices(phrase.element, distractors, context.random);
  const prompt = createPrompt(context, location);
  const { head, tags } = prompt.phrase;
  return {
    ...prompt,
    ...choices,
    type: "identifyElement",
    phraseRange: getPhraseRange(sentence, phrase),
    hint:
      tags.length > 0
        ? { kind: "wordAnalysis", text: head.stem + head.ending, tags }
        : createEliminationHint(choices),
  };
}

function createFindQuestion(context: ItemContext, location: PhraseLocation): ElementQuestion {
  const { sentence, clause, phrase } = location;
  const clauses = listClauses(sentence.clauses);
  const locations = listLocations(sentence, clauses);
  // A relative clause and an indirect question are subordinate clauses too.
  const queriedClauses = clauses.filter(
    ({ kind }) => kind === clause.kind || (clause.kind === "subordinate" && kind !== "main")
  );
  // A clause nested in a dependent clause is a part of it.
  const matchingClauses = clause.kind === "main" ? queriedClauses : listClauses(queriedClauses);
  const matchingTexts = locations
    .filter(
      (other) => other.phrase.element === phrase.element && matchingClauses.includes(other.clause)
    )
    .map((other) => other.phrase.text);
  const distractors = locations
    .filter((other) => !isAlternativeElement(other, phrase.element))
    .map((other) => other.phrase.text)
    .filter((text) => !matchingTexts.includes(text));
  const { random } = context;
  const choices = createChoices(phrase.text, shuffleValues(distractors, random), random);
  const prompt = createPrompt(context, location);
  const { tags } = prompt.phrase;
  const hasOnlyMainClauses = clauses.every(({ kind }) => kind === "main");
  return {
    ...prompt,
    ...choices,
    type: "findElement",
    query: {
      kind: "element",
      element: phrase.element,
      clauseKind: hasOnlyMainClauses ? null : clause.kind,
    },
    hint: tags.length > 0 ? { kind: "expectedTags", tags } : createEliminationHint(choices),
  };
}

/** Returns the subject and the predicate, or the noun that stands for it, in written order. */
function listCorePhrases(clause: Clause): Phrase[] {
  const phrases = listOwnPhrases(clause);
  const hasPredicate = phrases.some(({ element }) => element === "predicate");
  const coreElements = ["subject", hasPredicate ? "predicate" : "predicateNoun"];
  return phrases.filter(({ element }) => coreElements.includes(element));
}

/** Asks for the two phrases that form an accusative with infinitive or an ablative absolute. */
function findConstructionQuestion(
  context: ItemContext,
  sentence: AnnotatedSentence,
  clause: Clause
): ElementQuestion | undefined {
  const { kind } = clause;
  if (kind !== "accusativeWithInfinitive" && kind !== "ablativeAbsolute") {
    return undefined;
  }
  const core = listCorePhrases(clause);
  const subject = core.find(({ element }) => element === "subject");
  if (!subject || core.length !== 2) {
    return undefined;
  }

  const phrases = listPhrases(sentence.clauses);
  const formatPair = (pair: Phrase[]): string => {
    const [first, second] = phrases.filter((phrase) => pair.includes(phrase));
    const isAdjacent = phrases.indexOf(second) === phrases.indexOf(first) + 1;
    return [first.text, second.text].join(isAdjacent ? " " : " … ");
  };
  // Any pair from inside the construction would be partly right.
  const innerTexts = listPhrases([clause]).map(({ text }) => text);
  const distractors = phrases
    .filter((phrase) => hasUndisputedElement(phrase) && !innerTexts.includes(phrase.text))
    .flatMap((phrase) => core.map((corePhrase) => formatPair([phrase, corePhrase])));
  const { random } = context;
  const choices = createChoices(formatPair(core), shuffleValues(distractors, random), random);
  return {
    ...createPrompt(context, { sentence, clause, phrase: subject }),
    ...choices,
    type: "findElement",
    query: { kind: "construction", clauseKind: kind },
    hint: createEliminationHint(choices),
  };
}

function pickFiniteLocation({ random }: ItemContext, sentence: AnnotatedSentence): PhraseLocation {
  const clauses = listClauses(sentence.clauses);
  const finiteLocations = listLocations(
    sentence,
    clauses.filter(({ kind }) => FINITE_CLAUSE_KINDS.includes(kind))
  );
  // A sentence of indirect speech can lack a finite clause.
  const locations = finiteLocations.length > 0 ? finiteLocations : listLocations(sentence, clauses);
  const asksPredicate = random() < PREDICATE_PROBABILITY;
  const preferred = locations.filter(
    ({ phrase }) => (phrase.element === "predicate") === asksPredicate
  );
  return pickOne(preferred.length > 0 ? preferred : locations, random);
}

/** Asks for the sentence's construction if it has one, and otherwise for one of its elements. */
export function createElementQuestion(
  context: ItemContext,
  sentence: AnnotatedSentence
): ElementQuestion {
  const hasEnoughChoices = ({ choices }: ElementQuestion): boolean =>
    choices.length > MIN_DISTRACTOR_COUNT;
  for (const clause of shuffleValues(listClauses(sentence.clauses), context.random)) {
    const question = findConstructionQuestion(context, sentence, clause);
    if (question && hasEnoughChoices(question)) {
      return question;
    }
  }
  const location = pickFiniteLocation(context, sentence);
  if (context.random() < 0.5) {
    const question = createFindQuestion(context, location);
    if (hasEnoughChoices(question)) {
      return question;
    }
  }
  return createIdentifyQuestion(context, location);
}
