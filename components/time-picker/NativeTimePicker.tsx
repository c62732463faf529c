import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { lightFormat } from "date-fns";
import { type ReactNode, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { useTheme } from "@/hooks/useTheme";

export type TimePickerProps = {
  label: string;
  /** Formatted `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
};

/** The compact inline picker on iOS, and a button that opens the clock dialog on Android. */
export function NativeTimePicker({ label, time, onChange }: TimePickerProps): ReactNode {
  const { colors } = useTheme();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const pickerProps = {
    mode: "time",
    value: new Date(`2000-01-01T${time}:00`),
    accentColor: colors.primary,
    onValueChange: (_event: unknown, date: Date): void => {
      setIsDialogOpen(false);
      onChange(lightFormat(date, "HH:mm"));
    },
  } as const;

  if (Platform.OS === "ios") {
    return <DateTimePicker {...pickerProps} display="compact" style={styles.compactPicker} />;
  }
  return (
    <>
      <Button
        label={time}
        accessibilityLabel={`${label}: ${time}`}
        tone="secondary"
        icon="clock"
        isCompact
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DateTimePicker
          {...pickerProps}
          presentation="dialog"
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compactPicker: { width: 110 },
});
