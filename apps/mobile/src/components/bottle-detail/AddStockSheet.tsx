import { MAX_QUANTITY, type Bottle } from "@corkwell/schemas/bottles";
import { useState, type ReactNode } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Stepper } from "@/components/ui/Stepper";
import { useBottleCapacity } from "@/hooks/use-bottle-capacity";
import { useCellarCommand } from "@/hooks/use-cellar-command";
import { formatCount } from "@/lib/format-count";

export function AddStockSheet({ bottle, onClose }: { bottle: Bottle; onClose(): void }): ReactNode {
  const runCommand = useCellarCommand();
  const requireCapacity = useBottleCapacity();
  const [quantity, setQuantity] = useState(1);

  function addBottles(): Promise<void> {
    return runCommand(async (actions) => {
      if (!requireCapacity(quantity)) return;
      await actions.addStock(bottle, quantity);
      onClose();
    });
  }

  return (
    <BottomSheet
      visible
      title="Add more"
      onClose={onClose}
      footer={
        <Button
          label={`Add ${formatCount(quantity, "bottle")}`}
          onPress={addBottles}
          className="flex-1"
        />
      }
    >
      <Stepper
        label="Bottles"
        value={quantity}
        onChange={setQuantity}
        min={1}
        max={MAX_QUANTITY - bottle.quantity}
        hint={`That makes ${bottle.quantity + quantity} in your cellar.`}
      />
    </BottomSheet>
  );
}
