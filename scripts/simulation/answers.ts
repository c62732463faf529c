import type { Course } from "@/domain/course";
import {
  type Answer,
  type BuildSentenceItem,
  checkAnswer,
  type ExerciseItem,
  listPhrases,
  pickOne,
  type Random,
} from "@/domain/exercises";
import { inflectLexeme } from "@/domain/latin";

function listSolutionTileIds({ tiles, clauses }: BuildSentenceItem): string[] {
  const unusedTiles = [...tiles];
  return listPhrases(clauses).map((phrase) => {
    const index = unusedTiles.findIndex(({ text }) => text === phrase.text);
    return unusedTiles.splice(index, 1)[0].id;
  });
}

export function getCorrectAnswer(item: ExerciseItem): Answer {
  if ("choices" in item) {
    return { type: "choice", choice: item.correctChoice };
  }
  if ("tiles" in item) {
    return { type: "tiles", tileIds: listSolutionTileIds(item) };
  }
  const text = item.type === "typeMeaning" ? item.word.meanings[0] : item.solution.text;
  return { type: "text", text };
}

/** Returns another choice, a distractor tile, another form or another word. It can be correct. */
function guessAnswer(course: Course, item: ExerciseItem, random: Random): Answer {
  if ("choices" in item) {
    return { type: "choice", choice: pickOne(item.choices, random) };
  }
  if ("tiles" in item) {
    const tileIds = listSolutionTileIds(item);
    const replacedId = pickOne(tileIds, random);
    const distractors = item.tiles.filter(({ id }) => !tileIds.includes(id));
    const distractorId = pickOne(distractors, random).id;
    return { type: "tiles", tileIds: tileIds.map((id) => (id === replacedId ? distractorId : id)) };
  }
  if (item.type === "typeForm") {
    const form = pickOne(inflectLexeme(course.getWord(item.wordId)), random);
    return { type: "text", text: form.spellings[0] };
  }
  const word = pickOne(course.getReachedWords(item.scopeChapterId), random);
  const text = item.type === "typeLatin" ? word.lemma : word.meanings[item.language][0];
  return { type: "text", text };
}

export function getWrongAnswer(course: Course, item: ExerciseItem, random: Random): Answer {
  const answer = guessAnswer(course, item, random);
  return checkAnswer(course, item, answer).isCorrect
    ? getWrongAnswer(course, item, random)
    : answer;
}
