import { fetchWithFailure } from "@/dev/fakes/server";
import { createRandom } from "@/domain/exercises";
import {
  createChanges,
  getChapterProgress,
  recordChapterTestResult,
  toLocalDate,
} from "@/domain/progress";
import { createApiClient, REQUEST_TIMEOUT_MS } from "@/services/api";

import { CHAPTERS, createCredentials, createSyncDevice, WORD_IDS } from "./createSyncDevice";
import { SERVERS } from "./servers";

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);
const STEP_COUNT = 150;
const DAY_MS = 86_400_000;
const CLOCK_OFFSETS = [-400 * DAY_MS, -DAY_MS, 0, 90_000, 400 * DAY_MS];
const FAULTS = ["offline", "lostResponse", "serverError", "timeout", "repeated", "reordered"];

const pickRandom = (random, values) => values[Math.floor(random() * values.length)];

/** A network that fails every third request. Delayed requests arrive at random later moments. */
function createFaultyNetwork(serverFetch, random) {
  const delayedRequests = [];
  const network = {
    isFaulty: false,
    async deliverDelayedRequest() {
      const [request] = delayedRequests.splice(Math.floor(random() * delayedRequests.length), 1);
      return request && (await serverFetch(request)).text().then(() => true);
    },
    fetch: async (request) => {
      const fault = network.isFaulty && random() < 1 / 3 ? pickRandom(random, FAULTS) : "none";
      if (["timeout", "repeated", "reordered"].includes(fault)) {
        delayedRequests.push(new Request(request.clone(), { signal: null }));
      } else if (network.isFaulty && random() < 0.2) {
        await network.deliverDelayedRequest();
      }
      const mode = { repeated: "none", reordered: "offline" }[fault] ?? fault;
      const response = fetchWithFailure(mode, request, serverFetch);
      if (fault === "timeout") {
        jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
      }
      return response;
    },
  };
  return network;
}

/** Returns the XP that the edit earned. */
function applyRandomEdit(device, random) {
  const roll = random();
  if (roll < 0.3) {
    const xp = 1 + Math.floor(random() * 30);
    device.earnXp(xp);
    return xp;
  }
  if (roll < 0.8) {
    device.answerWord(pickRandom(random, WORD_IDS), pickRandom(random, [1, 1, 1, 5]));
  } else if (roll < 0.9) {
    device.changeSettings({ dailyGoalXp: pickRandom(random, [10, 20, 30]) });
  } else if (roll < 0.97) {
    device.editProgress((_progress, { now, writeId }) =>
      createChanges({ purchases: [{ id: writeId, purchasedAt: now, localDate: toLocalDate(now) }] })
    );
  } else {
    device.editProgress((progress, { now }) =>
      recordChapterTestResult(progress, pickRandom(random, CHAPTERS), 10, now)
    );
  }
  return 0;
}

describe.each(SERVERS)("three devices and %s", (_name, startServer) => {
  let server;
  beforeAll(async () => {
    server = await startServer();
    jest.useFakeTimers({ doNotFake: ["Date", "nextTick", "queueMicrotask"] });
  });
  afterAll(() => server.stop());

  test.each(SEEDS)("end with equal progress and all XP, seed %i", async (seed) => {
    const random = createRandom(seed);
    const network = createFaultyNetwork(server.fetch, createRandom(seed + 1000));
    const api = createApiClient(server.url, network.fetch);
    const clockOffsets = [0, 1, 2].map(() => pickRandom(random, CLOCK_OFFSETS));
    const devices = await Promise.all(
      clockOffsets.map((_, index) =>
        createSyncDevice({
          api,
          getTime: () => Date.now() + clockOffsets[index],
          createId: () => String(random()),
        })
      )
    );
    const credentials = createCredentials();
    await devices[0].signUp(credentials);
    await Promise.all(devices.slice(1).map((device) => device.signIn(credentials)));

    network.isFaulty = true;
    let expectedXp = 0;
    const expectedScores = {};
    for (let step = 0; step < STEP_COUNT; step++) {
      const index = Math.floor(random() * devices.length);
      const roll = random();
      const sync = roll < 0.4 && devices[index].requestSync();
      // Yielding a random number of times puts the edit before, between or after the requests.
      for (let count = Math.floor(random() * 80); count > 0; count--) {
        await Promise.resolve();
      }
      expectedXp += applyRandomEdit(devices[index], random);
      const { targetScores } = getChapterProgress(devices[index].repository.getProgress(), 1);
      for (const [wordId, score] of Object.entries(targetScores)) {
        expectedScores[wordId] = Math.max(expectedScores[wordId] ?? 0, score);
      }
      await sync;
      // Without retry timers, the seed alone decides when a device syncs.
      jest.clearAllTimers();
      if (roll > 0.95) {
        devices[index] = await devices[index].relaunch();
      } else if (roll > 0.9) {
        clockOffsets[index] = pickRandom(random, CLOCK_OFFSETS);
      }
    }

    network.isFaulty = false;
    for (let round = 0; round < 3; round++) {
      for (const device of devices) {
        await device.requestSync();
      }
      while (await network.deliverDelayedRequest()) {
        // Requests that are still in the network arrive after newer ones.
      }
    }

    const restoredDevice = await createSyncDevice({ api, getTime: Date.now });
    await restoredDevice.signIn(credentials);
    expect(restoredDevice.getTotalXp()).toBe(expectedXp);
    expect(restoredDevice.indexRecords()["chapters/1"].targetScores).toEqual(expectedScores);
    for (const device of devices) {
      expect(device.indexRecords()).toEqual(restoredDevice.indexRecords());
      expect(device.repository.countUnsentRecords()).toBe(0);
    }
  });
});
