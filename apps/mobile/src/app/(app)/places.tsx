import { countBottles } from "@corkwell/domain/cellar-stock";
import { groupItems } from "@corkwell/domain/collections";
import type { Place } from "@corkwell/schemas/places";
import { useMemo, useState, type ReactNode } from "react";
import { PlaceNameSheet } from "@/components/cellar/PlaceNameSheet";
import { PlaceRow } from "@/components/cellar/PlaceRow";
import { CellarGate } from "@/components/sync/CellarGate";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useBottles, useCellarSync, usePlaces, useSyncOnFocus } from "@/hooks/use-cellar";

export default function PlacesScreen(): ReactNode {
  const { syncNow } = useCellarSync();
  const places = usePlaces();
  const bottles = useBottles();
  const bottlesByPlaceId = useMemo(() => groupItems(bottles, ({ placeId }) => placeId), [bottles]);
  const [nameSheet, setNameSheet] = useState<{ place?: Place } | null>(null);
  useSyncOnFocus();

  return (
    <Screen
      header={<StackHeader title="Places" />}
      footer={
        <Button
          icon="plus"
          label="Add a place"
          onPress={() => setNameSheet({})}
          className="flex-1"
        />
      }
      onRefresh={syncNow}
      offlineMessage={null}
    >
      <SyncNotice />
      {places.length > 0 ? (
        <ListGroup footer="Places are shared with your household. Use them for where you keep wine and where you drink it.">
          {places.map((place) => (
            <PlaceRow
              key={place.id}
              place={place}
              bottleCount={countBottles(bottlesByPlaceId.get(place.id) ?? [])}
              onRename={() => setNameSheet({ place })}
            />
          ))}
        </ListGroup>
      ) : (
        <CellarGate>
          <EmptyState
            icon="map-marker-outline"
            title="Name a place once"
            message="Basement, Fridge, Home. Then pick it whenever you store a bottle, open one or host a tasting."
          />
        </CellarGate>
      )}
      {nameSheet && <PlaceNameSheet place={nameSheet.place} onClose={() => setNameSheet(null)} />}
    </Screen>
  );
}
