import { FAKE_SERVER_URL, FakeServer } from "@/dev/fakes/server";

import { startRealServer } from "../startRealServer";

/** For `describe.each`: a name and a function that starts the server. */
export const SERVERS = [
  [
    "the stand-in",
    async () => {
      const server = new FakeServer(Date.now);
      return {
        url: FAKE_SERVER_URL,
        fetch: server.fetch,
        readResetCode: async (email: string) => server.findUser(email).resetCode,
        stop: async () => {},
      };
    },
  ],
  [
    "the real server",
    async () => ({ ...(await startRealServer()), fetch: (request: Request) => fetch(request) }),
  ],
] as const;
