import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";

const errorCodeSchema = z
  .enum([
    "invalid_request",
    "invalid_email",
    "invalid_password",
    "invalid_reset_code",
    "invalid_credentials",
    "unauthorized",
    "not_found",
    "user_not_found",
    "email_taken",
    "stale_epoch",
    "stale_cursor",
    "follow_limit_reached",
    "payload_too_large",
    "rate_limited",
    "internal_error",
    "unavailable",
  ])
  .meta({ id: "ErrorCode" });

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const STATUS_BY_ERROR_CODE: Readonly<Record<ErrorCode, number>> = {
  invalid_request: 400,
  invalid_email: 400,
  invalid_password: 400,
  invalid_reset_code: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  not_found: 404,
  user_not_found: 404,
  email_taken: 409,
  stale_epoch: 409,
  stale_cursor: 409,
  follow_limit_reached: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

export const errorResponseSchema = z
  .object({ code: errorCodeSchema, message: z.string() })
  .meta({ id: "ErrorResponse" });

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Readonly<Record<string, string>> = {}
  ) {
    super(message);
  }
}

/** Formats the first issue as `path: message`. zod's messages do not repeat the input. */
export function formatZodError({ issues: [issue] }: z.ZodError): string {
  return issue.path.length > 0 ? `${issue.path.join(".")}: ${issue.message}` : issue.message;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { code, message, headers } = convertToApiError(error);
    if (code === "internal_error") {
      logger.error({ error, method: request.method, path: request.path }, "request failed");
    }
    response.status(STATUS_BY_ERROR_CODE[code]).set(headers).json({ code, message });
  };
}

const bodyParserErrorSchema = z.object({ expose: z.literal(true), limit: z.number().optional() });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const bodyParserError = bodyParserErrorSchema.safeParse(error).data;
  if (!bodyParserError) {
    return new ApiError("internal_error", "The request failed on the server");
  }
  return bodyParserError.limit === undefined
    ? new ApiError("invalid_request", "The request body is not valid UTF-8 JSON")
    : new ApiError("payload_too_large", `The request body exceeds ${bodyParserError.limit} bytes`);
}
