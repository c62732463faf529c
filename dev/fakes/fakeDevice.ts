import { randomUUID } from "node:crypto";

import type { Course } from "@/domain/course";
import { createRandom } from "@/domain/exercises";
import { course } from "@/services/course";
import { ProgressRepository, ResponseCache } from "@/services/storage";
import type { LocalServices, Services } from "@/services/types";

import { createLearner, type LearnerOptions } from "../scenarios/createLearner";
import { FakeAudioPlayer } from "./FakeAudioPlayer";
import { FakeDialogs } from "./FakeDialogs";
import { FakeKeyValueStore } from "./FakeKeyValueStore";
import { FakeNetworkMonitor } from "./FakeNetworkMonitor";
import { FakeReminders } from "./FakeReminders";
import { FakeTokenStore } from "./FakeTokenStore";
import { FakeServer } from "./server";

const START_TIME = new Date("2027-03-10T15:00:00").getTime();

/** The parts of a phone that outlive an app launch, for tests and benchmarks under Node. */
export type FakeDevice = {
  time: number;
  getRandom: () => number;
  course: Course;
  storage: FakeKeyValueStore;
  audioPlayer: FakeAudioPlayer;
  dialogs: FakeDialogs;
  reminders: FakeReminders;
  tokenStore: FakeTokenStore;
  networkMonitor: FakeNetworkMonitor;
  server: FakeServer;
};

export async function loadRepository(storage: FakeKeyValueStore): Promise<ProgressRepository> {
  const repository = new ProgressRepository(storage, "en");
  await repository.load();
  return repository;
}

/** Without `learner` the device has a fresh install. */
export async function createFakeDevice(learner?: LearnerOptions): Promise<FakeDevice> {
  const storage = new FakeKeyValueStore();
  if (learner) {
    const repository = await loadRepository(storage);
    await repository.replaceAll(createLearner(course, learner, START_TIME), null);
  }
  return {
    time: START_TIME,
    getRandom: createRandom(1),
    course,
    storage,
    audioPlayer: new FakeAudioPlayer(),
    dialogs: new FakeDialogs(),
    reminders: new FakeReminders(),
    tokenStore: new FakeTokenStore(),
    networkMonitor: new FakeNetworkMonitor(),
    server: new FakeServer(() => START_TIME),
  };
}

export function createFakeLocalServices(device: FakeDevice): LocalServices {
  return {
    ...device,
    progressRepository: new ProgressRepository(device.storage, "en"),
    haptics: { playPattern: () => {} },
    getTime: () => device.time,
    createId: randomUUID,
  };
}

/** Returns the services of one app launch on `device`. */
export function createFakeServices(device: FakeDevice): Services {
  return {
    ...createFakeLocalServices(device),
    api: device.server.createClient(),
    networkMonitor: device.networkMonitor,
    responseCache: new ResponseCache(device.storage),
    tokenStore: device.tokenStore,
  };
}
