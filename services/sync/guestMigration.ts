import {
  createChanges,
  isOnboarded,
  type LearnerProgress,
  listEditedSettings,
  listRecords,
  mergeChanges,
  mergeProgress,
  type SyncedChanges,
  type Timestamp,
} from "@/domain/progress";

import type { ApiClient } from "../api";
import type { CloudSnapshot } from "./cloudSnapshot";
import { createPublicSummary } from "./publicSummary";

/** The progress that a guest's device holds after signing in, and the records that it must upload. */
export type Migration = CloudSnapshot & Readonly<{ unsent: SyncedChanges }>;

type RequestContext = Readonly<{ api: ApiClient; token: string; now: Timestamp }>;

/** A new account is empty and in its first epoch, so nothing needs downloading. */
export function startNewAccount(local: LearnerProgress): Migration {
  return { progress: local, revision: 0, syncEpoch: 1, unsent: listRecords(local) };
}

export function mergeBothSides(local: LearnerProgress, cloud: CloudSnapshot): Migration {
  return { ...cloud, progress: mergeProgress(local, cloud.progress), unsent: listRecords(local) };
}

/** Keeps the local settings only if the account has no display name yet. */
export function keepCloudSide(local: LearnerProgress, cloud: CloudSnapshot): Migration {
  const unsent = createChanges({
    settings: isOnboarded(cloud.progress) ? [] : listEditedSettings(local),
  });
  return { ...cloud, progress: mergeChanges(cloud.progress, unsent), unsent };
}

/** Replaces the cloud's progress with `local`. A guest has no privacy setting, so the account's is kept. */
export async function replaceCloudSide(
  local: LearnerProgress,
  cloud: CloudSnapshot,
  { api, token, now }: RequestContext
): Promise<CloudSnapshot> {
  const progress = mergeChanges(local, { settings: [cloud.progress.settings.isDiscoverable] });
  // An earlier attempt whose response was lost may have raised the epoch.
  const current = await api.downloadChanges(token, cloud.revision);
  const { syncEpoch } = await api.replaceProgress(token, {
    syncEpoch: current.syncEpoch,
    changes: listRecords(progress),
    summary: createPublicSummary(progress, now),
  });
  // From revision 0, the next sync adopts the stamps that the server clamped.
  return { progress, revision: 0, syncEpoch };
}

/** Uploads `cloud` again if a replacement took effect although its response was lost. */
export async function revertReplacement(
  cloud: CloudSnapshot,
  context: RequestContext
): Promise<CloudSnapshot> {
  const { syncEpoch } = await context.api.downloadChanges(context.token, cloud.revision);
  return syncEpoch === cloud.syncEpoch ? cloud : replaceCloudSide(cloud.progress, cloud, context);
}
