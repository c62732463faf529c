import type { Course } from "@/domain/course";

import type { ApiClient } from "./api";
import type { AudioPlayer } from "./audio/types";
import type { Dialogs } from "./dialogs/types";
import type { Haptics } from "./haptics/types";
import type { NetworkMonitor } from "./network/types";
import type { Reminders } from "./reminders/types";
import type { ProgressRepository, ResponseCache } from "./storage";
import type { TokenStore } from "./token-store/types";

/** What learning needs. None of it uses the network. */
export type LocalServices = {
  course: Course;
  progressRepository: ProgressRepository;
  audioPlayer: AudioPlayer;
  dialogs: Dialogs;
  haptics: Haptics;
  reminders: Reminders;
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
  /** Returns a number from 0 (inclusive) to 1 (exclusive). */
  getRandom: () => number;
  createId: () => string;
};

/** Everything that the app needs from outside. An entry point supplies the implementations. */
export type Services = LocalServices & {
  api: ApiClient;
  networkMonitor: NetworkMonitor;
  responseCache: ResponseCache;
  tokenStore: TokenStore;
};
