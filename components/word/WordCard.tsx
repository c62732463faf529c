import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/card";
import { ChipList } from "@/components/chip";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import type { Word } from "@/domain/course";
import { formatDictionaryEntry } from "@/domain/latin";
import { useSetting } from "@/hooks/useSetting";

import { formatEntryDetails } from "./formatEntryDetails";
import { getWordLabels } from "./getWordLabels";
import { Headword } from "./Headword";
import { PlayButton } from "./PlayButton";

type WordCardProps = { word: Word; playsOnMount?: boolean };

export function WordCard({ word, playsOnMount }: WordCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useSetting("language");
  const details = formatEntryDetails(formatDictionaryEntry(word), word.lemma);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.entry}>
          <Headword text={word.lemma} />
          {details !== "" && (
            <Text font="italic" color="textMuted">
              {details}
            </Text>
          )}
        </View>
        <PlayButton wordId={word.id} size={52} playsOnMount={playsOnMount} />
      </View>
      <Text variant="large">{word.meanings[language].join(", ")}</Text>
      <ChipList
        labels={[...getWordLabels(word, t), t("common.chapter", { chapterId: word.chapterId })]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  entry: { flex: 1 },
});
