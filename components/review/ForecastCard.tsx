import { parseISO } from "date-fns";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/card";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import type { DueForecastDay } from "@/domain/scheduling";
import { useTheme } from "@/hooks/useTheme";
import { formatDate } from "@/locales/formatDate";

type ForecastCardProps = { days: DueForecastDay[] };

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 68;

export function ForecastCard({ days }: ForecastCardProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const maxCount = Math.max(1, ...days.map((day) => day.dueCount));

  return (
    <Card>
      <Text role="heading" variant="overline" color="textMuted">
        {t("review.forecast")}
      </Text>
      <View style={styles.chart}>
        {days.map(({ date, dueCount }, index) => (
          <View
            key={date}
            accessible
            aria-label={`${formatDate(parseISO(date), "EEEE", i18n)}: ${dueCount}`}
            style={styles.day}
          >
            <Text variant="footnote" color="textMuted" maxFontSizeMultiplier={1.2}>
              {dueCount}
            </Text>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (dueCount / maxCount) * MAX_BAR_HEIGHT),
                  backgroundColor: index === 0 ? colors.info : colors.divider,
                },
              ]}
            />
            <Text
              variant="footnote"
              color="textMuted"
              isCentered
              maxFontSizeMultiplier={1.2}
              style={styles.dayName}
            >
              {index === 0 ? t("review.today") : formatDate(parseISO(date), "ccc", i18n)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
  day: { flex: 1, alignItems: "center", gap: 2 },
  bar: { alignSelf: "stretch", borderRadius: 8 },
  dayName: { width: 52 },
});
