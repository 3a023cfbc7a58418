import { WebSocketServer } from "ws";
import type { CoreServices } from "../services/core-services";

export interface RealtimeService {
  webSocketServer: WebSocketServer;
  close(): Promise<void>;
}

export async function createRealtimeService(services: CoreServices): Promise<RealtimeService> {
  return {
    webSocketServer: new WebSocketServer({ noServer: true }),
    close: async () => services.logger.debug("Realtime service closed"),
  };
}
