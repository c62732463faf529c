import { useTranslation } from "react-i18next";

import { useAppContext } from "@/hooks/useAppContext";
import { useRequest } from "@/hooks/useRequest";
import type { ErrorCode, Learner } from "@/services/api";

type FollowToggle = { isPending: boolean; errorCode: ErrorCode | null; toggleFollow: () => void };

export function useFollowToggle(learner: Learner, isFollowed: boolean): FollowToggle {
  const { t } = useTranslation();
  const { services, stores } = useAppContext();
  const { isPending, errorCode, runRequest } = useRequest();
  const { sendAuthorized } = stores.account.getState();
  const { updateData } = stores.friends.getState();
  const removeLearner = (friends: readonly Learner[]): Learner[] =>
    friends.filter(({ userId }) => userId !== learner.userId);

  async function followLearner(): Promise<void> {
    await sendAuthorized((token) => services.api.followLearner(token, learner.userId));
    updateData((friends) =>
      [...removeLearner(friends), learner].sort((a, b) => b.weeklyXp - a.weeklyXp)
    );
  }

  async function unfollowLearner(): Promise<void> {
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t("friends.unfollow.title", { name: learner.displayName }),
      message: t("friends.unfollow.message"),
      confirmLabel: t("friends.unfollow.confirm"),
      cancelLabel: t("common.cancel"),
    });
    if (isConfirmed) {
      await sendAuthorized((token) => services.api.unfollowLearner(token, learner.userId));
      updateData(removeLearner);
    }
  }

  return {
    isPending,
    errorCode,
    toggleFollow: () => runRequest(isFollowed ? unfollowLearner : followLearner),
  };
}
