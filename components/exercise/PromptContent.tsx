import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MarkedText, Text } from "@/components/text";
import { getGovernedCaseLabels, PlayButton } from "@/components/word";
import { SPACING } from "@/constants/layout";
import type { ExerciseItem, FormPrompt } from "@/domain/exercises";

type PromptContentProps = { item: Exclude<ExerciseItem, FormPrompt> };

const MAX_LARGE_LEMMA_LENGTH = 10;

export function PromptContent({ item }: PromptContentProps): ReactNode {
  const { t } = useTranslation();

  switch (item.type) {
    case "buildSentence":
      return <Text variant="large">{item.translation}</Text>;
    case "findElement":
    case "identifyElement":
      return (
        <>
          {item.type === "findElement" ? (
            <Text variant="large">{item.sentence}</Text>
          ) : (
            <MarkedText
              variant="large"
              text={item.sentence}
              range={item.phraseRange}
              aria-label={`${item.sentence} ${t("exercise.marked", { phrase: item.phrase.text })}`}
            />
          )}
          {item.translation && (
            <Text variant="callout" color="textMuted">
              {item.translation}
            </Text>
          )}
        </>
      );
    case "listen":
      return (
        <View style={styles.listen}>
          <PlayButton wordId={item.word.id} size={76} playsOnMount />
        </View>
      );
    default: {
      const { word } = item;
      const showsLatin = item.type === "chooseMeaning" || item.type === "typeMeaning";
      return (
        <View style={styles.word}>
          <View style={styles.wordText}>
            <Text
              variant={
                showsLatin && word.lemma.length <= MAX_LARGE_LEMMA_LENGTH ? "largeTitle" : "title"
              }
            >
              {showsLatin ? word.lemma : word.meanings.join(", ")}
            </Text>
            <Text variant="callout" color="textMuted">
              {[
                t(`grammar.partsOfSpeech.${word.pos}`),
                ...getGovernedCaseLabels(word.governedCases, t),
              ].join(", ")}
            </Text>
          </View>
          {showsLatin && <PlayButton wordId={word.id} size={44} />}
        </View>
      );
    }
  }
}

const styles = StyleSheet.create({
  listen: { alignItems: "center", paddingVertical: SPACING.xs },
  word: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  wordText: { flexShrink: 1 },
});
