import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutRectangle, StyleSheet, View } from "react-native";

import { Tile } from "@/components/tile";
import { RADIUS, SPACING } from "@/constants/layout";
import type { Tile as SentenceTile } from "@/domain/exercises";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";

import { DraggableTile } from "./DraggableTile";
import { getDropIndex, type Point } from "./tileLayout";

type SentenceBuilderProps = {
  tiles: readonly SentenceTile[];
  selectedIds: readonly string[];
  /** The distractor that a hint ruled out. */
  eliminatedId?: string;
  result?: "correct" | "incorrect";
  onChange: (selectedIds: string[]) => void;
};

export function SentenceBuilder({
  tiles,
  selectedIds,
  eliminatedId,
  result,
  onChange,
}: SentenceBuilderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  /** By tile id, relative to the area that currently holds the tile. */
  const layoutsRef = useRef<Record<string, LayoutRectangle>>({});
  const bankOffsetRef = useRef(0);

  /** A null `index` returns the tile to the bank. */
  function moveTile(tileId: string, index: number | null): void {
    const otherIds = selectedIds.filter((id) => id !== tileId);
    haptics.playPattern("selection");
    onChange(
      index === null ? otherIds : [...otherIds.slice(0, index), tileId, ...otherIds.slice(index)]
    );
  }

  function dropTile(tileId: string, translation: Point): void {
    const { x, y, width, height } = layoutsRef.current[tileId];
    const areaOffset = selectedIds.includes(tileId) ? 0 : bankOffsetRef.current;
    const center = {
      x: x + width / 2 + translation.x,
      y: areaOffset + y + height / 2 + translation.y,
    };
    const otherLayouts = selectedIds
      .filter((id) => id !== tileId)
      .map((id) => layoutsRef.current[id]);
    moveTile(tileId, center.y < bankOffsetRef.current ? getDropIndex(otherLayouts, center) : null);
  }

  function renderTile({ id, text }: SentenceTile): ReactNode {
    const isSelected = selectedIds.includes(id);
    const selectedState = id === eliminatedId ? "incorrect" : result;
    return (
      <DraggableTile
        // Remounting at a new index discards the drag offset and measures the tile again.
        key={`${id}-${selectedIds.indexOf(id)}`}
        text={text}
        accessibilityHint={t(isSelected ? "exercise.removeTile" : "exercise.addTile")}
        state={isSelected ? selectedState : undefined}
        isDisabled={result !== undefined}
        onPress={() => moveTile(id, isSelected ? null : selectedIds.length)}
        onDrop={(translation) => dropTile(id, translation)}
        onLayout={(layout) => (layoutsRef.current[id] = layout)}
      />
    );
  }

  function renderEmptySlot({ id, text }: SentenceTile): ReactNode {
    return (
      <View key={id} aria-hidden style={[styles.emptySlot, { backgroundColor: colors.divider }]}>
        <Tile label={text} disabled style={styles.hidden} />
      </View>
    );
  }

  return (
    <View style={styles.builder}>
      <View
        testID="sentence-answer"
        style={[styles.tiles, styles.answer, { borderColor: colors.divider }]}
      >
        {selectedIds.flatMap((id) => tiles.filter((tile) => tile.id === id)).map(renderTile)}
      </View>
      <View
        testID="sentence-bank"
        style={[styles.tiles, styles.bank]}
        onLayout={(event) => (bankOffsetRef.current = event.nativeEvent.layout.y)}
      >
        {tiles.map((tile) =>
          selectedIds.includes(tile.id) || tile.id === eliminatedId
            ? renderEmptySlot(tile)
            : renderTile(tile)
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  builder: { gap: SPACING.xl },
  tiles: { flexDirection: "row", flexWrap: "wrap", alignContent: "flex-start", gap: SPACING.sm },
  answer: { minHeight: 124, paddingVertical: SPACING.sm, borderTopWidth: 2, borderBottomWidth: 2 },
  bank: { justifyContent: "center" },
  emptySlot: { maxWidth: "100%", borderRadius: RADIUS.tile },
  hidden: { opacity: 0 },
});
