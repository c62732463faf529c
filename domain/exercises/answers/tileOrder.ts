import type { Clause, Phrase } from "@/domain/course";

import { listOwnPhrases, listPhrases } from "../sentencePhrases";
import type { OrderRule } from "../types";
import { isComparativeClause, isCorrelative } from "./correlatives";

type SentenceNode = Phrase | Clause;

/** In the order of checking: each rule is applied together with those before it. */
const ORDER_RULES: readonly OrderRule[] = [
  "clauseContiguity",
  "postpositive",
  "leading",
  "correlative",
];

function hasPosition(node: SentenceNode, position: Phrase["position"]): boolean {
  return node.type === "phrase" && node.position === position;
}

/**
 * An accusative with infinitive can enclose its governing verb (Mārcum dīcit venīre), so its
 * phrases join those of its parent. Two of them stay apart, or their subjects could be swapped.
 */
function listMovableNodes({ children }: Clause): SentenceNode[] {
  const constructions = children
    .filter((child) => child.type === "clause")
    .filter(({ kind }) => kind === "accusativeWithInfinitive");
  if (constructions.length !== 1) {
    return children;
  }
  const [construction] = constructions;
  if (listOwnPhrases(construction).some(({ position }) => position !== "free")) {
    return children;
  }
  return children.flatMap((child) => (child === construction ? construction.children : child));
}

function canPrecedeLeader(node: SentenceNode, leader: Phrase, clause: Clause): boolean {
  // A question word can follow a subordinate clause: Sī aeger es, cūr labōrās?
  if (node.type === "clause") {
    return (
      node.kind === "subordinate" && clause.kind === "main" && leader.element !== "conjunction"
    );
  }
  if (node.position === "leading") {
    return clause.children.indexOf(node) < clause.children.indexOf(leader);
  }
  const isOwnSubject = node.element === "subject" && clause.children.includes(node);
  return (
    node.position === "detached" ||
    (clause.kind === "subordinate" && isOwnSubject && !isComparativeClause(clause))
  );
}

/** Tries each of `nodes` as the next one. Backtracking settles which of two equal tiles is which. */
function matchesNodes(
  nodes: readonly SentenceNode[],
  texts: readonly string[],
  clause: Clause,
  rules: readonly OrderRule[]
): boolean {
  if (nodes.length === 0) {
    return true;
  }
  return nodes.some((node) => {
    const laterNodes = nodes.filter((other) => other !== node);
    const mustPrecede = (other: SentenceNode): boolean =>
      other.type === "phrase" &&
      other.position === "leading" &&
      !canPrecedeLeader(node, other, clause);
    if (rules.includes("leading") && laterNodes.some(mustPrecede)) {
      return false;
    }
    const isCorrelativeOfNode = (other: SentenceNode): boolean =>
      node.type === "clause" && other.type === "phrase" && isCorrelative(other, node);
    if (rules.includes("correlative") && laterNodes.some(isCorrelativeOfNode)) {
      return false;
    }

    const tileCount = listPhrases([node]).length;
    const isMatch =
      node.type === "phrase"
        ? node.text === texts[0]
        : matchesClause(node, texts.slice(0, tileCount), rules);
    return isMatch && matchesNodes(laterNodes, texts.slice(tileCount), clause, rules);
  });
}

function matchesClause(
  clause: Clause,
  texts: readonly string[],
  rules: readonly OrderRule[]
): boolean {
  // A postpositive is taken out first, because it can stand inside a nested clause: Cum autem …
  const nodes = listMovableNodes(clause);
  const remainingTexts = [...texts];
  for (const { text } of listPhrases(nodes.filter((node) => hasPosition(node, "postpositive")))) {
    const index = remainingTexts.indexOf(text, rules.includes("postpositive") ? 1 : 0);
    if (index === -1) {
      return false;
    }
    remainingTexts.splice(index, 1);
  }
  const remainingNodes = nodes.filter((node) => !hasPosition(node, "postpositive"));
  return matchesNodes(remainingNodes, remainingTexts, clause, rules);
}

function matchesSentence(
  clauses: readonly Clause[],
  texts: readonly string[],
  rules: readonly OrderRule[]
): boolean {
  const remainingTexts = [...texts];
  return clauses.every((clause) =>
    matchesClause(clause, remainingTexts.splice(0, listPhrases([clause]).length), rules)
  );
}

/** `texts` are exactly the phrases of `clauses`, in any order. Returns undefined if it is valid. */
export function findViolatedOrderRule(
  clauses: readonly Clause[],
  texts: readonly string[]
): OrderRule | undefined {
  return ORDER_RULES.find(
    (_, index) => !matchesSentence(clauses, texts, ORDER_RULES.slice(0, index + 1))
  );
}
