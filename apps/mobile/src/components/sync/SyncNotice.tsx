import { router } from "expo-router";
import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";
import { useIsCellarLoaded, useSyncState } from "@/hooks/use-cellar";
import { useIsOnline } from "@/hooks/use-is-online";
import { formatCount } from "@/lib/format-count";

/** Reports refused changes, or a paused sync. Renders nothing while changes go through. */
export function SyncNotice({ className }: { className?: string }): ReactNode {
  const isOnline = useIsOnline();
  const isLoaded = useIsCellarLoaded();
  const isPaused = useSyncState((state) => state.syncError !== null);
  const refusalCount = useSyncState(({ view }) => view.refusals.length);
  const pendingCount = useSyncState(({ view }) => view.pendingEntries.length);
  const openChanges = (): void => router.push("/changes");

  if (refusalCount > 0) {
    return (
      <Notice
        tone="error"
        message={`${formatCount(refusalCount, "change")} couldn’t be saved.`}
        actionLabel="Review"
        onAction={openChanges}
        className={className}
      />
    );
  }
  if (!isLoaded || (isOnline && !isPaused)) return null;

  const cause = isOnline ? "We can’t sync right now." : "You’re offline.";
  const consequence =
    pendingCount > 0
      ? `${formatCount(pendingCount, "change")} waiting.`
      : "Your cellar still works.";
  return (
    <Notice
      icon="cloud-off-outline"
      message={`${cause} ${consequence}`}
      actionLabel={pendingCount > 0 ? "View" : undefined}
      onAction={openChanges}
      className={className}
    />
  );
}
