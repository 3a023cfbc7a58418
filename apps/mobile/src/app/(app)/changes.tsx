import type { ReactNode } from "react";
import { RefusalCard } from "@/components/sync/RefusalCard";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useCellarSync, useSyncState } from "@/hooks/use-cellar";
import { describeOperation } from "@/lib/cellar/queue-text";
import { formatDay, joinDetails } from "@/lib/cellar/wine-text";
import { navigateBack } from "@/lib/navigation";

export default function ChangesScreen(): ReactNode {
  const { syncNow } = useCellarSync();
  const { refusals, pendingEntries } = useSyncState((state) => state.view);
  const isSyncing = useSyncState((state) => state.isSyncing);
  const hasPendingEntries = pendingEntries.length > 0;

  return (
    <Screen
      header={<StackHeader title="Your changes" />}
      footer={
        hasPendingEntries && (
          <Button
            icon="sync"
            label="Sync now"
            loading={isSyncing}
            onPress={syncNow}
            className="flex-1"
          />
        )
      }
    >
      {refusals.map((refusal) => (
        <RefusalCard key={refusal.cause.id} refusal={refusal} />
      ))}
      {hasPendingEntries && (
        <ListGroup
          title="Waiting to sync"
          footer="These are safe on this phone. We’ll send them as soon as we can."
        >
          {pendingEntries.map(({ id, subjectName, operation, createdAt }) => (
            <ListRow
              key={id}
              icon="cloud-upload-outline"
              title={subjectName}
              description={joinDetails(describeOperation(operation), formatDay(createdAt))}
            />
          ))}
        </ListGroup>
      )}
      {!hasPendingEntries && refusals.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          title="All saved"
          message="Nothing is waiting on this phone."
        >
          <Button variant="tonal" label="Done" onPress={navigateBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
