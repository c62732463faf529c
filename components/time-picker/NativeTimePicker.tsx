import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { lightFormat, parse } from "date-fns";
import { type ReactNode, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { useServices } from "@/hooks/useServices";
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
  const { getTime } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const pickerProps = {
    mode: "time",
    // The date is today's, because Hermes and the system can disagree on a past UTC offset.
    value: parse(time, "HH:mm", getTime()),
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
