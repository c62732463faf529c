import { type ReactNode, useState } from "react";

import { Summary } from "@/components/summary";
import type { ReadingText } from "@/domain/course";
import { finishReading } from "@/domain/reading";
import { createSessionSummary, type SessionSummary } from "@/domain/summary";
import { useLeaveConfirmation } from "@/hooks/useLeaveConfirmation";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useServices } from "@/hooks/useServices";

import { QuestionScreen } from "./QuestionScreen";
import { SentenceScreen } from "./SentenceScreen";

type ReadingProps = { text: ReadingText };

export function Reading({ text }: ReadingProps): ReactNode {
  const { course, createId, getTime } = useServices();
  const editProgress = useProgressStore((state) => state.editProgress);
  // The id is fixed at the start, so that finishing twice writes one log.
  const [attempt] = useState(() => ({ id: createId(), startedAt: getTime() }));
  /** Counts through the sentences and then the questions. */
  const [stepIndex, setStepIndex] = useState(0);
  const [answerIndexes, setAnswerIndexes] = useState<number[]>([]);
  const [summary, setSummary] = useState<SessionSummary | null>(null);
  useLeaveConfirmation(stepIndex > 0 && summary === null, "reading");

  const stepCount = text.sentences.length + text.questions.length;
  const questionIndex = stepIndex - text.sentences.length;
  const navigation = {
    fraction: stepIndex / stepCount,
    onBack: () => setStepIndex(stepIndex - 1),
    onNext: () => setStepIndex(stepIndex + 1),
  };

  function submitAnswer(answerIndex: number): void {
    const nextAnswerIndexes = [...answerIndexes, answerIndex];
    setAnswerIndexes(nextAnswerIndexes);
    if (nextAnswerIndexes.length === text.questions.length) {
      editProgress((progress, { now }) => {
        const changes = finishReading(
          progress,
          { ...attempt, text, answerIndexes: nextAnswerIndexes },
          now
        );
        setSummary(
          createSessionSummary(course, {
            initialProgress: progress,
            progress,
            changes,
            answeredItems: [],
          })
        );
        return changes;
      });
    }
  }

  if (summary && stepIndex === stepCount) {
    return <Summary summary={summary} />;
  }
  if (questionIndex < 0) {
    return <SentenceScreen text={text} sentenceIndex={stepIndex} {...navigation} />;
  }
  return (
    <QuestionScreen
      key={questionIndex}
      text={text}
      questionIndex={questionIndex}
      submittedIndex={answerIndexes.at(questionIndex)}
      onSubmit={submitAnswer}
      {...navigation}
    />
  );
}
