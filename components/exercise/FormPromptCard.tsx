import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/card";
import { ChipList } from "@/components/chip";
import { RichText, Text } from "@/components/text";
import { Headword } from "@/components/word";
import type { FormPrompt } from "@/domain/exercises";
import { getTagLabels } from "@/locales/formatTags";

type FormPromptCardProps = { prompt: FormPrompt };

const GAP = "_____";

export function FormPromptCard({
  prompt: { lemma, meaning, task, displayTags },
}: FormPromptCardProps): ReactNode {
  const { t, i18n } = useTranslation();

  return (
    <Card>
      <View>
        <Headword text={lemma} isCentered />
        {meaning && (
          <Text variant="callout" color="textMuted" isCentered>
            {meaning}
          </Text>
        )}
      </View>
      {task.kind === "agreement" && (
        <RichText variant="large" isCentered>
          {t("exercise.agreeWith", { noun: task.nounForm }) +
            (task.nounMeaning ? ` (${task.nounMeaning})` : "")}
        </RichText>
      )}
      {task.kind === "principalPart" && (
        <Text variant="large" font="italic" isCentered>
          {task.parts.map((part) => part ?? GAP).join(", ")}
        </Text>
      )}
      {displayTags.length > 0 && <ChipList labels={getTagLabels(displayTags, i18n)} isCentered />}
    </Card>
  );
}
