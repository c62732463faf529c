import { Client } from "pg";
import { describe, expect, onTestFinished, test, vi } from "vitest";

import { countRecords } from "../src/sync/changes.ts";
import {
  createCard,
  createCards,
  createChapter,
  createLog,
  createSetting,
  DAY,
  NOW,
} from "./support/records.ts";
import { startTestServer } from "./support/testServer.ts";

const server = await startTestServer();

describe("merge", () => {
  test("returns every kind of record unchanged", async () => {
    const user = await server.createUser();
    const changes = {
      settings: [createSetting("reminderTime", "18:30")],
      cards: [createCard({ easiness: 1.9600000000000002 })],
      chapters: [createChapter({ targetScores: { amīcus: 2 } })],
      logs: [createLog()],
      purchases: [{ id: "p", purchasedAt: NOW, localDate: "2027-03-10" }],
    };

    await user.upload(changes);

    expect((await user.download()).changes).toEqual(changes);
  });

  test.each([
    ["a newer card", { updatedAt: 101, writeId: "a" }, 6],
    ["an older card", { updatedAt: 99, writeId: "z" }, 1],
    ["a tie with a greater write id", { updatedAt: 100, writeId: "n" }, 6],
    ["a tie with a lesser write id in code unit order", { updatedAt: 100, writeId: "Z" }, 1],
  ])("returns the winner for %s", async (_title, stamp, intervalDays) => {
    const user = await server.createUser();
    await user.upload({ cards: [createCard({ intervalDays: 1, updatedAt: 100, writeId: "m" })] });

    const { body } = await user.upload({ cards: [createCard({ intervalDays: 6, ...stamp })] });

    expect(body.changes.cards).toMatchObject([{ intervalDays }]);
  });

  test("resolves each setting separately", async () => {
    const user = await server.createUser();
    await user.upload({
      settings: [createSetting("sound", false, 2), createSetting("language", "de", 2)],
    });

    const { body } = await user.upload({
      settings: [createSetting("sound", true, 1), createSetting("language", "en", 3)],
    });

    expect(body.changes.settings).toMatchObject([{ value: false }, { value: "en" }]);
  });

  test("takes the maximum of each target score and the OR of each flag", async () => {
    const user = await server.createUser();
    await user.upload({
      chapters: [
        createChapter({
          targetScores: { a: 2, b: 1, c: 1 },
          testPassed: true,
          mastered: true,
          updatedAt: 10,
        }),
      ],
    });

    const { body } = await user.upload({
      chapters: [
        createChapter({ targetScores: { a: 1, b: 2, d: 1 }, grammarSeen: true, updatedAt: 9 }),
      ],
    });

    expect(body.changes.chapters).toEqual([
      {
        chapterId: 1,
        targetScores: { a: 2, b: 2, c: 1, d: 1 },
        testPassed: true,
        bossPassed: false,
        grammarSeen: true,
        mastered: true,
        updatedAt: 10,
      },
    ]);
  });

  test("counts a request that is sent twice at the same time once", async () => {
    const user = await server.createUser();
    const changes = { logs: [createLog({ xp: 20 })] };

    await Promise.all([user.upload(changes).expect(200), user.upload(changes).expect(200)]);

    expect((await user.download()).changes.logs).toHaveLength(1);
    expect((await user.getLeague()).members).toMatchObject([{ weeklyXp: 20 }]);
  });

  test("never changes a stored log", async () => {
    const user = await server.createUser();
    await user.upload({ logs: [createLog({ id: "log", xp: 10 })] });

    await user.upload({ logs: [createLog({ id: "log", xp: 99 })] });

    expect((await user.download()).changes.logs).toMatchObject([{ xp: 10 }]);
  });

  test("ignores the summary of a device that is behind", async () => {
    const user = await server.createUser();
    const summary = { rank: "tiro", streakDays: 3, streakExpiresAt: NOW + DAY };
    await user.upload({ logs: [createLog()] }, { summary });

    await user.upload({}, { cursor: 0 }).expect(200);

    expect((await user.download()).summary).toEqual(summary);
  });

  test.each([1, 400])("runs four queries for a session with %i cards", async (cardCount) => {
    const user = await server.createUser();
    await user.earnXp(10);
    const querySpy = vi.spyOn(Client.prototype, "query");
    onTestFinished(() => querySpy.mockRestore());

    await user.upload({
      cards: createCards(cardCount),
      chapters: [createChapter()],
      logs: [createLog()],
    });

    expect(querySpy).toHaveBeenCalledTimes(4);
  });
});

