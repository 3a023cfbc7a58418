import type { DailyPick } from "@corkwell/schemas/daily-picks";
import { useState, type ReactNode } from "react";
import { FlatList, RefreshControl } from "react-native";
import { PickSheet } from "@/components/today/PickSheet";
import { PickSummary } from "@/components/today/PickSummary";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryState } from "@/components/ui/QueryState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { usePastPicks } from "@/hooks/use-daily-pick";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { openTab } from "@/lib/today/navigation";

export default function PastPicksScreen(): ReactNode {
  const query = usePastPicks();
  const refreshControlProps = usePullToRefresh(query.refetch);
  const [selectedPick, setSelectedPick] = useState<DailyPick | null>(null);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <Screen header={<StackHeader title="Past picks" />} scroll={false}>
      <FlatList
        data={query.data}
        keyExtractor={({ date }) => date}
        renderItem={({ item: pick }) => (
          <Card onPress={() => setSelectedPick(pick)} className="p-3">
            <PickSummary pick={pick} />
          </Card>
        )}
        onEndReached={loadNextPage}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        contentContainerClassName="grow gap-2 px-4 pb-6 pt-1"
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              label="Show earlier picks"
              variant="text"
              loading={query.isFetchingNextPage}
              onPress={loadNextPage}
            />
          ) : null
        }
        ListEmptyComponent={
          <QueryState query={query}>
            {() => (
              <EmptyState
                icon="history"
                title="No picks yet"
                message="We choose a wine for you every morning and keep them all here."
              >
                <Button
                  label="See today’s wine"

                  onPress={() => openTab("/today")}
                />
              </EmptyState>
            )}
          </QueryState>
        }
      />
      {selectedPick && (
        <PickSheet pick={selectedPick} showsReason onClose={() => setSelectedPick(null)} />
      )}
    </Screen>
  );
}
