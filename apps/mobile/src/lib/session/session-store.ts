import type { Session } from "@corkwell/schemas/accounts";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { SecureStorage } from "../device/secure-storage";

const SESSION_KEY = "session";

export type SessionEndReason = "signOut" | "expired";
export type SessionCleanup = (reason: SessionEndReason) => unknown;

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** Why the last session ended. Null during a session and before the first one. */
  endReason: SessionEndReason | null;
  restoreSession(): Promise<void>;
  saveSession(session: Session): Promise<void>;
  /** From this call on, the session ends as "signOut" even if the backend reports it expired. */
  beginSignOut(): void;
  /** Removes the session and runs every registered cleanup, also when one of them fails. */
  endSession(reason: SessionEndReason): Promise<void>;
  /** Returns a function that unregisters `cleanup`. */
  registerCleanup(cleanup: SessionCleanup): () => void;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(secureStorage: SecureStorage): SessionStore {
  const cleanups = new Set<SessionCleanup>();
  let isSigningOut = false;

  return createStore<SessionState>((setState) => ({
    isRestored: false,
    session: null,
    endReason: null,

    async restoreSession() {
      try {
        const sessionJson = await secureStorage.getItem(SESSION_KEY);
        setState({ isRestored: true, session: sessionJson ? JSON.parse(sessionJson) : null });
      } catch {
        // An entry that cannot be decrypted or parsed is equivalent to no session.
        setState({ isRestored: true, session: null });
      }
    },

    async saveSession(session) {
      setState({ session, endReason: null });
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    },

    beginSignOut() {
      isSigningOut = true;
    },

    async endSession(reportedReason) {
      const reason = isSigningOut ? "signOut" : reportedReason;
      isSigningOut = false;
      const pendingCleanups = [...cleanups].map(async (cleanup) => cleanup(reason));
      setState({ session: null, endReason: reason });
      await Promise.allSettled([secureStorage.removeItem(SESSION_KEY), ...pendingCleanups]);
    },

    registerCleanup(cleanup) {
      cleanups.add(cleanup);
      return () => void cleanups.delete(cleanup);
    },
  }));
}
