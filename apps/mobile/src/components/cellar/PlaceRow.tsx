import type { Place } from "@corkwell/schemas/places";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useCellarCommand } from "@/hooks/use-cellar-command";
import { formatCount } from "@/lib/format-count";

interface PlaceRowProps {
  place: Place;
  bottleCount: number;
  onRename(): void;
}

export function PlaceRow({ place, bottleCount, onRename }: PlaceRowProps): ReactNode {
  const confirm = useConfirm();
  const runCommand = useCellarCommand();
  const stockText = bottleCount > 0 ? formatCount(bottleCount, "bottle") : null;

  function deletePlace(): Promise<void> {
    return runCommand(async (actions) => {
      const stockSentence = stockText
        ? `${stockText} will stay in your cellar without a place. `
        : "";
      const isConfirmed = await confirm({
        title: `Delete ${place.name}?`,
        message: `${stockSentence}Past opens and tastings keep its name.`,
        confirmLabel: "Delete",
        destructive: true,
      });
      if (isConfirmed) await actions.deletePlace(place);
    });
  }

  return (
    <ListRow
      icon="map-marker-outline"
      title={place.name}
      description={stockText ?? "No bottles"}
      onPress={stockText ? () => router.dismissTo(`/?placeId=${place.id}`) : undefined}
      trailing={
        <View className="-mr-3 flex-row">
          <IconButton
            icon="pencil-outline"
            color="muted"
            label={`Rename ${place.name}`}
            onPress={onRename}
          />
          <IconButton
            icon="trash-can-outline"
            color="muted"
            label={`Delete ${place.name}`}
            onPress={deletePlace}
          />
        </View>
      }
    />
  );
}
