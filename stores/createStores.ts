import type { League, Learner } from "@/services/api";
import type { Services } from "@/services/types";

import { type AccountStore, createAccountStore } from "./accountStore";
import { createMascotStore, type MascotStore } from "./mascotStore";
import { createProgressStore, type ProgressStore } from "./progressStore";
import { createReminderStore, type ReminderStore } from "./reminderStore";
import { createResourceStore, type ResourceStore } from "./resourceStore";
import { createSyncStore, type SyncStore } from "./syncStore";

export type Stores = {
  mascot: MascotStore;
  progress: ProgressStore;
  reminder: ReminderStore;
  account: AccountStore;
  sync: SyncStore;
  league: ResourceStore<League>;
  friends: ResourceStore<Learner[]>;
};

export function createStores(services: Services): Stores {
  const progress = createProgressStore(services);
  const account = createAccountStore(services, progress);
  return {
    mascot: createMascotStore(),
    progress,
    reminder: createReminderStore(services.reminders, progress),
    account,
    sync: createSyncStore(services, progress, account),
    league: createResourceStore(services, account, "league", services.api.getLeague),
    friends: createResourceStore(services, account, "friends", services.api.listFriends),
  };
}
