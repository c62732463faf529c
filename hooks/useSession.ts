import { useState } from "react";
import { useStore } from "zustand";

import { createSessionStore, type SessionBuilder, type SessionState } from "@/stores/sessionStore";

import { useAppContext } from "./useAppContext";
import { useLeaveConfirmation } from "./useLeaveConfirmation";

/** Builds one session when the caller mounts, and asks before it is left unfinished. */
export function useSession(buildSession: SessionBuilder): SessionState {
  const { services, stores } = useAppContext();
  const [store] = useState(() => createSessionStore(services, stores.progress, buildSession));
  const state = useStore(store);
  useLeaveConfirmation(state.summary === null, "exercise");
  return state;
}
