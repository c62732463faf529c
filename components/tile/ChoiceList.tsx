import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/icon";
import { RADIUS, SPACING } from "@/constants/layout";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";

import { Tile, type TileState } from "./Tile";

type ChoiceListProps = {
  choices: readonly string[];
  labels?: readonly string[];
  selectedChoice?: string;
  eliminatedChoices?: readonly string[];
  /** Passing it reveals the result and locks the list. */
  correctChoice?: string;
  onSelect: (choice: string) => void;
};

export function ChoiceList({
  choices,
  labels = choices,
  selectedChoice,
  eliminatedChoices = [],
  correctChoice,
  onSelect,
}: ChoiceListProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isRevealed = correctChoice !== undefined;

  function getTileState(choice: string): TileState {
    if (choice === correctChoice) {
      return "correct";
    }
    if (choice === selectedChoice) {
      return isRevealed ? "incorrect" : "selected";
    }
    return "default";
  }

  function selectChoice(choice: string): void {
    haptics.playPattern("selection");
    onSelect(choice);
  }

  return (
    <View role="radiogroup" style={styles.list}>
      {choices.map((choice, index) => {
        const state = getTileState(choice);
        const isEliminated = eliminatedChoices.includes(choice);
        return (
          <Tile
            key={choice}
            role="radio"
            aria-checked={choice === selectedChoice}
            label={labels[index]}
            state={state}
            disabled={isRevealed || isEliminated}
            onPress={() => selectChoice(choice)}
            style={[styles.choice, isEliminated && styles.eliminated]}
          >
            {(state === "correct" || state === "incorrect") && (
              <View style={[styles.badge, { backgroundColor: colors[state] }]}>
                <Icon name={state === "correct" ? "check" : "close"} size={16} color="onAccent" />
              </View>
            )}
          </Tile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  choice: { minHeight: 60 },
  eliminated: { opacity: 0.3 },
  badge: {
    position: "absolute",
    top: -8,
    right: -6,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
