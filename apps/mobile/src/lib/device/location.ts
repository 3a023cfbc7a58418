export type LocationService = Record<string, never>;

export function createLocationService(): LocationService {
  return {};
}
