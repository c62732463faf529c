import supertest from "supertest";
import { describe, expect, onTestFinished, test } from "vitest";

import { createCard, createChapter, createLog, createSetting, NOW } from "./support/records.ts";
import { startTestServer } from "./support/testServer.ts";

const server = await startTestServer();
const credentials = { email: "flavia@example.com", password: "correct horse" };
const signUp = (fields = {}) => server.api.post("/auth/signup").send({ ...credentials, ...fields });
const signIn = (fields = {}) => server.api.post("/auth/signin").send({ ...credentials, ...fields });

async function dumpDatabase() {
  const tables = await server.queryRows(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
  );
  return JSON.stringify(
    await Promise.all(tables.map(({ tablename }) => server.queryRows(`TABLE ${tablename}`)))
  );
}

describe("sign-up", () => {
  test("returns a token that authorizes data requests", async () => {
    const { body } = await signUp().expect(200);

    expect(await server.createClient(body).download()).toMatchObject({ syncEpoch: 1, cursor: 0 });
  });

  test("trims and case-folds the address", async () => {
    expect((await signUp({ email: " Flavia@Example.COM " })).body.email).toBe("flavia@example.com");
  });

  test("creates one account from two simultaneous requests", async () => {
    const responses = await Promise.all([signUp(), signUp({ email: "FLAVIA@example.com" })]);

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(["email_taken"]);
  });

  test.each([
    [{ email: "flavia" }, "invalid_email"],
    [{ email: "a@example.com, b@example.com" }, "invalid_email"],
    [{ email: `${"a".repeat(250)}@example.com` }, "invalid_email"],
    [{ password: "1234567" }, "invalid_password"],
    [{ password: "x".repeat(129) }, "invalid_password"],
  ])("rejects invalid credentials %#", async (fields, code) => {
    expect(await signUp(fields)).toMatchObject({ status: 400, body: { code } });
  });

  test("stores an argon2id hash, and neither the password nor the token", async () => {
    const { body } = await signUp();

    const dump = await dumpDatabase();
    expect(dump).toContain("$argon2id$");
    expect(dump).not.toContain("correct horse");
    expect(dump).not.toContain(body.token);
  });

  test("accepts a class of 30 from one address", async () => {
    const responses = await Promise.all(
      Array.from({ length: 30 }, (_, index) => signUp({ email: `pupil${index}@example.com` }))
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(30).fill(200));
  });

  test("limits each client address that the proxy reports separately", async () => {
    await signUp().set("X-Forwarded-For", "192.0.2.1");
    await server.queryRows("UPDATE rate_limits SET points = 150");

    const limited = await signUp({ email: "b@example.com" }).set("X-Forwarded-For", "192.0.2.1");
    const accepted = await signUp({ email: "b@example.com" }).set("X-Forwarded-For", "192.0.2.2");

    expect([limited.status, accepted.status]).toEqual([429, 200]);
  });
});

describe("sign-in", () => {
  test("accepts another Unicode normalization of the password", async () => {
    const { body } = await signUp({ password: "K\u00e4sekuchen" });

    expect((await signIn({ password: "Ka\u0308sekuchen" })).body.userId).toBe(body.userId);
  });

  test("answers a wrong password and an unknown address alike", async () => {
    await signUp();

    const wrongPassword = await signIn({ password: "wrong" }).expect(401);
    const unknownAddress = await signIn({ email: "nobody@example.com" }).expect(401);

    expect(wrongPassword.body.code).toBe("invalid_credentials");
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test("blocks the eleventh attempt, also on another server", async () => {
    const secondInstance = await server.startSecondInstance();
    onTestFinished(secondInstance.stop);
    await signUp();
    await Promise.all(Array.from({ length: 10 }, () => signIn({ password: "wrong" }).expect(401)));

    const response = await supertest(secondInstance.url).post("/auth/signin").send(credentials);

    expect(response).toMatchObject({ status: 429, body: { code: "rate_limited" } });
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
  });

  test("resets the attempt count on success", async () => {
    await signUp();
    await signIn({ password: "wrong" });
    await server.queryRows("UPDATE rate_limits SET points = 9");
    await signIn().expect(200);

    expect((await signIn()).status).toBe(200);
  });
});

test("sign-out revokes only the token of the request", async () => {
  const phone = server.createClient((await signUp()).body);
  const tablet = server.createClient((await signIn()).body);

  await phone.api.post("/auth/signout").expect(204);

  expect((await phone.api.get("/sync")).status).toBe(401);
  expect((await tablet.api.get("/sync")).status).toBe(200);
});

describe("token expiry", () => {
  const ageTokens = (dayCount: number) =>
    server.queryRows("UPDATE auth_tokens SET renewed_at = renewed_at - $1::interval", [
      `${dayCount} days`,
    ]);

  test("refuses a token that was not used for 181 days", async () => {
    const user = await server.createUser();
    await ageTokens(181);

    expect((await user.api.get("/sync")).status).toBe(401);
  });

  test("renews a token on use", async () => {
    const user = await server.createUser();
    await ageTokens(179);
    await user.download();
    await ageTokens(179);

    expect((await user.api.get("/sync")).status).toBe(200);
  });

  test("deletes a user's expired tokens on sign-in", async () => {
    await signUp();
    await ageTokens(181);

    await signIn();

    expect(await server.queryRows("TABLE auth_tokens")).toHaveLength(1);
  });
});

describe("deletion", () => {
  test("invalidates the token and the credentials", async () => {
    const user = server.createClient((await signUp()).body);

    await user.api.delete("/account").expect(204);

    expect((await user.api.get("/sync")).body.code).toBe("unauthorized");
    expect((await signIn()).body.code).toBe("invalid_credentials");
  });

  test("removes every row of the user", async () => {
    const user = server.createClient((await signUp()).body);
    const friend = await server.createUser("Marcus");
    await user.upload({
      settings: [createSetting("displayName", "Flavia")],
      cards: [createCard()],
      chapters: [createChapter()],
      logs: [createLog()],
      purchases: [{ id: "p", purchasedAt: NOW, localDate: "2027-03-10" }],
    });
    await user.follow(friend).expect(204);
    await friend.follow(user).expect(204);
    await user.searchNames("Marcus");
    await server.api.post("/auth/reset").send({ email: user.email }).expect(204);

    await user.api.delete("/account").expect(204);

    expect(await dumpDatabase()).not.toMatch(
      new RegExp(`${user.userId}|flavia|PerUser|PerEmail`, "i")
    );
  });

  test("does not deadlock with uploads in progress", async () => {
    const users = await server.createUsers(20);

    const responses = await Promise.all(
      users.flatMap((user) => [user.upload({ logs: [createLog()] }), user.api.delete("/account")])
    );

    expect(responses.filter(({ status }) => status >= 500)).toHaveLength(0);
    expect(await server.queryRows("TABLE session_logs")).toEqual([]);
  });
});
