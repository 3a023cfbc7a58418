import { useEffect, useId } from "react";
import { useAccountScope } from "@/contexts/AccountProvider";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useServices } from "@/contexts/ServicesProvider";
import { useSessionState } from "@/contexts/SessionProvider";
import { revokeSession } from "@/lib/api/account";
import type { SessionCleanup } from "@/lib/session/session-store";

/** Adds `editCount` to the number of unsent edits that the sign-out dialog warns about. */
export function useReportUnsentEdits(editCount: number): void {
  const { unsentEditCounts } = useAccountScope();
  const reporterId = useId();
  useEffect(() => {
    unsentEditCounts.set(reporterId, editCount);
    return () => void unsentEditCounts.delete(reporterId);
  }, [unsentEditCounts, reporterId, editCount]);
}

/** Runs `cleanup` when the session ends. Account storage needs none. */
export function useSignOutCleanup(cleanup: SessionCleanup): void {
  const registerCleanup = useSessionState((state) => state.registerCleanup);
  useEffect(() => registerCleanup(cleanup), [registerCleanup, cleanup]);
}

function describeSignOut(unsentEditCount: number): string {
  if (unsentEditCount === 0) return "Your cellar will be here when you sign in again.";
  const subject = unsentEditCount === 1 ? "1 change is" : `${unsentEditCount} changes are`;
  return `${subject} saved only on this phone and will be lost. Go online first to keep everything.`;
}

interface SignOutActions {
  /** Ends the session and clears the account's data without asking. */
  signOut(): Promise<void>;
  confirmSignOut(): Promise<void>;
}

export function useSignOut(): SignOutActions {
  const { api, storage, unsentEditCounts } = useAccountScope();
  const { images } = useServices();
  const beginSignOut = useSessionState((state) => state.beginSignOut);
  const endSession = useSessionState((state) => state.endSession);
  const confirm = useConfirm();

  async function signOut(): Promise<void> {
    beginSignOut();
    // Signing out works offline: a session that was not revoked expires on the backend.
    await Promise.allSettled([revokeSession(api), storage.destroyEntries(), images.clearCache()]);
    await endSession("signOut");
  }

  async function confirmSignOut(): Promise<void> {
    const unsentEditCount = [...unsentEditCounts.values()].reduce((sum, count) => sum + count, 0);
    const isConfirmed = await confirm({
      title: "Sign out?",
      message: describeSignOut(unsentEditCount),
      confirmLabel: unsentEditCount > 0 ? "Sign out anyway" : "Sign out",
      destructive: unsentEditCount > 0,
    });
    if (isConfirmed) await signOut();
  }

  return { signOut, confirmSignOut };
}
