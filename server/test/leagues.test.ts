import { describe, expect, onTestFinished, test } from "vitest";

import { closeEndedWeeks, scheduleWeekClosing } from "../src/leagues/closeWeeks.ts";
import { getWeekStart, rankMembers } from "../src/leagues/rules.ts";
import { NOW, WEEK } from "./support/records.ts";
import { startTestServer } from "./support/testServer.ts";

const server = await startTestServer();
const listGroupSizes = async () =>
  (
    await server.queryRows(
      "SELECT count(*)::int FROM league_members GROUP BY group_id ORDER BY 1 DESC"
    )
  ).map(({ count }) => count);

describe("rules", () => {
  test.each([
    ["2027-03-14T23:59:59.999Z", "2027-03-08T00:00:00.000Z"],
    ["2027-03-15T00:00:00.000Z", "2027-03-15T00:00:00.000Z"],
    ["2027-01-01T12:00:00.000Z", "2026-12-28T00:00:00.000Z"],
  ])("%s is in the week from %s", (time, expected) => {
    expect(getWeekStart(Date.parse(time)).toISOString()).toBe(expected);
  });

  test.each([
    [30, 3, "444444433333333333333333322222"],
    [12, 3, "444444422222"],
    [9, 3, "444444422"],
    [3, 3, "444"],
    [13, 1, "2222222111111"],
    [13, 5, "5555555544444"],
  ])("%i members in tier %i move to %s", (length, tier, expected) => {
    const members = Array.from({ length }, (_, index) => ({
      weeklyXp: index,
      scoreSequence: index,
    }));

    expect(
      rankMembers(members, tier)
        .map(({ nextTier }) => nextTier)
        .join("")
    ).toBe(expected);
  });
});

describe("joining", () => {
  test("has no members before the user's first XP of the week", async () => {
    const user = await server.createUser();
    await user.earnXp(0);
    await user.earnXp(10, NOW - WEEK);

    expect(await user.getLeague()).toEqual({
      tier: 1,
      weekEndsAt: Date.parse("2027-03-15T00:00:00Z"),
      members: [],
      lastWeek: null,
    });
  });

  test("counts a session that starts in the future for the week of receipt", async () => {
    const user = await server.createUser();

    await user.earnXp(10, NOW + 3 * WEEK);

    expect((await user.getLeague()).members).toMatchObject([{ weeklyXp: 10 }]);
  });

  test.each([
    ["2027-03-14T23:59:59.999Z", "2027-03-14T23:59:59.999Z", 1],
    ["2027-03-14T23:59:59.999Z", "2027-03-15T00:00:00.000Z", 0],
    ["2027-03-15T00:00:00.000Z", "2027-03-15T00:00:00.000Z", 1],
    ["2027-03-15T00:00:00.000Z", "2027-03-14T23:59:59.999Z", 1],
  ])(
    "a session started at %s and received at %s gives %i members",
    async (startedAt, receivedAt, memberCount) => {
      const user = await server.createUser();
      server.clock.now = Date.parse(receivedAt);

      await user.earnXp(10, Date.parse(startedAt));

      expect((await user.getLeague()).members).toHaveLength(memberCount);
    }
  );

  test("ranks by XP, and a tie by the score received first", async () => {
    const [aurelia, brutus, cato] = await Promise.all(
      ["Aurelia", "Brutus", "Cato"].map(server.createUser)
    );
    await aurelia.earnXp(10);
    await brutus.earnXp(20);
    await aurelia.earnXp(10);
    await cato.earnXp(30);

    expect((await cato.getLeague()).members.map(({ displayName }) => displayName)).toEqual([
      "Cato",
      "Brutus",
      "Aurelia",
    ]);
  });

  test("puts 200 users who sync at once on two servers into one group of at most 30 each", async () => {
    const secondInstance = await server.startSecondInstance();
    onTestFinished(secondInstance.stop);
    const users = await server.createUsers(200);

    await Promise.all(
      users.flatMap((user) => [
        user.earnXp(10),
        server.createClient(user, secondInstance.url).earnXp(5),
      ])
    );

    expect(await listGroupSizes()).toEqual([30, 30, 30, 30, 30, 30, 20]);
    expect(await server.queryRows("SELECT DISTINCT weekly_xp FROM league_members")).toEqual([
      { weekly_xp: 15 },
    ]);
  });

  test("closes the old group first when its members all join the new week at once", async () => {
    const users = await server.createUsers(30);
    await Promise.all(users.map((user, index) => user.earnXp(100 - index)));
    server.clock.now += WEEK;

    await Promise.all(users.map((user) => user.earnXp(10)));

    const leagues = await Promise.all([users[6].getLeague(), users[7].getLeague()]);
    expect(leagues.map(({ tier, members }) => [tier, members.length])).toEqual([
      [2, 7],
      [1, 23],
    ]);
  });
});

describe("closing", () => {
  test("reports last week's result before the job has run", async () => {
    const user = await server.createUser();
    await user.earnXp(40);
    server.clock.now += WEEK;

    expect(await user.getLeague()).toMatchObject({
      tier: 2,
      members: [],
      lastWeek: { tier: 1, nextTier: 2, position: 1, weeklyXp: 40 },
    });
  });

  test("relegates the last of eight members", async () => {
    const users = await server.createUsers(8);
    await Promise.all(users.map((user, index) => user.earnXp(100 - index)));
    await server.queryRows("UPDATE league_groups SET tier = 3");
    server.clock.now += WEEK;

    await closeEndedWeeks(server.context.database, server.clock.now);

    expect(await users[7].getLeague()).toMatchObject({ tier: 2, lastWeek: { position: 8 } });
  });

  test("keeps the tier of a user who skips weeks", async () => {
    const user = await server.createUser();
    await user.earnXp(10);
    server.clock.now += 3 * WEEK;

    expect(await user.getLeague()).toMatchObject({ tier: 2, lastWeek: null });
  });

  test("does not change a closed week", async () => {
    const user = await server.createUser();
    await user.earnXp(10);
    server.clock.now += WEEK;

    await user.earnXp(50, NOW);

    expect(await user.getLeague()).toMatchObject({ members: [], lastWeek: { weeklyXp: 10 } });
  });

  test("leaves the current week open", async () => {
    await (await server.createUser()).earnXp(10);

    expect(await closeEndedWeeks(server.context.database, NOW)).toBe(0);
  });

  test("closes each group once when two jobs run at the same time", async () => {
    await Promise.all((await server.createUsers(61)).map((user) => user.earnXp(10)));

    const counts = await Promise.all(
      [1, 2].map(() => closeEndedWeeks(server.context.database, NOW + WEEK))
    );

    expect(counts[0] + counts[1]).toBe(3);
    expect(
      await server.queryRows("SELECT count(*)::int FROM league_members WHERE next_tier = 2")
    ).toEqual([{ count: 15 }]);
  });

  test("closes every missed week at start", async () => {
    for (const user of await server.createUsers(3)) {
      await user.earnXp(10);
      server.clock.now += WEEK;
    }

    const job = scheduleWeekClosing(server.context);
    onTestFinished(() => job.stop());

    await expect
      .poll(() => server.queryRows("SELECT id FROM league_groups WHERE is_closed"), {
        timeout: 20_000,
      })
      .toHaveLength(3);
  });
});
