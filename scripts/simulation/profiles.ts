import type { Accuracy, StudyMethod } from "./simulatedLearner";

export type LearnerProfile = Readonly<{
  name: string;
  seed: number;
  method: StudyMethod;
  accuracy: Accuracy;
}>;

export const FLAWLESS: LearnerProfile = {
  name: "flawless",
  seed: 1,
  method: "lesson",
  accuracy: { vocab: 1, form: 1, syntax: 1 },
};

export const AVERAGE: LearnerProfile = {
  name: "85% right",
  seed: 2,
  method: "lesson",
  accuracy: { vocab: 0.85, form: 0.85, syntax: 0.85 },
};

export const WEAK_IN_FORMS: LearnerProfile = {
  name: "weak in forms",
  seed: 3,
  method: "lesson",
  accuracy: { vocab: 0.9, form: 0.55, syntax: 0.85 },
};

export const WEAK_IN_VOCAB: LearnerProfile = {
  name: "weak in vocabulary",
  seed: 4,
  method: "lesson",
  accuracy: { vocab: 0.55, form: 0.9, syntax: 0.85 },
};

export const TESTS_ONLY: LearnerProfile = {
  name: "chapter tests only",
  seed: 5,
  method: "chapterTest",
  accuracy: { vocab: 0.9, form: 0.9, syntax: 0.9 },
};
