import type { ExerciseItem } from "@/domain/exercises";
import { course } from "@/services/course";

import type { AppDriver } from "../e2e/driver";
import type { ScreenState } from "./screenState";

const NEW_SET_URL = "/exercise?kind=lesson&chapterId=6&setId=6.4&scenario=mid-chapter";
const PRACTISED_SET_URL = "/exercise?kind=lesson&chapterId=5&setId=5.1&scenario=mid-chapter";
const CHAPTER_TEST_URL = "/exercise?kind=chapterTest&chapterId=6&scenario=mid-chapter";
const BOSS_URL = "/exercise?kind=boss&chapterId=8&scenario=before-boss";
const READING_URL = "/chapter/8/reading?scenario=before-boss";

function createItemState(
  url: string,
  type: ExerciseItem["type"],
  reachState?: ScreenState[1]
): ScreenState {
  return [
    url,
    async (app) => {
      await app.advanceToItemType(type);
      await reachState?.(app);
    },
  ];
}

function createSummaryState(url: string, wrongCount: number, correctCount: number): ScreenState {
  return [
    url,
    async (app) => {
      await app.answerItems(wrongCount, false);
      await app.answerItems(correctCount);
    },
  ];
}

async function answerFirstQuestion(app: AppDriver) {
  for (let index = 1; index < course.getChapterBody(8).text!.sentences.length; index++) {
    await app.pressButton(app.t("reading.next"));
  }
  await app.pressButton(app.t("reading.toQuestions"));
  await app.page.getByRole("radio").first().click();
  await app.pressButton(app.t("exercise.check"));
}

export const LEARNING_STATES: Record<string, ScreenState> = {
  chapter: ["/chapter/6?scenario=mid-chapter"],
  "chapter-new": ["/chapter/1?scenario=first-chapter"],
  "chapter-mastered": ["/chapter/14?scenario=class-test"],
  "chapter-boss": ["/chapter/8?scenario=before-boss"],
  "chapter-words": ["/chapter/6/words?scenario=mid-chapter"],
  grammar: ["/chapter/6/grammar?setId=6.1&scenario=mid-chapter"],
  "grammar-tables": [
    "/chapter/10/grammar?scenario=class-test",
    (app) =>
      app.page
        .getByText(app.t("grammar.shortLabels.masculine"), { exact: true })
        .first()
        .scrollIntoViewIfNeeded(),
  ],
  "exercise-new-word": [NEW_SET_URL],
  "exercise-choose-meaning": createItemState(NEW_SET_URL, "chooseMeaning", (app) =>
    app.enterAnswer()
  ),
  "exercise-choose-latin-wrong": createItemState(NEW_SET_URL, "chooseLatin", (app) =>
    app.checkAnswer(false)
  ),
  "exercise-listen": createItemState(NEW_SET_URL, "listen"),
  "exercise-choose-form-right": createItemState(NEW_SET_URL, "chooseForm", (app) =>
    app.checkAnswer()
  ),
  "exercise-element-wrong": createItemState(NEW_SET_URL, "identifyElement", (app) =>
    app.checkAnswer(false)
  ),
  "exercise-type-latin": createItemState(PRACTISED_SET_URL, "typeLatin"),
  "exercise-type-form-hint": createItemState(PRACTISED_SET_URL, "typeForm", (app) =>
    app.pressButton(app.t("exercise.hint"))
  ),
  "exercise-type-form-wrong": createItemState(PRACTISED_SET_URL, "typeForm", (app) =>
    app.checkAnswer(false)
  ),
  "exercise-tiles": createItemState(PRACTISED_SET_URL, "buildSentence", (app) => app.enterAnswer()),
  "exercise-tiles-wrong": createItemState(
    "/exercise?kind=chapterTest&chapterId=71&scenario=late-course",
    "buildSentence",
    (app) => app.checkAnswer(false)
  ),
  boss: [BOSS_URL, (app) => app.answerItems(1, false).then(() => app.answerItems(3))],
  "summary-perfect": createSummaryState(NEW_SET_URL, 0, 10),
  "summary-mistakes": createSummaryState("/exercise?kind=review&scenario=reviews-due", 3, 7),
  "summary-test-passed": createSummaryState(CHAPTER_TEST_URL, 0, 10),
  "summary-boss-won": createSummaryState(BOSS_URL, 1, 14),
  "summary-boss-lost": createSummaryState(BOSS_URL, 4, 11),
  "flash-start": ["/flash?scenario=mid-chapter"],
  "flash-round": [
    "/flash?scenario=mid-chapter",
    (app) =>
      app.pressButton(app.t("flash.start")).then(() => app.page.getByRole("timer").waitFor()),
  ],
  reading: [READING_URL],
  "reading-gloss": [
    "/chapter/104/reading?scenario=last-boss",
    async (app) => {
      await app.pressButton(course.getChapterBody(104).text!.sentences[0].tokens[2].text);
      await app.pressButton(app.t("reading.showTranslation"));
    },
  ],
  "reading-question": [READING_URL, answerFirstQuestion],
};
