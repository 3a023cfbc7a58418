import type { LocationService } from "@/lib/device/location";

export function createDevLocationService(): LocationService {
  return {};
}
