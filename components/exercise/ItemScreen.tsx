import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { BossHeader } from "@/components/boss";
import { Screen, SessionHeader } from "@/components/screen";
import { type Answer, canSubmitAnswer, type ExerciseItem } from "@/domain/exercises";
import type { SessionState } from "@/stores/sessionStore";

import { AnswerActions } from "./AnswerActions";
import { AnswerInput } from "./AnswerInput";
import { FeedbackPanel } from "./FeedbackPanel";
import { formatHint } from "./formatHint";
import { ItemPrompt } from "./ItemPrompt";
import { useItemGuidance } from "./useItemGuidance";

type ItemScreenProps = { item: ExerciseItem; state: SessionState };

/** Stays mounted between items, so that the mascot's native views are not created again. */
export function ItemScreen({ item, state }: ItemScreenProps): ReactNode {
  const { i18n } = useTranslation();
  const { session, itemIndex, answeredItems } = state;
  const [draft, setDraft] = useState<Answer | null>(null);
  const [usedHint, setUsedHint] = useState(false);
  const { message, isFirstOfType, markTypeIntroduced } = useItemGuidance(item, state);

  // Skipping a listening item replaces it with another type at the same index.
  const itemKey = `${itemIndex}-${item.type}`;
  const [previousItemKey, setPreviousItemKey] = useState(itemKey);
  if (itemKey !== previousItemKey) {
    setPreviousItemKey(itemKey);
    setDraft(null);
    setUsedHint(false);
  }

  const answeredItem = answeredItems.at(itemIndex);
  const bossChapterId = session.kind === "boss" ? session.chapterId : null;
  const hint = usedHint ? item.hint : null;
  const typeIntroduction = isFirstOfType ? `**${message.headline}** ${message.body}` : undefined;
  const tip = hint ? formatHint(hint, i18n) : typeIntroduction;
  const resultColor = answeredItem?.isCorrect ? "correctSurface" : "incorrectSurface";

  function submitAnswer(answer: Answer | null): void {
    if (answer && canSubmitAnswer(answer)) {
      Keyboard.dismiss();
      markTypeIntroduced();
      state.submitAnswer(answer, usedHint);
    }
  }

  const header = bossChapterId ? (
    <BossHeader
      chapterId={bossChapterId}
      answeredItems={answeredItems}
      isHit={answeredItem?.isCorrect ?? false}
    />
  ) : (
    <SessionHeader fraction={answeredItems.length / session.items.length} />
  );
  const footer = answeredItem ? (
    <FeedbackPanel
      answeredItem={answeredItem}
      message={message}
      hasMascot={!bossChapterId && "task" in item}
      onContinue={state.advanceItem}
    />
  ) : (
    <AnswerActions
      allowsHelp={session.allowsHelp}
      canShowHint={item.hint !== null && !usedHint}
      canCheck={draft !== null && canSubmitAnswer(draft)}
      onShowHint={() => setUsedHint(true)}
      onShowAnswer={() => submitAnswer({ type: "revealed" })}
      onSkipListening={item.type === "listen" ? state.skipListening : undefined}
      onCheck={() => submitAnswer(draft)}
    />
  );

  return (
    <Screen
      header={header}
      footer={footer}
      footerColor={answeredItem && resultColor}
      keepsEndVisible={!("choices" in item || "tiles" in item)}
      scrollResetKey={itemKey}
    >
      <ItemPrompt
        item={item}
        itemIndex={itemIndex}
        hasMascot={!bossChapterId}
        reactionPose={answeredItem && message.pose}
        tip={answeredItem ? undefined : tip}
      />
      <AnswerInput
        key={itemKey}
        item={item}
        draft={draft}
        hint={hint}
        answeredItem={answeredItem}
        onChange={setDraft}
        onSubmit={() => submitAnswer(draft)}
      />
    </Screen>
  );
}
