import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GroupedList } from "@/components/grouped-list";
import { LoadingIndicator, RequestFailure } from "@/components/request-state";
import { StateMessage } from "@/components/state-message";
import type { Learner } from "@/services/api";

import { LearnerRow } from "./LearnerRow";
import { useLearnerSearch } from "./useLearnerSearch";

type SearchResultsProps = { name: string; friends: readonly Learner[] };

export function SearchResults({ name, friends }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const { result, retrySearch } = useLearnerSearch(name);

  if (!result) {
    return <LoadingIndicator />;
  }
  if (result.errorCode) {
    return <RequestFailure code={result.errorCode} onRetry={retrySearch} />;
  }
  if (result.learners.length === 0) {
    return (
      <StateMessage
        pose="think"
        title={t("friends.noMatch.title")}
        message={t("friends.noMatch.message", { name: result.name })}
      />
    );
  }
  return (
    <GroupedList title={t("friends.results")}>
      {result.learners.map((learner) => (
        <LearnerRow
          key={learner.userId}
          learner={learner}
          isFollowed={friends.some(({ userId }) => userId === learner.userId)}
        />
      ))}
    </GroupedList>
  );
}
