import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { LearnerMascot } from "@/components/learner-mascot";
import { Text } from "@/components/text";
import type { ColorName } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import type { MascotPose } from "@/domain/mascot";
import { useAppContext } from "@/hooks/useAppContext";
import type { SyncState } from "@/stores/syncStore";

const APPEARANCE_BY_STATUS = {
  synced: { pose: "correct", color: "correctSurface" },
  syncing: { pose: "read", color: "infoSurface" },
  offline: { pose: "listen", color: "rewardSurface" },
  failed: { pose: "think", color: "rewardSurface" },
} satisfies Record<string, { pose: MascotPose; color: ColorName }>;

function getSyncStatus({ errorCode, unsentCount }: SyncState): keyof typeof APPEARANCE_BY_STATUS {
  if (errorCode) {
    return errorCode === "network" ? "offline" : "failed";
  }
  return unsentCount > 0 ? "syncing" : "synced";
}

export function SyncStatusCard(): ReactNode {
  const { t } = useTranslation();
  const syncState = useStore(useAppContext().stores.sync);
  const { isSyncing, errorCode, unsentCount, rejectedCount, requestSync } = syncState;
  const status = getSyncStatus(syncState);
  const { pose, color } = APPEARANCE_BY_STATUS[status];

  useEffect(() => {
    void requestSync();
  }, [requestSync]);

  return (
    <Card color={color}>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.body}>
          <Text variant="title">{t(`account.sync.${status}`)}</Text>
          <Text variant="callout">
            {unsentCount > 0
              ? t("account.sync.unsent", { count: unsentCount })
              : t("account.sync.allSent")}
          </Text>
        </View>
        <LearnerMascot pose={pose} size={96} />
      </View>
      {rejectedCount > 0 && (
        <Text variant="callout" color="incorrect">
          {t("account.sync.rejected", { count: rejectedCount })}
        </Text>
      )}
      {errorCode && (
        <Button
          label={t("common.retry")}
          tone="secondary"
          isCompact
          isLoading={isSyncing}
          onPress={() => void requestSync()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  body: { flex: 1, gap: SPACING.xs },
});
