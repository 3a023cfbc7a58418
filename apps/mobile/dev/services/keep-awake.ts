import type { KeepAwakeService } from "@/lib/device/keep-awake";

/** The browser preview does not keep the screen on. */
export function createDevKeepAwakeService(): KeepAwakeService {
  return { acquireWakeLock: async () => {}, releaseWakeLock: async () => {} };
}
