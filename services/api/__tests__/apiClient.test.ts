import { spawnSync } from "node:child_process";

import { FakeServer } from "@/dev/fakes/server";
import { createCard, createUpload } from "@/test/sync/records";

import { createApiClient, parseReleaseApiUrl } from "..";

afterEach(() => jest.useRealTimers());

test("schema.d.ts matches server/openapi.json; `npm run api:types` updates it", () => {
  expect(spawnSync("npm run -s api:types -- --check", { shell: true }).status).toBe(0);
});

test("fails with a NetworkError when no response arrives", async () => {
  jest.useFakeTimers();
  const server = new FakeServer(Date.now);
  server.failureMode = "timeout";

  const failure = server.createClient().downloadChanges("token", 0).catch(String);
  await jest.runAllTimersAsync();

  expect(await failure).toBe("NetworkError: GET /sync timed out after 10000 ms");
});

test("extends the timeout of a replacement by 25 ms per record", async () => {
  jest.useFakeTimers();
  const api = createApiClient("https://fake.invalid", () => new Promise(() => {}));
  const replacement = createUpload({ cards: Array(7000).fill(createCard()) });

  const failure = api.replaceProgress("token", replacement).catch(String);
  await jest.runAllTimersAsync();

  expect(await failure).toBe("NetworkError: POST /sync/replace timed out after 185000 ms");
});

test.each([
  ["a captive portal's page", 200, "network"],
  ["a proxy's 401", 401, "unavailable"],
  ["a proxy's 502", 502, "unavailable"],
])("does not take %s for the server's reply", async (_title, status, code) => {
  const api = createApiClient(
    "https://fake.invalid",
    async () => new Response("<html>", { status })
  );

  await expect(api.getLeague("token")).rejects.toMatchObject({ code });
});

test("sends nothing without an address", async () => {
  const fetch = jest.fn();

  await expect(createApiClient(null, fetch).getLeague("token")).rejects.toMatchObject({
    code: "not_configured",
  });
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [" https://api.example.org ", "https://api.example.org"],
  ["http://api.example.org", null],
  ["api.example.org", null],
  [undefined, null],
])("parses the release address %j as %j", (url, expected) => {
  expect(parseReleaseApiUrl(url)).toBe(expected);
});
