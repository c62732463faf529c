import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/text-field";

import type { FieldProps } from "./useAuthForm";

type EmailFieldProps = FieldProps & { onSubmitEditing: () => void };

export function EmailField(props: EmailFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      label={t("account.email")}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
