import { createStore, type StoreApi } from "zustand/vanilla";

import {
  type Answer,
  type AnsweredItem,
  applyAnswer,
  buildReplaySession,
  evaluateAnswer,
  type ExerciseSession,
  extendFlashSession,
  finishSession,
  replaceListeningItems,
  type SessionContext,
} from "@/domain/exercises";
import { createSessionSummary, type SessionSummary } from "@/domain/summary";
import type { LocalServices } from "@/services/types";

import type { ProgressStore } from "./progressStore";

export type SessionBuilder = (context: SessionContext) => ExerciseSession;

/** Every action is idempotent, so that a double tap gives one answer and one reward. */
export type SessionState = {
  session: ExerciseSession;
  /** Equals the item count after the last item. */
  itemIndex: number;
  answeredItems: AnsweredItem[];
  introducedWordIds: string[];
  /** Set as soon as the session is rewarded. A replay keeps it. */
  summary: SessionSummary | null;
  dismissIntroduction: (wordId: string) => void;
  submitAnswer: (answer: Answer, usedHint: boolean) => void;
  advanceItem: () => void;
  skipListening: () => void;
  completeSession: () => void;
  replayMistakes: () => void;
};

export function createSessionStore(
  services: LocalServices,
  progressStore: ProgressStore,
  buildSession: SessionBuilder
): StoreApi<SessionState> {
  const { course } = services;
  const { editProgress, progress: initialProgress } = progressStore.getState();

  function createContext(): SessionContext {
    const { progress } = progressStore.getState();
    return {
      course,
      progress,
      now: services.getTime(),
      random: services.getRandom,
      canListen: progress.settings.sound.value,
      hasClip: services.audioPlayer.hasClip,
    };
  }

  return createStore<SessionState>((set, get) => ({
    session: buildSession(createContext()),
    itemIndex: 0,
    answeredItems: [],
    introducedWordIds: [],
    summary: null,

    dismissIntroduction: (wordId) =>
      set({ introducedWordIds: [...get().introducedWordIds, wordId] }),

    submitAnswer(answer, usedHint): void {
      const { session, itemIndex, answeredItems } = get();
      if (answeredItems.length > itemIndex) {
        return;
      }
      const answeredItem = evaluateAnswer(course, session.items[itemIndex], answer, usedHint);
      set({ answeredItems: [...answeredItems, answeredItem] });
      editProgress((progress, context) =>
        applyAnswer(course, progress, session, answeredItem, context)
      );
      services.haptics.playPattern(answeredItem.isCorrect ? "success" : "error");

      if (itemIndex < session.items.length - 1) {
        return;
      }
      if (session.kind === "flash") {
        set({ session: extendFlashSession(createContext(), session) });
      } else {
        get().completeSession();
      }
    },

    advanceItem: () => set({ itemIndex: get().answeredItems.length }),

    skipListening: () => set({ session: replaceListeningItems(get().session, get().itemIndex) }),

    completeSession(): void {
      const { session, answeredItems, summary } = get();
      if (summary) {
        return;
      }
      editProgress((progress, context) => {
        const { changes } = finishSession(course, progress, session, answeredItems, context);
        set({
          summary: createSessionSummary(course, {
            initialProgress,
            progress,
            changes,
            answeredItems,
          }),
        });
        return changes;
      });
    },

    replayMistakes(): void {
      const session = buildReplaySession(createContext(), get().summary?.mistakes ?? []);
      set({ session, itemIndex: 0, answeredItems: [] });
    },
  }));
}
