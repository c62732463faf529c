import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { MascotRow } from "@/components/learner-mascot";
import { ErrorNotice } from "@/components/request-state";
import { BackHeader, Screen } from "@/components/screen";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import { type LearnerProgress, mergeProgress, summarizeProgress } from "@/domain/progress";
import { useAccountStore } from "@/hooks/useAccountStore";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useRequest } from "@/hooks/useRequest";
import { useServices } from "@/hooks/useServices";
import type { ProgressChoice } from "@/stores/accountStore";

import { ChoiceOption } from "./ChoiceOption";

const CHOICES: readonly ProgressChoice[] = ["merge", "cloud", "device"];

type ConflictChoiceProps = { cloudProgress: LearnerProgress };

/** Leaving the screen cancels the sign-in and changes neither side. */
export function ConflictChoice({ cloudProgress }: ConflictChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { course, dialogs } = useServices();
  const localProgress = useProgressStore((state) => state.progress);
  const resolveConflict = useAccountStore((state) => state.resolveConflict);
  const cancelConflict = useAccountStore((state) => state.cancelConflict);
  const { isPending, errorCode, runRequest } = useRequest();
  const [selection, setSelection] = useState<ProgressChoice>("merge");
  const [summaries] = useState(() => ({
    merge: summarizeProgress(mergeProgress(localProgress, cloudProgress), course.chapters),
    cloud: summarizeProgress(cloudProgress, course.chapters),
    device: summarizeProgress(localProgress, course.chapters),
  }));

  useEffect(() => cancelConflict, [cancelConflict]);

  async function submitSelection(): Promise<void> {
    const isConfirmed =
      selection === "merge" ||
      (await dialogs.requestConfirmation({
        title: t(`account.conflict.${selection}.confirmTitle`),
        message: t(`account.conflict.${selection}.confirmMessage`, {
          xp: summaries[selection === "cloud" ? "device" : "cloud"].totalXp,
        }),
        confirmLabel: t("account.conflict.replace"),
        cancelLabel: t("common.cancel"),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await resolveConflict(selection);
    }
  }

  return (
    <Screen
      header={<BackHeader title={t("account.conflict.title")} />}
      footer={
        <>
          {errorCode && <ErrorNotice code={errorCode} />}
          <Button
            label={t("common.continue")}
            isLoading={isPending}
            onPress={() => runRequest(submitSelection)}
          />
        </>
      }
    >
      <MascotRow pose="think">
        <Text variant="callout">{t("account.conflict.message")}</Text>
      </MascotRow>
      <View role="radiogroup" style={styles.options}>
        {CHOICES.map((choice) => (
          <ChoiceOption
            key={choice}
            choice={choice}
            summary={summaries[choice]}
            isSelected={choice === selection}
            onPress={() => setSelection(choice)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.md } });
