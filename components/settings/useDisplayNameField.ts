import { type ComponentProps, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { TextField } from "@/components/text-field";
import {
  type DisplayNameErrorCode,
  displayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
} from "@/domain/progress";

type DisplayNameField = {
  /** Null while the input is invalid. */
  validName: string | null;
  fieldProps: ComponentProps<typeof TextField>;
  submitName: () => void;
};

const LENGTH_LIMITS = { min: MIN_DISPLAY_NAME_LENGTH, max: MAX_DISPLAY_NAME_LENGTH };

export function useDisplayNameField(
  initialName: string,
  onSubmit: (name: string) => void
): DisplayNameField {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = displayNameSchema.safeParse(text);
  const errorCode = result.error?.issues[0].message as DisplayNameErrorCode | undefined;
  const showsError = errorCode !== undefined && (wasSubmitted || errorCode !== "tooShort");
  const error = showsError ? t(`profile.name.${errorCode}`, LENGTH_LIMITS) : undefined;
  useAnnouncement(error);

  function submitName(): void {
    setWasSubmitted(true);
    if (result.success) {
      onSubmit(result.data);
    }
  }

  return {
    validName: result.data ?? null,
    submitName,
    fieldProps: {
      label: t("profile.name.label"),
      hint: t("profile.name.hint", LENGTH_LIMITS),
      error,
      value: text,
      onChangeText: setText,
      onSubmitEditing: submitName,
      autoCapitalize: "words",
      autoFocus: true,
      returnKeyType: "done",
    },
  };
}
