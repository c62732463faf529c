import { expect, test } from "vitest";

import { MINUTE } from "./support/records.ts";
import { startTestServer } from "./support/testServer.ts";

const server = await startTestServer();
const password = "new password";
const requestReset = (email: string, language?: string) =>
  server.api.post("/auth/reset").send({ email, language });
const confirmReset = (email: string, code?: string) =>
  server.api.post("/auth/reset/confirm").send({ email, code, password });

async function requestCode(email: string) {
  await requestReset(email).expect(204);
  return (await server.inbox.takeMail(email)).code;
}

test("sets the password with the mailed code", async () => {
  const { email, userId } = await server.createUser();

  await confirmReset(email, await requestCode(email)).expect(200);

  expect((await server.api.post("/auth/signin").send({ email, password })).body.userId).toBe(
    userId
  );
});

test("revokes earlier tokens and issues a new one", async () => {
  const user = await server.createUser();

  const { body } = await confirmReset(user.email, await requestCode(user.email));

  expect((await user.api.get("/sync")).status).toBe(401);
  expect((await server.createClient(body).api.get("/sync")).status).toBe(200);
});

test("mails the code to an internationalized domain", async () => {
  const email = "anna@müller.example";
  await server.api.post("/auth/signup").send({ email, password }).expect(200);

  expect(await requestCode(email)).toHaveLength(8);
});

test("writes the mail in the requested language", async () => {
  const { email } = await server.createUser();

  await requestReset(email, "de");

  expect((await server.inbox.takeMail(email)).subject).toBe("Dein Code für Passus");
});

test("answers a known and an unknown address alike, including the rate limit", async () => {
  const user = await server.createUser();

  for (const email of [user.email, "nobody@example.com"]) {
    const statuses = [];
    for (let attempt = 0; attempt < 4; attempt++) {
      statuses.push((await requestReset(email)).status);
    }

    expect(statuses).toEqual([204, 204, 204, 429]);
  }
});

test("accepts a code once, also in simultaneous requests", async () => {
  const { email } = await server.createUser();
  const code = await requestCode(email);

  const responses = await Promise.all([confirmReset(email, code), confirmReset(email, code)]);

  expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(["invalid_reset_code"]);
});

test("rejects a code after 15 minutes", async () => {
  const { email } = await server.createUser();
  const code = await requestCode(email);

  server.clock.now += 15 * MINUTE;

  expect((await confirmReset(email, code)).body.code).toBe("invalid_reset_code");
});

test.each([
  [4, 200],
  [5, 400],
])("answers the right code after %i wrong ones with %i", async (length, status) => {
  const { email } = await server.createUser();
  const code = await requestCode(email);

  await Promise.all(Array.from({ length }, () => confirmReset(email, "wrong").expect(400)));

  expect((await confirmReset(email, code)).status).toBe(status);
});

test("rejects a code after a newer one was requested", async () => {
  const { email } = await server.createUser();
  const firstCode = await requestCode(email);
  await requestCode(email);

  expect((await confirmReset(email, firstCode)).body.code).toBe("invalid_reset_code");
});

test("rejects the code of another account", async () => {
  const [first, second] = await server.createUsers(2);
  await requestCode(second.email);

  const response = await confirmReset(second.email, await requestCode(first.email));

  expect(response.body.code).toBe("invalid_reset_code");
});

test("logs no address, password, token or code", async () => {
  const { email } = await server.createUser();
  const code = await requestCode(email);
  const { body } = await confirmReset(email, code);
  await server.createClient(body).download();
  await server.api.post("/auth/signin").type("json").send(`{"password":"${password}"`).expect(400);

  const log = server.logLines.join("");
  expect(log).toContain("/auth/reset/confirm");
  for (const secret of [email, password, body.token, code]) {
    expect(log).not.toContain(secret);
  }
});
