import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { MascotRow } from "@/components/learner-mascot";
import { ErrorNotice } from "@/components/request-state";
import { BackHeader, Screen } from "@/components/screen";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import type { MascotPose } from "@/domain/mascot";
import { useAccountStore } from "@/hooks/useAccountStore";
import { useGoBack } from "@/hooks/useGoBack";
import type { ErrorCode } from "@/services/api";

import { ConflictChoice } from "./ConflictChoice";

type AuthScreenProps = {
  title: string;
  pose: MascotPose;
  message: string;
  submitLabel: string;
  isPending: boolean;
  errorCode: ErrorCode | null;
  onSubmit: () => void;
  children: ReactNode;
};

/** The frame of a form that signs in. Asks about conflicting progress, and closes once signed in. */
export function AuthScreen({
  title,
  pose,
  message,
  submitLabel,
  isPending,
  errorCode,
  onSubmit,
  children,
}: AuthScreenProps): ReactNode {
  const isFocused = useIsFocused();
  const isSignedIn = useAccountStore((state) => state.status === "signedIn");
  const cloudProgress = useAccountStore((state) => state.conflict?.cloud.progress);
  const closeScreen = useEffectEvent(useGoBack());

  useEffect(() => {
    if (isSignedIn && isFocused) {
      closeScreen();
    }
  }, [isSignedIn, isFocused]);

  // On a small phone, the notice and the keyboard together would cover the fields.
  useEffect(() => {
    if (errorCode) {
      Keyboard.dismiss();
    }
  }, [errorCode]);

  if (cloudProgress && isFocused) {
    return <ConflictChoice cloudProgress={cloudProgress} />;
  }
  return (
    <Screen
      header={<BackHeader title={title} />}
      contentStyle={styles.content}
      footer={
        <>
          {errorCode && <ErrorNotice code={errorCode} />}
          <Button label={submitLabel} isLoading={isPending} onPress={onSubmit} />
        </>
      }
    >
      <MascotRow pose={pose}>
        <Text variant="callout">{message}</Text>
      </MascotRow>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
