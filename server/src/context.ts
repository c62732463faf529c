import type { Transporter } from "nodemailer";
import type { Logger } from "pino";

import type { Database } from "./database/connection.ts";
import type { RateLimiter } from "./http/rateLimiter.ts";

/** The dependencies of a request handler. None of them holds state that outlives a request. */
export type Context = Readonly<{
  database: Database;
  rateLimiter: RateLimiter;
  mailer: Transporter;
  logger: Logger;
  /** Returns milliseconds since the Unix epoch. */
  getNow: () => number;
}>;
