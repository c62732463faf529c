import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";

import { createTransport } from "nodemailer";
import type { Logger } from "pino";

import type { Config } from "./config.ts";
import type { Context } from "./context.ts";
import { connectDatabase } from "./database/connection.ts";
import { createRateLimiter } from "./http/rateLimiter.ts";

export function createContext(config: Config, logger: Logger): Context {
  const database = connectDatabase(config.DATABASE_URL, logger);
  return {
    database,
    rateLimiter: createRateLimiter(database),
    mailer: createTransport(config.SMTP_URL, { from: config.MAIL_FROM }),
    logger,
    getNow: Date.now,
  };
}

export async function startHttpServer(app: RequestListener, config: Config): Promise<Server> {
  const server = createServer(app).listen(config.PORT, config.HOST);
  await once(server, "listening");
  return server;
}

/** Waits for the requests in progress, then closes the database connections. */
export async function stopHttpServer(server: Server, context: Context): Promise<void> {
  await once(server.close(), "close");
  await context.database.$client.end();
}
