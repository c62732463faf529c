import { setImmediate } from "node:timers/promises";

import { FAKE_SERVER_URL, FakeServer, fetchWithFailure } from "@/dev/fakes/server";
import { createApiClient } from "@/services/api";

import { createCredentials, createSyncDevice } from "./createSyncDevice";

const NOW = new Date("2027-03-10T15:00:00").getTime();
const credentials = createCredentials();
let server;

beforeEach(() => {
  server = new FakeServer(() => NOW);
});

async function createGuest(displayName?, xp?) {
  const device = await createSyncDevice({ api: server.createClient(), getTime: () => NOW });
  device.changeSettings({ displayName });
  if (xp) {
    device.earnXp(xp);
  }
  return device;
}

async function signUpDevice(xp?) {
  const device = await createGuest("Flavia", xp);
  await device.signUp(credentials);
  await device.requestSync();
  return device;
}

async function signInDevice(displayName?, xp?) {
  const device = await createGuest(displayName, xp);
  await device.signIn(credentials);
  await device.requestSync();
  return device;
}

test("sign-up uploads the local progress, and a fresh install restores it", async () => {
  const device = await signUpDevice(30);

  const restoredDevice = await signInDevice();

  expect(restoredDevice.getTotalXp()).toBe(30);
  expect(restoredDevice.indexRecords()).toEqual(device.indexRecords());
});

test("a guest who has learned nothing takes the account's nickname without a conflict", async () => {
  await signUpDevice(30);

  expect((await signInDevice("Guest")).indexRecords()["settings/displayName"].value).toBe("Flavia");
});

test("an account without activity takes the guest's progress without a conflict", async () => {
  await signUpDevice();

  await signInDevice("Guest", 20);

  expect((await signInDevice()).getTotalXp()).toBe(20);
});

test("a failed sign-in leaves the guest's progress", async () => {
  await signUpDevice(30);
  const device = await createGuest("Guest", 20);
  server.failureMode = "lostResponse";

  await expect(device.signIn(credentials)).rejects.toMatchObject({ code: "network" });

  expect([device.getAccountState().status, device.getTotalXp()]).toEqual(["guest", 20]);
});

describe("progress on both sides", () => {
  test.each([
    ["merge", 120],
    ["cloud", 100],
    ["device", 20],
  ] as const)("choosing %s leaves %i XP everywhere", async (choice, expectedXp) => {
    const firstDevice = await signUpDevice(100);
    const device = await signInDevice("Guest", 20);

    await device.resolveConflict(choice);
    await device.requestSync();
    await firstDevice.requestSync();

    expect(device.getTotalXp()).toBe(expectedXp);
    expect(firstDevice.indexRecords()).toEqual(device.indexRecords());
  });

  test("cancelling changes neither side and stores no token", async () => {
    await signUpDevice(100);
    const device = await signInDevice("Guest", 20);

    device.cancelConflict();

    expect([device.getTotalXp(), device.tokenStore.session]).toEqual([20, null]);
    expect((await signInDevice()).getTotalXp()).toBe(100);
  });

  test("cancelling does not interrupt a confirmed choice", async () => {
    await signUpDevice(100);
    const device = await signInDevice("Guest", 20);

    const resolution = device.resolveConflict("device");
    device.cancelConflict();
    await resolution;
    await device.requestSync();

    expect(device.getAccountState().status).toBe("signedIn");
  });

  test.each([
    ["merge", 120],
    ["cloud", 100],
    ["device", 20],
  ] as const)(
    "choosing %s after the response to a replacement was lost leaves %i XP",
    async (choice, expectedXp) => {
      await signUpDevice(100);
      const api = createApiClient(FAKE_SERVER_URL, (request) =>
        fetchWithFailure(
          request.url.endsWith("/replace") && !server.requestLog.includes("POST /sync/replace")
            ? "lostResponse"
            : "none",
          request,
          server.fetch
        )
      );
      const device = await createSyncDevice({ api, getTime: () => NOW });
      device.earnXp(20);
      await device.signIn(credentials);
      await expect(device.resolveConflict("device")).rejects.toMatchObject({ code: "network" });

      await device.resolveConflict(choice);
      await device.requestSync();

      expect((await signInDevice()).getTotalXp()).toBe(expectedXp);
    }
  );

  test("ignores a second choice while the first is being applied", async () => {
    await signUpDevice(100);
    const device = await signInDevice("Guest", 20);

    await Promise.all([device.resolveConflict("merge"), device.resolveConflict("cloud")]);

    expect(device.getTotalXp()).toBe(120);
  });

  test("a device on the replaced epoch keeps only its unsent logs", async () => {
    const staleDevice = await signUpDevice(100);
    staleDevice.answerWord("a");
    staleDevice.earnXp(5);
    await (await signInDevice("Guest", 20)).resolveConflict("device");

    await staleDevice.requestSync();

    expect(staleDevice.indexRecords()["cards/a"]).toBeUndefined();
    expect([staleDevice.getTotalXp(), (await signInDevice()).getTotalXp()]).toEqual([25, 25]);
  });

  test("replacing the cloud keeps a hidden learner hidden", async () => {
    const firstDevice = await signUpDevice(100);
    firstDevice.changeSettings({ isDiscoverable: false });
    await firstDevice.requestSync();

    await (await signInDevice("Guest", 20)).resolveConflict("device");

    expect(server.users[0].isDiscoverable).toBe(false);
  });
});

