import type { ClauseKind, Phrase, SentenceElement } from "@/domain/course";
import { CASES, hasAnyTag, type PartOfSpeech, PERSONS, type Tag } from "@/domain/latin";

import type { ReportError } from "../source/errors";
import { analyzeLine, type UnresolvedToken, resolveTokens } from "../tokens/resolveTokens";
import { type Candidate, preferCandidates, type Scope } from "../tokens/scope";
import { isCapitalized } from "../tokens/tokenize";
import type { PhraseNode } from "./annotation";

type CandidateTest = (candidate: Candidate) => boolean;

const SUBJECT_CASES: Partial<Record<ClauseKind, Tag>> = {
  accusativeWithInfinitive: "accusative",
  ablativeAbsolute: "ablative",
};

function matchTags(...tags: Tag[]): CandidateTest {
  return ({ form }) => hasAnyTag(form, tags);
}

function matchPos(...partsOfSpeech: PartOfSpeech[]): CandidateTest {
  return ({ word }) => partsOfSpeech.includes(word.pos);
}

const matchAny: CandidateTest = () => true;
const isNominal = matchPos("noun", "properNoun", "pronoun");
const isIndeclinable: CandidateTest = (candidate) =>
  candidate.form.tags.length === 0 && !matchPos("preposition", "conjunction")(candidate);

/** Resolves the words of a tile. Its position is `free` until its clause is known. */
export function compilePhrase(
  node: PhraseNode,
  clauseKind: ClauseKind,
  scope: Scope,
  report: ReportError
): Phrase {
  const { tokens } = analyzeLine({ text: node.source, report }, scope);
  if (clauseKind === "relative") {
    for (const token of tokens) {
      token.candidates = preferCandidates(token.candidates, ({ word }) => word.lemma !== "quis");
    }
  }
  const isHeadForm = getHeadTests(node.element, clauseKind).find((test) =>
    tokens.some((token) => token.candidates.some(test))
  );
  if (!isHeadForm && tokens.every((token) => token.candidates.length > 0)) {
    report(
      `[${node.label} ${node.source}]: no word has a form for the ${node.element} of this ${clauseKind} clause`
    );
  }
  const headIndex = isHeadForm ? narrowHead(tokens, isHeadForm) : 0;
  return {
    type: "phrase",
    text: formatTile(tokens),
    element: node.element,
    position: "free",
    tokens: resolveTokens(tokens, report),
    headIndex,
  };
}

/** Drops punctuation and any capital that only marks the start of a sentence. */
export function formatTile(tokens: UnresolvedToken[]): string {
  return tokens
    .map(({ text, candidates }) =>
      candidates.some(({ spelling }) => isCapitalized(spelling)) ? text : text.toLowerCase()
    )
    .join(" ");
}

/** Returns the forms that the head of `element` can have, the likeliest first. */
function getHeadTests(element: SentenceElement, clauseKind: ClauseKind): CandidateTest[] {
  const hasSubjectCase =
    clauseKind === "participlePhrase"
      ? matchTags(...CASES)
      : matchTags(SUBJECT_CASES[clauseKind] ?? "nominative");
  switch (element) {
    case "subject":
      return [hasSubjectCase, matchTags("infinitive"), isIndeclinable];
    case "predicate":
      return getPredicateTests(clauseKind);
    case "object":
      return [matchTags("accusative"), matchTags("genitive", "ablative"), isIndeclinable];
    case "dativeObject":
      return [matchTags("dative")];
    case "predicateNoun":
      return [matchTags(...CASES), matchAny];
    case "adverbial":
      return [
        (candidate) =>
          matchTags("ablative", "accusative", "locative", "adverb")(candidate) ||
          matchPos("adverb")(candidate),
        matchAny,
      ];
    case "attribute":
      return [matchTags("genitive"), matchAny];
    case "infinitive":
      return [matchTags("infinitive"), matchTags("participle", "gerundive")];
    case "address":
      return [matchTags("vocative"), matchTags("nominative")];
    case "conjunction":
      return [matchPos("conjunction"), matchPos("adverb", "particle"), matchAny];
    case "particle":
      return [isIndeclinable, matchAny];
  }
}

/** A participle or gerundive stands for a compound form whose esse is omitted. */
function getPredicateTests(clauseKind: ClauseKind): CandidateTest[] {
  const participleTests = [matchTags("participle", "gerundive")];
  if (clauseKind === "ablativeAbsolute") {
    return [
      (candidate) => matchTags("ablative")(candidate) && matchPos("verb", "adjective")(candidate),
    ];
  }
  if (clauseKind === "participlePhrase") {
    return [...participleTests, matchPos("adjective")];
  }
  const infinitiveTests = [matchTags("infinitive"), ...participleTests];
  return clauseKind === "accusativeWithInfinitive"
    ? infinitiveTests
    : [matchTags(...PERSONS), ...infinitiveTests];
}

/** Picks the head of a tile, narrows its candidates in place and returns its index. */
function narrowHead(tokens: UnresolvedToken[], isHeadForm: CandidateTest): number {
  // In "dominī fīlius", a word that can be a genitive attribute is the less likely head.
  const getRank = ({ candidates }: UnresolvedToken): number =>
    (candidates.some(isNominal) ? 0 : 2) + (candidates.some(matchTags("genitive")) ? 1 : 0);
  const [head, alternativeHead] = tokens
    .filter((token) => token.candidates.some(isHeadForm))
    .sort((left, right) => getRank(left) - getRank(right));
  // In "dominī servī", either word can be the attribute, so neither is narrowed.
  const isUncertain = alternativeHead && getRank(head) === 1 && getRank(alternativeHead) === 1;
  if (!isUncertain) {
    head.candidates = head.candidates.filter(isHeadForm);
  }
  return tokens.indexOf(head);
}
