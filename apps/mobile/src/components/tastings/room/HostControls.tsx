import type { Tasting, TastingWine } from "@corkwell/schemas/tastings";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useSubmitCommand } from "@/hooks/use-tasting-room";
import { formatCount } from "@/lib/format-count";

interface HostControlsProps {
  tasting: Tasting;
  /** The wine on screen, which is an earlier one while the host looks back. */
  wine: TastingWine;
  disabled: boolean;
}

export function HostControls({ tasting, wine, disabled }: HostControlsProps): ReactNode {
  const confirm = useConfirm();
  const submitCommand = useSubmitCommand();
  const target = { tastingId: tasting.id, tastingWineId: wine.id };
  const remainingWineCount = tasting.wineCount - wine.order - 1;
  const pourNextWine = (): void => submitCommand({ ...target, type: "next" });

  async function confirmEnd(): Promise<void> {
    const warning =
      remainingWineCount > 0
        ? `You still have ${formatCount(remainingWineCount, "wine")} to pour. `
        : "";
    const isConfirmed = await confirm({
      title: "End the tasting?",
      message: `${warning}Scores become final and everyone gets their recap.`,
      confirmLabel: "End tasting",
      cancelLabel: "Keep going",
    });
    if (isConfirmed) submitCommand({ tastingId: tasting.id, type: "end" });
  }

  const endButton = <Button variant="tonal" label="End" disabled={disabled} onPress={confirmEnd} />;
  const revealButton = (
    <Button
      icon="eye-outline"
      label={wine.concealed ? "Reveal wine" : "Reveal scores"}
      disabled={disabled}
      onPress={() => submitCommand({ ...target, type: "reveal" })}
      className="flex-1 px-2"
    />
  );

  if (wine.id !== tasting.currentWineId) return revealButton;
  if (!wine.revealed) {
    return (
      <>
        {endButton}
        {revealButton}
        {remainingWineCount > 0 && (
          <Button variant="tonal" label="Next" disabled={disabled} onPress={pourNextWine} />
        )}
      </>
    );
  }
  if (remainingWineCount === 0) {
    return (
      <Button
        icon="trophy-outline"
        label="End and see the recap"
        disabled={disabled}
        onPress={confirmEnd}
        className="flex-1"
      />
    );
  }
  return (
    <>
      {endButton}
      <Button
        icon="arrow-right"
        label="Next wine"
        disabled={disabled}
        onPress={pourNextWine}
        className="flex-1"
      />
    </>
  );
}
