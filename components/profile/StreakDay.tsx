import { isLastDayOfMonth, isMonday, isSunday, parseISO } from "date-fns";
import { createContext, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DateData } from "react-native-calendars";

import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { getDayStart, type LocalDate, toLocalDate } from "@/domain/progress";
import type { Streak } from "@/domain/rewards";
import { useTheme } from "@/hooks/useTheme";
import { formatDate } from "@/locales/formatDate";

export const StreakContext = createContext<
  Pick<Streak, "goalDates" | "freezeDates"> & { today: LocalDate }
>({ today: "", goalDates: [], freezeDates: [] });

type StreakDayProps = { date?: DateData };

const DAY_HEIGHT = 32;

/** Adjacent streak days join into one band with rounded ends. */
export function StreakDay({ date }: StreakDayProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { today, goalDates, freezeDates } = use(StreakContext);
  if (!date) {
    return null;
  }
  const day = parseISO(date.dateString);

  function getStatus(dayOffset: number): "goal" | "freeze" | null {
    const localDate = toLocalDate(getDayStart(day.getTime(), dayOffset));
    if (goalDates.includes(localDate)) {
      return "goal";
    }
    return freezeDates.includes(localDate) ? "freeze" : null;
  }

  const status = getStatus(0);
  const isBandStart = !status || !getStatus(-1) || isMonday(day) || date.day === 1;
  const isBandEnd = !status || !getStatus(1) || isSunday(day) || isLastDayOfMonth(day);
  const label =
    formatDate(day, "PPP", i18n) + (status ? `: ${t(`profile.dayStatus.${status}`)}` : "");

  return (
    <View
      accessible
      aria-label={label}
      style={[
        styles.day,
        isBandStart && styles.bandStart,
        isBandEnd && styles.bandEnd,
        status && { backgroundColor: status === "goal" ? colors.reward : colors.info },
        !status &&
          date.dateString === today && { borderWidth: 2, borderColor: colors.rewardShadow },
      ]}
    >
      {status === "freeze" ? (
        <Icon name="snowflake" size={18} color="onAccent" />
      ) : (
        <Text
          variant="callout"
          font={status ? "bold" : "regular"}
          color={status ? "onReward" : "textMuted"}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: "stretch", height: DAY_HEIGHT, alignItems: "center", justifyContent: "center" },
  bandStart: { borderTopLeftRadius: DAY_HEIGHT / 2, borderBottomLeftRadius: DAY_HEIGHT / 2 },
  bandEnd: { borderTopRightRadius: DAY_HEIGHT / 2, borderBottomRightRadius: DAY_HEIGHT / 2 },
});
