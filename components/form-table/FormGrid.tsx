import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { Span, Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import type { Tag } from "@/domain/latin";
import type { FormTable } from "@/domain/word-bank";
import { useTheme } from "@/hooks/useTheme";
import { formatTags } from "@/locales/formatTags";

type FormGridProps = { table: FormTable };

const ROW_HEIGHT = 38;
/** With less screen width than this for each column, the forms are set smaller and closer. */
const MIN_WIDTH_PER_COLUMN = 125;

/** Laid out by column, so that each column is as wide as its longest form and no form wraps. */
export function FormGrid({ table: { columnTags, rows } }: FormGridProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const isNarrow = width < columnTags.length * MIN_WIDTH_PER_COLUMN;
  const shortLabels: Partial<Record<Tag, string>> = t("grammar.shortLabels", {
    returnObjects: true,
  });
  const headerStyle = [
    styles.cell,
    { height: ROW_HEIGHT * fontScale, paddingRight: isNarrow ? SPACING.sm : SPACING.md },
  ];
  const cellStyle = [headerStyle, { borderTopWidth: 1, borderColor: colors.divider }];

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      persistentScrollbar
      contentContainerStyle={styles.grid}
    >
      <View>
        {columnTags.length > 0 && <View style={headerStyle} />}
        {rows.map(({ tags }) => (
          <View key={tags.join()} style={cellStyle}>
            <Text variant="footnote" color="textMuted" aria-hidden>
              {tags.length === 0
                ? t("grammar.positive")
                : (shortLabels[tags[0]] ?? formatTags(tags, i18n))}
            </Text>
          </View>
        ))}
      </View>
      {rows[0].cells.map((_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {columnTags.length > 0 && (
            <View style={headerStyle}>
              <Text variant="overline" color="textMuted">
                {shortLabels[columnTags[columnIndex]] ??
                  t(`grammar.tags.${columnTags[columnIndex]}`)}
              </Text>
            </View>
          )}
          {rows.map(({ tags, cells }) => {
            const form = cells[columnIndex];
            return (
              <View key={tags.join()} style={cellStyle}>
                <Text
                  variant={isNarrow ? "callout" : "body"}
                  aria-label={`${formatTags(tags, i18n)}: ${form?.spellings[0] ?? "–"}`}
                >
                  {form?.stem ?? "–"}
                  <Span font="bold" color="primary">
                    {form?.ending}
                  </Span>
                </Text>
              </View>
            );
          })}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  column: { flexGrow: 1 },
  cell: { justifyContent: "center" },
});
