import type { Language } from "@/domain/course";
import { createEmptyProgress, type LearnerProgress, mergeChanges } from "@/domain/progress";

import type { SyncPage } from "../api";

/** All progress of an account, as of `revision`. */
export type CloudSnapshot = Readonly<{
  progress: LearnerProgress;
  revision: number;
  syncEpoch: number;
}>;

/** `language` applies if the account has no language setting. */
export async function downloadSnapshot(
  downloadChanges: (cursor: number) => Promise<SyncPage>,
  language: Language
): Promise<CloudSnapshot> {
  let page = await downloadChanges(0);
  const { syncEpoch } = page;
  let progress = mergeChanges(createEmptyProgress(language), page.changes);
  while (page.hasMore) {
    page = await downloadChanges(page.cursor);
    if (page.syncEpoch !== syncEpoch) {
      return downloadSnapshot(downloadChanges, language);
    }
    progress = mergeChanges(progress, page.changes);
  }
  return { progress, revision: page.cursor, syncEpoch };
}
