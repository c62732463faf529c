import type { Page } from "@playwright/test";

import type { Language } from "@/domain/course";
import { createRandom, type ExerciseItem } from "@/domain/exercises";
import { I18N_BY_LANGUAGE } from "@/locales";
import { getCorrectAnswer, getWrongAnswer } from "@/scripts/simulation";
import { course } from "@/services/course";

const MAX_SEARCHED_ITEM_COUNT = 60;

/** Operates the browser preview by its accessible names, as a learner would. */
export class AppDriver {
  readonly t;

  constructor(
    readonly page: Page,
    language: Language = "en"
  ) {
    this.t = I18N_BY_LANGUAGE[language].t;
  }

  async openUrl(url: string) {
    // Without Metro's sockets, a file edit cannot reload the page during a test.
    await this.page.routeWebSocket(/\/(hot|message)/, () => {});
    await this.page.goto(url);
    await this.page.getByRole("button").first().waitFor();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true }).last();
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  /** Skips word introductions and returns the item on screen, read from the props of its screen. */
  async readItem(): Promise<ExerciseItem> {
    const checkButton = this.getButton(this.t("exercise.check"));
    const dismissButton = this.getButton(this.t("exercise.gotIt"));
    await checkButton.or(dismissButton).waitFor();
    if (await dismissButton.isVisible()) {
      await dismissButton.click();
      return this.readItem();
    }
    return checkButton.evaluate((element) => {
      let fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))?.[1];
      while (!fiber.memoizedProps?.item) {
        fiber = fiber.return;
      }
      return fiber.memoizedProps.item;
    });
  }

  async enterAnswer(isCorrect = true) {
    const item = await this.readItem();
    const answer = isCorrect
      ? getCorrectAnswer(item)
      : getWrongAnswer(course, item, createRandom(1));
    if (answer.type === "text") {
      await this.page.getByRole("textbox").fill(answer.text);
    } else if (answer.type === "choice" && "choices" in item) {
      await this.page
        .getByRole("radio")
        .nth(item.choices.findIndex((choice) => choice === answer.choice))
        .click();
    } else if (answer.type === "tiles" && "tiles" in item) {
      for (const tileId of answer.tileIds) {
        const name = item.tiles.find(({ id }) => id === tileId)?.text;
        await this.page
          .getByTestId("sentence-bank")
          .getByRole("button", { name, exact: true })
          .first()
          .click();
      }
    }
  }

  async checkAnswer(isCorrect = true) {
    await this.enterAnswer(isCorrect);
    await this.pressButton(this.t("exercise.check"));
  }

  async answerItems(itemCount: number, isCorrect = true) {
    for (let index = 0; index < itemCount; index++) {
      await this.checkAnswer(isCorrect);
      await this.pressButton(this.t("common.continue"));
    }
  }

  /** Answers items until one of `type` is shown. Reloading starts another session of the scenario. */
  async advanceToItemType(type: ExerciseItem["type"]) {
    for (let itemCount = 1; itemCount <= MAX_SEARCHED_ITEM_COUNT; itemCount++) {
      if ((await this.readItem()).type === type) {
        return;
      }
      await (itemCount % 9 === 0 ? this.page.reload() : this.answerItems(1));
    }
    throw new Error(`No ${type} item among ${MAX_SEARCHED_ITEM_COUNT} items`);
  }
}
