import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import type { SyncEngine } from "@/lib/sync/sync-engine";

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Syncs at start, on a change of household, on foreground, on reconnect and after a failure. */
export function useSyncTriggers({ store, syncNow }: SyncEngine, householdId: string): void {
  const failureCount = useStore(store, (state) => state.consecutiveFailureCount);

  useEffect(() => void syncNow(), [syncNow, householdId]);
  useEffect(() => focusManager.subscribe((isForeground) => isForeground && syncNow()), [syncNow]);
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && syncNow()), [syncNow]);

  useEffect(() => {
    if (failureCount === 0) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    const timeout = setTimeout(syncNow, delayMs);
    return () => clearTimeout(timeout);
  }, [syncNow, failureCount]);
}
