import type { Services } from "@/services/types";

import { createMascotStore, type MascotStore } from "./mascotStore";
import { createProgressStore, type ProgressStore } from "./progressStore";
import { createReminderStore, type ReminderStore } from "./reminderStore";

export type Stores = { mascot: MascotStore; progress: ProgressStore; reminder: ReminderStore };

export function createStores(services: Services): Stores {
  const progress = createProgressStore(services);
  return {
    mascot: createMascotStore(),
    progress,
    reminder: createReminderStore(services.reminders, progress),
  };
}
