import { createStore, type StoreApi } from "zustand/vanilla";

import {
  getHighestOpenChapterId,
  type LearnerProgress,
  type LocalDate,
  type ProgressChanges,
  type SettingValues,
  toLocalDate,
  updateSettings,
  type WriteContext,
} from "@/domain/progress";
import { getRewards, type Rewards } from "@/domain/rewards";
import { StorageReadError, StorageWriteError } from "@/services/storage";
import type { LocalServices } from "@/services/types";

/** The learner's records and the values derived from them. */
export type ProgressSnapshot = {
  progress: LearnerProgress;
  rewards: Rewards;
  highestOpenChapterId: number;
  today: LocalDate;
};

export type ProgressState = ProgressSnapshot & {
  isLoaded: boolean;
  loadError: StorageReadError | null;
  /** True while changes are in memory only because their write failed. */
  hasSaveFailed: boolean;
  loadProgress: () => Promise<void>;
  /** Applies a local edit at once and saves it in the background. */
  editProgress: (
    createEdit: (progress: LearnerProgress, context: WriteContext) => ProgressChanges
  ) => void;
  changeSettings: (values: Partial<SettingValues>) => void;
  /** Publishes the in-memory result of a repository write, then records whether it was stored. */
  trackWrite: (write: Promise<void>) => Promise<void>;
  retrySave: () => Promise<void>;
  /** Derives the snapshot again, which matters when the local date has changed. */
  refreshSnapshot: () => void;
};

export type ProgressStore = StoreApi<ProgressState>;

export function createProgressStore(services: LocalServices): ProgressStore {
  const repository = services.progressRepository;

  return createStore<ProgressState>((set, get) => ({
    ...createSnapshot(services, repository.emptyProgress),
    isLoaded: false,
    loadError: null,
    hasSaveFailed: false,

    async loadProgress(): Promise<void> {
      try {
        const progress = await repository.load();
        set({ ...createSnapshot(services, progress), isLoaded: true, loadError: null });
      } catch (error) {
        if (!(error instanceof StorageReadError)) {
          throw error;
        }
        set({ loadError: error });
      }
    },

    editProgress(createEdit): void {
      const changes = createEdit(repository.getProgress(), {
        now: services.getTime(),
        writeId: services.createId(),
      });
      void get().trackWrite(repository.save(changes));
    },

    changeSettings(values): void {
      get().editProgress((progress, context) => updateSettings(progress, values, context));
    },

    async trackWrite(write): Promise<void> {
      get().refreshSnapshot();
      try {
        await write;
        set({ hasSaveFailed: false });
      } catch (error) {
        if (!(error instanceof StorageWriteError)) {
          throw error;
        }
        set({ hasSaveFailed: true });
      }
    },

    retrySave: () => get().trackWrite(repository.flush()),
    refreshSnapshot: () =>
      set((previous) => createSnapshot(services, repository.getProgress(), previous)),
  }));
}

function createSnapshot(
  services: LocalServices,
  progress: LearnerProgress,
  previous?: ProgressSnapshot
): ProgressSnapshot {
  const now = services.getTime();
  const today = toLocalDate(now);
  // getRewards is linear in the log count, so it must not run for every answer.
  const areRewardsCurrent =
    previous?.today === today &&
    previous.progress.logsByMonth === progress.logsByMonth &&
    previous.progress.purchases === progress.purchases;

  return {
    progress,
    today,
    rewards: areRewardsCurrent ? previous.rewards : getRewards(progress, now),
    highestOpenChapterId: getHighestOpenChapterId(progress, services.course.chapters),
  };
}
