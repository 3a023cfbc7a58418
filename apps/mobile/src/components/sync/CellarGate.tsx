import type { PropsWithChildren, ReactNode } from "react";
import { ErrorState } from "@/components/ui/ErrorState";
import { SkeletonList } from "@/components/ui/Skeleton";
import { useCellarSync, useIsCellarLoaded, useSyncState } from "@/hooks/use-cellar";

/** Shows a skeleton or the sync error in place of `children` until the phone has cellar data. */
export function CellarGate({ children }: PropsWithChildren): ReactNode {
  const { syncNow } = useCellarSync();
  const isLoaded = useIsCellarLoaded();
  const syncError = useSyncState((state) => state.syncError);
  if (isLoaded) return children;
  return syncError ? (
    <ErrorState error={syncError} onRetry={syncNow} />
  ) : (
    <SkeletonList rowCount={6} />
  );
}
