import type { Token } from "@/domain/course";
import { hasAnyTag } from "@/domain/latin";

import { catchError, type ReportError } from "../source/errors";
import type { SourceLine } from "../source/passages";
import { findCandidates, getWordIds, lookUpSpelling } from "./candidates";
import { narrowPrepositionalPhrases } from "./prepositions";
import { type Candidate, preferCandidates, type Scope } from "./scope";
import { areAdjacent, type SourceToken, tokenizeLatin } from "./tokenize";

/** A token that context can still narrow. It has no candidates if its error is already reported. */
export type UnresolvedToken = SourceToken & { candidates: Candidate[] };

/** Looks up every word of `line` within `scope`, and reports those that do not fit. */
export function analyzeLine(
  line: SourceLine,
  scope: Scope
): { la: string; tokens: UnresolvedToken[] } {
  const { la, tokens: sourceTokens } = tokenizeLatin(line.text);
  const tokens = joinCompounds(sourceTokens, scope).map((token) => ({
    ...token,
    candidates:
      catchError(
        (message) => line.report(`"${token.text}": ${message}`),
        () => findCandidates(token, scope)
      ) ?? [],
  }));
  narrowPrepositionalPhrases(tokens, line.report);
  return { la, tokens };
}

/** Settles each token on one word, and reports those that still fit several. */
export function resolveTokens(tokens: UnresolvedToken[], report: ReportError): Token[] {
  return tokens.map((token, index) => {
    const isJoinedLeft = index > 0 && areAdjacent(tokens[index - 1], token);
    const isJoinedRight = index + 1 < tokens.length && areAdjacent(token, tokens[index + 1]);
    const canBeAddress = tokens.length > 1 && !isJoinedLeft && !isJoinedRight;
    const nonVocative = preferCandidates(
      token.candidates,
      (candidate) => !hasAnyTag(candidate.form, ["vocative"])
    );

    const wordIds = getWordIds(nonVocative);
    if (wordIds.length > 1) {
      report(
        `"${token.text}": fits several words; write ${wordIds.map((id) => `${token.text}(${id})`).join(" or ")}`
      );
    }
    const candidates = (canBeAddress ? token.candidates : nonVocative).filter(
      ({ word }) => word.id === wordIds[0]
    );
    const tagsByKey = new Map(candidates.map(({ form }) => [form.key, [...form.tags]]));
    return {
      text: token.text,
      wordId: wordIds[0],
      analyses: [...tagsByKey.values()],
      enclitic: candidates.at(0)?.enclitic,
    };
  });
}

/** Joins two words that are one form: amātus est, Alba Longa. */
function joinCompounds(tokens: SourceToken[], scope: Scope): SourceToken[] {
  const joined: SourceToken[] = [];
  for (const token of tokens) {
    const previous = joined.at(-1);
    const compound = previous && findCompound(previous, token, scope);
    if (compound) {
      joined[joined.length - 1] = compound;
    } else {
      joined.push(token);
    }
  }
  return joined;
}

function findCompound(
  first: SourceToken,
  second: SourceToken,
  scope: Scope
): SourceToken | undefined {
  if (!areAdjacent(first, second)) {
    return undefined;
  }
  const text = `${first.text} ${second.text}`;
  const candidates = lookUpSpelling(text, scope).filter(
    ({ spelling }) =>
      spelling.startsWith(first.text) || spelling.startsWith(first.text.toLowerCase())
  );
  if (candidates.length === 0) {
    return undefined;
  }
  if (candidates.every(({ word }) => word.pos !== "verb")) {
    return { ...first, text };
  }

  // "parātus est" is a verb form only if "parātus" is no other word. An error in the participle is
  // reported when it is analysed alone.
  const wordIds = getWordIds(
    catchError(
      () => undefined,
      () => findCandidates(first, scope)
    ) ?? []
  );
  const isVerbForm = wordIds.length === 1 && getWordIds(candidates).includes(wordIds[0]);
  return isVerbForm ? { ...first, text, annotation: wordIds[0] } : undefined;
}
