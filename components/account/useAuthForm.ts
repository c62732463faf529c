import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { getErrorText } from "@/components/request-state";
import { useAccountStore } from "@/hooks/useAccountStore";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useRequest } from "@/hooks/useRequest";
import type { ErrorCode } from "@/services/api";

type FieldName = "email" | "password" | "code";

/** The codes shown beside each field. The first also describes a failed local validation. */
const ERROR_CODES_BY_FIELD: Record<FieldName, readonly ErrorCode[]> = {
  email: ["invalid_email", "email_taken"],
  code: ["invalid_reset_code"],
  password: ["invalid_password", "invalid_credentials"],
};

export type FieldProps = { value: string; error?: string; onChangeText: (value: string) => void };

type AuthForm = {
  fields: Record<FieldName, FieldProps>;
  isPending: boolean;
  /** A request error that belongs to no field. */
  errorCode: ErrorCode | null;
  /** Calls `sendRequest` if the values satisfy `schema`, and marks the invalid fields otherwise. */
  submitForm: <Values>(
    schema: z.ZodType<Values>,
    sendRequest: (values: Values) => Promise<void>
  ) => void;
};

/** The e-mail field starts with the `email` route parameter, or the expired session's address. */
export function useAuthForm(): AuthForm {
  const { t } = useTranslation();
  const sessionEmail = useAccountStore((state) => state.session?.email ?? "");
  const { email = sessionEmail } = useLocalSearchParams<{ email?: string }>();
  const [values, setValues] = useState({ email, password: "", code: "" });
  const [invalidNames, setInvalidNames] = useState<readonly PropertyKey[]>([]);
  const { isPending, errorCode, runRequest, clearError } = useRequest();

  function createField(name: FieldName): FieldProps {
    const codes = ERROR_CODES_BY_FIELD[name];
    const fieldErrorCode = invalidNames.includes(name)
      ? codes[0]
      : codes.find((code) => code === errorCode);
    return {
      value: values[name],
      error: fieldErrorCode && getErrorText(t, fieldErrorCode),
      onChangeText(value) {
        setValues((previous) => ({ ...previous, [name]: value }));
        setInvalidNames((previous) => previous.filter((invalidName) => invalidName !== name));
        clearError();
      },
    };
  }

  const fields = {
    email: createField("email"),
    code: createField("code"),
    password: createField("password"),
  };
  const firstFieldError = Object.values(fields).find(({ error }) => error)?.error;
  useAnnouncement(firstFieldError);

  return {
    fields,
    isPending,
    errorCode: firstFieldError ? null : errorCode,
    submitForm(schema, sendRequest) {
      const result = schema.safeParse(values);
      setInvalidNames(result.error?.issues.map(({ path }) => path[0]) ?? []);
      if (result.success) {
        runRequest(() => sendRequest(result.data));
      }
    },
  };
}
