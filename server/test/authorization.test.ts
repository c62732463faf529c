import { expect, test } from "vitest";

import { routes } from "../src/routes.ts";
import { createCard, createLog, NOW } from "./support/records.ts";
import { startTestServer } from "./support/testServer.ts";

const server = await startTestServer();

test("only authentication and the health check are public", () => {
  expect(routes.filter(({ isPublic }) => isPublic).map(({ path }) => path)).toEqual([
    "/auth/signup",
    "/auth/signin",
    "/auth/reset",
    "/auth/reset/confirm",
    "/health",
  ]);
});

test.each(routes.filter(({ isPublic }) => !isPublic))(
  "$method $path requires a valid token",
  async ({ method, path }) => {
    const withoutToken = await server.api[method](path);
    const withUnknownToken = await server.api[method](path).auth("unknown", { type: "bearer" });

    expect([withoutToken.status, withUnknownToken.status]).toEqual([401, 401]);
  }
);

test("no route writes another user's records", async () => {
  const [owner, other] = await server.createUsers(2);
  await owner.upload({ cards: [createCard()], logs: [createLog({ id: "log" })] });
  const before = await owner.download();
  const { userId } = owner;
  const changes = {
    cards: [createCard({ userId, updatedAt: NOW })],
    logs: [createLog({ userId, id: "log" })],
  };

  await other.upload(changes, { userId }).expect(200);
  await other.replace(changes, { userId }).expect(200);
  await other.api.delete("/account").query({ userId }).expect(204);

  expect(await owner.download()).toEqual(before);
  expect((await owner.getLeague()).members).toMatchObject([{ userId, weeklyXp: 10 }]);
});

test("no route reads another user's address or records", async () => {
  const [owner, other] = await Promise.all(["Flavia", "Marcus"].map(server.createUser));
  await owner.upload({
    cards: [createCard({ id: "private" })],
    logs: [createLog({ id: "private" })],
  });
  await other.earnXp(10);
  await other.follow(owner);

  const responses = await Promise.all(
    routes
      .filter(({ method }) => method === "get")
      .map(({ path }) =>
        other.api.get(path).query({ userId: owner.userId, name: "Flavia" }).expect(200)
      )
  );

  const text = responses.map((response) => response.text).join("");
  expect(text).toContain("Flavia");
  expect(text).not.toMatch(/private|@example\.com/);
});
