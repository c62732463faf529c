import type { TFunction } from "i18next";

import { type ErrorCode, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@/services/api";

/** Codes that a learner cannot act on share one text. */
export function getErrorText(t: TFunction, code: ErrorCode): string {
  switch (code) {
    case "invalid_password":
      return t("account.errors.invalid_password", {
        min: MIN_PASSWORD_LENGTH,
        max: MAX_PASSWORD_LENGTH,
      });
    case "invalid_request":
    case "not_found":
    case "stale_epoch":
    case "stale_cursor":
    case "payload_too_large":
    case "internal_error":
      return t("account.errors.unavailable");
    default:
      return t(`account.errors.${code}`);
  }
}
