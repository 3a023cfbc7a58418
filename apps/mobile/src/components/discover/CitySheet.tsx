import { formatCityRegion, searchCities } from "@corkwell/domain/cities";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { FlatList, View } from "react-native";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListRow } from "@/components/ui/ListRow";
import { SearchField } from "@/components/ui/SearchField";
import { Text } from "@/components/ui/Text";
import { useUser } from "@/hooks/use-account";

const MAX_RESULT_COUNT = 40;

interface CitySheetProps extends PropsWithChildren {
  onSelect(cityId: number): void;
  onClose(): void;
}

/** `children` are drawn above the cities until the user searches. */
export function CitySheet({ onSelect, onClose, children }: CitySheetProps): ReactNode {
  const { country, discoverable } = useUser();
  const [searchText, setSearchText] = useState("");

  function selectCity(cityId: number): void {
    onClose();
    onSelect(cityId);
  }

  return (
    <BottomSheet visible scroll={false} title="Choose a city" onClose={onClose}>
      <View className="h-[560px] shrink gap-2">
        <SearchField
          placeholder="Search cities"
          value={searchText}
          onChangeText={setSearchText}
          className="mx-4"
        />
        {discoverable && (
          <Text variant="caption" className="px-4">
            The city you choose shows on your profile.
          </Text>
        )}
        <FlatList
          data={searchCities(searchText, country).slice(0, MAX_RESULT_COUNT)}
          keyExtractor={({ id }) => String(id)}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={searchText ? null : <View>{children}</View>}
          ListEmptyComponent={
            <Text className="p-6 text-center text-muted">
              No city matches “{searchText}”. Try the nearest larger one.
            </Text>
          }
          ListFooterComponent={
            <Text variant="caption" className="p-4 text-center">
              City data from GeoNames, CC BY 4.0
            </Text>
          }
          renderItem={({ item: city }) => (
            <ListRow
              icon="city-variant-outline"
              title={city.name}
              description={formatCityRegion(city)}
              onPress={() => selectCity(city.id)}
            />
          )}
        />
      </View>
    </BottomSheet>
  );
}
