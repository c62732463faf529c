import { createLearner } from "@/dev/scenarios/createLearner";
import { listRecords } from "@/domain/progress";
import {
  createApiClient,
  MAX_PASSWORD_LENGTH,
  MAX_SEARCH_LENGTH,
  MIN_PASSWORD_LENGTH,
  MIN_SEARCH_LENGTH,
  resetCodeSchema,
} from "@/services/api";
import { course } from "@/services/course";

import { createCredentials } from "./createSyncDevice";
import {
  createCard,
  createChapter,
  createLog,
  createSetting,
  createUpload,
  NO_CHANGES,
} from "./records";
import { SERVERS } from "./servers";

const TOMORROW = Date.now() + 86_400_000;

const getOutcome = (request) =>
  request.then(
    () => "ok",
    ({ code }) => code
  );

describe.each(SERVERS)("%s", (_name, startServer) => {
  let server;
  let api;
  beforeAll(async () => {
    server = await startServer();
    api = createApiClient(server.url, server.fetch);
  });
  afterAll(() => server.stop());

  async function signUp() {
    const credentials = createCredentials();
    const session = await api.signUp(credentials);
    const upload = (changes, fields?) =>
      api.uploadChanges(session.token, createUpload(changes, fields));
    return { ...session, credentials, upload };
  }

  test("signs in with an address in another case", async () => {
    const { credentials, userId, email } = await signUp();

    const session = await api.signIn({ ...credentials, email: ` ${email.toUpperCase()} ` });

    expect(session).toEqual({ token: expect.any(String), userId, email });
  });

  test("refuses a taken address", async () => {
    expect(await getOutcome(api.signUp((await signUp()).credentials))).toBe("email_taken");
  });

  test("refuses a wrong password", async () => {
    const { email } = await signUp();

    expect(await getOutcome(api.signIn({ email, password: "wrong" }))).toBe("invalid_credentials");
  });

  test.each([
    [{ email: "flavia@" }, "invalid_email"],
    [{ email: "anna@müller.example" }, "ok"],
    [{ password: "x".repeat(MIN_PASSWORD_LENGTH - 1) }, "invalid_password"],
    [{ password: "x".repeat(MIN_PASSWORD_LENGTH) }, "ok"],
    [{ password: "x".repeat(MAX_PASSWORD_LENGTH) }, "ok"],
    [{ password: "x".repeat(MAX_PASSWORD_LENGTH + 1) }, "invalid_password"],
  ])("applies the app's credential rule %#", async (fields, expected) => {
    expect(await getOutcome(api.signUp({ ...createCredentials(), ...fields }))).toBe(expected);
  });

  test.each([
    [MIN_SEARCH_LENGTH - 1, "invalid_request"],
    [MIN_SEARCH_LENGTH, "ok"],
    [MAX_SEARCH_LENGTH, "ok"],
    [MAX_SEARCH_LENGTH + 1, "invalid_request"],
  ])("answers a search of %i characters with %s", async (length, expected) => {
    const { token } = await signUp();

    expect(await getOutcome(api.searchLearners(token, "x".repeat(length)))).toBe(expected);
  });

  test("revokes the token on sign-out", async () => {
    const { token } = await signUp();

    await api.signOut(token);

    expect(await getOutcome(api.getLeague(token))).toBe("unauthorized");
  });

  test("invalidates token and credentials on deletion", async () => {
    const { token, credentials } = await signUp();

    await api.deleteAccount(token);

    expect(await getOutcome(api.getLeague(token))).toBe("unauthorized");
    expect(await getOutcome(api.signIn(credentials))).toBe("invalid_credentials");
  });

  async function resetPassword(email) {
    await api.requestPasswordReset(email, "de");
    const code = resetCodeSchema.parse(await server.readResetCode(email));
    const confirmation = { email, code, password: "new password" };
    await api.confirmPasswordReset(confirmation);
    return confirmation;
  }

  test("accepts the new password after a reset", async () => {
    const confirmation = await resetPassword((await signUp()).email);

    expect(await getOutcome(api.signIn(confirmation))).toBe("ok");
  });

  test("revokes earlier tokens on a reset", async () => {
    const { token, email } = await signUp();

    await resetPassword(email);

    expect(await getOutcome(api.getLeague(token))).toBe("unauthorized");
  });

  test("refuses a used reset code", async () => {
    const confirmation = await resetPassword((await signUp()).email);

    expect(await getOutcome(api.confirmPasswordReset(confirmation))).toBe("invalid_reset_code");
  });

  test("accepts a reset request for an unknown address", async () => {
    expect(await getOutcome(api.requestPasswordReset("nobody@example.com", "en"))).toBe("ok");
  });

  test("starts an account empty, in epoch 1", async () => {
    expect(await api.downloadChanges((await signUp()).token, 0)).toEqual({
      syncEpoch: 1,
      cursor: 0,
      hasMore: false,
      changes: NO_CHANGES,
      summary: { rank: "discipulus", streakDays: 0, streakExpiresAt: null },
    });
  });

  test("stores a repeated upload once", async () => {
    const { token, upload } = await signUp();
    const changes = {
      settings: [createSetting("sound", false)],
      cards: [createCard()],
      chapters: [createChapter({})],
      logs: [createLog()],
      purchases: [{ id: "p", purchasedAt: 1, localDate: "2027-03-10" }],
    };

    await upload(changes);
    await upload(changes);

    expect((await api.downloadChanges(token, 0)).changes).toEqual(changes);
  });

  test("returns the winning versions", async () => {
    const { upload } = await signUp();
    await upload({
      cards: [createCard({ updatedAt: 2 })],
      chapters: [createChapter({ targetScores: { a: 2 }, testPassed: true })],
    });

    const result = await upload({
      cards: [createCard({ updatedAt: 1 })],
      chapters: [createChapter({ targetScores: { a: 1, b: 1 } })],
    });

    expect(result).toMatchObject({
      cursor: 0,
      hasMore: true,
      changes: {
        cards: [{ updatedAt: 2 }],
        chapters: [{ targetScores: { a: 2, b: 1 }, testPassed: true }],
      },
    });
  });

  test("downloads only the changes after a cursor", async () => {
    const { token, upload } = await signUp();
    const { cursor } = await upload({ logs: [createLog()] });
    await upload({ logs: [createLog({ id: "later" })] });

    expect((await api.downloadChanges(token, cursor)).changes.logs).toMatchObject([
      { id: "later" },
    ]);
  });

  test("clamps a future stamp", async () => {
    const { upload } = await signUp();

    const { changes } = await upload({ cards: [createCard({ updatedAt: TOMORROW })] });

    expect(changes.cards[0].updatedAt).toBeLessThan(TOMORROW);
  });

  test("refuses a future stamp with a stale cursor", async () => {
    const { upload } = await signUp();
    await upload({ logs: [createLog()] });

    const request = upload({ cards: [createCard({ updatedAt: TOMORROW })] });

    expect(await getOutcome(request)).toBe("stale_cursor");
  });

  test("rejects a session above the XP limit and stores the rest", async () => {
    const result = await (
      await signUp()
    ).upload({ logs: [createLog({ xp: 201 }), createLog({ xp: 200 })] });

    expect(result).toMatchObject({
      rejected: [{ collection: "logs", index: 0 }],
      changes: { logs: [{ xp: 200 }] },
    });
  });

  test("replaces all records and then refuses the old epoch", async () => {
    const { token, upload } = await signUp();
    await upload({ logs: [createLog()] });

    await api.replaceProgress(token, createUpload({ cards: [createCard()] }));

    expect(await api.downloadChanges(token, 0)).toMatchObject({
      syncEpoch: 2,
      changes: { logs: [], cards: [{ id: "rosa" }] },
    });
    expect(await getOutcome(upload({}))).toBe("stale_epoch");
  });

  test("accepts every record of a learner at the end of the course", async () => {
    const { token } = await signUp();
    const learner = createLearner(course, { chapterId: 104, earlierXp: 20_000 }, Date.now());

    const result = await api.replaceProgress(token, createUpload(listRecords(learner)));

    expect(result).toEqual({ syncEpoch: 2, rejected: [] });
  });

  test("joins a league with the first XP of the week", async () => {
    const { token, userId, upload } = await signUp();
    await upload({ logs: [createLog({ startedAt: 0 })] });
    expect(await api.getLeague(token)).toMatchObject({ tier: 1, members: [], lastWeek: null });

    await upload({ logs: [createLog({ xp: 200 }), createLog({ xp: 100 })] });

    const { members, weekEndsAt } = await api.getLeague(token);
    expect(members[0]).toMatchObject({ userId, weeklyXp: 300, position: 1, nextTier: 2 });
    expect(new Date(weekEndsAt).toUTCString()).toMatch(/^Mon, .* 00:00:00 GMT$/);
  });

  test("finds a learner by a part of the name", async () => {
    const [{ token }, friend] = [await signUp(), await signUp()];
    await friend.upload(
      { settings: [createSetting("displayName", "die_Cornēlia 100%")], logs: [createLog()] },
      { summary: { rank: "tiro", streakDays: 4, streakExpiresAt: TOMORROW } }
    );

    expect(await api.searchLearners(token, "cornelia 100%")).toEqual([
      {
        userId: friend.userId,
        displayName: "die_Cornēlia 100%",
        rank: "tiro",
        weeklyXp: 10,
        streakDays: 4,
      },
    ]);
  });

  test("lists a learner only while followed", async () => {
    const [{ token }, { userId }] = [await signUp(), await signUp()];
    await api.followLearner(token, userId);
    expect(await api.listFriends(token)).toMatchObject([{ userId }]);

    await api.unfollowLearner(token, userId);

    expect(await api.listFriends(token)).toEqual([]);
  });

  test("shows a lapsed streak as 0", async () => {
    const [{ token }, friend] = [await signUp(), await signUp()];
    await friend.upload({}, { summary: { rank: "tiro", streakDays: 4, streakExpiresAt: 1 } });
    await api.followLearner(token, friend.userId);

    expect(await api.listFriends(token)).toMatchObject([{ rank: "tiro", streakDays: 0 }]);
  });

  test("hides a learner who is not discoverable", async () => {
    const [{ token }, friend] = [await signUp(), await signUp()];
    await api.followLearner(token, friend.userId);

    await friend.upload({
      settings: [createSetting("displayName", "Tacita"), createSetting("isDiscoverable", false)],
    });

    expect(await api.searchLearners(token, "Tacita")).toEqual([]);
    expect(await api.listFriends(token)).toEqual([]);
    expect(await getOutcome(api.followLearner(token, friend.userId))).toBe("user_not_found");
  });
});
