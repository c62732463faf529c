import { hash } from "node:crypto";

import { getTableName } from "drizzle-orm";
import ipaddr from "ipaddr.js";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import type { Database } from "../database/connection.ts";
import { rateLimits } from "../database/schema.ts";
import { ApiError } from "./errors.ts";

/** `points` requests per `duration` seconds. A school shares one address among several classes. */
const LIMITS = {
  signUpPerAddress: { points: 150, duration: 3600 },
  signInPerAddress: { points: 300, duration: 900 },
  signInPerEmail: { points: 10, duration: 900 },
  resetPerAddress: { points: 150, duration: 3600 },
  resetPerEmail: { points: 3, duration: 3600 },
  searchPerUser: { points: 120, duration: 60 },
  replacePerUser: { points: 10, duration: 3600 },
} as const;

type LimitName = keyof typeof LIMITS;

export type RateLimiter = Readonly<{
  /** Counts one request, and throws `rate_limited` if it exceeds the limit. */
  consume: (name: LimitName, key: string) => Promise<void>;
  reset: (name: LimitName, key: string) => Promise<void>;
}>;

/** Keys are stored hashed, so that the table lists no e-mail or IP address. */
export function createRateLimiter(database: Database): RateLimiter {
  const limiters = Object.fromEntries(
    Object.entries(LIMITS).map(([name, limit], index) => [
      name,
      new RateLimiterPostgres({
        ...limit,
        keyPrefix: name,
        storeClient: database.$client,
        storeType: "pool",
        tableName: getTableName(rateLimits),
        tableCreated: true,
        // The limiters share a table, so one cleanup timer serves all.
        clearExpiredByTimeout: index === 0,
      }),
    ])
  );

  return {
    async consume(name, key) {
      try {
        await limiters[name].consume(hash("sha256", key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) {
          throw error;
        }
        const seconds = String(Math.ceil(error.msBeforeNext / 1000));
        throw new ApiError("rate_limited", `Limit ${name} exceeded; retry after ${seconds} s`, {
          "Retry-After": seconds,
        });
      }
    },
    async reset(name, key) {
      await limiters[name].delete(hash("sha256", key));
    },
  };
}

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address, which one host can own whole. */
export function getAddressKey(ip: string | undefined): string {
  if (ip === undefined || !ipaddr.isValid(ip)) {
    return "unknown";
  }
  return ipaddr.process(ip).toByteArray().slice(0, 8).join(".");
}
