import type { Course } from "@/domain/course";

import type { AudioPlayer } from "./audio/types";
import type { Dialogs } from "./dialogs/types";
import type { Haptics } from "./haptics/types";
import type { Reminders } from "./reminders/types";
import type { ProgressRepository } from "./storage";

/** Everything that the app needs from outside. An entry point supplies the implementations. */
export type Services = {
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
