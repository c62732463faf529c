import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useRouter } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Button, RaisedPressable } from "@/components/button";
import { Icon } from "@/components/icon";
import { renderScrollView } from "@/components/screen";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useTheme } from "@/hooks/useTheme";

import type { PathItem, PathLayout } from "./pathLayout";
import { findSectionInView, getCurrentScrollOffset, getReturnDirection } from "./scrollPosition";
import { SectionBanner } from "./SectionBanner";

type PathListProps = {
  layout: PathLayout;
  lastMasteredChapterId: number;
  renderItem: (info: { item: PathItem }) => ReactNode;
  /** Shown above the floating buttons. */
  notice: ReactNode;
  onUserScroll: () => void;
};

/** The virtualised road, which opens at the current chapter, and the controls that float over it. */
export function PathList({
  layout,
  lastMasteredChapterId,
  renderItem,
  notice,
  onUserScroll,
}: PathListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const bottomInset = useBottomInset();
  const isMotionReduced = useReducedMotion();
  const { height: windowHeight } = useWindowDimensions();
  const listRef = useRef<LegendListRef>(null);

  const currentOffset = getCurrentScrollOffset(layout, windowHeight);
  const [section, setSection] = useState(() =>
    findSectionInView(layout, currentOffset, windowHeight)
  );
  const [returnDirection, setReturnDirection] = useState<"up" | "down" | null>(null);

  function handleScroll(offset: number): void {
    setSection(findSectionInView(layout, offset, windowHeight));
    setReturnDirection(getReturnDirection(layout, offset, windowHeight));
  }

  function scrollToCurrent(): void {
    void listRef.current?.scrollToOffset({ offset: currentOffset, animated: !isMotionReduced });
  }

  return (
    <View style={styles.list}>
      <LegendList
        ref={listRef}
        testID="path-list"
        data={layout.items}
        renderItem={renderItem}
        extraData={renderItem}
        keyExtractor={(item) => String(item.top)}
        getFixedItemSize={(item) => item.height}
        initialScrollOffset={currentOffset}
        recycleItems={false}
        showImmediately
        renderScrollComponent={renderScrollView}
        onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.y)}
        onUserScroll={onUserScroll}
        showsVerticalScrollIndicator={false}
        style={styles.list}
      />
      <SectionBanner
        section={section}
        masteredCount={section.chapterIds.filter((id) => id <= lastMasteredChapterId).length}
      />
      <View style={[styles.controls, { bottom: bottomInset + SPACING.md }]}>
        {notice}
        <View style={styles.buttons}>
          {returnDirection && (
            <RaisedPressable
              aria-label={t("path.backToCurrent")}
              onPress={scrollToCurrent}
              faceColor={colors.info}
              edgeColor={colors.infoShadow}
              borderRadius={RADIUS.pill}
              faceStyle={styles.returnFace}
            >
              <Icon name={returnDirection === "up" ? "arrowUp" : "arrowDown"} color="onAccent" />
            </RaisedPressable>
          )}
          <Button
            label={t("path.flash")}
            icon="bolt"
            tone="reward"
            isCompact
            onPress={() => router.navigate("/flash")}
            style={styles.flash}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  controls: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.md,
    pointerEvents: "box-none",
  },
  buttons: { flexDirection: "row", alignItems: "flex-end", pointerEvents: "box-none" },
  returnFace: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  flash: { marginLeft: "auto" },
});
