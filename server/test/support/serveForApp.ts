/**
 * A child process of the app's tests: a server on a temporary database. Sends its URL over the IPC
 * channel, answers each e-mail address with the reset code mailed to it, and stops on disconnect.
 */
import { once } from "node:events";

import { createTemporaryDatabase, dropDatabase } from "../../dev/databases.ts";
import { startInbox } from "./inbox.ts";
import { startInstance } from "./instance.ts";

const disconnection = once(process, "disconnect");
const databaseUrl = await createTemporaryDatabase();
const inbox = await startInbox();
const instance = await startInstance(databaseUrl, inbox.smtpUrl, Date.now);

process.on("message", async (email: string) => process.send?.((await inbox.takeMail(email)).code));
process.send?.(instance.url);

await disconnection;
await instance.stop();
await inbox.stop();
await dropDatabase(databaseUrl);
