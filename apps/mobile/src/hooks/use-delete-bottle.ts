import { formatWineTitle } from "@corkwell/domain/wine";
import type { Bottle } from "@corkwell/schemas/bottles";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { formatCount } from "@/lib/format-count";
import { useCellarCommand } from "./use-cellar-command";

/** Returns a function that deletes a bottle after the user confirms. */
export function useDeleteBottle(): (bottle: Bottle, onDeleted: () => void) => Promise<void> {
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const runCommand = useCellarCommand();

  return (bottle, onDeleted) =>
    runCommand(async (actions) => {
      const title = formatWineTitle(bottle);
      const removedStock = bottle.quantity > 0 ? formatCount(bottle.quantity, "bottle") : "it";
      const isConfirmed = await confirm({
        title: `Delete ${title}?`,
        message: `This removes ${removedStock} from your cellar for good. Past opens and ratings stay in Opened bottles.`,
        confirmLabel: "Delete",
        destructive: true,
      });
      if (!isConfirmed) return;
      await actions.deleteBottle(bottle);
      onDeleted();
      showSnackbar({ message: `Deleted ${title}` });
    });
}
