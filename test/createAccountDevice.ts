import { createFakeDevice, loadRepository } from "@/dev/fakes/fakeDevice";
import type { LearnerOptions } from "@/dev/scenarios/createLearner";
import { type AccountOptions, seedAccount } from "@/dev/scenarios/seedAccount";
import { ResponseCache } from "@/services/storage";

/** A device whose fake server has the test account and a league. */
export async function createAccountDevice(
  account: AccountOptions = {},
  learner: LearnerOptions = { chapterId: 3, todayXp: 60 }
) {
  const device = await createFakeDevice(learner);
  const progressRepository = await loadRepository(device.storage);
  const responseCache = new ResponseCache(device.storage);
  await seedAccount(
    device.server,
    { ...device, progressRepository, responseCache, getTime: () => device.time },
    account
  );
  return device;
}
