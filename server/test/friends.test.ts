import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { createSetting, DAY, NOW, WEEK } from "./support/records.ts";
import { startTestServer } from "./support/testServer.ts";

const server = await startTestServer();

async function createFriends() {
  const [user, friend] = await Promise.all(["Flavia", "Marcus"].map(server.createUser));
  await user.follow(friend).expect(204);
  return { user, friend };
}

describe("search", () => {
  test.each([
    [" CORNE ", ["Cornēlia", "cornelius"]],
    ["100%", ["100% Roma"]],
    ["a_", ["a_b"]],
    ["%%", []],
    ["__", []],
    ["o'b", ["O'Brien"]],
    ["\u0304\u0000", []],
  ])("for %j finds %j", async (name, expected) => {
    await Promise.all(
      ["Cornēlia", "cornelius", "100% Roma", "1000", "a_b", "axb", "O'Brien"].map(server.createUser)
    );

    expect(await (await server.createUser()).searchNames(name)).toEqual(expected);
  });

  test.each([
    ["lupa", "die_lupa"],
    ["lupa", "xXLupaXx"],
    ["lupa", "lupa-lupa"],
    ["an", "Banana"],
    ["die  lupa", "die_lupa"],
    ["cornelia", "Cornēlia"],
    ["nēlia", "Cornelia"],
    ["grosse", "Max der Große"],
    ["o’brien", "O'Brien"],
  ])("for %j finds %j once", async (query, displayName) => {
    await server.createUser(displayName);

    expect(await (await server.createUser()).searchNames(query)).toEqual([displayName]);
  });

  test("requires every word", async () => {
    await Promise.all(["Anna B", "Anna K", "Hanna K"].map(server.createUser));

    expect(await (await server.createUser()).searchNames("anna b")).toEqual(["Anna B"]);
  });

  test("lists the names that start with the text first", async () => {
    await Promise.all(["die_lupa", "lupa09"].map(server.createUser));

    expect(await (await server.createUser()).searchNames("lupa")).toEqual(["lupa09", "die_lupa"]);
  });

  test.each([
    ["renamed", createSetting("displayName", "Flavia", NOW)],
    ["hidden", createSetting("isDiscoverable", false)],
  ])("does not find a %s learner by a part of the name", async (_title, setting) => {
    await (await server.createUser("die_lupa")).upload({ settings: [setting] });

    expect(await (await server.createUser()).searchNames("lupa")).toEqual([]);
  });

  test("omits the searching user", async () => {
    expect(await (await server.createUser("Flavia")).searchNames("Flavia")).toEqual([]);
  });

  test("returns 20 results, the exact match first", async () => {
    await Promise.all(
      Array.from({ length: 25 }, (_, index) => server.createUser(`Marcus${index}`))
    );
    await server.createUser("Marcus");

    const names = await (await server.createUser()).searchNames("marcus");

    expect([names.length, names[0]]).toEqual([20, "Marcus"]);
  });
});

describe("follows", () => {
  const summary = { rank: "tiro", streakDays: 12, streakExpiresAt: NOW + DAY };

  test("lists the public fields of a followed learner and nothing else", async () => {
    const { user, friend } = await createFriends();
    await friend.upload({}, { cursor: 1, summary });
    await friend.earnXp(30);

    expect(await user.listFriends()).toEqual([
      { userId: friend.userId, displayName: "Marcus", rank: "tiro", weeklyXp: 30, streakDays: 12 },
    ]);
  });

  test("shows a lapsed streak as 0", async () => {
    const { user, friend } = await createFriends();
    await friend.upload({}, { cursor: 1, summary });
    server.clock.now += DAY;

    expect(await user.listFriends()).toMatchObject([{ rank: "tiro", streakDays: 0 }]);
  });

  test("shows no XP of an earlier week", async () => {
    const { user, friend } = await createFriends();
    await friend.earnXp(30);
    server.clock.now += WEEK;

    expect(await user.listFriends()).toMatchObject([{ weeklyXp: 0 }]);
  });

  test("is idempotent", async () => {
    const { user, friend } = await createFriends();

    await user.follow(friend).expect(204);

    expect(await user.listFriends()).toHaveLength(1);
  });

  test("removes only the caller's follow", async () => {
    const { user, friend } = await createFriends();
    const otherFollower = await server.createUser();
    await otherFollower.follow(friend);

    await user.api.delete("/follows").query({ userId: friend.userId }).expect(204);

    expect(await user.listFriends()).toEqual([]);
    expect(await otherFollower.listFriends()).toHaveLength(1);
  });

  test("refuses the caller's own id and an unknown id", async () => {
    const user = await server.createUser("Flavia");

    expect((await user.follow(user)).body.code).toBe("user_not_found");
    expect((await user.follow({ userId: randomUUID() })).body.code).toBe("user_not_found");
  });

  test("refuses follow number 201", async () => {
    const [user, ...others] = await server.createUsers(202);
    await server.queryRows("INSERT INTO follows SELECT $1, unnest($2::uuid[])", [
      user.userId,
      others.slice(2).map(({ userId }) => userId),
    ]);

    const responses = await Promise.all(others.slice(0, 2).map(user.follow));

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(["follow_limit_reached"]);
  });
});

test("hides a learner who is not discoverable from search, followers and new follows", async () => {
  const { user, friend } = await createFriends();

  await friend.upload({ settings: [createSetting("isDiscoverable", false)] });

  expect(await user.searchNames("Marcus")).toEqual([]);
  expect(await user.listFriends()).toEqual([]);
  expect((await user.follow(friend)).body.code).toBe("user_not_found");
});
