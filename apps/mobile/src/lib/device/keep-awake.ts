import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

export interface KeepAwakeService {
  /** The screen stays on until every `tag` that acquired a lock has released it. */
  acquireWakeLock(tag: string): Promise<void>;
  releaseWakeLock(tag: string): Promise<void>;
}

export function createKeepAwakeService(): KeepAwakeService {
  return { acquireWakeLock: activateKeepAwakeAsync, releaseWakeLock: deactivateKeepAwake };
}
