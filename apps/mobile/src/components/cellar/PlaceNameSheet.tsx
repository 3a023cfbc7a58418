import { getPlaceNameKey } from "@corkwell/domain/places";
import { MAX_PLACE_COUNT, placeNameSchema, type Place } from "@corkwell/schemas/places";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { useAppForm } from "@/hooks/use-app-form";
import { usePlaces } from "@/hooks/use-cellar";
import { useCellarCommand } from "@/hooks/use-cellar-command";

function validatePlaceName(name: string, otherPlaces: readonly Place[]): string | undefined {
  if (!placeNameSchema.safeParse(name).success)
    return `Give it a name of up to ${placeNameSchema.maxLength} characters.`;
  if (otherPlaces.length >= MAX_PLACE_COUNT)
    return `You can have ${MAX_PLACE_COUNT} places. Delete one to add another.`;
  const duplicate = otherPlaces.find(
    (place) => getPlaceNameKey(place.name) === getPlaceNameKey(name),
  );
  return duplicate && `You already have a place called ${duplicate.name}.`;
}

interface PlaceNameSheetProps {
  /** The place to rename. Without it, the sheet creates a place. */
  place?: Place;
  onCreated?(placeId: string): void;
  onClose(): void;
}

export function PlaceNameSheet({ place, onCreated, onClose }: PlaceNameSheetProps): ReactNode {
  const otherPlaces = usePlaces().filter(({ id }) => id !== place?.id);
  const runCommand = useCellarCommand();
  const form = useAppForm({
    defaultValues: { name: place?.name ?? "" },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) =>
      runCommand(async (actions) => {
        const name = value.name.trim();
        if (place) {
          await actions.renamePlace(place, name);
        } else {
          const placeId = await actions.createPlace(name);
          onCreated?.(placeId);
        }
        onClose();
      }),
  });

  return (
    <BottomSheet
      visible
      title={place ? "Rename place" : "New place"}
      onClose={onClose}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Save place" className="flex-1" />
        </form.AppForm>
      }
    >
      <form.AppField
        name="name"
        validators={{ onDynamic: ({ value }) => validatePlaceName(value, otherPlaces) }}
      >
        {(field) => (
          <field.TextField
            label="Place name"
            placeholder="Basement, Fridge, Home"
            autoFocus
            enterKeyHint="done"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
    </BottomSheet>
  );
}
