import { useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useStore } from "zustand";
import { ACCOUNT_QUERY_KEY, useUser } from "@/hooks/use-account";
import { useCompanions } from "@/hooks/use-companions";
import { useRequiredContext } from "@/hooks/use-required-context";
import { useReportUnsentEdits, useSignOutCleanup } from "@/hooks/use-sign-out";
import { useSyncTriggers } from "@/hooks/use-sync-triggers";
import { createCellarActions, type CellarActions } from "@/lib/sync/cellar-actions";
import { countUnsentChanges } from "@/lib/sync/cellar-view";
import { createSyncEngine, type SyncEngine } from "@/lib/sync/sync-engine";
import { createSyncTransport } from "@/lib/sync/sync-transport";
import { useAccountStorage, useApi } from "./AccountProvider";
import { useServices } from "./ServicesProvider";

interface CellarScope {
  engine: SyncEngine;
  actions: CellarActions;
}

const CellarContext = createContext<CellarScope | null>(null);

export function CellarProvider({ children }: PropsWithChildren): ReactNode {
  const api = useApi();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const { photos } = useServices();
  const user = useUser();
  const companions = useCompanions().data;

  const [engine] = useState(() =>
    createSyncEngine({
      user,
      storage,
      transport: createSyncTransport(api, photos),
      getNow: () => new Date(),
      createId: randomUUID,
      deletePhoto: photos.deletePhoto,
    }),
  );

  const scope = useMemo<CellarScope>(() => {
    const people = [user, ...(companions ?? [])];
    const actions = createCellarActions({
      engine,
      userId: user.id,
      createId: randomUUID,
      getPerson: (id) => ({
        id,
        displayName: people.find((person) => person.id === id)?.displayName ?? "",
      }),
    });
    return { engine, actions };
  }, [engine, user, companions]);

  useSyncTriggers(engine, user.householdId);
  useSignOutCleanup(
    useCallback(
      async (reason) => {
        if (reason === "signOut") await engine.discardQueue();
      },
      [engine],
    ),
  );

  const unsentChangeCount = useStore(engine.store, ({ view }) => countUnsentChanges(view));
  useReportUnsentEdits(unsentChangeCount);

  // The account's `usage.bottleCount` is stale after a change has been sent.
  useEffect(() => {
    if (unsentChangeCount === 0) return;
    return () =>
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY, refetchType: "none" });
  }, [queryClient, unsentChangeCount]);

  return <CellarContext value={scope}>{children}</CellarContext>;
}

export function useCellarScope(): CellarScope {
  return useRequiredContext(CellarContext, "CellarProvider");
}
