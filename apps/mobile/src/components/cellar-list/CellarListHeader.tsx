import { DEFAULT_CELLAR_FILTER } from "@corkwell/domain/cellar-filter";
import type { Bottle } from "@corkwell/schemas/bottles";
import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { BottleRow } from "@/components/cellar/BottleRow";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useSyncState } from "@/hooks/use-cellar";
import type { CellarList } from "@/hooks/use-cellar-list";
import { describeFilter } from "@/lib/cellar/filter-options";
import { joinDetails } from "@/lib/cellar/wine-text";
import { mergeClassNames } from "@/lib/class-names";
import { formatCount } from "@/lib/format-count";

interface SummaryBarProps {
  text: string;
  actionLabel: string;
  onAction(): void;
  className?: string;
}

function SummaryBar({ text, actionLabel, onAction, className }: SummaryBarProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        "flex-row items-center border-b border-divider pl-4 pr-1",
        className,
      )}
    >
      <Text variant="secondary" numberOfLines={2} className="flex-1">
        {text}
      </Text>
      <Button variant="text" size="small" label={actionLabel} onPress={onAction} />
    </View>
  );
}

interface CellarListHeaderProps {
  list: CellarList;
  /** A bottle that was just saved and that the search or the filters exclude. */
  hiddenSavedBottle: Bottle | undefined;
}

export function CellarListHeader({ list, hiddenSavedBottle }: CellarListHeaderProps): ReactNode {
  const view = useSyncState((state) => state.view);
  const { filter, query } = list.criteria;
  const filterText = useMemo(
    () => describeFilter(view, filter, new Date().getFullYear()),
    [view, filter],
  );
  const reviewCount = useMemo(
    () => view.bottles.filter(({ colour, quantity }) => colour === null && quantity > 0).length,
    [view],
  );

  return (
    <>
      {hiddenSavedBottle && (
        <>
          <SummaryBar
            text={
              hiddenSavedBottle.quantity === 0
                ? "Just saved, under Finished"
                : "Just saved, outside this selection"
            }
            actionLabel="Show all"
            onAction={list.clearCriteria}
            className="border-b-0 bg-gold-container"
          />
          <BottleRow
            bottle={hiddenSavedBottle}
            onPress={() => router.push(`/bottles/${hiddenSavedBottle.id}`)}
            className="bg-gold-container pt-0"
          />
        </>
      )}
      {filterText !== "" && (
        <SummaryBar
          text={joinDetails(formatCount(list.visibleBottles.length, "wine"), filterText)}
          actionLabel="Clear filters"
          onAction={() => list.changeCriteria({ filter: DEFAULT_CELLAR_FILTER })}
        />
      )}
      {filterText === "" && query === "" && reviewCount > 0 && (
        <SummaryBar
          text={`We couldn’t tell the colour of ${formatCount(reviewCount, "imported wine")}.`}
          actionLabel="Review"
          onAction={() => list.changeCriteria({ filter: { ...filter, colours: [null] } })}
          className="bg-gold-container"
        />
      )}
    </>
  );
}
