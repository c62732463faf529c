import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, TextButton } from "@/components/button";
import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { SPACING } from "@/constants/layout";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useServices } from "@/hooks/useServices";

type ChapterFilterProps = {
  /** In ascending order. Empty selects every reached chapter. */
  chapterIds: number[];
  onChange: (chapterIds: number[]) => void;
};

export function ChapterFilter({ chapterIds, onChange }: ChapterFilterProps): ReactNode {
  const { t } = useTranslation();
  const { course } = useServices();
  const highestOpenChapterId = useProgressStore((state) => state.highestOpenChapterId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // A boss chapter has no words.
  const isSelectable = (chapterId: number): boolean =>
    chapterId <= highestOpenChapterId && !course.getChapter(chapterId).isBoss;

  function formatSelection(): string {
    const [first, last] = [chapterIds[0], chapterIds[chapterIds.length - 1]];
    if (chapterIds.length <= 1) {
      return first ? t("common.chapter", { chapterId: first }) : t("words.filter.all");
    }
    const isRange = course.chapters
      .slice(first - 1, last)
      .every(({ id }) => chapterIds.includes(id) || !isSelectable(id));
    return isRange
      ? t("words.filter.range", { first, last })
      : t("words.filter.several", { chapterCount: chapterIds.length });
  }

  function toggleChapter(chapterId: number): void {
    const otherIds = chapterIds.filter((id) => id !== chapterId);
    onChange(
      chapterIds.includes(chapterId)
        ? otherIds
        : [...otherIds, chapterId].sort((first, second) => first - second)
    );
  }

  const footer = (
    <>
      <Button label={t("words.filter.apply")} onPress={() => setIsSheetVisible(false)} />
      <TextButton
        label={t("words.filter.clear")}
        isDisabled={chapterIds.length === 0}
        onPress={() => onChange([])}
      />
    </>
  );

  return (
    <>
      <Button
        label={formatSelection()}
        tone="secondary"
        icon="chevronDown"
        isCompact
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <Sheet
        title={t("words.filter.title")}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        footer={footer}
      >
        <Text color="textMuted">{t("words.filter.message")}</Text>
        {course.sections
          .filter((section) => isSelectable(section.chapterIds[0]))
          .map((section) => (
            <View key={section.id} style={styles.section}>
              <Text role="heading" variant="inscription" color="info">
                {section.town}
              </Text>
              <View style={styles.tiles}>
                {section.chapterIds.filter(isSelectable).map((chapterId) => (
                  <Tile
                    key={chapterId}
                    role="checkbox"
                    aria-checked={chapterIds.includes(chapterId)}
                    aria-label={t("common.chapter", { chapterId })}
                    label={String(chapterId)}
                    state={chapterIds.includes(chapterId) ? "selected" : "default"}
                    onPress={() => toggleChapter(chapterId)}
                    style={styles.tile}
                  />
                ))}
              </View>
            </View>
          ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  section: { gap: SPACING.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: { width: "22.5%" },
});
