import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Text } from "@/components/text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { TextSentence, Token } from "@/domain/course";
import { useTheme } from "@/hooks/useTheme";

type TappableSentenceProps = {
  sentence: TextSentence;
  selectedToken?: Token;
  onSelect: (token: Token) => void;
};

const MAX_LARGE_TOKEN_COUNT = 12;

export function TappableSentence({
  sentence: { la, tokens },
  selectedToken,
  onSelect,
}: TappableSentenceProps): ReactNode {
  const { colors } = useTheme();
  // Each word starts after the preceding space, so that it keeps its quotation marks and punctuation.
  const startOffsets = tokens.map(({ start }, index) => {
    const previousToken = tokens[index - 1];
    return index === 0
      ? 0
      : Math.max(la.lastIndexOf(" ", start), previousToken.start + previousToken.text.length);
  });

  return (
    <View style={styles.sentence}>
      {tokens.map((token, index) => (
        <Pressable
          key={token.start}
          role="button"
          aria-label={token.text}
          aria-expanded={token === selectedToken}
          onPress={() => onSelect(token)}
          style={({ pressed }) => [
            styles.word,
            pressed && { backgroundColor: colors.divider },
            token === selectedToken && { backgroundColor: colors.reward },
          ]}
        >
          <Text
            variant={tokens.length > MAX_LARGE_TOKEN_COUNT ? "title" : "largeTitle"}
            font="regular"
            color={token === selectedToken ? "onReward" : "textPrimary"}
          >
            {la.slice(startOffsets[index], startOffsets[index + 1]).trim()}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -SPACING.xs },
  word: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: 10,
  },
});
