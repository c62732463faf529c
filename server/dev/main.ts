import { MailDev } from "maildev";

import { createApp } from "../src/http/app.ts";
import { scheduleWeekClosing } from "../src/leagues/closeWeeks.ts";
import { createLogger } from "../src/logger.ts";
import { createContext, startHttpServer } from "../src/server.ts";
import { allowBrowserPreview } from "./browserPreview.ts";
import { developmentConfig as config, INBOX_PORT, SMTP_PORT } from "./config.ts";
import { DatabaseUnreachableError, prepareDatabase } from "./databases.ts";

try {
  await prepareDatabase(config.DATABASE_URL);
} catch (error) {
  if (!(error instanceof DatabaseUnreachableError)) {
    throw error;
  }
  console.warn(`${error.message}\nThe server is not running. The app still works as a guest.`);
  // A non-zero status would make the process manager stop the app's bundler too.
  process.exit(0);
}

await new MailDev({
  smtp: SMTP_PORT,
  ip: "127.0.0.1",
  web: INBOX_PORT,
  webIp: "127.0.0.1",
  silent: true,
}).start();

const context = createContext(config, createLogger(config.LOG_LEVEL));
await startHttpServer(allowBrowserPreview(createApp(context, config)), config);
scheduleWeekClosing(context);
console.log(`API: http://localhost:${config.PORT}\nMail inbox: http://127.0.0.1:${INBOX_PORT}`);
