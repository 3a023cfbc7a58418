import { router } from "expo-router";
import type { ReactNode } from "react";
import { FlatList, RefreshControl } from "react-native";
import { OpeningCard } from "@/components/cellar/OpeningCard";
import { CellarGate } from "@/components/sync/CellarGate";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useCellarSync, useOpenings, useSyncOnFocus } from "@/hooks/use-cellar";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";

export default function OpeningsScreen(): ReactNode {
  const openings = useOpenings();
  const refreshControlProps = usePullToRefresh(useCellarSync().syncNow);
  useSyncOnFocus();

  return (
    <Screen header={<StackHeader title="Opened bottles" />} scroll={false}>
      <FlatList
        data={openings}
        renderItem={({ item: opening }) => <OpeningCard opening={opening} />}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        contentContainerClassName="grow gap-2 px-4 pb-6 pt-1"
        ListEmptyComponent={
          <CellarGate>
            <EmptyState
              icon="glass-wine"
              title="Nothing opened yet"
              message="Every bottle you open or share is kept here with its ratings."
            >
              <Button
                variant="tonal"
                label="Choose a bottle"
                onPress={() => router.dismissTo("/")}
              />
            </EmptyState>
          </CellarGate>
        }
      />
    </Screen>
  );
}
