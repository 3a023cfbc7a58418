import type { Bottle } from "@corkwell/schemas/bottles";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useServices } from "@/contexts/ServicesProvider";
import { usePlaceName } from "@/hooks/use-cellar";
import { useCellarCommand } from "@/hooks/use-cellar-command";
import { joinDetails } from "@/lib/cellar/wine-text";
import { ParticipantPicker } from "./ParticipantPicker";
import { PlaceChips } from "./PlaceChips";
import { PlaceNameSheet } from "./PlaceNameSheet";
import { WineSummaryRow } from "./WineSummaryRow";

function describeRemainingStock(quantity: number): string {
  if (quantity === 0) return "None left";
  return quantity === 1 ? "Your last bottle" : `${quantity - 1} left after this`;
}

function OpenBottleForm({ bottle, onDismiss }: { bottle: Bottle; onDismiss(): void }): ReactNode {
  const { haptics } = useServices();
  const runCommand = useCellarCommand();
  const storagePlaceName = usePlaceName(bottle.placeId);
  const [participantIds, setParticipantIds] = useState<string[]>([]);
  const [placeId, setPlaceId] = useState<string | null>(null);
  const [isAddingPlace, setIsAddingPlace] = useState(false);

  function openBottle(): Promise<void> {
    return runCommand(async (actions) => {
      const openingId = await actions.openBottle({ bottleId: bottle.id, participantIds, placeId });
      haptics.playSuccess();
      onDismiss();
      router.push(`/openings/${openingId}`);
    });
  }

  if (isAddingPlace)
    return <PlaceNameSheet onCreated={setPlaceId} onClose={() => setIsAddingPlace(false)} />;
  return (
    <BottomSheet
      visible
      title="Open a bottle"
      onClose={onDismiss}
      footer={
        <Button
          icon="glass-wine"
          label="Open and rate"
          disabled={bottle.quantity === 0}
          onPress={openBottle}
          className="flex-1"
        />
      }
    >
      <Card className="mb-1 p-3">
        <WineSummaryRow
          wine={bottle}
          bottleId={bottle.id}
          detail={joinDetails(
            storagePlaceName,
            bottle.bin,
            describeRemainingStock(bottle.quantity),
          )}
        />
      </Card>
      <ParticipantPicker selectedIds={participantIds} onChange={setParticipantIds} />
      <PlaceChips
        title="Where are you? (optional)"
        value={placeId}
        onChange={setPlaceId}
        onAddPlace={() => setIsAddingPlace(true)}
      />
    </BottomSheet>
  );
}

interface OpenBottleSheetProps {
  /** The sheet is visible while there is a bottle. */
  bottle: Bottle | null | undefined;
  onDismiss(): void;
}

export function OpenBottleSheet({ bottle, onDismiss }: OpenBottleSheetProps): ReactNode {
  return bottle && <OpenBottleForm key={bottle.id} bottle={bottle} onDismiss={onDismiss} />;
}