describe("ownership", () => {
  test.each(["signIn", "signUp"] as const)(
    "%s refuses to take over another account's progress",
    async (method) => {
      const otherCredentials = createCredentials();
      server.createUser(otherCredentials);
      const device = await signUpDevice(30);

      await expect(device[method](otherCredentials)).rejects.toMatchObject({
        code: "other_account",
      });

      expect(device.tokenStore.session.email).toBe(credentials.email);
    }
  );

  test("a restored backup without its token is expired and keeps its progress", async () => {
    const device = await signUpDevice(30);
    device.tokenStore.session = null;

    const restoredDevice = await device.relaunch();

    expect([restoredDevice.getAccountState().status, restoredDevice.getTotalXp()]).toEqual([
      "expired",
      30,
    ]);
  });

  test("a reinstall ignores the token left in the keychain", async () => {
    const device = await signUpDevice(30);
    device.storage.entries.clear();

    expect((await device.relaunch()).getAccountState().status).toBe("guest");
  });

  test("sign-out clears progress, queue and token while offline", async () => {
    const device = await signUpDevice(30);
    device.earnXp(10);
    server.failureMode = "offline";

    await device.signOut();

    const relaunchedDevice = await device.relaunch();
    expect(relaunchedDevice.indexRecords()).toEqual({});
    expect([relaunchedDevice.repository.countUnsentRecords(), device.tokenStore.session]).toEqual([
      0,
      null,
    ]);
  });

  test("a failed deletion keeps the learner signed in", async () => {
    const device = await signUpDevice(30);
    server.failureMode = "serverError";

    await expect(device.deleteAccount()).rejects.toMatchObject({ code: "unavailable" });

    expect([device.getAccountState().status, device.getTotalXp()]).toEqual(["signedIn", 30]);
  });
});

describe("revocation after an offline sign-out", () => {
  async function signOutOffline() {
    const device = await signUpDevice(30);
    server.failureMode = "offline";
    await device.signOut();
    await setImmediate();
    server.failureMode = "none";
    return device;
  }

  test("is sent on reconnect, also after a relaunch", async () => {
    const device = await (await signOutOffline()).relaunch();
    device.startAutoSync();
    expect(server.users[0].tokens.size).toBe(1);

    device.networkMonitor.emitConnect();
    await setImmediate();

    expect(server.users[0].tokens.size).toBe(0);
  });

  test.each([
    ["none", 0],
    ["unauthorized", 0],
    ["serverError", 1],
  ])("with the failure mode %s leaves %i pending", async (failureMode, pendingCount) => {
    const device = await signOutOffline();
    server.failureMode = failureMode;

    await device.sendRevocations();

    expect(device.tokenStore.pendingRevocations).toHaveLength(pendingCount);
  });
});
