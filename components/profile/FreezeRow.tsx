import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RaisedPressable } from "@/components/button";
import { ListRow } from "@/components/grouped-list";
import { RewardIcon } from "@/components/icon";
import { Text } from "@/components/text";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { createChanges } from "@/domain/progress";
import {
  canBuyFreeze,
  createFreezePurchase,
  FREEZE_PRICE_BONES,
  getFreezeAvailability,
  MAX_FREEZE_COUNT,
  type Rewards,
} from "@/domain/rewards";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";

type FreezeRowProps = { rewards: Rewards };

export function FreezeRow({ rewards }: FreezeRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { dialogs, haptics } = useServices();
  const editProgress = useProgressStore((state) => state.editProgress);
  const isDisabled = !canBuyFreeze(rewards);
  const buyLabel = t("profile.freeze.buy", { price: FREEZE_PRICE_BONES });

  async function buyFreeze(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("profile.freeze.title"),
      message: t("profile.freeze.available"),
      confirmLabel: buyLabel,
      cancelLabel: t("common.cancel"),
    });
    if (isConfirmed) {
      editProgress((progress, { now, writeId }) =>
        createChanges({ purchases: [createFreezePurchase(progress, writeId, now)] })
      );
      haptics.playPattern("success");
    }
  }

  return (
    <ListRow
      title={t("profile.freeze.title")}
      subtitle={t("profile.freeze.owned", {
        ownedCount: rewards.streak.streakFreezes,
        maxCount: MAX_FREEZE_COUNT,
      })}
      trailing={
        <RaisedPressable
          aria-label={buyLabel}
          disabled={isDisabled}
          onPress={() => void buyFreeze()}
          faceColor={isDisabled ? colors.divider : colors.reward}
          edgeColor={isDisabled ? colors.divider : colors.rewardShadow}
          borderRadius={RADIUS.pill}
          faceStyle={styles.price}
        >
          <RewardIcon name="bone" />
          <Text variant="headline" color={isDisabled ? "textMuted" : "onReward"}>
            {FREEZE_PRICE_BONES}
          </Text>
        </RaisedPressable>
      }
    >
      <Text variant="footnote" color="textMuted">
        {t(`profile.freeze.${getFreezeAvailability(rewards)}`, {
          count: FREEZE_PRICE_BONES - rewards.bones,
        })}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  price: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});
