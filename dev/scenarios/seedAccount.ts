import { type LearnerProgress, listRecords, mergeChanges } from "@/domain/progress";
import type { AuthSession } from "@/services/api";
import { createPublicSummary } from "@/services/sync/publicSummary";
import type { Services } from "@/services/types";

import type { FailureMode, FakeServer, FakeUser } from "../fakes/server";
import { createLearner, type LearnerOptions } from "./createLearner";

export const TEST_CREDENTIALS = { email: "flavia@example.com", password: "salve-fidus" };

export type AccountOptions = {
  /** Leaves the device a guest's, and gives the account progress of its own. */
  isSignedOut?: boolean;
  /** Leaves out the other learners. */
  isAlone?: boolean;
  /** Caches the league and the friends before `failureMode` applies. */
  isCached?: boolean;
  failureMode?: FailureMode;
};

type SeededServices = Pick<
  Services,
  "course" | "progressRepository" | "responseCache" | "tokenStore" | "getTime"
>;

const OTHER_NAMES =
  "Aurelia Quintus lupa09 Felix Cornēlia Titus Livia Marcus Maximilian_der_Große Iulia Gaius Claudia Lucius Octavia".split(
    " "
  );
const LAST_WEEK = { tier: 2, nextTier: 3, position: 4, weeklyXp: 240 };

/** Fills `server` with a league, and connects the loaded repository to the test account. */
export async function seedAccount(
  server: FakeServer,
  services: SeededServices,
  options: AccountOptions
): Promise<void> {
  const user = server.createUser(TEST_CREDENTIALS);
  if (!options.isAlone) {
    user.lastWeek = LAST_WEEK;
    addOtherLearners(server, services, user);
  }
  if (options.isSignedOut) {
    uploadLearner(services, user, "Flavia", { chapterId: 5, streakDays: 3, earlierXp: 400 });
  } else {
    await signInDevice(services, user, server.createSession(user));
  }
  if (options.isCached) {
    await cacheResponses(server, services, server.createSession(user));
  }
  server.failureMode = options.failureMode ?? "none";
}

function addOtherLearners(server: FakeServer, services: SeededServices, follower: FakeUser): void {
  OTHER_NAMES.forEach((name, index) => {
    const user = server.createUser({ ...TEST_CREDENTIALS, email: `learner${index}@example.com` });
    user.lastWeek = LAST_WEEK;
    uploadLearner(services, user, name, {
      chapterId: 1,
      todayXp: 10 * (OTHER_NAMES.length - index),
      streakDays: index < 5 ? 3 + ((index * 7) % 12) : 0,
      earlierXp: (index % 3) * 900,
    });
    if ([0, 2, 4, 8, 13].includes(index)) {
      follower.followeeIds.add(user.userId);
    }
  });
}

function uploadLearner(
  services: SeededServices,
  user: FakeUser,
  displayName: string,
  options: LearnerOptions
): void {
  const learner = createLearner(services.course, options, services.getTime());
  const settings = [{ ...learner.settings.displayName, value: displayName }];
  uploadProgress(user, mergeChanges(learner, { settings }), services.getTime());
}

/** Returns the new sync epoch. */
function uploadProgress(user: FakeUser, progress: LearnerProgress, now: number): number {
  const replacement = {
    syncEpoch: 1,
    changes: listRecords(progress),
    summary: createPublicSummary(progress, now),
  };
  return user.profile.replaceProgress(replacement, now).syncEpoch;
}

async function signInDevice(
  { progressRepository, tokenStore, getTime }: SeededServices,
  user: FakeUser,
  session: AuthSession
): Promise<void> {
  const progress = progressRepository.getProgress();
  const syncEpoch = uploadProgress(user, progress, getTime());
  await tokenStore.writeSession(session);
  await progressRepository.replaceAll(progress, { userId: user.userId, revision: 0, syncEpoch });
}

async function cacheResponses(
  server: FakeServer,
  { responseCache, getTime }: SeededServices,
  { token, userId }: AuthSession
): Promise<void> {
  const api = server.createClient();
  const fetchedAt = getTime();
  await responseCache.writeEntry("league", { userId, fetchedAt, data: await api.getLeague(token) });
  await responseCache.writeEntry("friends", {
    userId,
    fetchedAt,
    data: await api.listFriends(token),
  });
}
