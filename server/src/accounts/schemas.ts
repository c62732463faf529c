import { z } from "zod";

import { languageSchema } from "../sync/records.ts";

export const RESET_CODE_LENGTH = 8;

/** zod's default pattern refuses internationalized domains such as "müller.de". */
const EMAIL_PATTERN = /^[\w'+-]+(\.[\w'+-]+)*@([\p{L}\d][\p{L}\d-]*\.)+\p{L}{2,}$/u;

const emailSchema = z
  .string()
  .normalize()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .check(z.email({ pattern: EMAIL_PATTERN }));

export const signUpSchema = z.object({ email: emailSchema, password: z.string().min(8).max(128) });

/** A password of any length is checked, so that a short one fails like any other wrong one. */
export const signInSchema = z.object({ email: emailSchema, password: z.string() });

export const resetRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default("en"),
});

export const resetConfirmationSchema = signUpSchema.extend({ code: z.string().trim() });

export const authSessionSchema = z
  .object({ token: z.string(), userId: z.uuid(), email: z.string() })
  .meta({ id: "AuthSession" });

export type Credentials = z.infer<typeof signUpSchema>;
export type ResetRequest = z.infer<typeof resetRequestSchema>;
export type ResetConfirmation = z.infer<typeof resetConfirmationSchema>;
export type AuthSession = z.infer<typeof authSessionSchema>;
