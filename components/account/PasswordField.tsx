import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { IconButton } from "@/components/button";
import { TextField } from "@/components/text-field";
import { MIN_PASSWORD_LENGTH } from "@/services/api";

import type { FieldProps } from "./useAuthForm";

type PasswordFieldProps = FieldProps & {
  label: string;
  isNew: boolean;
  onSubmitEditing: () => void;
  ref?: Ref<TextInput>;
};

export function PasswordField({ isNew, ...fieldProps }: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      hint={isNew ? t("account.passwordHint", { min: MIN_PASSWORD_LENGTH }) : undefined}
      autoComplete={isNew ? "new-password" : "current-password"}
      secureTextEntry={!isVisible}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? "eyeOff" : "eye"}
          color="textMuted"
          label={t(isVisible ? "account.hidePassword" : "account.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
