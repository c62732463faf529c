import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

import { DrizzleQueryError } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";

import { getPort } from "../dev/ports.ts";
import { generateOpenApiJson, OPENAPI_FILE } from "../scripts/openApi.ts";
import { parseConfig } from "../src/config.ts";
import { getAddressKey } from "../src/http/rateLimiter.ts";
import { createLog } from "./support/records.ts";
import { startTestServer } from "./support/testServer.ts";

const server = await startTestServer();

/** A TCP proxy to PostgreSQL. Stopping it drops and refuses connections, as a restart does. */
async function startDatabaseProxy() {
  const url = new URL(server.databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  const proxy = createServer((socket) => {
    const upstream = connect(target);
    sockets.push(socket, upstream);
    pipeline(socket, upstream, socket, () => upstream.destroy());
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  const port = getPort(proxy);
  url.host = `127.0.0.1:${port}`;
  return {
    databaseUrl: url.href,
    restart: () => once(proxy.listen(port, "127.0.0.1"), "listening"),
    stop: () => {
      proxy.close();
      for (const socket of sockets) {
        socket.destroy();
      }
    },
  };
}

test("survives a database restart during uploads and loses no XP", async () => {
  const proxy = await startDatabaseProxy();
  onTestFinished(proxy.stop);
  const instance = await server.startSecondInstance(proxy.databaseUrl);
  onTestFinished(instance.stop);
  const user = server.createClient(await server.createUser(), instance.url);
  const logs = Array.from({ length: 30 }, () => createLog({ xp: 1 }));
  const uploads = logs.map(async (log) => user.upload({ logs: [log] }));

  await Promise.race(uploads);
  proxy.stop();
  await Promise.all(uploads);
  await user.api.get("/health").expect(503);
  await user.api.get("/sync").expect(500);
  await proxy.restart();
  await user.api.get("/health").expect(200);
  await user.upload({ logs }).expect(200);

  expect((await user.getLeague()).members).toMatchObject([{ weeklyXp: 30 }]);
});

test("openapi.json matches the routes; `npm run openapi` updates it", async () => {
  expect(await readFile(OPENAPI_FILE, "utf8")).toBe(generateOpenApiJson());
});

test("answers an unknown route with a coded error", async () => {
  expect((await server.api.get("/missing").expect(404)).body).toEqual({
    code: "not_found",
    message: "No route matches GET /missing",
  });
});

test.each(["{", "[]", ""])("answers the body %j with a coded error", async (body) => {
  const response = await server.api
    .post("/auth/reset/confirm")
    .type(body ? "json" : "text")
    .send(body);

  expect(response).toMatchObject({ status: 400, body: { code: "invalid_request" } });
});

test("logs the cause of a failed query without its parameters", () => {
  server.context.logger.error({
    error: new DrizzleQueryError("SELECT $1", ["parameter-value"], new Error("disk full")),
  });

  expect(server.logLines.at(-1)).toContain("disk full");
  expect(server.logLines.at(-1)).not.toContain("parameter-value");
});

test("names a missing environment variable", () => {
  expect(() =>
    parseConfig({ DATABASE_URL: "postgres://localhost/passus", MAIL_FROM: "a@example.com" })
  ).toThrow("SMTP_URL");
});

test.each([
  ["192.0.2.1", "192.0.2.1"],
  ["::ffff:192.0.2.1", "192.0.2.1"],
  ["2001:db8:0:1::1", "32.1.13.184.0.0.0.1"],
  ["2001:db8:0:1::2", "32.1.13.184.0.0.0.1"],
])("limits %s under the key %s", (address, expected) => {
  expect(getAddressKey(address)).toBe(expected);
});
