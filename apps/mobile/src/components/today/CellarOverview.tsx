import { summarizeCellar } from "@corkwell/domain/cellar-summary";
import { useMemo, type ReactNode } from "react";
import { PendingPours } from "@/components/cellar/PendingPours";
import { useBottles } from "@/hooks/use-cellar";
import { ColourMixCard } from "./ColourMixCard";
import { DrinkSoonSection } from "./DrinkSoonSection";
import { EmptyOverviewCard } from "./EmptyOverviewCard";
import { ReadyByYearCard } from "./ReadyByYearCard";
import { SpendingCard } from "./SpendingCard";
import { StatusTiles } from "./StatusTiles";

/** A section without data renders nothing. */
export function CellarOverview({ currentYear }: { currentYear: number }): ReactNode {
  const bottles = useBottles();
  const summary = useMemo(() => summarizeCellar(bottles, currentYear), [bottles, currentYear]);
  return (
    <>
      {summary.bottleCount > 0 ? (
        <StatusTiles statusCounts={summary.statusCounts} />
      ) : (
        <EmptyOverviewCard />
      )}
      <PendingPours />
      <ReadyByYearCard bottles={bottles} currentYear={currentYear} />
      <DrinkSoonSection bottles={summary.drinkSoonRows} currentYear={currentYear} />
      <ColourMixCard colourCounts={summary.colourCounts} />
      <SpendingCard bottles={bottles} />
    </>
  );
}
