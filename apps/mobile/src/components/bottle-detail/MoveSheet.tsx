import { bottleFieldsSchema, type Bottle } from "@corkwell/schemas/bottles";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { PlaceChips } from "@/components/cellar/PlaceChips";
import { PlaceNameSheet } from "@/components/cellar/PlaceNameSheet";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { FieldRow } from "@/components/ui/FieldRow";
import { Stepper } from "@/components/ui/Stepper";
import { TextField } from "@/components/ui/TextField";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { usePlaceName } from "@/hooks/use-cellar";
import { useCellarCommand } from "@/hooks/use-cellar-command";
import { joinDetails } from "@/lib/cellar/wine-text";
import { formatCount } from "@/lib/format-count";

export function MoveSheet({ bottle, onClose }: { bottle: Bottle; onClose(): void }): ReactNode {
  const runCommand = useCellarCommand();
  const showSnackbar = useSnackbar();
  const [quantity, setQuantity] = useState(bottle.quantity);
  const [placeId, setPlaceId] = useState(bottle.placeId);
  const [typedBin, setTypedBin] = useState<string | null>(null);
  const [isAddingPlace, setIsAddingPlace] = useState(false);
  const placeName = usePlaceName(placeId);
  const binText = typedBin ?? (placeId === bottle.placeId ? bottle.bin : "");
  const bin = binText.trim();

  function moveBottles(): Promise<void> {
    return runCommand(async (actions) => {
      const targetId = await actions.moveStock(bottle, { quantity, placeId, bin });
      onClose();
      if (quantity === bottle.quantity && targetId !== bottle.id)
        router.replace(`/bottles/${targetId}`);
      const destination = joinDetails(placeName, bin);
      showSnackbar({
        message: `Moved ${formatCount(quantity, "bottle")}${destination && ` to ${destination}`}`,
      });
    });
  }

  if (isAddingPlace)
    return <PlaceNameSheet onCreated={setPlaceId} onClose={() => setIsAddingPlace(false)} />;
  return (
    <BottomSheet
      visible
      title="Move bottles"
      onClose={onClose}
      footer={
        <Button
          label={`Move ${formatCount(quantity, "bottle")}`}
          disabled={placeId === bottle.placeId && bin === bottle.bin}
          onPress={moveBottles}
          className="flex-1"
        />
      }
    >
      <PlaceChips
        title="Where to?"
        value={placeId}
        onChange={setPlaceId}
        onAddPlace={() => setIsAddingPlace(true)}
      />
      <FieldRow>
        <TextField
          label="Bin"
          placeholder="Optional"
          value={binText}
          onChangeText={setTypedBin}
          maxLength={bottleFieldsSchema.shape.bin.maxLength ?? undefined}
          autoCorrect={false}
        />
        <Stepper
          label="Bottles"
          value={quantity}
          onChange={setQuantity}
          min={1}
          max={bottle.quantity}
          hint={
            quantity < bottle.quantity
              ? `Leaves ${bottle.quantity - quantity} behind`
              : "All of them"
          }
        />
      </FieldRow>
    </BottomSheet>
  );
}
