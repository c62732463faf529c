import { eq } from "drizzle-orm";

import type { Transaction } from "../database/connection.ts";
import { nameSuffixes, profiles } from "../database/schema.ts";
import type { Changes } from "../sync/schemas.ts";
import { normalizeName } from "./normalizeName.ts";

export const INSERT_SUFFIXES_SQL = `
  INSERT INTO name_suffixes (user_id, suffix)
  SELECT user_id, substr(search_name, generate_series(2, length(search_name))) FROM profiles`;

/** Copies the settings that other learners' queries read into indexed columns. */
export async function updatePublicSettings(
  transaction: Transaction,
  userId: string,
  settings: Changes["settings"]
): Promise<void> {
  for (const { key, value } of settings) {
    if (key === "isDiscoverable") {
      await setDiscoverable(transaction, userId, value);
    } else if (key === "displayName") {
      await setDisplayName(transaction, userId, value);
    }
  }
}

export async function resetPublicSettings(transaction: Transaction, userId: string): Promise<void> {
  await setDiscoverable(transaction, userId, true);
  await setDisplayName(transaction, userId, "");
}

async function setDiscoverable(
  transaction: Transaction,
  userId: string,
  isDiscoverable: boolean
): Promise<void> {
  await transaction.update(profiles).set({ isDiscoverable }).where(eq(profiles.userId, userId));
}

async function setDisplayName(
  transaction: Transaction,
  userId: string,
  displayName: string
): Promise<void> {
  const searchName = normalizeName(displayName);
  await transaction
    .update(profiles)
    .set({ displayName, searchName })
    .where(eq(profiles.userId, userId));
  await transaction.delete(nameSuffixes).where(eq(nameSuffixes.userId, userId));
  await transaction.$client.query(`${INSERT_SUFFIXES_SQL} WHERE user_id = $1`, [userId]);
}
