import type { Phrase, Token } from "@/domain/course";
import type { Tag } from "@/domain/latin";

import { checkCount } from "../source/errors";
import { splitList } from "../source/notation";
import type { SourceLine } from "../source/passages";
import { analyzeLine, type UnresolvedToken } from "../tokens/resolveTokens";
import type { Candidate, Scope } from "../tokens/scope";
import { formatTile } from "./phrases";

const DISTRACTOR_PREFIX = "not:";
const SECOND_PERSON_PRONOUN_IDS = ["tu", "vos"];

/** Reads `not: tile, tile`. Each must be in scope and unable to replace one of `phrases`. */
export function compileDistractors(line: SourceLine, phrases: Phrase[], scope: Scope): string[] {
  const { text, report } = line;
  if (!text.startsWith(DISTRACTOR_PREFIX)) {
    report(`expected "${DISTRACTOR_PREFIX} tile, tile", found "${text}"`);
    return [];
  }
  const distractors = splitList(text.slice(DISTRACTOR_PREFIX.length), ",").map((source) => {
    const { tokens } = analyzeLine({ text: source, report }, scope);
    const distractor = formatTile(tokens);
    const equivalent = phrases.find(
      (phrase) => phrase.text === distractor || canReplace(tokens, phrase, phrases)
    );
    if (equivalent) {
      report(
        `distractor "${distractor}" fits a translation as well as the tile "${equivalent.text}"`
      );
    }
    return distractor;
  });
  checkCount(report, "different distractors", new Set(distractors).size, { min: 2, max: 3 });
  return [...new Set(distractors)];
}

function canReplace(tokens: UnresolvedToken[], phrase: Phrase, phrases: Phrase[]): boolean {
  const hasAddress = phrases.some(({ element }) => element === "address");
  return (
    tokens.length === phrase.tokens.length &&
    tokens.every(({ candidates }, index) =>
      candidates.some((candidate) => isTranslatedAlike(candidate, phrase.tokens[index], hasAddress))
    )
  );
}

/** True for a variant spelling, for imperfect against perfect, and for "you" where no address shows its number. */
function isTranslatedAlike({ word, form }: Candidate, token: Token, hasAddress: boolean): boolean {
  const arePronouns = [word.id, token.wordId].every((id) => SECOND_PERSON_PRONOUN_IDS.includes(id));
  if (word.id !== token.wordId && !arePronouns) {
    return false;
  }

  const ignoredTags: Tag[] = [];
  if (form.tags.includes("indicative")) {
    ignoredTags.push("imperfect", "perfect");
  }
  if (!hasAddress && (arePronouns || form.tags.includes("second"))) {
    ignoredTags.push("singular", "plural");
  }
  const getKey = (tags: readonly Tag[]): string =>
    tags.filter((tag) => !ignoredTags.includes(tag)).join();
  return token.analyses.some((tags) => getKey(tags) === getKey(form.tags));
}
