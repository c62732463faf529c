import type { ReactNode } from "react";

import { UnavailableScreen } from "@/components/state-message";
import { Summary } from "@/components/summary";
import { useSession } from "@/hooks/useSession";
import type { SessionBuilder } from "@/stores/sessionStore";

import { FlashRound } from "./FlashRound";
import { IntroductionScreen } from "./IntroductionScreen";
import { ItemScreen } from "./ItemScreen";

type ExerciseSessionProps = { buildSession: SessionBuilder };

export function ExerciseSession({ buildSession }: ExerciseSessionProps): ReactNode {
  const state = useSession(buildSession);
  const { session, itemIndex, introducedWordIds, summary } = state;
  const item = session.items.at(itemIndex);

  if (session.kind === "flash" && !summary) {
    return <FlashRound state={state} />;
  }
  if (session.kind === "flash" || !item) {
    return summary ? (
      <Summary summary={summary} onReplayMistakes={state.replayMistakes} />
    ) : (
      <UnavailableScreen />
    );
  }

  const newWord = session.introductions.find(
    (introduction) =>
      introduction.itemIndex === itemIndex && !introducedWordIds.includes(introduction.word.id)
  )?.word;
  if (newWord) {
    return (
      <IntroductionScreen
        wordId={newWord.id}
        fraction={itemIndex / session.items.length}
        onContinue={() => state.dismissIntroduction(newWord.id)}
      />
    );
  }
  return <ItemScreen item={item} state={state} />;
}
