import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { TextButton } from "@/components/button";
import { TextField } from "@/components/text-field";
import { useAccountStore } from "@/hooks/useAccountStore";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";
import { emailSchema, passwordSchema, RESET_CODE_LENGTH, resetCodeSchema } from "@/services/api";

import { AuthScreen } from "./AuthScreen";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";
import { useAuthForm } from "./useAuthForm";

const requestSchema = z.object({ email: emailSchema });
const confirmationSchema = requestSchema.extend({
  code: resetCodeSchema,
  password: passwordSchema,
});

export function PasswordReset(): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const language = useSetting("language");
  const confirmPasswordReset = useAccountStore((state) => state.confirmPasswordReset);
  const { fields, isPending, errorCode, submitForm } = useAuthForm();
  const [step, setStep] = useState<"request" | "confirm">("request");

  function submitStep(): void {
    if (step === "confirm") {
      submitForm(confirmationSchema, confirmPasswordReset);
      return;
    }
    submitForm(requestSchema, async ({ email }) => {
      await api.requestPasswordReset(email, language);
      setStep("confirm");
    });
  }

  function restartReset(): void {
    fields.code.onChangeText("");
    setStep("request");
  }

  return (
    <AuthScreen
      title={t("account.reset.title")}
      pose={step === "request" ? "think" : "read"}
      message={t(`account.reset.${step}.message`, { email: fields.email.value.trim() })}
      submitLabel={t(`account.reset.${step}.submit`)}
      isPending={isPending}
      errorCode={errorCode}
      onSubmit={submitStep}
    >
      {step === "request" ? (
        <EmailField {...fields.email} onSubmitEditing={submitStep} />
      ) : (
        <>
          <TextField
            {...fields.code}
            label={t("account.reset.code")}
            hint={t("account.reset.codeHint", { length: RESET_CODE_LENGTH })}
            inputMode="numeric"
            autoComplete="one-time-code"
          />
          <PasswordField
            {...fields.password}
            label={t("account.reset.newPassword")}
            isNew
            onSubmitEditing={submitStep}
          />
          <TextButton label={t("account.reset.restart")} onPress={restartReset} />
        </>
      )}
    </AuthScreen>
  );
}
