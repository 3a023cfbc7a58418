import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { SkeletonList } from "@/components/ui/Skeleton";
import { StackHeader } from "@/components/ui/StackHeader";
import { useCellarSync, useSyncState } from "@/hooks/use-cellar";

function MissingRecordState({ title }: { title: string }): ReactNode {
  const { syncNow } = useCellarSync();
  const syncError = useSyncState((state) => state.syncError);
  const isLoading = useSyncState((state) => state.isSyncing || !state.isRestored);
  if (syncError) return <ErrorState error={syncError} onRetry={syncNow} />;
  if (isLoading) return <SkeletonList />;
  return (
    <EmptyState
      icon="bottle-wine-outline"
      title={title}
      message="It may have been removed, or it belongs to another household."
    >
      <Button variant="tonal" label="Go to your cellar" onPress={() => router.dismissTo("/")} />
    </EmptyState>
  );
}

/** For a link to a bottle or an opening that is not in the cache. The running sync may bring it. */
export function MissingRecordScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen header={<StackHeader />} offlineMessage={null}>
      <MissingRecordState title={title} />
    </Screen>
  );
}
