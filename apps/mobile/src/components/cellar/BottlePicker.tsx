import type { CellarSort } from "@corkwell/domain/cellar-sort";
import type { Bottle } from "@corkwell/schemas/bottles";
import { useMemo, useState, type ReactNode } from "react";
import { FlatList, View } from "react-native";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { SearchField } from "@/components/ui/SearchField";
import { Text } from "@/components/ui/Text";
import { useBottleSearch } from "@/hooks/use-bottle-search";
import { useBottles } from "@/hooks/use-cellar";
import { BottleRow } from "./BottleRow";

const NAME_SORT: CellarSort = { key: "name", direction: "ascending" };

function BottleOptions({ onSelect }: { onSelect(bottle: Bottle): void }): ReactNode {
  const bottles = useBottles();
  const [query, setQuery] = useState("");
  const bottlesInStock = useMemo(() => bottles.filter(({ quantity }) => quantity > 0), [bottles]);
  const { matches, prepareIndex } = useBottleSearch(bottlesInStock, query, NAME_SORT);

  return (
    <View className="h-[520px] shrink gap-3">
      <SearchField
        placeholder="Search your cellar"
        value={query}
        onChangeText={setQuery}
        onFocus={prepareIndex}
        className="mx-4"
      />
      <FlatList
        data={matches}
        keyboardShouldPersistTaps="handled"
        className="border-t border-divider"
        renderItem={({ item: bottle }) => (
          <BottleRow bottle={bottle} onPress={() => onSelect(bottle)} />
        )}
        ListEmptyComponent={
          <Text className="p-6 text-center text-muted">
            {bottlesInStock.length > 0
              ? `Nothing matches “${query}”.`
              : "There are no bottles in your cellar yet."}
          </Text>
        }
      />
    </View>
  );
}

interface BottlePickerProps {
  visible: boolean;
  title?: string;
  onSelect(bottle: Bottle): void;
  /** Also called after a selection. */
  onDismiss(): void;
}

export function BottlePicker({
  visible,
  title = "Choose a bottle",
  onSelect,
  onDismiss,
}: BottlePickerProps): ReactNode {
  function selectBottle(bottle: Bottle): void {
    onDismiss();
    onSelect(bottle);
  }

  return (
    <BottomSheet visible={visible} title={title} onClose={onDismiss} scroll={false}>
      <BottleOptions onSelect={selectBottle} />
    </BottomSheet>
  );
}
