export type SocketsService = Record<string, never>;

export function createSocketsService(): SocketsService {
  return {};
}
