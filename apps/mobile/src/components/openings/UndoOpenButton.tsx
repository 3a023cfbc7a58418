import type { Opening } from "@corkwell/schemas/openings";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useSyncState } from "@/hooks/use-cellar";
import { useCellarCommand } from "@/hooks/use-cellar-command";
import { canUndoOpening } from "@/lib/cellar/openings";

interface UndoOpenButtonProps {
  opening: Opening;
  onUndone?(): void;
  className?: string;
}

/** Renders nothing after the undo period, or for an opening of another household. */
export function UndoOpenButton({ opening, onUndone, className }: UndoOpenButtonProps): ReactNode {
  const isGuest = useSyncState(({ view }) => view.guestOpeningIds.has(opening.id));
  const runCommand = useCellarCommand();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  function undoOpening(): Promise<void> {
    return runCommand(async (actions) => {
      const isConfirmed =
        opening.ratings.length === 0 ||
        (await confirm({
          title: "Put the bottle back?",
          message: "Everyone’s ratings of this pour will be removed.",
          confirmLabel: "Put it back",
          destructive: true,
        }));
      if (!isConfirmed) return;
      await actions.undoOpening(opening.id);
      onUndone?.();
      showSnackbar({ message: "The bottle is back in your cellar" });
    });
  }

  if (isGuest || !canUndoOpening(opening)) return null;
  return (
    <Button
      variant="text"
      size="small"
      icon="undo"
      label="Undo open"
      onPress={undoOpening}
      className={className}
    />
  );
}
