import { once } from "node:events";
import { type AddressInfo, createServer, type Server } from "node:net";

export function getPort(server: Server): number {
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const port = getPort(server);
  await once(server.close(), "close");
  return port;
}
