import { useRef, useState } from "react";

import { type ErrorCode, getErrorCode } from "@/services/api";

type RequestState = {
  isPending: boolean;
  errorCode: ErrorCode | null;
  /** Ignores the call while an earlier request is pending, so that a double tap sends one. */
  runRequest: (sendRequest: () => Promise<void>) => void;
  clearError: () => void;
};

/** Tracks a request that the learner starts. */
export function useRequest(): RequestState {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  function runRequest(sendRequest: () => Promise<void>): void {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setErrorCode(null);
    void sendRequest()
      .catch((error: unknown) => setErrorCode(getErrorCode(error)))
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { isPending, errorCode, runRequest, clearError: () => setErrorCode(null) };
}
