import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, TextButton } from "@/components/button";
import { SPACING } from "@/constants/layout";

type AnswerActionsProps = {
  allowsHelp: boolean;
  canShowHint: boolean;
  canCheck: boolean;
  onShowHint: () => void;
  onShowAnswer: () => void;
  onSkipListening?: () => void;
  onCheck: () => void;
};

export function AnswerActions({
  allowsHelp,
  canShowHint,
  canCheck,
  onShowHint,
  onShowAnswer,
  onSkipListening,
  onCheck,
}: AnswerActionsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View>
      {onSkipListening && (
        <TextButton
          label={t("exercise.cannotListen")}
          color="textMuted"
          onPress={onSkipListening}
        />
      )}
      {allowsHelp && (
        <View style={styles.helpRow}>
          <TextButton
            label={t("exercise.hint")}
            icon="bulb"
            isDisabled={!canShowHint}
            onPress={onShowHint}
          />
          <TextButton label={t("exercise.showAnswer")} onPress={onShowAnswer} />
        </View>
      )}
      <Button label={t("exercise.check")} isDisabled={!canCheck} onPress={onCheck} />
    </View>
  );
}

const styles = StyleSheet.create({
  helpRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
});
