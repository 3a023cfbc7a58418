import { useRef } from "react";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import type { CellarActions } from "@/lib/sync/cellar-actions";
import { useCellarActions } from "./use-cellar";

type RunCommand = (command: (actions: CellarActions) => Promise<unknown>) => Promise<void>;

/** Runs a user's change: ignores a second tap while it is stored, and reports a storage failure. */
export function useCellarCommand(): RunCommand {
  const actions = useCellarActions();
  const showSnackbar = useSnackbar();
  const isRunning = useRef(false);

  return async (command) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await command(actions);
    } catch {
      showSnackbar({
        message: "We couldn’t save that. Check your phone has free space, then try again.",
      });
    } finally {
      isRunning.current = false;
    }
  };
}
