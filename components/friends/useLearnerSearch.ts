import { useEffect, useState } from "react";

import { useAccountStore } from "@/hooks/useAccountStore";
import { useServices } from "@/hooks/useServices";
import { type ErrorCode, getErrorCode, type Learner } from "@/services/api";

const DEBOUNCE_MS = 300;

type SearchResult = { name: string; learners: readonly Learner[]; errorCode?: ErrorCode };

/** `result` is null until the first response, and keeps the previous response while typing. */
export function useLearnerSearch(name: string): {
  result: SearchResult | null;
  retrySearch: () => void;
} {
  const { api } = useServices();
  const sendAuthorized = useAccountStore((state) => state.sendAuthorized);
  const [result, setResult] = useState<SearchResult | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const nextResult = await sendAuthorized((token) => api.searchLearners(token, name)).then(
        (learners) => ({ name, learners }),
        (error: unknown) => ({ name, learners: [], errorCode: getErrorCode(error) })
      );
      if (isCurrent) {
        setResult(nextResult);
      }
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [api, sendAuthorized, name, retryCount]);

  function retrySearch(): void {
    setResult(null);
    setRetryCount(retryCount + 1);
  }

  return { result, retrySearch };
}
