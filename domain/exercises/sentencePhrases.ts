import type { Clause, Phrase } from "@/domain/course";

/** Returns the phrases of `nodes`, those of nested clauses included, in written order. */
export function listPhrases(nodes: readonly (Phrase | Clause)[]): Phrase[] {
  return nodes.flatMap((node) => (node.type === "phrase" ? node : listPhrases(node.children)));
}

/** Returns the clauses among `nodes` and all clauses nested in them. */
export function listClauses(nodes: readonly (Phrase | Clause)[]): Clause[] {
  return nodes.flatMap((node) =>
    node.type === "phrase" ? [] : [node, ...listClauses(node.children)]
  );
}

export function listOwnPhrases(clause: Clause): Phrase[] {
  return clause.children.filter((child) => child.type === "phrase");
}
