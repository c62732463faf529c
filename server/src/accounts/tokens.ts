import { hash, randomBytes } from "node:crypto";

import { and, eq, sql } from "drizzle-orm";

import type { Database, Transaction } from "../database/connection.ts";
import { authTokens } from "../database/schema.ts";
import { ApiError } from "../http/errors.ts";

export type Principal = Readonly<{ userId: string; tokenHash: string }>;

const IS_EXPIRED = "renewed_at < now() - interval '180 days'";

/** Use renews a token, at most once a week so that few requests write. Parameter: token hash. */
export const SELECT_TOKEN_SQL = `
  SELECT user_id AS "userId", renewed_at < now() - interval '7 days' AS "isRenewalDue"
  FROM auth_tokens WHERE token_hash = $1 AND NOT ${IS_EXPIRED}`;

/** A token has 256 random bits, so an unsalted SHA-256 protects it at rest. */
export async function issueToken(transaction: Transaction, userId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await transaction
    .delete(authTokens)
    .where(and(eq(authTokens.userId, userId), sql.raw(IS_EXPIRED)));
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
  const { rows } = await database.$client.query<{ userId: string; isRenewalDue: boolean }>({
    name: "select_token",
    text: SELECT_TOKEN_SQL,
    values: [tokenHash],
  });
  const { userId, isRenewalDue } = requireUserRow(rows);
  if (isRenewalDue) {
    await database
      .update(authTokens)
      .set({ renewedAt: sql`now()` })
      .where(eq(authTokens.tokenHash, tokenHash));
  }
  return { userId, tokenHash };
}

/** Returns the row of a query by user or token. It is absent after a concurrent account deletion. */
export function requireUserRow<Row>(rows: readonly Row[]): Row {
  if (rows.length === 0) {
    throw createUnauthorizedError();
  }
  return rows[0];
}

function createUnauthorizedError(): ApiError {
  return new ApiError("unauthorized", "The bearer token is missing, unknown, expired or revoked", {
    "WWW-Authenticate": "Bearer",
  });
}
