import { hash, randomBytes } from "node:crypto";

import type { Database, Transaction } from "../database/connection.ts";
import { authTokens } from "../database/schema.ts";
import { ApiError } from "../http/errors.ts";

export type Principal = Readonly<{ userId: string; tokenHash: string }>;

export const SELECT_TOKEN_SQL = "SELECT user_id FROM auth_tokens WHERE token_hash = $1";

/** A token has 256 random bits, so an unsalted SHA-256 protects it at rest. */
export async function issueToken(transaction: Transaction, userId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await transaction.insert(authTokens).values({ tokenHash: hash("sha256", token), userId });
  return token;
}

export async function authenticateToken(
  database: Database,
  authorizationHeader: string | undefined
): Promise<Principal> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) {
    throw createUnauthorizedError();
  }
  const tokenHash = hash("sha256", token);
  const { rows } = await database.$client.query<{ user_id: string }>({
    name: "select_token",
    text: SELECT_TOKEN_SQL,
    values: [tokenHash],
  });
  return { userId: requireUserRow(rows).user_id, tokenHash };
}

/** Returns the row of a query by user or token. It is absent after a concurrent account deletion. */
export function requireUserRow<Row>(rows: readonly Row[]): Row {
  if (rows.length === 0) {
    throw createUnauthorizedError();
  }
  return rows[0];
}

function createUnauthorizedError(): ApiError {
  return new ApiError("unauthorized", "The bearer token is missing, unknown or revoked", {
    "WWW-Authenticate": "Bearer",
  });
}
