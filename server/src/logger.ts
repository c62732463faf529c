import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type Logger, pino } from "pino";

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

/** Keeps only the stack trace: query parameters and row details can hold credentials. */
function serializeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return serializeError(error.cause);
  }
  if (error instanceof AggregateError) {
    return error.errors.map(serializeError).join("\n");
  }
  return error instanceof Error ? (error.stack ?? error.message) : String(error);
}
