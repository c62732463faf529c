import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, DoubleTapGuard } from "@/components/button";
import { MascotRow } from "@/components/learner-mascot";
import { Screen, SessionHeader } from "@/components/screen";
import { MessageText } from "@/components/speech-bubble";
import { ExampleCard, WordCard } from "@/components/word";
import { useMascotMessage } from "@/hooks/useMascotMessage";
import { useServices } from "@/hooks/useServices";

type IntroductionScreenProps = { wordId: string; fraction: number; onContinue: () => void };

export function IntroductionScreen({
  wordId,
  fraction,
  onContinue,
}: IntroductionScreenProps): ReactNode {
  const { t } = useTranslation();
  const word = useServices().course.getWord(wordId);
  const message = useMascotMessage({ kind: "newWord" }, wordId);
  const footer = (
    <DoubleTapGuard key={wordId}>
      <Button label={t("exercise.gotIt")} onPress={onContinue} />
    </DoubleTapGuard>
  );

  return (
    <Screen header={<SessionHeader fraction={fraction} />} footer={footer} scrollResetKey={wordId}>
      <MascotRow pose={message.pose}>
        <MessageText message={message} />
      </MascotRow>
      <WordCard key={wordId} word={word} playsOnMount />
      <ExampleCard word={word} />
    </Screen>
  );
}
