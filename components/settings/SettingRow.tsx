import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ListRow } from "@/components/grouped-list";
import { SPACING } from "@/constants/layout";

type SettingRowProps = { title: string; value: string; children: ReactNode };

/** A row that shows a setting's value and expands to its picker. */
export function SettingRow({ title, value, children }: SettingRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <ListRow
        title={title}
        value={value}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.picker}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
