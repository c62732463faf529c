import { randomBytes } from "node:crypto";

import { Client, DatabaseError, escapeIdentifier } from "pg";

import { migrateDatabase } from "../src/database/connection.ts";

const DUPLICATE_DATABASE = "42P04";

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@127.0.0.1:5432/passus_dev";

export class DatabaseUnreachableError extends Error {
  constructor(databaseUrl: string, cause: Error) {
    super(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}: ${cause.message}\n` +
        "Start PostgreSQL 15 or later, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/passus_dev"
    );
  }
}

/** Creates the database unless it exists, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await executeMaintenance(databaseUrl, (name) => `CREATE DATABASE ${name}`);
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === DUPLICATE_DATABASE)) {
      throw error;
    }
  }
  await migrateDatabase(databaseUrl);
}

/** Creates a migrated database with a random name beside the development one; returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const name = `passus_test_${randomBytes(6).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(DEVELOPMENT_DATABASE_URL, name);
  await prepareDatabase(databaseUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeMaintenance(databaseUrl, (name) => `DROP DATABASE ${name} WITH (FORCE)`);
}

async function executeMaintenance(
  databaseUrl: string,
  formatStatement: (quotedName: string) => string
): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((error: Error) => {
    throw new DatabaseUnreachableError(databaseUrl, error);
  });
  try {
    await client.query(formatStatement(escapeIdentifier(name)));
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}
