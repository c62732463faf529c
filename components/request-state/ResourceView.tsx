import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/button";
import { Card } from "@/components/card";
import { LearnerMascot } from "@/components/learner-mascot";
import { Text } from "@/components/text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { formatDate } from "@/locales/formatDate";
import type { ResourceState } from "@/stores/resourceStore";

import { LoadingIndicator } from "./LoadingIndicator";
import { RequestFailure } from "./RequestFailure";

type ResourceViewProps<Data> = {
  resource: ResourceState<Data>;
  children: (data: Data) => ReactNode;
};

/** Shows a server response. After a failed refresh, shows the cached one marked as offline. */
export function ResourceView<Data>({ resource, children }: ResourceViewProps<Data>): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { entry, errorCode, isRefreshing, refreshData } = resource;
  const retryRefresh = (): void => void refreshData();

  if (!entry) {
    return errorCode && !isRefreshing ? (
      <RequestFailure code={errorCode} onRetry={retryRefresh} />
    ) : (
      <LoadingIndicator />
    );
  }
  return (
    <>
      {errorCode && (
        <Card color="rewardSurface" style={styles.notice}>
          <LearnerMascot pose="listen" size={52} />
          <View aria-live="polite" style={styles.noticeText}>
            <Text variant="headline">{t("account.sync.offline")}</Text>
            <Text variant="footnote">
              {t("account.resource.fetchedAt", {
                time: formatDate(entry.fetchedAt, "PP, p", i18n),
              })}
            </Text>
          </View>
          {isRefreshing ? (
            <ActivityIndicator color={colors.textPrimary} style={styles.retrying} />
          ) : (
            <IconButton icon="repeat" label={t("common.retry")} onPress={retryRefresh} />
          )}
        </Card>
      )}
      {children(entry.data)}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", alignItems: "center", padding: SPACING.sm },
  noticeText: { flex: 1 },
  retrying: { width: MIN_TOUCH_SIZE },
});
