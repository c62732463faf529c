import { LegendList } from "@legendapp/list/react-native";
import type { ReactNode } from "react";

import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import type { Word } from "@/domain/course";
import { useBottomInset } from "@/hooks/useBottomInset";

import { WordRow } from "./WordRow";

type WordListProps = { words: Word[] };

const ESTIMATED_ROW_HEIGHT = 70;

export function WordList({ words }: WordListProps): ReactNode {
  const bottomInset = useBottomInset();

  return (
    <LegendList
      data={words}
      extraData={words}
      keyExtractor={(word) => word.id}
      renderItem={({ item, index }) => (
        <WordRow word={item} isFirst={index === 0} isLast={index === words.length - 1} />
      )}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: bottomInset + SPACING.lg,
      }}
    />
  );
}
