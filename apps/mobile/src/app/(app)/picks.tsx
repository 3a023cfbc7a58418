import type { DailyPick } from "@corkwell/schemas/daily-picks";
import { useState, type ReactNode } from "react";
import { PickSheet } from "@/components/today/PickSheet";
import { PickSummary } from "@/components/today/PickSummary";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { usePastPicks } from "@/hooks/use-daily-pick";
import { openTab } from "@/lib/today/navigation";

export default function PastPicksScreen(): ReactNode {
  const query = usePastPicks();
  const [selectedPick, setSelectedPick] = useState<DailyPick | null>(null);

  return (
    <Screen header={<StackHeader title="Past picks" />} scroll={false}>
      <QueryList
        query={query}
        keyExtractor={({ date }) => date}
        renderItem={(pick) => (
          <Card onPress={() => setSelectedPick(pick)} className="p-3">
            <PickSummary pick={pick} />
          </Card>
        )}
        emptyState={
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
        }
      />
      {selectedPick && (
        <PickSheet pick={selectedPick} showsReason onClose={() => setSelectedPick(null)} />
      )}
    </Screen>
  );
}
