import type { SocketsService } from "@/lib/device/sockets";

export function createDevSocketsService(): SocketsService {
  return {};
}
