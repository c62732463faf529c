import { randomInt } from "node:crypto";

import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, inArray, lt, sql } from "drizzle-orm";

import type { Context } from "../context.ts";
import { runTransaction } from "../database/connection.ts";
import { authTokens, passwordResets, users } from "../database/schema.ts";
import { ApiError } from "../http/errors.ts";
import { composeResetMail } from "./resetMail.ts";
import {
  type AuthSession,
  RESET_CODE_LENGTH,
  type ResetConfirmation,
  type ResetRequest,
} from "./schemas.ts";
import { hashSecret, verifySecret } from "./secrets.ts";
import { issueToken } from "./tokens.ts";

const CODE_LIFETIME_MINUTES = 15;
const MAX_CODE_ATTEMPTS = 5;

/** Replaces any earlier code. Neither the response nor its timing depends on the SMTP server. */
export async function requestPasswordReset(
  { database, rateLimiter, mailer, logger, getNow }: Context,
  { email, language }: ResetRequest
): Promise<void> {
  await rateLimiter.consume("resetPerEmail", email);
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, "0");
  const codeHash = await hashSecret(code);
  const { rowCount } = await database.execute(sql`
    INSERT INTO password_resets (user_id, code_hash, attempt_count, expires_at)
    SELECT id, ${codeHash}, 0, ${addMinutes(getNow(), CODE_LIFETIME_MINUTES)}
    FROM users WHERE email = ${email}
    ON CONFLICT (user_id) DO UPDATE
    SET code_hash = excluded.code_hash, attempt_count = 0, expires_at = excluded.expires_at`);
  if (rowCount === 0) {
    return;
  }

  mailer
    .sendMail({ to: email, ...composeResetMail(language, code, CODE_LIFETIME_MINUTES) })
    .catch((error: unknown) => logger.error({ error }, "sending the reset mail failed"));
}

/** Sets the password, revokes every token of the user and issues a new one. */
export async function confirmPasswordReset(
  context: Context,
  { email, code, password }: ResetConfirmation
): Promise<AuthSession> {
  const reset = await consumeCodeAttempt(context, email);
  const isCodeValid = await verifySecret(reset?.codeHash, code);
  if (!reset || !isCodeValid) {
    throw createCodeError();
  }

  const { userId, codeHash } = reset;
  const passwordHash = await hashSecret(password);
  const token = await runTransaction(context.database, async (transaction) => {
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    const { rowCount } = await transaction
      .delete(passwordResets)
      .where(and(eq(passwordResets.userId, userId), eq(passwordResets.codeHash, codeHash)));
    if (rowCount === 0) {
      throw createCodeError();
    }
    await transaction.delete(authTokens).where(eq(authTokens.userId, userId));
    return issueToken(transaction, userId);
  });
  await context.rateLimiter.reset("signInPerEmail", email);
  return { token, userId, email };
}

/** Counts the attempt before the code is verified, so that parallel guesses are counted too. */
async function consumeCodeAttempt(
  { database, getNow }: Context,
  email: string
): Promise<typeof passwordResets.$inferSelect | undefined> {
  const userIds = database.select({ id: users.id }).from(users).where(eq(users.email, email));
  const resets = await database
    .update(passwordResets)
    .set({ attemptCount: sql`${passwordResets.attemptCount} + 1` })
    .where(
      and(
        inArray(passwordResets.userId, userIds),
        lt(passwordResets.attemptCount, MAX_CODE_ATTEMPTS),
        gt(passwordResets.expiresAt, new Date(getNow()))
      )
    )
    .returning();
  return resets.at(0);
}

function createCodeError(): ApiError {
  return new ApiError("invalid_reset_code", "The code is incorrect, expired or already used");
}
