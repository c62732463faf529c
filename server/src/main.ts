import { parseConfig } from "./config.ts";
import { createApp } from "./http/app.ts";
import { scheduleWeekClosing } from "./leagues/closeWeeks.ts";
import { createLogger } from "./logger.ts";
import { createContext, startHttpServer, stopHttpServer } from "./server.ts";

const config = parseConfig(process.env);
const context = createContext(config, createLogger(config.LOG_LEVEL));
const server = await startHttpServer(createApp(context, config), config);
const weekClosingJob = scheduleWeekClosing(context);
context.logger.info({ host: config.HOST, port: config.PORT }, "listening");

for (const signal of ["SIGINT", "SIGTERM"]) {
  process.once(signal, () => {
    weekClosingJob.stop();
    void stopHttpServer(server, context);
  });
}
