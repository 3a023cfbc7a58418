import type { CellarFilter } from "@corkwell/domain/cellar-filter";
import { normalizeText } from "@corkwell/domain/text";
import { useMemo, useState, type ReactNode } from "react";
import { FlatList, Pressable, View } from "react-native";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { SearchField } from "@/components/ui/SearchField";
import { Text } from "@/components/ui/Text";
import { useSyncState } from "@/hooks/use-cellar";
import {
  FACETS,
  listFacetOptions,
  type FacetName,
  type FacetOption,
} from "@/lib/cellar/filter-options";
import { mergeClassNames } from "@/lib/class-names";
import { formatCount } from "@/lib/format-count";
import { toggleListItem } from "@/lib/toggle-list-item";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

interface OptionRowProps {
  option: FacetOption;
  isSelected: boolean;
  onToggle(): void;
}

function OptionRow({ option, isSelected, onToggle }: OptionRowProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={onToggle}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2 active:opacity-60"
    >
      <Icon
        name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
        color={isSelected ? "primary" : "outline"}
      />
      <Text variant={isSelected ? "strong" : "body"} className="flex-1">
        {option.label}
      </Text>
      <Text variant="secondary">{formatCount(option.matchCount, "wine")}</Text>
    </Pressable>
  );
}

interface CellarFilterSheetProps {
  facetName: FacetName;
  filter: CellarFilter;
  resultCount: number;
  onChange(filter: CellarFilter): void;
  onClose(): void;
}

export function CellarFilterSheet({
  facetName,
  filter,
  resultCount,
  onChange,
  onClose,
}: CellarFilterSheetProps): ReactNode {
  const view = useSyncState((state) => state.view);
  const [query, setQuery] = useState("");
  const options = useMemo(
    () => listFacetOptions(view, filter, facetName, new Date().getFullYear()),
    [view, filter, facetName],
  );
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const normalizedQuery = normalizeText(query);
  const selectedValues: readonly (string | null)[] = filter[facetName];
  const selectValues = (values: (string | null)[]): void =>
    onChange({ ...filter, [facetName]: values });

  return (
    <BottomSheet
      visible
      scroll={false}
      title={FACETS[facetName].title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="tonal"
            label="Clear"
            disabled={selectedValues.length === 0}
            onPress={() => selectValues([])}
            className="px-6"
          />
          <Button
            label={`Show ${formatCount(resultCount, "wine")}`}
            onPress={onClose}
            className="flex-1"
          />
        </>
      }
    >
      <View className={mergeClassNames("shrink gap-2", isSearchable && "h-[480px]")}>
        {isSearchable && (
          <SearchField
            placeholder="Search"
            value={query}
            onChangeText={setQuery}
            className="mx-4"
          />
        )}
        <FlatList
          data={options.filter(({ label }) => normalizeText(label).includes(normalizedQuery))}
          keyExtractor={({ value }) => String(value)}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <Text className="p-6 text-center text-muted">Nothing matches “{query}”.</Text>
          }
          renderItem={({ item: option }) => (
            <OptionRow
              option={option}
              isSelected={selectedValues.includes(option.value)}
              onToggle={() => selectValues(toggleListItem(selectedValues, option.value))}
            />
          )}
        />
      </View>
    </BottomSheet>
  );
}
