import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { Button, DoubleTapGuard } from "@/components/button";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { LearnerMascot } from "@/components/learner-mascot";
import { MarkedText, RichText, Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import type { AnsweredItem } from "@/domain/exercises";
import type { MascotPose } from "@/domain/mascot";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AllFormsButton } from "./AllFormsButton";
import { formatDiagnosis } from "./formatDiagnosis";

type FeedbackPanelProps = {
  answeredItem: AnsweredItem;
  message: { headline: string; body: string; pose: MascotPose };
  hasMascot: boolean;
  onContinue: () => void;
};

const MASCOT_SIZE = 116;
const MAX_HEIGHT_FRACTION = 0.45;

export function FeedbackPanel({
  answeredItem,
  message,
  hasMascot,
  onContinue,
}: FeedbackPanelProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { height } = useWindowDimensions();
  const { item, isCorrect, note, diagnosis } = answeredItem;
  const tone = isCorrect ? "correct" : "incorrect";
  const explanation = diagnosis
    ? formatDiagnosis(diagnosis, i18n)
    : note && t(`exercise.notes.${note.kind}`, note);
  const canShowForms = !isCorrect && "task" in item;
  useAnnouncement(
    `${t(`exercise.announcements.${tone}`, { solution: item.solution.text })} ${explanation?.replaceAll("*", "") ?? ""}`
  );

  return (
    <>
      <ScrollView
        style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
      >
        <View style={hasMascot && styles.besideMascot}>
          <View style={styles.headline}>
            <Icon name={isCorrect ? "check" : "close"} color={tone} />
            <Text role="heading" variant="title" color={tone} style={styles.headlineText}>
              {message.headline}
            </Text>
          </View>
          {!explanation && (
            <Text variant="callout" color={tone}>
              {message.body}
            </Text>
          )}
        </View>
        <View>
          <MarkedText
            testID="solution"
            variant="title"
            font="regular"
            text={item.solution.text}
            range={item.solution.endingRange}
            markColor={tone}
          />
          <Text variant="callout" color="textMuted">
            {item.solution.detail}
          </Text>
        </View>
        {explanation && (
          <Card style={styles.explanation}>
            <RichText variant="callout">{explanation}</RichText>
          </Card>
        )}
        {canShowForms && (
          <AllFormsButton
            wordId={item.wordId}
            chapterId={item.scopeChapterId}
            focusedTags={item.tags}
          />
        )}
      </ScrollView>
      {hasMascot && (
        <View style={styles.mascot}>
          <LearnerMascot pose={message.pose} size={MASCOT_SIZE} />
        </View>
      )}
      <DoubleTapGuard>
        <Button label={t("common.continue")} tone={tone} onPress={onContinue} />
      </DoubleTapGuard>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  besideMascot: { paddingRight: MASCOT_SIZE - SPACING.xl },
  headline: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  headlineText: { flexShrink: 1 },
  explanation: { paddingVertical: SPACING.md },
  mascot: { position: "absolute", top: -MASCOT_SIZE * 0.55, right: SPACING.sm },
});
