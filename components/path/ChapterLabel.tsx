import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { Text } from "@/components/text";
import type { ChapterSummary } from "@/domain/course";
import { useSetting } from "@/hooks/useSetting";

import { MAX_ROW_FONT_SCALE } from "./pathLayout";

type ChapterLabelProps = {
  chapter: ChapterSummary;
  textAlign: "left" | "center" | "right";
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function ChapterLabel({ chapter, textAlign, onPress, style }: ChapterLabelProps): ReactNode {
  const { t } = useTranslation();
  const language = useSetting("language");
  const topic = chapter.isBoss ? t("path.bossBattle") : chapter.topic[language];

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={({ pressed }) => [styles.label, style, pressed && styles.pressed]}
    >
      <Text
        aria-hidden
        variant="callout"
        font="bold"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
        style={{ textAlign }}
      >
        {chapter.id} · {chapter.title}
      </Text>
      <Text
        variant="footnote"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
        style={[styles.topic, { textAlign }]}
      >
        {chapter.isComplete ? topic : t("path.unwritten")}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: "100%" },
  pressed: { opacity: 0.6 },
  // textMuted has a contrast below 4.5 on the light ground colours.
  topic: { opacity: 0.8 },
});
