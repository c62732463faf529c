import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { LearnerMascot } from "@/components/learner-mascot";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import type { MascotPose } from "@/domain/mascot";

type StateMessageProps = {
  pose: MascotPose;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

/** An empty, offline or error state: a pose, one sentence and one action. */
export function StateMessage({ pose, title, message, action }: StateMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <LearnerMascot pose={pose} size={180} />
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  action: { alignSelf: "stretch", marginTop: SPACING.lg },
});
