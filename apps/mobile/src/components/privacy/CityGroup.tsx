import { useState, type ReactNode } from "react";
import { CitySheet } from "@/components/discover/CitySheet";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useSetUserCity, useUserCity } from "@/hooks/use-search-origin";

export function CityGroup(): ReactNode {
  const city = useUserCity().data?.city;
  const { mutate: saveCity } = useSetUserCity();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListGroup
        title="Location"
        footer="We store only the city you choose, never your phone’s location. While you’re discoverable, people there may see you as a suggestion."
      >
        <ListRow
          icon="city-variant-outline"
          title="Your city"
          value={city === null ? "None" : city?.name}
          onPress={() => setIsSheetVisible(true)}
        />
        {city && (
          <ListRow
            destructive
            icon="map-marker-off-outline"
            title="Forget my city"
            onPress={() => saveCity(null)}
          />
        )}
      </ListGroup>
      {isSheetVisible && <CitySheet onSelect={saveCity} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
