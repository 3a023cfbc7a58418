export type MapService = Record<string, never>;

export function createMapService(): MapService {
  return {};
}
