import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Avatar } from "@/components/avatar";
import { RaisedPressable } from "@/components/button";
import { ListRow } from "@/components/grouped-list";
import { Icon, RewardIcon } from "@/components/icon";
import { ErrorNotice } from "@/components/request-state";
import { Text } from "@/components/text";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import type { Learner } from "@/services/api";

import { useFollowToggle } from "./useFollowToggle";

type LearnerRowProps = { learner: Learner; isFollowed: boolean };

export function LearnerRow({ learner, isFollowed }: LearnerRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPending, errorCode, toggleFollow } = useFollowToggle(learner, isFollowed);
  const { displayName: name, rank, weeklyXp: xp, streakDays } = learner;
  const iconColor = isFollowed ? "textMuted" : "onAccent";

  const followButton = (
    <RaisedPressable
      aria-label={t(isFollowed ? "friends.unfollowLabel" : "friends.followLabel", { name })}
      aria-busy={isPending}
      onPress={toggleFollow}
      faceColor={isFollowed ? colors.background : colors.info}
      edgeColor={isFollowed ? colors.divider : colors.infoShadow}
      borderRadius={RADIUS.tile}
      faceStyle={styles.button}
    >
      {isPending ? (
        <ActivityIndicator color={colors[iconColor]} />
      ) : (
        <Icon name={isFollowed ? "personCheck" : "personAdd"} size={22} color={iconColor} />
      )}
    </RaisedPressable>
  );

  return (
    <View>
      <ListRow title={name} leading={<Avatar learner={learner} />} trailing={followButton}>
        <View
          accessible
          aria-label={t("friends.statsLabel", {
            rank: t(`common.ranks.${rank}`),
            xp,
            count: streakDays,
          })}
          style={styles.stats}
        >
          <Text variant="callout">{t("common.xp", { xp })}</Text>
          <View style={styles.streak}>
            <View style={streakDays === 0 && styles.faded}>
              <RewardIcon name="flame" size={18} />
            </View>
            <Text variant="callout">{streakDays}</Text>
          </View>
          <Text variant="footnote" font="inscription" color="textMuted">
            {t(`common.ranks.${rank}`)}
          </Text>
        </View>
      </ListRow>
      {errorCode && (
        <View style={styles.error}>
          <ErrorNotice code={errorCode} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  stats: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  streak: { flexDirection: "row", alignItems: "center", gap: 2 },
  faded: { opacity: 0.35 },
  error: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
