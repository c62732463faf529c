import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Landscape } from "@/components/artwork";
import { Button, IconButton } from "@/components/button";
import { Card } from "@/components/card";
import { LearnerMascot } from "@/components/learner-mascot";
import { Screen, SessionHeader } from "@/components/screen";
import { Span, Text } from "@/components/text";
import { RADIUS, SPACING } from "@/constants/layout";
import type { ReadingText, Token } from "@/domain/course";
import { useMascotMessage } from "@/hooks/useMascotMessage";
import { useSetting } from "@/hooks/useSetting";

import { GlossCard } from "./GlossCard";
import { TappableSentence } from "./TappableSentence";

type SentenceScreenProps = {
  text: ReadingText;
  sentenceIndex: number;
  fraction: number;
  onBack: () => void;
  onNext: () => void;
};

const MASCOT_WIDTH_FRACTION = 0.38;

export function SentenceScreen({
  text,
  sentenceIndex,
  fraction,
  onBack,
  onNext,
}: SentenceScreenProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const language = useSetting("language");
  const message = useMascotMessage({ kind: "readingIntro" });
  const [tappedToken, setTappedToken] = useState<Token | null>(null);
  const [translatedIndex, setTranslatedIndex] = useState<number | null>(null);
  const sentence = text.sentences[sentenceIndex];
  const selectedToken = sentence.tokens.find((token) => token === tappedToken);
  const isTranslated = translatedIndex === sentenceIndex;
  useAnnouncement(isTranslated ? sentence[language] : undefined);

  const footer = (
    <>
      <Button
        tone="secondary"
        label={t(isTranslated ? "reading.hideTranslation" : "reading.showTranslation")}
        onPress={() => setTranslatedIndex(isTranslated ? null : sentenceIndex)}
      />
      <View style={styles.navigation}>
        {sentenceIndex > 0 && (
          <IconButton
            icon="chevronLeft"
            color="info"
            label={t("reading.previous")}
            onPress={onBack}
          />
        )}
        <Button
          label={t(
            sentenceIndex === text.sentences.length - 1 ? "reading.toQuestions" : "reading.next"
          )}
          onPress={onNext}
          style={styles.nextButton}
        />
      </View>
    </>
  );

  return (
    <Screen
      header={<SessionHeader fraction={fraction} />}
      footer={footer}
      keepsEndVisible={selectedToken !== undefined || isTranslated}
    >
      <Landscape style={styles.landscape}>
        <LearnerMascot pose={message.pose} size={width * MASCOT_WIDTH_FRACTION} />
      </Landscape>
      <View>
        <Text variant="overline" color="textMuted">
          {t("reading.sentencePosition", {
            position: sentenceIndex + 1,
            total: text.sentences.length,
          })}
        </Text>
        <Text role="heading" variant="headline">
          {text.title.la}
          <Span font="regular" color="textMuted">{` · ${text.title[language]}`}</Span>
        </Text>
      </View>
      <TappableSentence
        sentence={sentence}
        selectedToken={selectedToken}
        onSelect={(token) => setTappedToken(token === selectedToken ? null : token)}
      />
      {selectedToken && <GlossCard token={selectedToken} chapterId={text.chapterId} />}
      {isTranslated && (
        <Card color="infoSurface">
          <Text role="alert">{sentence[language]}</Text>
        </Card>
      )}
      {sentenceIndex === 0 && !selectedToken && !isTranslated && (
        <Text variant="callout" color="textMuted">
          <Span font="bold">{message.headline}</Span> {message.body}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  landscape: { borderRadius: RADIUS.card, aspectRatio: 1.8, paddingBottom: SPACING.xs },
  navigation: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  nextButton: { flex: 1 },
});
