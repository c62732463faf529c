import { fireEvent, screen, within } from "@testing-library/react-native";

import { AnswerInput } from "@/components/exercise/AnswerInput";
import { createRandom, type ExerciseItem } from "@/domain/exercises";
import { getCorrectAnswer, getWrongAnswer } from "@/scripts/simulation";
import { course } from "@/services/course";

import { advanceTimers, pressButton } from "./interactions";

export const LESSON_URL = "/exercise?kind=lesson&chapterId=1&setId=1.1";
export const BOSS_URL = "/exercise?kind=boss&chapterId=8";

/** Presses Start and waits for the countdown, which sets one timer for each second. */
export async function startFlashRound() {
  await pressButton("Start");
  for (let second = 0; second < 3; second++) {
    await advanceTimers(1000);
  }
}

/** Skips word introductions and returns the item on screen. */
export async function readItem(): Promise<ExerciseItem> {
  while (screen.queryByText("Got it")) {
    await pressButton("Got it");
  }
  return screen.UNSAFE_getByType(AnswerInput).props.item;
}

export async function enterAnswer(isCorrect = true) {
  const item = await readItem();
  const answer = isCorrect ? getCorrectAnswer(item) : getWrongAnswer(course, item, createRandom(1));
  if (answer.type === "text") {
    fireEvent.changeText(screen.getByLabelText("Your answer"), answer.text);
  } else if (answer.type === "choice" && "choices" in item) {
    fireEvent.press(
      screen.getAllByRole("radio")[item.choices.findIndex((choice) => choice === answer.choice)]
    );
  } else if (answer.type === "tiles" && "tiles" in item) {
    for (const tileId of answer.tileIds) {
      const name = item.tiles.find(({ id }) => id === tileId)?.text;
      fireEvent.press(
        within(screen.getByTestId("sentence-bank")).getAllByRole("button", { name })[0]
      );
    }
  }
}

export async function answerItems(itemCount: number, isCorrect = true) {
  for (let index = 0; index < itemCount; index++) {
    await enterAnswer(isCorrect);
    await pressButton("Check");
    await pressButton("Continue");
  }
}

/** Answers items correctly until one of `type` is shown. */
export async function advanceToItemType(type: ExerciseItem["type"]) {
  while ((await readItem()).type !== type) {
    await answerItems(1);
  }
}
