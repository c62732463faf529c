import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/button";

import { TextField } from "./TextField";

type SearchFieldProps = Pick<
  ComponentProps<typeof TextField>,
  "ref" | "label" | "placeholder" | "hint" | "maxLength"
> & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = props.value !== "" && (
    <IconButton
      icon="close"
      color="textMuted"
      label={t("words.clearSearch")}
      onPress={() => props.onChangeText("")}
    />
  );

  return (
    <TextField
      {...props}
      isLabelHidden
      icon="search"
      enterKeyHint="search"
      trailing={clearButton}
    />
  );
}
