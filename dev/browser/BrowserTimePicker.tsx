import type { ReactNode } from "react";

import type { TimePickerProps } from "@/components/time-picker";
import { FONTS } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

export function BrowserTimePicker({ label, time, onChange }: TimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();

  return (
    <input
      type="time"
      aria-label={label}
      value={time}
      onChange={(event) => onChange(event.target.value || time)}
      style={{
        padding: 8,
        border: "none",
        borderRadius: 10,
        font: `16px ${FONTS.regular}`,
        color: colors.textPrimary,
        background: colors.background,
        colorScheme: isDark ? "dark" : "light",
      }}
    />
  );
}
