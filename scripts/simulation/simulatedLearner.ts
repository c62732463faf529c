import type { ChapterSummary, Course, Language } from "@/domain/course";
import {
  type AnsweredItem,
  applyAnswer,
  buildBossSession,
  buildChapterTestSession,
  buildLessonSession,
  buildReviewSession,
  createRandom,
  evaluateAnswer,
  type ExerciseItem,
  type ExerciseSession,
  type ExerciseSkill,
  finishSession,
  type Random,
  type SessionContext,
} from "@/domain/exercises";
import {
  createEmptyProgress,
  findWeakestSet,
  getDayStart,
  getHighestOpenChapterId,
  type LearnerProgress,
  mergeChanges,
  type Timestamp,
  type WriteContext,
} from "@/domain/progress";

import { getCorrectAnswer, getWrongAnswer } from "./answers";

/** The probability of a correct answer, per skill. */
export type Accuracy = Readonly<Record<ExerciseSkill, number>>;

/** How a learner masters a chapter that is not a boss. */
export type StudyMethod = "lesson" | "chapterTest";

export type LearnerOptions = Readonly<{
  seed: number;
  startedAt: Timestamp;
  /** Defaults to a flawless learner. */
  accuracy?: Accuracy;
  language?: Language;
}>;

const ANSWER_DURATION_MS = 10_000;
const STUDY_TIME_OF_DAY_MS = 8 * 3_600_000;

/** Plays real sessions on its own clock, through the same functions as the app. */
export class SimulatedLearner {
  progress: LearnerProgress;
  now: Timestamp;
  accuracy: Accuracy;
  private readonly course: Course;
  private readonly seed: number;
  private readonly random: Random;
  private writeCount = 0;

  constructor(course: Course, { seed, startedAt, accuracy, language = "en" }: LearnerOptions) {
    this.progress = createEmptyProgress(language);
    this.now = startedAt;
    this.accuracy = accuracy ?? { vocab: 1, form: 1, syntax: 1 };
    this.course = course;
    this.seed = seed;
    this.random = createRandom(seed);
  }

  getContext(): SessionContext {
    const { course, progress, now, random } = this;
    return { course, progress, now, random, canListen: true, hasClip: () => true };
  }

  getOpenChapter(): ChapterSummary {
    return this.course.getChapter(getHighestOpenChapterId(this.progress, this.course.chapters));
  }

  playSession(session: ExerciseSession): AnsweredItem[] {
    const answeredItems = session.items.map((item) => this.answerItem(session, item));
    const context = this.createWriteContext();
    const { changes } = finishSession(this.course, this.progress, session, answeredItems, context);
    this.progress = mergeChanges(this.progress, changes);
    return answeredItems;
  }

  /** Plays one session of the open chapter: its boss, its weakest set or its test. */
  studyOpenChapter(method: StudyMethod = "lesson"): ExerciseSession {
    const session = this.buildChapterSession(method);
    this.playSession(session);
    return session;
  }

  /** Plays reviews until nothing is due or `maxItemCount` is reached. Returns the item count. */
  reviewDueCards(maxItemCount = Infinity): number {
    let itemCount = 0;
    while (itemCount < maxItemCount) {
      const session = buildReviewSession(this.getContext());
      if (session.items.length === 0) {
        break;
      }
      itemCount += this.playSession(session).length;
    }
    return itemCount;
  }

  startNextDay(): void {
    this.now = getDayStart(this.now, 1) + STUDY_TIME_OF_DAY_MS;
  }

  private buildChapterSession(method: StudyMethod): ExerciseSession {
    const context = this.getContext();
    const chapter = this.getOpenChapter();
    const set = findWeakestSet(this.progress, chapter);
    if (!set) {
      return buildBossSession(context, chapter.id);
    }
    return method === "lesson"
      ? buildLessonSession(context, chapter.id, set.id)
      : buildChapterTestSession(context, chapter.id);
  }

  private answerItem(session: ExerciseSession, item: ExerciseItem): AnsweredItem {
    const { course, random } = this;
    const isCorrect = random() < this.accuracy[item.skill];
    const answer = isCorrect ? getCorrectAnswer(item) : getWrongAnswer(course, item, random);
    const answeredItem = evaluateAnswer(course, item, answer, false);
    this.now += ANSWER_DURATION_MS;
    const context = this.createWriteContext();
    const changes = applyAnswer(course, this.progress, session, answeredItem, context);
    this.progress = mergeChanges(this.progress, changes);
    return answeredItem;
  }

  private createWriteContext(): WriteContext {
    this.writeCount += 1;
    return { now: this.now, writeId: `simulated-${this.seed}-${this.writeCount}` };
  }
}
