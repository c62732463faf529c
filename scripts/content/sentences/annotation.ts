import type { ClauseKind, SentenceElement } from "@/domain/course";

export type PhraseNode = {
  type: "phrase";
  label: string;
  element: SentenceElement;
  source: string;
};
export type ClauseNode = {
  type: "clause";
  kind: ClauseKind;
  children: (PhraseNode | ClauseNode)[];
};

const ELEMENTS_BY_LABEL: Record<string, SentenceElement> = {
  S: "subject",
  V: "predicate",
  O: "object",
  D: "dativeObject",
  P: "predicateNoun",
  A: "adverbial",
  G: "attribute",
  I: "infinitive",
  C: "conjunction",
  Voc: "address",
  X: "particle",
};

const CLAUSE_KINDS_BY_LABEL: Record<string, ClauseKind> = {
  main: "main",
  sub: "subordinate",
  rel: "relative",
  iq: "indirectQuestion",
  aci: "accusativeWithInfinitive",
  abs: "ablativeAbsolute",
  pc: "participlePhrase",
};

/** Matches a whole tile, the start of a group, a word outside any tile, or one other character. */
const MARKUP_PATTERN = /\[(\w+) ([^[\]{}]+)\]|\{(\w+) ?|\p{L}+|./gu;

/** Parses `[S …]` tiles and `{sub …}` groups. `source` is the line without that markup. */
export function parseAnnotation(line: string): { source: string; clauses: ClauseNode[] } {
  const root: ClauseNode = { type: "clause", kind: "main", children: [] };
  const openClauses = [root];
  let source = "";
  for (const [text, tileLabel, tileSource, groupLabel] of line.matchAll(MARKUP_PATTERN)) {
    const { children } = openClauses[openClauses.length - 1];
    if (tileLabel) {
      const element = resolveLabel(tileLabel, ELEMENTS_BY_LABEL);
      children.push({ type: "phrase", label: tileLabel, element, source: tileSource.trim() });
      source += tileSource.trim();
    } else if (groupLabel) {
      const clause: ClauseNode = {
        type: "clause",
        kind: resolveLabel(groupLabel, CLAUSE_KINDS_BY_LABEL),
        children: [],
      };
      children.push(clause);
      openClauses.push(clause);
    } else if (text === "}" && openClauses.length > 1) {
      openClauses.pop();
    } else if (/[[\]{}]/.test(text)) {
      throw new Error(
        `unexpected "${text}" after "${source}"; a tile is [label words], and tiles do not nest`
      );
    } else if (/\p{L}/u.test(text)) {
      throw new Error(`"${text}" is outside any tile`);
    } else {
      source += text;
    }
  }
  if (openClauses.length > 1) {
    throw new Error('a group lacks its closing "}"');
  }
  return { source, clauses: getMainClauses(root) };
}

function resolveLabel<Value>(label: string, valuesByLabel: Record<string, Value>): Value {
  if (Object.hasOwn(valuesByLabel, label)) {
    return valuesByLabel[label];
  }
  throw new Error(
    `unknown label "${label}"; expected one of ${Object.keys(valuesByLabel).join(", ")}`
  );
}

function getMainClauses(root: ClauseNode): ClauseNode[] {
  const mainClauses = root.children.flatMap((child) =>
    child.type === "clause" && child.kind === "main" ? child : []
  );
  if (mainClauses.length === 0) {
    return [root];
  }
  if (mainClauses.length < root.children.length) {
    throw new Error(
      "if a sentence has {main …} groups, every tile and other group must be inside one"
    );
  }
  return mainClauses;
}
