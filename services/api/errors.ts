import type { ServerErrorCode } from "./types";

/** The server's codes, and three that arise on the device. */
export type ErrorCode = ServerErrorCode | "network" | "not_configured" | "other_account";

export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "ApiError";
    this.code = code;
  }
}

/** No response arrived. The server may still have processed the request. */
export class NetworkError extends ApiError {
  constructor(message: string, options?: ErrorOptions) {
    super("network", message, options);
    this.name = "NetworkError";
  }
}

/** Returns the code of an `ApiError`. Any other error is unexpected, and is logged. */
export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof ApiError) {
    return error.code;
  }
  console.error(error);
  return "internal_error";
}
