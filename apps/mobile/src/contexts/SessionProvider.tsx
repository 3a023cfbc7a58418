import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { useStore } from "zustand";
import { useRequiredContext } from "@/hooks/use-required-context";
import {
  createSessionStore,
  type SessionState,
  type SessionStore,
} from "@/lib/session/session-store";
import { useServices } from "./ServicesProvider";

const SessionStoreContext = createContext<SessionStore | null>(null);

/** Renders `children` once the stored session has been read. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { secureStorage } = useServices();
  const [sessionStore] = useState(() => createSessionStore(secureStorage));
  const isRestored = useStore(sessionStore, (state) => state.isRestored);

  useEffect(() => {
    void sessionStore.getState().restoreSession();
  }, [sessionStore]);

  return isRestored && <SessionStoreContext value={sessionStore}>{children}</SessionStoreContext>;
}

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionStoreContext, "SessionProvider");
}

export function useSessionState<Selection>(
  selector: (state: SessionState) => Selection,
): Selection {
  return useStore(useSessionStore(), selector);
}
