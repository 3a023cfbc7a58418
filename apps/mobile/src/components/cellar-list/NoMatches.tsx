import { DEFAULT_CELLAR_FILTER } from "@corkwell/domain/cellar-filter";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { CellarList } from "@/hooks/use-cellar-list";

/** Shown when the cellar has wines and the search or the filters exclude all of them. */
export function NoMatches({ list }: { list: CellarList }): ReactNode {
  const { searchMatches, criteria } = list;
  const areAllFinished =
    searchMatches.length > 0 && searchMatches.every(({ quantity }) => quantity === 0);

  if (areAllFinished && criteria.filter.stock === "in_stock") {
    return (
      <EmptyState
        icon="glass-wine"
        title="None left"
        message="Finished wines keep their notes and ratings."
      >
        <Button
          variant="tonal"
          label="Show finished wines"
          onPress={() =>
            list.changeCriteria({ filter: { ...DEFAULT_CELLAR_FILTER, stock: "finished" } })
          }
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title="No matches"
      message={
        searchMatches.length === 0
          ? `Nothing in your cellar matches “${criteria.query.trim()}”.`
          : "None of your wines fits these filters."
      }
    >
      <Button variant="tonal" label="Show all wines" onPress={list.clearCriteria} />
    </EmptyState>
  );
}
