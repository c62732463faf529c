import { z } from "zod";

export const MIN_DISPLAY_NAME_LENGTH = 3;
export const MAX_DISPLAY_NAME_LENGTH = 20;

/** Control and format characters, except the inner joiners that emoji and some scripts need. */
const INVISIBLE_CHARACTER = /^\p{Cf}|(?!\u200C|\u200D)[\p{Cc}\p{Cf}\p{Cs}\p{Zl}\p{Zp}]/u;

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export type DisplayNameErrorCode = "tooShort" | "tooLong" | "invalidCharacters";

/** Each error message is a `DisplayNameErrorCode`. */
export const displayNameSchema = z
  .string()
  .normalize("NFC")
  .trim()
  .refine((name) => countCodePoints(name) >= MIN_DISPLAY_NAME_LENGTH, "tooShort")
  .refine((name) => countCodePoints(name) <= MAX_DISPLAY_NAME_LENGTH, "tooLong")
  .refine((name) => !INVISIBLE_CHARACTER.test(name), "invalidCharacters");
