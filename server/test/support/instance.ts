import { allowBrowserPreview } from "../../dev/browserPreview.ts";
import { getPort } from "../../dev/ports.ts";
import { parseConfig } from "../../src/config.ts";
import { createApp } from "../../src/http/app.ts";
import { createLogger } from "../../src/logger.ts";
import { createContext, startHttpServer, stopHttpServer } from "../../src/server.ts";

/** Starts a server with its own connection pool on a free loopback port. */
export async function startInstance(databaseUrl: string, smtpUrl: string, getNow: () => number) {
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: "passus@example.com",
    PORT: "0",
  });
  const logLines: string[] = [];
  const logger = createLogger("info", { write: (line) => logLines.push(line) });
  const context = { ...createContext(config, logger), getNow };
  const server = await startHttpServer(allowBrowserPreview(createApp(context, config)), config);
  return {
    url: `http://127.0.0.1:${getPort(server)}`,
    context,
    logLines,
    stop: () => stopHttpServer(server, context),
  };
}
