import { expect, test } from "vitest";

import { createCards, createLog } from "./support/records.ts";
import { startTestServer } from "./support/testServer.ts";

const server = await startTestServer();

test("removes the earlier records and raises the epoch", async () => {
  const user = await server.createUser();
  await user.upload({ cards: createCards(2), logs: [createLog()] });

  await user.replace({ logs: [createLog({ id: "local" })] }).expect(200);

  expect(await user.download()).toMatchObject({
    syncEpoch: 2,
    changes: { cards: [], logs: [{ id: "local" }] },
  });
});

test("recounts the weekly XP", async () => {
  const user = await server.createUser();
  await user.earnXp(100);

  await user.replace({ logs: [createLog({ xp: 5 })] });

  expect((await user.getLeague()).members).toMatchObject([{ weeklyXp: 5 }]);
});

test.each(["upload", "replace"] as const)("refuses to %s on an older epoch", async (method) => {
  const user = await server.createUser();
  await user.replace({ cards: createCards(1) });

  const response = await user[method]({ cards: createCards(2) });

  expect(response).toMatchObject({ status: 409, body: { code: "stale_epoch" } });
  expect((await user.download()).changes.cards).toHaveLength(1);
});

test("changes nothing if a statement fails after the deletion", async () => {
  const user = await server.createUser();
  await user.upload({ cards: createCards(2) });
  const before = await user.download();
  await server.queryRows("ALTER TABLE session_logs ADD CHECK (id <> 'failing')");

  await user.replace({ logs: [createLog({ id: "failing" })] }).expect(500);

  expect(await user.download()).toEqual(before);
});
