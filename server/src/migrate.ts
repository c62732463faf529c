import { parseDatabaseUrl } from "./config.ts";
import { migrateDatabase } from "./database/connection.ts";

await migrateDatabase(parseDatabaseUrl(process.env));
