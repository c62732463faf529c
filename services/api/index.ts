export { parseReleaseApiUrl } from "./apiUrl";
export { createApiClient, type Fetch, REQUEST_TIMEOUT_MS } from "./createApiClient";
export { ApiError, type ErrorCode, getErrorCode } from "./errors";
export * from "./inputRules";
export type * from "./types";
