import type { Bottle } from "@corkwell/schemas/bottles";
import type { ReactNode } from "react";
import { WineSummaryRow } from "@/components/cellar/WineSummaryRow";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useSyncState } from "@/hooks/use-cellar";
import { joinDetails } from "@/lib/cellar/wine-text";
import { formatCount } from "@/lib/format-count";

interface ExistingWineSheetProps {
  existingBottles: readonly Bottle[];
  addedCount: number;
  /** Receives the row to add to, or null to save a separate row. */
  onSelect(bottle: Bottle | null): void;
  onClose(): void;
}

export function ExistingWineSheet({
  existingBottles,
  addedCount,
  onSelect,
  onClose,
}: ExistingWineSheetProps): ReactNode {
  const placesById = useSyncState(({ view }) => view.placesById);
  return (
    <BottomSheet
      visible
      title="Already in your cellar"
      onClose={onClose}
      footer={
        <Button
          variant="tonal"
          label="Save separately"
          onPress={() => onSelect(null)}
          className="flex-1"
        />
      }
    >
      <Text variant="secondary">
        Add to what you have, or save separately to keep a different place or price.
      </Text>
      {existingBottles.map((bottle) => (
        <Card key={bottle.id} className="gap-3 p-3">
          <WineSummaryRow
            wine={bottle}
            bottleId={bottle.id}
            detail={joinDetails(
              formatCount(bottle.quantity, "bottle"),
              placesById.get(bottle.placeId ?? "")?.name,
              bottle.bin,
            )}
          />
          <Button
            size="small"
            icon="plus"
            label={`Add ${addedCount} to existing`}
            onPress={() => onSelect(bottle)}
          />
        </Card>
      ))}
    </BottomSheet>
  );
}
