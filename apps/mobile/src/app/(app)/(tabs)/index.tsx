import { countBottles } from "@corkwell/domain/cellar-stock";
import { getWindowStatus } from "@corkwell/domain/window-status";
import type { Bottle } from "@corkwell/schemas/bottles";
import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { BottleList } from "@/components/cellar-list/BottleList";
import { CellarToolbar } from "@/components/cellar-list/CellarToolbar";
import { EmptyCellar } from "@/components/cellar-list/EmptyCellar";
import { CellarGate } from "@/components/sync/CellarGate";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useBottles, useCellarSync, useOpenings, useSyncOnFocus } from "@/hooks/use-cellar";
import { useCellarList } from "@/hooks/use-cellar-list";
import { openBottleForm } from "@/lib/bottle-form/open-bottle-form";
import { formatCount } from "@/lib/format-count";

function summarizeCellar(bottles: readonly Bottle[]): string {
  const currentYear = new Date().getFullYear();
  const readyCount = countBottles(
    bottles.filter((bottle) => getWindowStatus(bottle, currentYear) === "ready"),
  );
  return `${formatCount(countBottles(bottles), "bottle")} · ${readyCount.toLocaleString("en")} ready`;
}

export default function CellarScreen(): ReactNode {
  const { syncNow } = useCellarSync();
  const bottles = useBottles();
  const hasBottles = bottles.length > 0;
  const hasOpenings = useOpenings().length > 0;
  const list = useCellarList();
  const summary = useMemo(() => summarizeCellar(bottles), [bottles]);
  useSyncOnFocus();

  const header = (
    <>
      <TabHeader
        title="Cellar"
        subtitle={hasBottles ? summary : undefined}
        actions={
          <>
            {hasOpenings && (
              <IconButton
                icon="history"
                label="Opened bottles"
                onPress={() => router.push("/openings")}
                className="-mr-1"
              />
            )}
            {hasBottles && (
              <IconButton icon="plus" label="Add manually" onPress={() => openBottleForm()} />
            )}
          </>
        }
      />
      <SyncNotice className="mx-4 mb-2" />
    </>
  );

  if (!hasBottles) {
    return (
      <Screen header={header} offlineMessage={null} onRefresh={syncNow}>
        <CellarGate>
          <EmptyCellar />
        </CellarGate>
      </Screen>
    );
  }
  return (
    <Screen header={header} offlineMessage={null} scroll={false}>
      <CellarToolbar list={list} />
      <BottleList list={list} />
      <FloatingButton icon="line-scan" label="Scan a label" onPress={() => router.push("/scan")} />
    </Screen>
  );
}
