import type { MapService } from "@/lib/device/map";

export function createDevMapService(): MapService {
  return {};
}
