import { fileURLToPath } from "node:url";

import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Pool, type PoolClient } from "pg";
import type { Logger } from "pino";

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = NodePgDatabase & { $client: PoolClient };

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));
const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 8000,
    statement_timeout: 30_000,
    idle_in_transaction_session_timeout: 30_000,
    keepAlive: true,
  });
  // An unhandled "error" event ends the process. The pool listens only on idle clients.
  const logError = (error: Error): void => logger.warn({ error }, "database connection lost");
  pool.on("error", logError);
  pool.on("acquire", (client) => client.on("error", logError));
  pool.on("release", (_error, client) => client.off("error", logError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/**
 * Replaces drizzle's `transaction`, which leaks the pooled client when BEGIN fails and does not
 * expose the client for named statements.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query("BEGIN");
    const result = await callback(drizzle(client, DRIZZLE_OPTIONS));
    await client.query("COMMIT");
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error destroys the connection.
    await client.query("ROLLBACK").then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError)
    );
    throw error;
  }
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = drizzle(databaseUrl);
  try {
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await database.$client.end();
  }
}
