import { type FakeDevice, loadRepository } from "@/dev/fakes/fakeDevice";
import { getWordCardTarget } from "@/domain/exercises";
import { createChanges, type ProgressChanges } from "@/domain/progress";
import { createReviewCard } from "@/domain/scheduling";
import { ProgressRepository } from "@/services/storage";

/** Reads what the next launch on `device` would find. */
export function readStoredProgress(device: FakeDevice) {
  return new ProgressRepository(device.storage, "en").load();
}

export async function storeChanges(device: FakeDevice, changes: Partial<ProgressChanges>) {
  const repository = await loadRepository(device.storage);
  await repository.save(createChanges(changes));
}

/** Stores a card that is due today, with an interval of 6 days and an easiness of 2.5. */
export async function storeDueWordCard(device: FakeDevice, wordId: string) {
  const card = {
    ...createReviewCard(getWordCardTarget(device.course.getWord(wordId)), device.time),
    repetitions: 2,
    intervalDays: 6,
    easiness: 2.5,
    updatedAt: device.time + 1,
  };
  await storeChanges(device, { cards: [card] });
  return card;
}
