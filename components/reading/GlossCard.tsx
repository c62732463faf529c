import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/card";
import { ChipList } from "@/components/chip";
import { Span, Text } from "@/components/text";
import { formatEntryDetails, PlayButton } from "@/components/word";
import { SPACING } from "@/constants/layout";
import type { Token } from "@/domain/course";
import { GENDER_ABBREVIATIONS } from "@/domain/latin";
import { getGloss } from "@/domain/reading";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";
import { formatTags } from "@/locales/formatTags";

type GlossCardProps = { token: Token; chapterId: number };

export function GlossCard({ token, chapterId }: GlossCardProps): ReactNode {
  const { t, i18n } = useTranslation();
  const gloss = getGloss(useServices().course, chapterId, token);
  const meanings = gloss.meanings[useSetting("language")].join(", ");
  const formLabels = gloss.analyses.map(({ tags, genders }) =>
    `${formatTags(tags, i18n)} ${genders.map((gender) => GENDER_ABBREVIATIONS[gender]).join("/")}`.trim()
  );
  useAnnouncement([gloss.lemma, meanings, ...formLabels].join(". "));

  return (
    <Card testID="gloss">
      <View style={styles.heading}>
        <View style={styles.entry}>
          <Text color="textMuted">
            <Text variant="title">{gloss.lemma}</Text>{" "}
            <Span font="italic">{formatEntryDetails(gloss.citation, gloss.lemma)}</Span>
          </Text>
          <Text>{meanings}</Text>
          {token.enclitic && (
            <Text color="textMuted">{t(`grammar.enclitics.${token.enclitic}`)}</Text>
          )}
        </View>
        <PlayButton wordId={token.wordId} />
      </View>
      {formLabels.length > 1 && (
        <Text variant="footnote" color="textMuted">
          {t("reading.possibleForms")}
        </Text>
      )}
      {formLabels.length > 0 && <ChipList labels={formLabels} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  entry: { flex: 1 },
});
