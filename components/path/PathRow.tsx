import type { ReactNode } from "react";
import { View } from "react-native";

import type { ChapterSummary } from "@/domain/course";
import type { LearnerProgress } from "@/domain/progress";

import { ArrivalRow } from "./ArrivalRow";
import { ChapterRow } from "./ChapterRow";
import type { PathLayout, RowLayout } from "./pathLayout";
import { SectionRow } from "./SectionRow";
import { Terrain } from "./Terrain";

type PathRowProps = {
  layout: PathLayout;
  row: RowLayout;
  progress: LearnerProgress;
  remainingChapterCount: number;
  onChapterPress: (chapter: ChapterSummary) => void;
};

export function PathRow({
  layout,
  row,
  progress,
  remainingChapterCount,
  onChapterPress,
}: PathRowProps): ReactNode {
  return (
    <View style={{ height: row.height }}>
      <Terrain layout={layout} row={row} />
      {row.type === "section" && <SectionRow layout={layout} row={row} />}
      {row.type === "chapter" && (
        <ChapterRow
          layout={layout}
          row={row}
          progress={progress}
          onPress={() => onChapterPress(row.chapter)}
        />
      )}
      {row.type === "arrival" && (
        <ArrivalRow row={row} remainingChapterCount={remainingChapterCount} />
      )}
    </View>
  );
}
