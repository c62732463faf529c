import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BossEmblem } from "@/components/artwork";
import { Card } from "@/components/card";
import { LearnerMascot } from "@/components/learner-mascot";
import { Span, Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import type { CourseSection } from "@/domain/course";
import { useSetting } from "@/hooks/useSetting";

type BossCardProps = {
  section: CourseSection;
  isPassed: boolean;
  message: { headline: string; body: string };
};

export function BossCard({ section, isPassed, message }: BossCardProps): ReactNode {
  const language = useSetting("language");

  return (
    <Card color="boss" style={styles.card}>
      <View style={styles.opponents}>
        <LearnerMascot pose={isPassed ? "celebrate" : "boss"} hasHelmet size={128} />
        <BossEmblem sectionId={section.id} size={116} />
      </View>
      <Text variant="title" color="reward" isCentered>
        {section.bossOpponent[language]}
      </Text>
      <Text variant="callout" color="onBoss" isCentered>
        <Span font="bold">{message.headline}</Span> {message.body}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.xl },
  opponents: { flexDirection: "row", alignItems: "center", justifyContent: "space-evenly" },
});
