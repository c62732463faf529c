import { Children, Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/text";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type GroupedListProps = { title?: string; children: ReactNode };

/** A card of rows with a divider between each two. */
export function GroupedList({ title, children }: GroupedListProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      {title && (
        <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.rows, { backgroundColor: colors.surface }]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  title: { marginLeft: SPACING.xs, marginTop: SPACING.xs },
  rows: { borderRadius: RADIUS.card, overflow: "hidden" },
  divider: { height: 1, marginHorizontal: SPACING.lg },
});
