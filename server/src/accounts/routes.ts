import { eq } from "drizzle-orm";

import { authTokens } from "../database/schema.ts";
import { definePublicRoute, defineRoute, type Route } from "../http/route.ts";
import { createAccount, deleteAccount, signIn } from "./accounts.ts";
import { confirmPasswordReset, requestPasswordReset } from "./passwordReset.ts";
import {
  authSessionSchema,
  resetConfirmationSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from "./schemas.ts";
import { hashSecret } from "./secrets.ts";

export const accountRoutes: readonly Route[] = [
  definePublicRoute(
    {
      method: "post",
      path: "/auth/signup",
      summary: "Create an account and sign in",
      input: signUpSchema,
      output: authSessionSchema,
      errors: ["invalid_email", "invalid_password", "email_taken", "rate_limited"],
    },
    async ({ database, rateLimiter }, { addressKey }, { email, password }) => {
      await rateLimiter.consume("signUpPerAddress", addressKey);
      return createAccount(database, email, await hashSecret(password));
    }
  ),
  definePublicRoute(
    {
      method: "post",
      path: "/auth/signin",
      summary: "Exchange credentials for a token",
      input: signInSchema,
      output: authSessionSchema,
      errors: ["invalid_email", "invalid_password", "invalid_credentials", "rate_limited"],
    },
    async (context, { addressKey }, credentials) => {
      await context.rateLimiter.consume("signInPerAddress", addressKey);
      return signIn(context, credentials);
    }
  ),
  defineRoute(
    { method: "post", path: "/auth/signout", summary: "Revoke the token of this request" },
    async ({ database }, { tokenHash }) => {
      await database.delete(authTokens).where(eq(authTokens.tokenHash, tokenHash));
    }
  ),
  definePublicRoute(
    {
      method: "post",
      path: "/auth/reset",
      summary: "Mail a reset code, if the address has an account",
      input: resetRequestSchema,
      errors: ["invalid_email", "rate_limited"],
    },
    async (context, { addressKey }, resetRequest) => {
      await context.rateLimiter.consume("resetPerAddress", addressKey);
      await requestPasswordReset(context, resetRequest);
    }
  ),
  definePublicRoute(
    {
      method: "post",
      path: "/auth/reset/confirm",
      summary: "Set a new password, revoke all tokens and sign in",
      input: resetConfirmationSchema,
      output: authSessionSchema,
      errors: ["invalid_email", "invalid_password", "invalid_reset_code", "rate_limited"],
    },
    async (context, { addressKey }, confirmation) => {
      await context.rateLimiter.consume("signInPerAddress", addressKey);
      return confirmPasswordReset(context, confirmation);
    }
  ),
  defineRoute(
    { method: "delete", path: "/account", summary: "Delete the account and all its rows" },
    (context, { userId }) => deleteAccount(context, userId)
  ),
];
