import { addMonths, parseISO } from "date-fns";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";

import { IconButton } from "@/components/button";
import { Card } from "@/components/card";
import { RewardIcon } from "@/components/icon";
import { Text } from "@/components/text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { type LocalDate, toLocalDate } from "@/domain/progress";
import type { Streak } from "@/domain/rewards";
import { formatDate } from "@/locales/formatDate";

import { StreakContext, StreakDay } from "./StreakDay";

type StreakCalendarProps = { streak: Streak; today: LocalDate };

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 2 };
const EmptyHeader = (): ReactNode => null;

export function StreakCalendar({ streak, today }: StreakCalendarProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(parseISO(today), monthOffset);
  const monthDate = toLocalDate(month.getTime());

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.heading]}>
        <RewardIcon name="flame" size={34} />
        <View style={styles.flexible}>
          <Text role="heading" variant="headline">
            {t("profile.streak", { count: streak.streakDays })}
          </Text>
          <Text variant="footnote" color="textMuted">
            {streak.longestStreakDays > 0
              ? t("profile.longestStreak", { count: streak.longestStreakDays })
              : t("profile.startStreak")}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="chevronLeft"
          color="info"
          label={t("profile.previousMonth")}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text
          variant="callout"
          isCentered
          style={[styles.flexible, monthOffset === 0 && styles.currentMonth]}
        >
          {formatDate(month, "LLLL yyyy", i18n)}
        </Text>
        {monthOffset < 0 && (
          <IconButton
            icon="chevronRight"
            color="info"
            label={t("profile.nextMonth")}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        )}
      </View>
      <View aria-hidden style={styles.row}>
        {t("profile.weekdayInitials")
          .split("")
          .map((initial, index) => (
            <Text
              key={index}
              variant="overline"
              color="textMuted"
              isCentered
              style={styles.flexible}
            >
              {initial}
            </Text>
          ))}
      </View>
      <StreakContext
        value={{ today, goalDates: streak.goalDates, freezeDates: streak.freezeDates }}
      >
        <Calendar
          key={monthDate}
          current={monthDate}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={StreakDay}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </StreakContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  row: { flexDirection: "row", alignItems: "center" },
  heading: { gap: SPACING.sm },
  flexible: { flex: 1 },
  currentMonth: { marginRight: MIN_TOUCH_SIZE },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
