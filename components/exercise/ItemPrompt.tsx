import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { MascotRow } from "@/components/learner-mascot";
import { RichText, Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import type { ExerciseItem } from "@/domain/exercises";
import type { MascotPose } from "@/domain/mascot";

import { FormPromptCard } from "./FormPromptCard";
import { PromptContent } from "./PromptContent";

type ItemPromptProps = {
  item: ExerciseItem;
  itemIndex: number;
  hasMascot: boolean;
  reactionPose?: MascotPose;
  /** A hint or the introduction of the item type. */
  tip?: string;
};

export function ItemPrompt({
  item,
  itemIndex,
  hasMascot,
  reactionPose,
  tip,
}: ItemPromptProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(tip?.replaceAll("*", ""));

  const restingPose = item.type === "listen" ? "listen" : "idle";
  const tipText = tip && (
    <RichText role="alert" variant="callout" style={styles.tipText}>
      {tip}
    </RichText>
  );
  const instruction = (
    <Text role="heading" variant="title">
      {formatInstruction(item, t)}
    </Text>
  );

  if ("task" in item) {
    return (
      <>
        {instruction}
        <FormPromptCard prompt={item} />
        {tipText && <MascotRow pose="explain">{tipText}</MascotRow>}
      </>
    );
  }
  // The key makes each of two consecutive listening items play its clip.
  const content = <PromptContent key={itemIndex} item={item} />;
  return (
    <>
      {instruction}
      {hasMascot ? (
        <MascotRow pose={reactionPose ?? (tip ? "explain" : restingPose)}>{content}</MascotRow>
      ) : (
        <Card style={styles.card}>{content}</Card>
      )}
      {tipText && (
        <Card color="infoSurface" style={styles.tip}>
          <Icon name="bulb" size={22} color="info" />
          {tipText}
        </Card>
      )}
    </>
  );
}

function formatInstruction(item: ExerciseItem, t: TFunction): string {
  if (item.type !== "findElement") {
    return t(`exercise.instructions.${item.type}`);
  }
  const { query } = item;
  if (query.kind === "construction") {
    return t(`exercise.findConstruction.${query.clauseKind}`);
  }
  const instruction = t(`exercise.findElement.${query.element}`);
  return query.clauseKind
    ? `${instruction} ${t(`exercise.inClause.${query.clauseKind}`)}`
    : instruction;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl },
  tip: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
  tipText: { flexShrink: 1 },
});
