import { FAKE_SERVER_URL, FakeServer } from "@/dev/fakes/server";
import { FakeProfile } from "@/dev/fakes/server/FakeProfile";
import { recordChapterTestResult } from "@/domain/progress";
import { createApiClient } from "@/services/api";

import { CHAPTERS, createCredentials, createSyncDevice } from "./createSyncDevice";

const NOW = new Date("2027-03-10T15:00:00").getTime();
const YEAR_MS = 365 * 86_400_000;
const credentials = createCredentials();
let server;
/** Runs once, after the server has processed the next upload and before the device has the reply. */
let interceptUpload;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  server = new FakeServer(() => NOW);
  server.createUser(credentials);
  interceptUpload = undefined;
});
afterEach(() => jest.clearAllTimers());

async function signInDevice(time = NOW) {
  const api = createApiClient(FAKE_SERVER_URL, async (request) => {
    const response = await server.fetch(request);
    if (request.method === "PUT") {
      const intercept = interceptUpload;
      interceptUpload = undefined;
      await intercept?.();
    }
    return response;
  });
  const device = await createSyncDevice({ api, getTime: () => time });
  await device.signIn(credentials);
  server.requestLog.length = 0;
  return device;
}

const getCloudXp = async () => (await signInDevice()).getTotalXp();

test.each(["ABAB", "BABA", "AABA", "BBAB"])(
  "adds up two offline devices in the order %s, one request repeated",
  async (order) => {
    const devices = { A: await signInDevice(), B: await signInDevice() };
    devices.A.earnXp(100);
    await devices.A.requestSync();
    await devices.B.requestSync();
    devices.A.earnXp(20);
    devices.A.editProgress((progress) => recordChapterTestResult(progress, CHAPTERS[2], 10, NOW));
    devices.B.earnXp(10);

    interceptUpload = () => Promise.reject(new TypeError("Connection reset"));
    for (const name of order) {
      await devices[name].requestSync();
    }

    for (const device of Object.values(devices)) {
      expect(device.getTotalXp()).toBe(130);
      expect(device.indexRecords()["chapters/3"].mastered).toBe(true);
    }
  }
);

test("uploads three queued sessions once after a 401 and a new sign-in, without a conflict", async () => {
  const device = await signInDevice();
  device.earnXp(100);
  await device.requestSync();
  [10, 10, 10].forEach((xp) => device.earnXp(xp));
  server.users[0].tokens.clear();
  await device.requestSync();
  expect(device.getAccountState().status).toBe("expired");

  await device.signIn(credentials);
  await device.requestSync();

  expect(device.getAccountState()).toMatchObject({ status: "signedIn", conflict: null });
  expect(await getCloudXp()).toBe(130);
});

test("uploads an edit that was made during a request", async () => {
  const device = await signInDevice();
  device.changeSettings({ dailyGoalXp: 10 });
  interceptUpload = () => device.changeSettings({ dailyGoalXp: 30 });

  await device.requestSync();

  expect((await signInDevice()).indexRecords()["settings/dailyGoalXp"].value).toBe(30);
});

test("keeps the queue across a relaunch", async () => {
  const device = await signInDevice();
  device.earnXp(10);

  await (await device.relaunch()).requestSync();

  expect(await getCloudXp()).toBe(10);
});

test("uploads although the device's storage is full", async () => {
  const device = await signInDevice();
  device.storage.failWrites = true;
  device.earnXp(10);

  await device.requestSync();

  expect(await getCloudXp()).toBe(10);
});

test("does not let a rejected record block the queue", async () => {
  const device = await signInDevice();
  device.startAutoSync();
  device.earnXp(201);
  device.earnXp(10);

  await device.requestSync();

  expect(device.getSyncState()).toMatchObject({
    unsentCount: 0,
    rejectedCount: 1,
    errorCode: null,
  });
  expect(await getCloudXp()).toBe(10);
});

test("sends a rejected record again after a relaunch", async () => {
  const device = await signInDevice();
  device.earnXp(201);
  await device.requestSync();
  const relaunchedDevice = await device.relaunch();
  relaunchedDevice.startAutoSync();

  await relaunchedDevice.requestSync();

  expect(relaunchedDevice.getSyncState().rejectedCount).toBe(1);
});

test("counts the unsent records after a launch without a token", async () => {
  const device = await signInDevice();
  device.earnXp(10);
  device.tokenStore.session = null;
  const relaunchedDevice = await device.relaunch();

  relaunchedDevice.startAutoSync();

  expect(relaunchedDevice.getSyncState().unsentCount).toBe(1);
});

