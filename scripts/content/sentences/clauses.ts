import type { Clause, ClauseKind, Phrase, PhrasePosition } from "@/domain/course";

import type { ReportError } from "../source/errors";
import type { Scope } from "../tokens/scope";
import type { ClauseNode } from "./annotation";
import { compilePhrase } from "./phrases";

const POSTPOSITIVES = new Set(["autem", "enim", "quidem", "quoque", "vērō"]);
const MOVABLE_CONJUNCTIONS = new Set(["ergō", "igitur", "tamen"]);

/** Plain lemmas of relatives and question words. */
const CLAUSE_OPENERS = new Set([
  "an",
  "cur",
  "nonne",
  "num",
  "qualis",
  "quam",
  "quamdiu",
  "quamobrem",
  "quando",
  "quanto",
  "quantopere",
  "quantum",
  "quantus",
  "quapropter",
  "quare",
  "quemadmodum",
  "qui",
  "quid",
  "quis",
  "quisnam",
  "quo",
  "quomodo",
  "quot",
  "quotiens",
  "ubi",
  "unde",
  "uter",
  "utinam",
  "utrum",
]);

export function compileClause(node: ClauseNode, scope: Scope, report: ReportError): Clause {
  const children: Clause["children"] = [];
  for (const child of node.children) {
    if (child.type === "clause") {
      children.push(compileClause(child, scope, report));
    } else {
      const phrase = compilePhrase(child, node.kind, scope, report);
      children.push({ ...phrase, position: getPosition(phrase, children, node.kind, scope) });
    }
  }
  const clause: Clause = { type: "clause", kind: node.kind, children };
  checkElements(clause, report);
  checkOrder(clause, report);
  return clause;
}

export function collectPhrases(clause: Clause): Phrase[] {
  return clause.children.flatMap((child) =>
    child.type === "phrase" ? child : collectPhrases(child)
  );
}

function getPosition(
  phrase: Phrase,
  preceding: Clause["children"],
  clauseKind: ClauseKind,
  scope: Scope
): PhrasePosition {
  const words = phrase.tokens.flatMap(
    (token) => scope.courseDictionary.wordsById.get(token.wordId) ?? []
  );
  if (POSTPOSITIVES.has(phrase.text)) {
    return "postpositive";
  }
  if (phrase.element === "conjunction") {
    return MOVABLE_CONJUNCTIONS.has(phrase.text) ? "free" : "leading";
  }
  if (phrase.element === "address") {
    return "detached";
  }

  const isFirst = preceding.every(
    (child) =>
      child.type === "phrase" && (child.element === "conjunction" || child.position === "detached")
  );
  // After a subordinating conjunction, quis means "anyone" and opens nothing.
  const hasOpener =
    (clauseKind !== "subordinate" || preceding.length === 0) &&
    words.some((word) => CLAUSE_OPENERS.has(word.lemmaPlain));
  const hasEnclitic = phrase.tokens.some(
    ({ enclitic }, index) => enclitic === "ne" || (enclitic && index === 0)
  );
  if (isFirst && (needsOpener(clauseKind) || hasOpener || hasEnclitic)) {
    return "leading";
  }
  return phrase.element === "particle" ? "detached" : "free";
}

function needsOpener(clauseKind: ClauseKind): boolean {
  return clauseKind === "relative" || clauseKind === "indirectQuestion";
}

function checkElements({ kind, children }: Clause, report: ReportError): void {
  const phrases = children.filter((child) => child.type === "phrase");
  for (const element of ["subject", "predicate"]) {
    const texts = phrases
      .filter((phrase) => phrase.element === element)
      .map(({ text }) => `"${text}"`);
    if (texts.length > 1) {
      report(
        `${texts.join(" and ")} are each the ${element} of one clause; join them in one tile, or add groups such as {main …}`
      );
    }
  }
  if (phrases.some(({ text }) => text === "nōn")) {
    report('"nōn" belongs in the tile of the word that it negates');
  }
  if (kind === "subordinate" && !phrases.some(({ element }) => element === "conjunction")) {
    report("{sub …} needs its conjunction as a [C …] tile");
  }
  if (needsOpener(kind) && children.at(0)?.type !== "phrase") {
    report("{rel …} and {iq …} must start with the tile of their relative or question word");
  }
}

/** The written order has to pass the rules that the learner's order is checked by. */
function checkOrder({ kind, children }: Clause, report: ReportError): void {
  const canPrecedeLeadingPhrase = (child: Phrase | Clause): boolean =>
    child.type === "phrase" &&
    (child.position !== "free" || (kind === "subordinate" && child.element === "subject"));
  for (const [index, child] of children.entries()) {
    if (child.type === "clause") {
      continue;
    }
    if (child.position === "postpositive" && index === 0) {
      report(`"${child.text}" cannot start its clause`);
    }
    if (child.position === "leading" && !children.slice(0, index).every(canPrecedeLeadingPhrase)) {
      report(
        `"${child.text}" must start its clause; open a new group before it, or keep it inside a tile`
      );
    }
    if (child.position !== "leading" && child.tokens.at(0)?.enclitic === "que") {
      report(`"${child.text}" belongs in the tile of the word that -que joins it to`);
    }
  }
}
