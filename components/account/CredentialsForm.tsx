import { useRouter } from "expo-router";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";
import { z } from "zod";

import { TextButton } from "@/components/button";
import { Text } from "@/components/text";
import { isOnboarded } from "@/domain/progress";
import { useAccountStore } from "@/hooks/useAccountStore";
import { useProgressStore } from "@/hooks/useProgressStore";
import { emailSchema, passwordSchema } from "@/services/api";

import { AuthScreen } from "./AuthScreen";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";
import { useAuthForm } from "./useAuthForm";

const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });

type CredentialsFormProps = { mode: "signUp" | "signIn" };

export function CredentialsForm({ mode }: CredentialsFormProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const passwordRef = useRef<TextInput>(null);
  const { fields, isPending, errorCode, submitForm } = useAuthForm();
  const sendCredentials = useAccountStore((state) => state[mode]);
  const isGuest = useAccountStore((state) => state.status === "guest");
  const hasOnboarded = useProgressStore((state) => isOnboarded(state.progress));
  const isSignUp = mode === "signUp";
  const params = { email: fields.email.value };
  const submitCredentials = (): void => submitForm(credentialsSchema, sendCredentials);

  return (
    <AuthScreen
      title={t(`account.${mode}.title`)}
      pose={isSignUp ? "explain" : "wave"}
      message={t(`account.${mode}.message`)}
      submitLabel={t(`account.${mode}.submit`)}
      isPending={isPending}
      errorCode={errorCode}
      onSubmit={submitCredentials}
    >
      <EmailField {...fields.email} onSubmitEditing={() => passwordRef.current?.focus()} />
      <PasswordField
        {...fields.password}
        ref={passwordRef}
        label={t("account.password")}
        isNew={isSignUp}
        onSubmitEditing={submitCredentials}
      />
      <View>
        {isSignUp ? (
          <Text variant="footnote" color="textMuted" isCentered>
            {t("account.privacy")}
          </Text>
        ) : (
          <TextButton
            label={t("account.reset.link")}
            onPress={() => router.navigate({ pathname: "/account/reset", params })}
          />
        )}
        {isGuest && hasOnboarded && (
          <TextButton
            label={t(isSignUp ? "account.signIn.link" : "account.signUp.link")}
            onPress={() =>
              router.replace({
                pathname: isSignUp ? "/account/sign-in" : "/account/sign-up",
                params,
              })
            }
          />
        )}
      </View>
    </AuthScreen>
  );
}
