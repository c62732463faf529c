import { randomUUID } from "node:crypto";

import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { AppProvider, DEVICE_COMPONENTS } from "@/components/app-root";
import { FakeAudioPlayer } from "@/dev/fakes/FakeAudioPlayer";
import { FakeDialogs } from "@/dev/fakes/FakeDialogs";
import { FakeKeyValueStore } from "@/dev/fakes/FakeKeyValueStore";
import { FakeNetworkMonitor } from "@/dev/fakes/FakeNetworkMonitor";
import { FakeReminders } from "@/dev/fakes/FakeReminders";
import { FakeTokenStore } from "@/dev/fakes/FakeTokenStore";
import { FakeServer } from "@/dev/fakes/server";
import { createLearner, type LearnerOptions } from "@/dev/scenarios/createLearner";
import { createRandom } from "@/domain/exercises";
import { course } from "@/services/course";
import { ProgressRepository, ResponseCache } from "@/services/storage";

export const START_TIME = new Date("2027-03-10T15:00:00").getTime();

/** The parts of a phone that outlive an app launch. Without `learner` it is a fresh install. */
export async function createDevice(learner?: LearnerOptions) {
  const device = {
    time: START_TIME,
    getRandom: createRandom(1),
    course,
    storage: new FakeKeyValueStore(),
    audioPlayer: new FakeAudioPlayer(),
    dialogs: new FakeDialogs(),
    reminders: new FakeReminders(),
    tokenStore: new FakeTokenStore(),
    networkMonitor: new FakeNetworkMonitor(),
    server: new FakeServer(() => START_TIME),
  };
  if (learner) {
    const repository = new ProgressRepository(device.storage, "en");
    await repository.load();
    await repository.replaceAll(createLearner(course, learner, START_TIME), null);
  }
  return device;
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** Launches the real routes on `device`. `renderRouter` turns on Jest's fake timers. */
export async function renderApp(device: Device, initialUrl = "/") {
  const services = {
    course: device.course,
    progressRepository: new ProgressRepository(device.storage, "en"),
    responseCache: new ResponseCache(device.storage),
    api: device.server.createClient(),
    tokenStore: device.tokenStore,
    networkMonitor: device.networkMonitor,
    audioPlayer: device.audioPlayer,
    dialogs: device.dialogs,
    reminders: device.reminders,
    haptics: { playPattern: jest.fn() },
    getTime: () => device.time,
    getRandom: device.getRandom,
    createId: randomUUID,
  };
  const environment = { services, systemComponents: DEVICE_COMPONENTS };

  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <AppProvider environment={environment}>{children}</AppProvider>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return services;
}
