import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "@/hooks/useIsLargeText";
import { SPACING } from "@/constants/layout";

import { Tile } from "./Tile";

type TileGroupProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; caption?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  direction?: "row" | "column";
};

/** A single-choice group of tiles. */
export function TileGroup<Value>({
  label,
  options,
  value,
  onChange,
  direction = "row",
}: TileGroupProps<Value>): ReactNode {
  const flexDirection = useIsLargeText() ? "column" : direction;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { flexDirection }]}>
      {options.map((option) => (
        <Tile
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          caption={option.caption}
          state={option.value === value ? "selected" : "default"}
          onPress={() => onChange(option.value)}
          style={flexDirection === "row" && styles.rowTile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  rowTile: { flex: 1 },
});
