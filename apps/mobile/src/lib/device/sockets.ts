import type { RoomSocket } from "@/lib/tastings/reconnecting-socket";

export interface SocketsService {
  openSocket(url: string, protocols: string[]): RoomSocket;
}

export function createSocketsService(): SocketsService {
  return { openSocket: (url, protocols) => new WebSocket(url, protocols) };
}
