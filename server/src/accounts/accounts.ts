import { and, eq } from "drizzle-orm";

import type { Context } from "../context.ts";
import { type Database, runTransaction } from "../database/connection.ts";
import { profiles, users } from "../database/schema.ts";
import { ApiError } from "../http/errors.ts";
import type { AuthSession, Credentials } from "./schemas.ts";
import { verifySecret } from "./secrets.ts";
import { issueToken, requireUserRow } from "./tokens.ts";

export function createAccount(
  database: Database,
  email: string,
  passwordHash: string
): Promise<AuthSession> {
  return runTransaction(database, async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ email, passwordHash })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (!user) {
      throw new ApiError("email_taken", "An account with this email already exists");
    }
    await transaction.insert(profiles).values({ userId: user.id });
    return { token: await issueToken(transaction, user.id), userId: user.id, email };
  });
}

export async function signIn(
  { database, rateLimiter }: Context,
  { email, password }: Credentials
): Promise<AuthSession> {
  await rateLimiter.consume("signInPerEmail", email);
  const user = (await database.select().from(users).where(eq(users.email, email))).at(0);
  const isPasswordValid = await verifySecret(user?.passwordHash, password);
  if (!user || !isPasswordValid) {
    throw createCredentialsError();
  }

  const token = await runTransaction(database, async (transaction) => {
    // A password reset that committed during verification must not be followed by a new token.
    const unchangedUsers = await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for("share");
    if (unchangedUsers.length === 0) {
      throw createCredentialsError();
    }
    return issueToken(transaction, user.id);
  });
  await rateLimiter.reset("signInPerEmail", email);
  return { token, userId: user.id, email };
}

export async function deleteAccount(
  { database, rateLimiter }: Context,
  userId: string
): Promise<void> {
  const { email } = requireUserRow(
    await database.delete(users).where(eq(users.id, userId)).returning({ email: users.email })
  );
  await Promise.all([
    rateLimiter.reset("signInPerEmail", email),
    rateLimiter.reset("resetPerEmail", email),
    rateLimiter.reset("searchPerUser", userId),
    rateLimiter.reset("replacePerUser", userId),
  ]);
}

function createCredentialsError(): ApiError {
  return new ApiError("invalid_credentials", "The email or password is incorrect");
}
