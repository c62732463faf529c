import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatCards } from "@/components/card";
import { Screen } from "@/components/screen";
import { Text } from "@/components/text";
import type { SessionSummary } from "@/domain/summary";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useMascotMessage } from "@/hooks/useMascotMessage";

import { Celebration } from "./Celebration";
import { MistakeList } from "./MistakeList";
import { ResultCard } from "./ResultCard";
import { SummaryActions } from "./SummaryActions";

type SummaryProps = { summary: SessionSummary; onReplayMistakes?: () => void };

export function Summary({ summary, onReplayMistakes }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const { log } = summary;
  const message = useMascotMessage({
    ...summary,
    kind: "summary",
    sessionKind: log.kind,
    correctCount: log.correct,
    totalCount: log.total,
    isPerfect: log.isPerfect,
  });
  const score = t("summary.score", { correct: log.correct, total: log.total });
  useAnnouncement(`${message.headline} ${message.body}`);

  return (
    <Screen
      footer={<SummaryActions summary={summary} />}
      contentStyle={{ justifyContent: "center" }}
    >
      <View>
        <Celebration
          pose={message.pose}
          hasConfetti={summary.hasMasteredChapter || summary.newRank !== undefined}
          hasHelmet={log.kind === "boss"}
        />
        <Text role="heading" variant="largeTitle" isCentered>
          {message.headline}
        </Text>
        <Text color="textMuted" isCentered>
          {message.body}
        </Text>
      </View>
      <Text variant="headline" color="info" isCentered>
        {summary.newStreakDays ? `${score} · ${t("summary.goalReached")}` : score}
      </Text>
      <StatCards
        stats={[
          { label: t("summary.xp"), value: `+${log.xp}` },
          { label: t("summary.bones"), value: `+${summary.earnedBones}`, icon: "bone" },
          { label: t("summary.streak"), value: String(summary.streakDays), icon: "flame" },
        ]}
      />
      <ResultCard summary={summary} />
      {summary.mistakes.length > 0 && onReplayMistakes && (
        <MistakeList mistakes={summary.mistakes} onReplay={onReplayMistakes} />
      )}
    </Screen>
  );
}
