import { serve } from "@hono/node-server";
import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import type { Services } from "./services/services";

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_POLL_MS = 100;
const WEBSOCKET_GOING_AWAY = 1001;

/** Longer than the 60 s idle timeout of common proxies, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  close(): Promise<void>;
}

export async function startHttpServer(
  fetch: Parameters<typeof serve>[0]["fetch"],
  { config, realtime }: Services,
): Promise<HttpServer> {
  const { webSocketServer } = realtime;
  const server = serve({
    fetch,
    port: config.PORT,
    hostname: config.HOST,
    serverOptions: { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    websocket: { server: webSocketServer },
  }) as Server;
  await once(server, "listening");

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      webSocketServer.clients.forEach((socket) => socket.close(WEBSOCKET_GOING_AWAY));
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
      const timeoutTimer = setTimeout(() => {
        webSocketServer.clients.forEach((socket) => socket.terminate());
        server.closeAllConnections();
      }, SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), "close");
      clearInterval(idleTimer);
      clearTimeout(timeoutTimer);
    },
  };
}
