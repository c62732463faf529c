import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

/** Starts the real server in a child process, on a temporary PostgreSQL database. */
export async function startRealServer() {
  const child = fork("test/support/serveForApp.ts", {
    cwd: join(__dirname, "../server"),
    execArgv: ["--import", "tsx"],
  });
  const exit = once(child, "exit");

  async function receiveMessage(): Promise<string> {
    const failure = exit.then(([code]) => {
      throw new Error(`The server exited with code ${code}; it needs PostgreSQL and its packages`);
    });
    return (await Promise.race([once(child, "message"), failure]))[0];
  }

  return {
    url: await receiveMessage(),
    readResetCode(email: string) {
      child.send(email);
      return receiveMessage();
    },
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
