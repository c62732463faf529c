import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type ReactNode, useEffect, useRef } from "react";
import { useWindowDimensions } from "react-native";

import { renderScrollView } from "@/components/screen";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import type { Word } from "@/domain/course";
import { useBottomInset } from "@/hooks/useBottomInset";

import { getWordRowHeight, WordRow } from "./WordRow";

type WordListProps = { words: Word[] };

export function WordList({ words }: WordListProps): ReactNode {
  const bottomInset = useBottomInset();
  const listRef = useRef<LegendListRef>(null);
  // With a known height the list shows new search results without measuring them first.
  const rowHeight = getWordRowHeight(useWindowDimensions().fontScale);

  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [words]);

  return (
    <LegendList
      ref={listRef}
      testID="word-list"
      data={words}
      extraData={words}
      keyExtractor={(word) => word.id}
      renderItem={({ item, index }) => (
        <WordRow
          word={item}
          height={rowHeight}
          isFirst={index === 0}
          isLast={index === words.length - 1}
        />
      )}
      getFixedItemSize={() => rowHeight}
      recycleItems
      renderScrollComponent={renderScrollView}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: bottomInset + SPACING.lg,
      }}
    />
  );
}