describe("future stamps", () => {
  test("clamps updatedAt and keeps the write id", async () => {
    const user = await server.createUser();

    const { body } = await user.upload({
      cards: [createCard({ updatedAt: NOW + DAY, writeId: "w" })],
    });

    expect(body.changes.cards).toMatchObject([{ updatedAt: NOW, writeId: "w" }]);
  });

  test("lets the later of two clamped edits in one millisecond win", async () => {
    const user = await server.createUser();
    await user.upload({ cards: [createCard({ updatedAt: NOW + DAY, writeId: "z" })] });

    const { body } = await user.upload(
      { cards: [createCard({ updatedAt: NOW + DAY + 1, writeId: "a" })] },
      { cursor: 1 }
    );

    expect(body.changes.cards).toMatchObject([{ writeId: "a" }]);
  });

  test("does not let a delayed request undo a later edit", async () => {
    const user = await server.createUser();
    await user.upload({ cards: [createCard({ updatedAt: NOW + DAY + 1, repetitions: 2 })] });

    const delayed = await user.upload({
      cards: [createCard({ updatedAt: NOW + DAY, repetitions: 1 })],
    });

    expect(delayed).toMatchObject({ status: 409, body: { code: "stale_cursor" } });
    expect((await user.download()).changes.cards).toMatchObject([{ repetitions: 2 }]);
  });
});

describe("cursor", () => {
  test("returns only the records changed after it", async () => {
    const user = await server.createUser();
    const { body } = await user.upload({ cards: createCards(3) });
    await user.upload({ cards: [createCard({ id: "card1", updatedAt: NOW })] });

    expect((await user.download(body.cursor)).changes.cards).toMatchObject([{ id: "card1" }]);
  });

  test("does not advance past the records of another device", async () => {
    const user = await server.createUser();
    await user.upload({ cards: createCards(3) });

    const { body } = await user.upload({ logs: [createLog()] }, { cursor: 0 });

    expect(body).toMatchObject({ cursor: 0, hasMore: true });
  });

  test("splits a download into pages of 1,000 records", async () => {
    const user = await server.createUser();
    await user.replace({ cards: createCards(1200), logs: [createLog()] }).expect(200);

    const first = await user.download();
    const second = await user.download(first.cursor);

    expect([first, second].map(({ changes, hasMore }) => [countRecords(changes), hasMore])).toEqual(
      [
        [1000, true],
        [201, false],
      ]
    );
  });

  test("misses no record that is uploaded during a download", async () => {
    const user = await server.createUser();
    let isUploading = true;
    const uploads = Promise.all(Array.from({ length: 40 }, () => user.earnXp(1))).finally(() => {
      isUploading = false;
    });

    let cursor = 0;
    let logCount = 0;
    for (let isLastPage = false; !isLastPage;) {
      isLastPage = !isUploading;
      const page = await user.download(cursor);
      cursor = page.cursor;
      logCount += page.changes.logs.length;
    }
    await uploads;

    expect(logCount).toBe(40);
  });
});

describe("validation", () => {
  test.each([
    ["more than 200 XP", createLog({ xp: 201 })],
    ["negative XP", createLog({ xp: -1 })],
    ["U+0000", createLog({ id: "a\u0000" })],
    ["a lone surrogate", createLog({ id: "a\ud800" })],
    ["a repeated id", createLog({ id: "valid" })],
    ["null", null],
  ])("rejects a log with %s and stores the rest", async (_title, invalidLog) => {
    const user = await server.createUser();

    const { body } = await user.upload({ logs: [createLog({ id: "valid" }), invalidLog] });

    expect(body.rejected).toMatchObject([{ collection: "logs", index: 1 }]);
    expect((await user.download()).changes.logs).toMatchObject([{ id: "valid" }]);
  });

  test("refuses a batch of more than 500 records", async () => {
    const user = await server.createUser();

    expect((await user.upload({ cards: createCards(501) }).expect(413)).body).toEqual({
      code: "payload_too_large",
      message: "changes has 501 records; the limit is 500",
    });
  });

  test("refuses a body of more than 1 MiB", async () => {
    const user = await server.createUser();

    const { body } = await user.upload({ cards: ["x".repeat(1024 * 1024)] }).expect(413);

    expect(body.message).toBe("The request body exceeds 1048576 bytes");
  });
});
