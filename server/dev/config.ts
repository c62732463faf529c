import { parseConfig } from "../src/config.ts";
import { DEVELOPMENT_DATABASE_URL } from "./databases.ts";

export const SMTP_PORT = 1025;
export const INBOX_PORT = 1080;

export const developmentConfig = parseConfig({
  DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
  MAIL_FROM: "Passus <passus@example.com>",
  // All interfaces, so that a phone on the same network can connect.
  HOST: "0.0.0.0",
  LOG_LEVEL: "warn",
});
