export type KeepAwakeService = Record<string, never>;

export function createKeepAwakeService(): KeepAwakeService {
  return {};
}
