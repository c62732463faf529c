import type { MascotPose } from "./poses";

/** Each locale has `variantCount` wordings under `mascot.messages.<situation>`. */
export const SITUATIONS = {
  greeting: { pose: "wave", variantCount: 1 },
  goal10: { pose: "correct", variantCount: 1 },
  goal20: { pose: "reward", variantCount: 1 },
  goal30: { pose: "celebrate", variantCount: 1 },
  nameQuestion: { pose: "listen", variantCount: 1 },
  nameGreeting: { pose: "wave", variantCount: 1 },
  firstChapter: { pose: "wave", variantCount: 3 },
  streakAtRisk: { pose: "explain", variantCount: 3 },
  freezeUsed: { pose: "wave", variantCount: 3 },
  dayMissed: { pose: "wave", variantCount: 3 },
  welcomeBack: { pose: "wave", variantCount: 3 },
  reviewsDue: { pose: "explain", variantCount: 3 },
  bossAhead: { pose: "boss", variantCount: 3 },
  textUnread: { pose: "read", variantCount: 3 },
  goalRemaining: { pose: "explain", variantCount: 3 },
  goalMet: { pose: "reward", variantCount: 3 },
  chapterUnwritten: { pose: "think", variantCount: 3 },
  courseComplete: { pose: "celebrate", variantCount: 3 },
  chapterGrammar: { pose: "read", variantCount: 3 },
  chapterNextSet: { pose: "explain", variantCount: 3 },
  chapterRevisited: { pose: "reward", variantCount: 3 },
  newWord: { pose: "explain", variantCount: 4 },
  chooseMeaningIntro: { pose: "explain", variantCount: 1 },
  chooseLatinIntro: { pose: "explain", variantCount: 1 },
  typeMeaningIntro: { pose: "explain", variantCount: 1 },
  typeLatinIntro: { pose: "explain", variantCount: 1 },
  findElementIntro: { pose: "explain", variantCount: 1 },
  chooseFormIntro: { pose: "explain", variantCount: 1 },
  typeFormIntro: { pose: "explain", variantCount: 1 },
  buildSentenceIntro: { pose: "explain", variantCount: 1 },
  identifyElementIntro: { pose: "explain", variantCount: 1 },
  listenIntro: { pose: "listen", variantCount: 1 },
  correct: { pose: "correct", variantCount: 6 },
  correctWithHint: { pose: "correct", variantCount: 3 },
  correctRun: { pose: "celebrate", variantCount: 3 },
  nearMiss: { pose: "think", variantCount: 3 },
  incorrect: { pose: "incorrect", variantCount: 3 },
  revealed: { pose: "explain", variantCount: 3 },
  bossIntro: { pose: "boss", variantCount: 3 },
  bossHit: { pose: "correct", variantCount: 3 },
  bossMiss: { pose: "boss", variantCount: 3 },
  bossWon: { pose: "celebrate", variantCount: 3 },
  bossLost: { pose: "incorrect", variantCount: 3 },
  testFailed: { pose: "explain", variantCount: 3 },
  newRank: { pose: "celebrate", variantCount: 3 },
  chapterMastered: { pose: "celebrate", variantCount: 3 },
  streakExtended: { pose: "celebrate", variantCount: 3 },
  goalReached: { pose: "celebrate", variantCount: 3 },
  perfect: { pose: "celebrate", variantCount: 3 },
  sessionFinished: { pose: "reward", variantCount: 3 },
  sessionDifficult: { pose: "wave", variantCount: 3 },
  reviewEmpty: { pose: "sleep", variantCount: 3 },
  reviewForms: { pose: "think", variantCount: 3 },
  reviewVocabulary: { pose: "think", variantCount: 3 },
  reviewEven: { pose: "reward", variantCount: 3 },
  readingIntro: { pose: "read", variantCount: 3 },
  readingQuestions: { pose: "think", variantCount: 3 },
  readingFinished: { pose: "reward", variantCount: 3 },
  flashIntro: { pose: "explain", variantCount: 3 },
  flashRecord: { pose: "celebrate", variantCount: 3 },
  flashFinished: { pose: "wave", variantCount: 3 },
  reminder: { pose: "wave", variantCount: 7 },
} satisfies Record<string, { pose: MascotPose; variantCount: number }>;

export type MascotSituation = keyof typeof SITUATIONS;

export type MascotAction =
  | { type: "startReview" | "startFlash" }
  | { type: "openChapter" | "openGrammar" | "startLesson" | "readText"; chapterId: number };

/** What the mascot says, before a wording is chosen. */
export type MascotAdvice = {
  situation: MascotSituation;
  /** Interpolated into the wording. */
  values?: Record<string, string | number>;
  action?: MascotAction;
};
