import { z } from "zod";

// The server's rules, for feedback before a request. The contract tests hold the two equal.

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_LENGTH = 8;
export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 40;

const EMAIL_PATTERN = /^[\w'+-]+(\.[\w'+-]+)*@([\p{L}\d][\p{L}\d-]*\.)+\p{L}{2,}$/u;

export const emailSchema = z
  .string()
  .normalize()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: EMAIL_PATTERN }));
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const resetCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\D/g, ""))
  .length(RESET_CODE_LENGTH);
