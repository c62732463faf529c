import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GroupedList } from "@/components/grouped-list";
import { StateMessage } from "@/components/state-message";
import type { Learner } from "@/services/api";

import { LearnerRow } from "./LearnerRow";

type FriendListProps = { friends: readonly Learner[]; onSearch: () => void };

export function FriendList({ friends, onSearch }: FriendListProps): ReactNode {
  const { t } = useTranslation();

  if (friends.length === 0) {
    return (
      <StateMessage
        pose="wave"
        title={t("friends.empty.title")}
        message={t("friends.empty.message")}
        action={{ label: t("friends.empty.action"), onPress: onSearch }}
      />
    );
  }
  return (
    <GroupedList title={t("friends.thisWeek")}>
      {friends.map((friend) => (
        <LearnerRow key={friend.userId} learner={friend} isFollowed />
      ))}
    </GroupedList>
  );
}
