import type { Word } from "@/domain/course";
import type { PartOfSpeech } from "@/domain/latin";

import { sharesMeaning } from "../meanings";
import { shuffleValues } from "../random";
import { listClassWords, listHomographs } from "../wordIndex";
import { MAX_DISTRACTOR_COUNT, MIN_DISTRACTOR_COUNT } from "./choices";
import { isWordFamiliar, type ItemContext } from "./itemContext";

/** Distractors are taught near the target, so that a new word does not stand out among old ones. */
const NEIGHBOR_COUNT = 20;

const CONTENT_PARTS_OF_SPEECH: readonly PartOfSpeech[] = ["noun", "verb", "adjective"];

/** `words` is in course order and contains `word`. Words that the learner has not met come last. */
function listNeighbors(context: ItemContext, word: Word, words: readonly Word[]): Word[] {
  const index = words.indexOf(word);
  const neighbors = words
    .slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT / 2)
    .filter((neighbor) => neighbor.chapterId <= context.scopeChapterId)
    .slice(-NEIGHBOR_COUNT);
  const set = context.course
    .getChapter(word.chapterId)
    .sets.find(({ wordIds }) => wordIds.includes(word.id));
  const getRank = (neighbor: Word): number =>
    isWordFamiliar(context, neighbor) || set?.wordIds.includes(neighbor.id) ? 0 : 1;
  return shuffleValues(neighbors, context.random).sort(
    (left, right) => getRank(left) - getRank(right)
  );
}

/** A meaning shared in either language marks near-synonyms in both. */
function isConfusable(first: Word, second: Word): boolean {
  return (
    first.lemmaPlain === second.lemmaPlain ||
    sharesMeaning(first, second, "de") ||
    sharesMeaning(first, second, "en")
  );
}

/**
 * Picks reached words of the same part of speech that share neither spelling nor meaning with
 * `word` or each other. While too few are reached (ecce in chapter 1), function words fill up.
 */
export function pickDistractorWords(context: ItemContext, word: Word): Word[] {
  const { course, scopeChapterId } = context;
  const homographs = listHomographs(course, word);
  const distractors: Word[] = [];
  const addFrom = (words: readonly Word[], maxCount: number): void => {
    for (const candidate of listNeighbors(context, word, words)) {
      if (distractors.length === maxCount) {
        return;
      }
      if (!homographs.concat(distractors).some((other) => isConfusable(candidate, other))) {
        distractors.push(candidate);
      }
    }
  };

  addFrom(listClassWords(course, word.pos), MAX_DISTRACTOR_COUNT);
  if (distractors.length < MIN_DISTRACTOR_COUNT) {
    const functionWords = course
      .getReachedWords(scopeChapterId)
      .filter((other) => other === word || !CONTENT_PARTS_OF_SPEECH.includes(other.pos));
    addFrom(functionWords, MIN_DISTRACTOR_COUNT);
  }
  return distractors;
}
