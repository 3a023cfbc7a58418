import type { KeepAwakeService } from "@/lib/device/keep-awake";

export function createDevKeepAwakeService(): KeepAwakeService {
  return {};
}
