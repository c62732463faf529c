import { randomUUID } from "node:crypto";

import supertest from "supertest";
import { afterAll, beforeEach } from "vitest";

import { createTemporaryDatabase, dropDatabase } from "../../dev/databases.ts";
import { createAccount } from "../../src/accounts/accounts.ts";
import type { AuthSession } from "../../src/accounts/schemas.ts";
import type { Learner } from "../../src/friends/learners.ts";
import type { League } from "../../src/leagues/schemas.ts";
import type { SyncPage } from "../../src/sync/schemas.ts";
import { startInbox } from "./inbox.ts";
import { startInstance } from "./instance.ts";
import { createLog, createSetting, createUpload, NOW } from "./records.ts";

/** Starts a server on a database of its own for one test file. Each test starts empty, at `NOW`. */
export async function startTestServer() {
  const clock = { now: NOW };
  const databaseUrl = await createTemporaryDatabase();
  const inbox = await startInbox();
  const instance = await startInstance(databaseUrl, inbox.smtpUrl, () => clock.now);
  const { database } = instance.context;
  const queryRows = async (text: string, values?: unknown[]) =>
    (await database.$client.query(text, values)).rows;

  beforeEach(async () => {
    clock.now = NOW;
    await queryRows("DELETE FROM users; DELETE FROM league_groups; DELETE FROM rate_limits");
  });
  afterAll(async () => {
    await instance.stop();
    await inbox.stop();
    await dropDatabase(databaseUrl);
  });

  function createClient(session: AuthSession, url = instance.url) {
    const api = supertest.agent(url).auth(session.token, { type: "bearer" });
    const readBody = async (path: string, query = {}) =>
      (await api.get(path).query(query).expect(200)).body;
    const upload = (changes = {}, fields = {}) =>
      api.put("/sync").send(createUpload(changes, fields));
    return {
      ...session,
      api,
      upload,
      replace: (changes = {}, fields = {}) =>
        api.post("/sync/replace").send(createUpload(changes, fields)),
      download: (cursor = 0): Promise<SyncPage> => readBody("/sync", { cursor }),
      earnXp: (xp: number, startedAt = clock.now) =>
        upload({ logs: [createLog({ xp, startedAt })] }).expect(200),
      follow: ({ userId }: { userId: string }) => api.post("/follows").send({ userId }),
      getLeague: (): Promise<League> => readBody("/league"),
      listFriends: async (): Promise<Learner[]> => (await readBody("/friends")).friends,
      searchNames: async (name: string) =>
        (await readBody("/users", { name })).users.map(({ displayName }: Learner) => displayName),
    };
  }

  /** Creates an account without hashing a password. */
  async function createUser(displayName?: string) {
    const user = createClient(await createAccount(database, `${randomUUID()}@example.com`, ""));
    if (displayName) {
      await user.upload({ settings: [createSetting("displayName", displayName)] }).expect(200);
    }
    return user;
  }

  return {
    ...instance,
    clock,
    databaseUrl,
    inbox,
    api: supertest(instance.url),
    queryRows,
    createClient,
    createUser,
    createUsers: (length: number) => Promise.all(Array.from({ length }, () => createUser())),
    startSecondInstance: (url = databaseUrl) => startInstance(url, inbox.smtpUrl, () => clock.now),
  };
}
