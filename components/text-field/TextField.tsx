import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { Icon, type IconName } from "@/components/icon";
import { Text } from "@/components/text";
import type { ColorName } from "@/constants/colors";
import { BUTTON_HEIGHT, RADIUS, SPACING } from "@/constants/layout";
import { FONTS, MAX_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

type TextFieldProps = Omit<TextInputProps, "style" | "onFocus" | "onBlur"> & {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Colours the border and the text. */
  tint?: ColorName;
  ref?: Ref<TextInput>;
};

/** A labelled input with autocorrection, spell check and automatic capitals turned off. */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  trailing,
  tint,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? "info" : "divider";
  const borderColor = colors[error ? "incorrect" : (tint ?? focusColor)];
  const note = error ?? hint;

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text variant="overline" color="textMuted" style={styles.note} aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors[tint ?? "textPrimary"] }]}
          {...inputProps}
        />
        {trailing}
      </View>
      {note && (
        <Text
          role={error ? "alert" : undefined}
          variant="callout"
          color={error ? "incorrect" : "textMuted"}
          style={styles.note}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 4,
    fontFamily: FONTS.regular,
    fontSize: 19,
    padding: 0,
  },
  note: { marginHorizontal: SPACING.xs },
});
