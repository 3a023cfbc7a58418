import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { SelectField } from "@/components/ui/SelectField";
import { usePlaceName, usePlaces } from "@/hooks/use-cellar";
import { PlaceNameSheet } from "./PlaceNameSheet";

const NO_PLACE_OPTION = { value: null, label: "No place" };

interface PlacePickerProps {
  value: string | null;
  onChange(placeId: string | null): void;
  label?: string;
}

/** A field for a screen. Inside a sheet, use `PlaceChips`. */
export function PlacePicker({ value, onChange, label = "Place" }: PlacePickerProps): ReactNode {
  const places = usePlaces();
  const placeName = usePlaceName(value);
  const [openSheet, setOpenSheet] = useState<"options" | "newPlace" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SelectField label={label} value={placeName} onPress={() => setOpenSheet("options")} />
      <PickerSheet<string | null>
        visible={openSheet === "options"}
        title={label}
        options={[NO_PLACE_OPTION, ...places.map(({ id, name }) => ({ value: id, label: name }))]}
        value={value}
        onSelect={onChange}
        onClose={closeSheet}
        footer={
          <Button
            variant="tonal"
            icon="plus"
            label="New place"
            onPress={() => setOpenSheet("newPlace")}
            className="flex-1"
          />
        }
      />
      {openSheet === "newPlace" && <PlaceNameSheet onCreated={onChange} onClose={closeSheet} />}
    </>
  );
}
