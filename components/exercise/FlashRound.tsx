import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTimeout } from "@/hooks/useTimeout";
import type { SessionState } from "@/stores/sessionStore";

import { AnswerInput } from "./AnswerInput";
import { FlashHeader } from "./FlashHeader";
import { ItemPrompt } from "./ItemPrompt";

type FlashRoundProps = { state: SessionState };

/** A wrong answer stays longer, so that its correction can be read and guessing does not pay. */
const RESULT_DURATIONS_MS = { correct: 300, incorrect: 1400 };

export function FlashRound({ state }: FlashRoundProps): ReactNode {
  const { t } = useTranslation();
  const { session, itemIndex, answeredItems, advanceItem } = state;
  const item = session.items[itemIndex];
  const answeredItem = answeredItems.at(itemIndex);
  const result = answeredItem && (answeredItem.isCorrect ? "correct" : "incorrect");
  useAnnouncement(
    result && t(`exercise.announcements.${result}`, { solution: item.solution.text })
  );

  useTimeout(advanceItem, result ? RESULT_DURATIONS_MS[result] : null);

  const score = answeredItems.filter(({ isCorrect }) => isCorrect).length;
  return (
    <Screen
      scrollResetKey={itemIndex}
      header={
        <FlashHeader
          startedAt={session.startedAt}
          score={score}
          onTimeout={state.completeSession}
        />
      }
    >
      <ItemPrompt item={item} itemIndex={itemIndex} hasMascot reactionPose={result} />
      <AnswerInput
        item={item}
        draft={answeredItem?.answer ?? null}
        answeredItem={answeredItem}
        onChange={(answer) => state.submitAnswer(answer, false)}
      />
    </Screen>
  );
}
