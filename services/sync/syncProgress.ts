import {
  type ChapterOutline,
  confirmMastery,
  createChanges,
  listRecords,
  mergeChanges,
} from "@/domain/progress";

import { ApiError, type SyncPage, type Upload, type UploadResult } from "../api";
import type { ProgressRepository, SyncAccount } from "../storage";
import { downloadSnapshot } from "./cloudSnapshot";
import { areSummariesEqual, createPublicSummary } from "./publicSummary";

const BATCH_SIZE = 200;

type SyncDependencies = Readonly<{
  repository: ProgressRepository;
  chapters: readonly ChapterOutline[];
  getTime: () => number;
  /** Like `uploadChanges`, must reject if the session changed while the request was in progress. */
  downloadChanges: (cursor: number) => Promise<SyncPage>;
  uploadChanges: (upload: Upload) => Promise<UploadResult>;
  /** Receives every repository write. */
  trackWrite: (write: Promise<void>) => Promise<void>;
}>;

/**
 * Downloads and uploads until device and server are equal. Every step is saved, so a run that fails
 * is continued by the next. Runs must not overlap.
 */
export async function syncProgress(dependencies: SyncDependencies): Promise<void> {
  const { repository, getTime } = dependencies;
  let page = await pullChanges(dependencies);
  while (
    repository.countUnsentRecords() > 0 ||
    !areSummariesEqual(page.summary, createPublicSummary(repository.getProgress(), getTime()))
  ) {
    const result = await pushBatch(dependencies);
    page = result && !result.hasMore ? result : await pullChanges(dependencies);
  }
}

/** Returns the last page. */
async function pullChanges(dependencies: SyncDependencies): Promise<SyncPage> {
  const { repository, chapters, getTime, downloadChanges, trackWrite } = dependencies;
  let page: SyncPage;
  do {
    const account = requireAccount(repository);
    page = await downloadChanges(account.revision);
    if (page.cursor < account.revision) {
      await enqueueAllRecords(dependencies, { ...account, revision: 0, syncEpoch: page.syncEpoch });
    } else if (page.syncEpoch !== account.syncEpoch) {
      await adoptNewEpoch(dependencies, account);
    } else if (page.cursor !== account.revision) {
      await trackWrite(
        repository.saveRemoteChanges(page.changes, { ...account, revision: page.cursor })
      );
    }
  } while (page.hasMore);

  const masteryChanges = confirmMastery(repository.getProgress(), chapters, getTime());
  if (masteryChanges.chapters.length > 0) {
    await trackWrite(repository.save(masteryChanges));
  }
  return page;
}

/** Returns null if the server requires a download first. */
async function pushBatch({
  repository,
  getTime,
  uploadChanges,
  trackWrite,
}: SyncDependencies): Promise<UploadResult | null> {
  const account = requireAccount(repository);
  const batch = repository.readSyncBatch(BATCH_SIZE);
  const result = await uploadChanges({
    syncEpoch: account.syncEpoch,
    cursor: account.revision,
    changes: batch?.changes ?? { settings: [], cards: [], chapters: [], logs: [], purchases: [] },
    summary: createPublicSummary(repository.getProgress(), getTime()),
  }).catch(ignoreStaleError);
  if (!result) {
    return null;
  }

  // Both calls change memory before either writes, so the winners and the cursor are stored together.
  const writes = [
    repository.saveRemoteChanges(createChanges(), { ...account, revision: result.cursor }),
  ];
  if (batch) {
    writes.push(repository.acknowledgeSyncBatch(batch, result.changes, result.rejected));
  }
  await Promise.all(writes.map(trackWrite));
  return result;
}

/** The server has lost revisions that it acknowledged, as after a restore from a backup. */
async function enqueueAllRecords(
  { repository, trackWrite }: SyncDependencies,
  account: SyncAccount
): Promise<void> {
  const progress = repository.getProgress();
  await trackWrite(repository.replaceAll(progress, account, listRecords(progress)));
}

/** Another device has replaced the cloud's progress. Of the local changes, only unsent logs survive. */
async function adoptNewEpoch(
  { repository, downloadChanges, trackWrite }: SyncDependencies,
  { userId }: SyncAccount
): Promise<void> {
  const language = repository.getProgress().settings.language.value;
  const { progress, revision, syncEpoch } = await downloadSnapshot(downloadChanges, language);
  const unsent = createChanges({ logs: repository.readSyncBatch(Infinity)?.changes.logs });
  await trackWrite(
    repository.replaceAll(mergeChanges(progress, unsent), { userId, revision, syncEpoch }, unsent)
  );
}

function requireAccount(repository: ProgressRepository): SyncAccount {
  const account = repository.getAccount();
  if (!account) {
    throw new ApiError("unauthorized", "The learner signed out during the sync");
  }
  return account;
}

function ignoreStaleError(error: unknown): null {
  if (
    error instanceof ApiError &&
    (error.code === "stale_cursor" || error.code === "stale_epoch")
  ) {
    return null;
  }
  throw error;
}