test("uploads everything again to a server that was restored from a backup", async () => {
  const device = await signInDevice();
  device.earnXp(30);
  await device.requestSync();
  server.users[0].profile = new FakeProfile();

  await device.requestSync();

  expect(await getCloudXp()).toBe(30);
});

test("uploads in batches of 200 and downloads in pages", async () => {
  const [device, otherDevice] = [await signInDevice(), await signInDevice()];
  Array.from({ length: 1100 }, (_, index) => device.answerWord(`word${index}`, 1));

  await device.requestSync();
  await otherDevice.requestSync();

  expect(server.requestLog).toEqual([
    "GET /sync",
    ...Array(6).fill("PUT /sync"),
    "GET /sync",
    "GET /sync",
  ]);
  expect(Object.keys(otherDevice.indexRecords())).toHaveLength(1100);
});

test.each([YEAR_MS, -YEAR_MS])(
  "lets the later edit win when one clock is off by %i ms",
  async (offset) => {
    const [wrongClock, rightClock] = [await signInDevice(NOW + offset), await signInDevice()];

    for (const [editor, reader, dailyGoalXp] of [
      [wrongClock, rightClock, 10],
      [rightClock, wrongClock, 30],
      [wrongClock, rightClock, 20],
    ] as const) {
      editor.changeSettings({ dailyGoalXp });
      await editor.requestSync();
      await reader.requestSync();

      expect(reader.indexRecords()["settings/dailyGoalXp"].value).toBe(dailyGoalXp);
    }
  }
);

test("masters a chapter that two devices only together bring to 80 %", async () => {
  const [first, second] = [await signInDevice(), await signInDevice()];
  ["a", "a", "b", "b"].forEach((wordId) => first.answerWord(wordId));
  ["c", "c", "d", "d"].forEach((wordId) => second.answerWord(wordId));

  await first.requestSync();
  await second.requestSync();

  expect((await signInDevice()).indexRecords()["chapters/1"].mastered).toBe(true);
});

test("publishes the streak of the merged logs", async () => {
  for (const device of [await signInDevice(), await signInDevice()]) {
    device.earnXp(10);
    await device.requestSync();
  }

  expect(server.users[0].convertToLearner(NOW).streakDays).toBe(1);
});

test("ignores a reply that arrives after sign-out", async () => {
  const device = await signInDevice();
  device.earnXp(10);
  interceptUpload = device.signOut;

  await device.requestSync();

  expect((await device.relaunch()).indexRecords()).toEqual({});
});

describe("automatic sync", () => {
  test("starts after a session and not after each answer", async () => {
    const device = await signInDevice();
    device.startAutoSync();

    device.answerWord("a");
    await jest.advanceTimersByTimeAsync(0);
    expect(server.requestLog).toEqual([]);

    device.earnXp(10);
    await jest.advanceTimersByTimeAsync(0);
    expect(server.requestLog).toEqual(["GET /sync", "PUT /sync"]);
  });

  test("sends a setting that was changed during a failing sync without a retry delay", async () => {
    const device = await signInDevice();
    device.startAutoSync();
    interceptUpload = () => {
      device.changeSettings({ isDiscoverable: false });
      throw new TypeError("Connection reset");
    };

    device.earnXp(10);
    await jest.advanceTimersByTimeAsync(0);

    expect(server.users[0].isDiscoverable).toBe(false);
  });

  test("sends a setting that was changed in any microtask of a running sync", async () => {
    const device = await signInDevice();
    device.startAutoSync();

    for (let microtaskCount = 0; microtaskCount < 100; microtaskCount++) {
      void device.requestSync();
      for (let index = 0; index < microtaskCount; index++) {
        await Promise.resolve();
      }
      device.changeSettings({ sound: false });
      await jest.advanceTimersByTimeAsync(0);

      expect(device.getSyncState().unsentCount).toBe(0);
    }
  });

  test("starts on reconnect", async () => {
    const device = await signInDevice();
    device.startAutoSync();
    server.failureMode = "offline";
    device.earnXp(10);
    await jest.advanceTimersByTimeAsync(0);
    expect(device.getSyncState()).toMatchObject({ errorCode: "network", unsentCount: 1 });

    server.failureMode = "none";
    device.networkMonitor.emitConnect();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.getSyncState()).toMatchObject({ errorCode: null, unsentCount: 0 });
  });

  test("doubles the retry delay up to five minutes", async () => {
    const device = await signInDevice();
    server.failureMode = "serverError";
    await device.requestSync();

    const delaysInSeconds = [];
    for (let retry = 0; retry < 9; retry++) {
      const startTime = jest.now();
      await jest.advanceTimersToNextTimerAsync();
      delaysInSeconds.push((jest.now() - startTime) / 1000);
    }

    expect(delaysInSeconds).toEqual([4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });
});
