import { router } from "expo-router";
import type { ReactNode } from "react";
import { TastingList } from "@/components/tastings/list/TastingList";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { QueryState } from "@/components/ui/QueryState";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useTastingList } from "@/hooks/use-tastings";

const openNewTasting = (): void => router.push("/tastings/new");
const openJoinScreen = (): void => router.push("/tastings/join");

export default function TastingsScreen(): ReactNode {
  const query = useTastingList();
  const { data: tastings = [], refetch, hasNextPage, isFetching, fetchNextPage } = query;
  useRefetchOnFocus(refetch);

  const header = (
    <TabHeader
      title="Tastings"
      subtitle="Pour, score, compare"
      actions={<Chip icon="qrcode-scan" label="Join" onPress={openJoinScreen} />}
    />
  );

  if (tastings.length === 0) {
    return (
      <Screen header={header} onRefresh={refetch}>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="glass-wine"
              title="Taste together"
              message="Line up a few bottles, score them with friends and find your wine of the night."
            >
              <Button icon="plus" label="Host a tasting" onPress={openNewTasting} />
              <Button
                variant="tonal"
                icon="qrcode-scan"
                label="Join with a code"
                onPress={openJoinScreen}
              />
            </EmptyState>
          )}
        </QueryState>
      </Screen>
    );
  }

  return (
    <Screen header={header} scroll={false}>
      <TastingList
        tastings={tastings}
        onRefresh={refetch}
        onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      />
      <FloatingButton icon="plus" label="Host a tasting" onPress={openNewTasting} />
    </Screen>
  );
}
