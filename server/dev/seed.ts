import { randomUUID } from "node:crypto";

import { addDays, format, startOfDay, subDays } from "date-fns";
import { inArray } from "drizzle-orm";

import { createAccount } from "../src/accounts/accounts.ts";
import { hashSecret } from "../src/accounts/secrets.ts";
import { users } from "../src/database/schema.ts";
import { followLearner } from "../src/friends/friends.ts";
import { createLogger } from "../src/logger.ts";
import { createContext } from "../src/server.ts";
import type { Changes } from "../src/sync/schemas.ts";
import { uploadChanges } from "../src/sync/upload.ts";
import { developmentConfig as config } from "./config.ts";
import { prepareDatabase } from "./databases.ts";

const PASSWORD = "salve-fidus";
const NAMES = `Aurelia Quintus lupa09 Felix Flavia Cornelia Titus Livia Marcus Iulia Gaius Claudia
  Lucius Octavia Sextus Tullia Decimus Valeria Publius Antonia Rufus Sabina Aulus Camilla Servius
  Lavinia Brutus Fabia Cato Silvia`.split(/\s+/);
const FRIEND_COUNT = 5;

await prepareDatabase(config.DATABASE_URL);
const context = createContext(config, createLogger(config.LOG_LEVEL));
const { database } = context;
const now = context.getNow();

await database.delete(users).where(inArray(users.email, NAMES.map(formatEmail)));
await database.$client.query(
  "DELETE FROM league_groups WHERE id NOT IN (SELECT group_id FROM league_members)"
);

const passwordHash = await hashSecret(PASSWORD);
const userIds: string[] = [];
for (const [index, name] of NAMES.entries()) {
  const { userId } = await createAccount(database, formatEmail(name), passwordHash);
  await uploadProgress(userId, name, NAMES.length - index, 1 + ((index * 5) % 12));
  userIds.push(userId);
}

const friendIds = userIds.slice(0, FRIEND_COUNT);
for (const followerId of userIds) {
  for (const followeeId of friendIds.filter((id) => id !== followerId)) {
    await followLearner(database, followerId, followeeId);
  }
}

await database.$client.end();
console.log(
  `Seeded ${NAMES.length} learners. Sign in as ${formatEmail("Flavia")} with password ${PASSWORD}`
);

function formatEmail(name: string): string {
  return `${name.toLowerCase()}@example.com`;
}

async function uploadProgress(
  userId: string,
  name: string,
  todayLessonCount: number,
  streakDays: number
): Promise<void> {
  const logs = [
    ...Array.from({ length: todayLessonCount }, () => createLessonLog(now)),
    ...Array.from({ length: streakDays - 1 }, (_, index) =>
      createLessonLog(subDays(now, index + 1).getTime())
    ),
  ];
  const settings = [{ key: "displayName", value: name, updatedAt: now, writeId: randomUUID() }];
  await uploadChanges(context, userId, {
    syncEpoch: 1,
    cursor: 0,
    changes: { settings, cards: [], chapters: [], logs, purchases: [] },
    summary: {
      rank: "discipulus",
      streakDays,
      streakExpiresAt: startOfDay(addDays(now, 2)).getTime(),
    },
  });
}

function createLessonLog(time: number): Changes["logs"][number] {
  return {
    id: randomUUID(),
    kind: "lesson",
    chapterId: 1,
    correct: 8,
    total: 10,
    xp: 10,
    startedAt: time,
    completedAt: time,
    localDate: format(time, "yyyy-MM-dd"),
    dailyGoalXp: 10,
    isPerfect: false,
  };
}
