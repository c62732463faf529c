import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, DoubleTapGuard, TextButton } from "@/components/button";
import { MascotRow } from "@/components/learner-mascot";
import { Screen, SessionHeader } from "@/components/screen";
import { MessageText } from "@/components/speech-bubble";
import { Text } from "@/components/text";
import { ChoiceList } from "@/components/tile";
import type { ReadingText } from "@/domain/course";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useMascotMessage } from "@/hooks/useMascotMessage";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";

type QuestionScreenProps = {
  text: ReadingText;
  questionIndex: number;
  submittedIndex?: number;
  fraction: number;
  onSubmit: (answerIndex: number) => void;
  onBack: () => void;
  onNext: () => void;
};

export function QuestionScreen({
  text,
  questionIndex,
  submittedIndex,
  fraction,
  onSubmit,
  onBack,
  onNext,
}: QuestionScreenProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const language = useSetting("language");
  const [selectedIndex, setSelectedIndex] = useState(submittedIndex ?? -1);
  const { prompt, options, answerIndex } = text.questions[questionIndex];
  const choices = options.map((option) => option[language]);
  const isSubmitted = submittedIndex !== undefined;
  const result = submittedIndex === answerIndex ? "correct" : "incorrect";
  const message = useMascotMessage(
    isSubmitted ? { kind: "answer", result, runLength: 0 } : { kind: "readingQuestions" }
  );
  const body =
    isSubmitted && result === "incorrect"
      ? t("reading.correction", { answer: choices[answerIndex] })
      : message.body;
  useAnnouncement(isSubmitted ? `${message.headline} ${body}` : undefined);

  function submitAnswer(): void {
    haptics.playPattern(selectedIndex === answerIndex ? "success" : "error");
    onSubmit(selectedIndex);
  }

  const footer = isSubmitted ? (
    <DoubleTapGuard>
      <Button label={t("common.continue")} tone={result} onPress={onNext} />
    </DoubleTapGuard>
  ) : (
    <>
      <TextButton
        label={t(questionIndex === 0 ? "reading.backToText" : "common.back")}
        icon="chevronLeft"
        onPress={onBack}
      />
      <Button label={t("exercise.check")} isDisabled={selectedIndex < 0} onPress={submitAnswer} />
    </>
  );

  return (
    <Screen header={<SessionHeader fraction={fraction} />} footer={footer}>
      <MascotRow pose={message.pose}>
        <MessageText message={{ headline: message.headline, body }} />
      </MascotRow>
      <Text variant="overline" color="textMuted">
        {t("reading.questionPosition", {
          position: questionIndex + 1,
          total: text.questions.length,
        })}
      </Text>
      <Text role="heading" variant="title">
        {prompt[language]}
      </Text>
      <ChoiceList
        choices={choices}
        selectedChoice={choices[selectedIndex]}
        correctChoice={isSubmitted ? choices[answerIndex] : undefined}
        onSelect={(choice) => setSelectedIndex(choices.indexOf(choice))}
      />
    </Screen>
  );
}
