import { randomUUID } from "expo-crypto";
import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from "react";
import { useStore } from "zustand";
import { useUser } from "@/hooks/use-account";
import { useCompanions } from "@/hooks/use-companions";
import { useRequiredContext } from "@/hooks/use-required-context";
import { useReportUnsentEdits } from "@/hooks/use-sign-out";
import { useSyncTriggers } from "@/hooks/use-sync-triggers";
import { createCellarActions, type CellarActions } from "@/lib/sync/cellar-actions";
import { countUnsentChanges } from "@/lib/sync/cellar-view";
import { createSyncEngine, type SyncEngine } from "@/lib/sync/sync-engine";
import { useAccountStorage, useApi } from "./AccountProvider";

interface CellarScope {
  engine: SyncEngine;
  actions: CellarActions;
}

const CellarContext = createContext<CellarScope | null>(null);

export function CellarProvider({ children }: PropsWithChildren): ReactNode {
  const api = useApi();
  const storage = useAccountStorage();
  const user = useUser();
  const companions = useCompanions().data;

  const [engine] = useState(() =>
    createSyncEngine({
      user,
      storage,
      transport: {
        request: api.request,
        uploadPhoto: async (uri) =>
          (
            await api.upload<{ labelImageKey: string }>({
              path: "/media",
              file: { uri, name: "label.jpg", mimeType: "image/jpeg" },
            })
          ).labelImageKey,
      },
      getNow: () => new Date(),
      createId: randomUUID,
      deletePhoto: async () => {},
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
  useReportUnsentEdits(useStore(engine.store, ({ view }) => countUnsentChanges(view)));

  return <CellarContext value={scope}>{children}</CellarContext>;
}

export function useCellarScope(): CellarScope {
  return useRequiredContext(CellarContext, "CellarProvider");
}
