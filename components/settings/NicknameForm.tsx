import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { MascotRow } from "@/components/learner-mascot";
import { BackHeader, Screen } from "@/components/screen";
import { MessageText } from "@/components/speech-bubble";
import { TextField } from "@/components/text-field";
import { useGoBack } from "@/hooks/useGoBack";
import { useMascotMessage } from "@/hooks/useMascotMessage";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useSetting } from "@/hooks/useSetting";

import { useDisplayNameField } from "./useDisplayNameField";

export function NicknameForm(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const changeSettings = useProgressStore((state) => state.changeSettings);
  const { validName, fieldProps, submitName } = useDisplayNameField(
    useSetting("displayName"),
    (displayName) => {
      changeSettings({ displayName });
      goBack();
    }
  );
  const message = useMascotMessage({ kind: "nameChoice", name: validName });

  return (
    <Screen
      header={<BackHeader />}
      footer={<Button label={t("common.save")} onPress={submitName} />}
      keepsEndVisible
    >
      <MascotRow pose={message.pose}>
        <MessageText message={message} />
      </MascotRow>
      <TextField {...fieldProps} />
    </Screen>
  );
}
