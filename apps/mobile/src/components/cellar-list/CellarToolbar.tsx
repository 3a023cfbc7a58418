import type { CellarFilter } from "@corkwell/domain/cellar-filter";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { SearchField } from "@/components/ui/SearchField";
import type { CellarList } from "@/hooks/use-cellar-list";
import { FACET_NAMES, FACETS, type FacetName } from "@/lib/cellar/filter-options";
import { joinDetails } from "@/lib/cellar/wine-text";
import { toggleListItem } from "@/lib/toggle-list-item";
import { CellarFilterSheet } from "./CellarFilterSheet";
import { CellarSortSheet } from "./CellarSortSheet";

export function CellarToolbar({ list }: { list: CellarList }): ReactNode {
  const { query, filter, sort } = list.criteria;
  const [openFacetName, setOpenFacetName] = useState<FacetName | null>(null);
  const [isSortOpen, setIsSortOpen] = useState(false);
  const selectsReady = filter.windowStatuses.includes("ready");
  const selectsFinished = filter.stock === "finished";
  const changeFilter = (changes: Partial<CellarFilter>): void =>
    list.changeCriteria({ filter: { ...filter, ...changes } });

  return (
    <View className="gap-1 px-4 pb-1.5">
      <View className="-mr-1 flex-row items-center gap-1">
        <SearchField
          placeholder="Search your cellar"
          value={query}
          onChangeText={(text) => list.changeCriteria({ query: text })}
          onFocus={list.prepareIndex}
          className="flex-1"
          trailing={
            <IconButton
              icon="camera-outline"
              color="primary"
              label="Search with the camera"
              onPress={() => router.push("/camera-search")}
            />
          }
        />
        <IconButton icon="sort" label="Sort" onPress={() => setIsSortOpen(true)} />
      </View>
      <ChipRow scroll>
        <Chip
          role="checkbox"
          label="Ready"
          icon={selectsReady ? "check" : undefined}
          selected={selectsReady}
          onPress={() =>
            changeFilter({ windowStatuses: toggleListItem(filter.windowStatuses, "ready") })
          }
        />
        {FACET_NAMES.map((facetName) => {
          const selectedCount = filter[facetName].length;
          return (
            <Chip
              key={facetName}
              label={joinDetails(
                FACETS[facetName].title,
                selectedCount > 0 && String(selectedCount),
              )}
              trailingIcon="menu-down"
              selected={selectedCount > 0}
              onPress={() => setOpenFacetName(facetName)}
            />
          );
        })}
        <Chip
          role="checkbox"
          label="Finished"
          icon={selectsFinished ? "check" : undefined}
          selected={selectsFinished}
          onPress={() => changeFilter({ stock: selectsFinished ? "in_stock" : "finished" })}
        />
      </ChipRow>
      {openFacetName && (
        <CellarFilterSheet
          facetName={openFacetName}
          filter={filter}
          resultCount={list.visibleBottles.length}
          onChange={changeFilter}
          onClose={() => setOpenFacetName(null)}
        />
      )}
      <CellarSortSheet
        visible={isSortOpen}
        sort={sort}
        onChange={(newSort) => list.changeCriteria({ sort: newSort })}
        onClose={() => setIsSortOpen(false)}
      />
    </View>
  );
}
