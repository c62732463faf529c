import { useRouter } from "expo-router";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { getSessionHref } from "@/components/navigation";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { withLazyMount } from "@/components/tab-navigator";
import { Button } from "@/components/button";
import { LearnerMascot } from "@/components/learner-mascot";
import { Screen } from "@/components/screen";
import { StateMessage } from "@/components/state-message";
import { Text } from "@/components/text";
import { SearchField } from "@/components/text-field";
import { WordList } from "@/components/word";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { MAX_QUERY_LENGTH } from "@/domain/word-bank";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useServices } from "@/hooks/useServices";

import { ChapterFilter } from "./ChapterFilter";
import { useWordSearch } from "./useWordSearch";

export const WordBank = withLazyMount(function WordBank(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { course } = useServices();
  const reachedWords = course.getReachedWords(
    useProgressStore((state) => state.highestOpenChapterId)
  );
  const [chapterIds, setChapterIds] = useState<number[]>([]);
  const [query, setQuery] = useState("");
  // The search index is rebuilt when this array changes, so it keeps its identity while typing.
  const filteredWords = useMemo(
    () =>
      chapterIds.length === 0
        ? reachedWords
        : reachedWords.filter((word) => chapterIds.includes(word.chapterId)),
    [reachedWords, chapterIds]
  );
  const result = useWordSearch(filteredWords, useDeferredValue(query));
  const isEmpty = result.kind === "similar" && result.words.length === 0;

  return (
    <Screen isScrollable={false}>
      <View style={styles.controls}>
        <View style={styles.heading}>
          <View style={styles.titles}>
            <Text role="heading" variant="largeTitle">
              {t("words.title")}
            </Text>
            <Text variant="callout" color="textMuted" aria-live="polite">
              {result.kind === "similar" && !isEmpty
                ? t("words.similar")
                : t("words.count", { count: result.words.length })}
            </Text>
          </View>
          {!isLargeText && <LearnerMascot pose="read" size={72} />}
        </View>
        <SearchField
          label={t("words.search")}
          placeholder={t("words.searchPlaceholder")}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
        <View style={styles.actions}>
          <ChapterFilter chapterIds={chapterIds} onChange={setChapterIds} />
          <Button
            label={t("words.practise")}
            isCompact
            onPress={() => router.navigate(getSessionHref({ kind: "practice", chapterIds }))}
          />
        </View>
      </View>
      {isEmpty ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyState}>
          <StateMessage
            pose="think"
            title={t("words.empty.title")}
            message={t(chapterIds.length === 0 ? "words.empty.unreached" : "words.empty.filtered")}
            action={
              chapterIds.length === 0
                ? { label: t("words.empty.showAll"), onPress: () => setQuery("") }
                : { label: t("words.empty.searchAll"), onPress: () => setChapterIds([]) }
            }
          />
        </ScrollView>
      ) : (
        <WordList words={result.words} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  heading: { flexDirection: "row", alignItems: "center" },
  titles: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  emptyState: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xxl * 3 },
});
