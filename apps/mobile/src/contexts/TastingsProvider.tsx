import { BEARER_SUBPROTOCOL, type RoomCommand } from "@corkwell/schemas/tasting-events";
import { focusManager, onlineManager, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { useStore } from "zustand";
import { useUser } from "@/hooks/use-account";
import { useRequiredContext } from "@/hooks/use-required-context";
import { useReportUnsentEdits } from "@/hooks/use-sign-out";
import { getRecapQueryKey } from "@/hooks/use-tastings";
import { getAccount } from "@/lib/api/account";
import { RoomClient } from "@/lib/tastings/room-client";
import { TASTING_ERROR_MESSAGES } from "@/lib/tastings/tasting-text";
import { useAccountStorage, useApi } from "./AccountProvider";
import { useServices } from "./ServicesProvider";
import { useSnackbar } from "./SnackbarProvider";

const QUEUE_STORAGE_KEY = "tasting-commands";

const RoomClientContext = createContext<RoomClient | null>(null);

function describeRefusal(command: RoomCommand, code: string): string {
  if (command.type === "score" && code === "tasting_ended") {
    return "The tasting ended before your last score arrived, so it wasn’t counted.";
  }
  return TASTING_ERROR_MESSAGES[code] ?? "That didn’t go through. Please try again.";
}

/** Owns the room client, so that queued scores and notes are sent whichever screen is open. */
export function TastingsProvider({ children }: PropsWithChildren): ReactNode {
  const { sockets } = useServices();
  const api = useApi();
  const storage = useAccountStorage();
  const userId = useUser().id;
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();

  const [client] = useState(
    () =>
      new RoomClient({
        userId,
        createEventId: randomUUID,
        storage: {
          read: () => storage.getItem(QUEUE_STORAGE_KEY),
          write: (value) => storage.setItem(QUEUE_STORAGE_KEY, value),
        },
        async createSocket() {
          // A failed handshake exposes no status, so an HTTP request refreshes an expired token.
          await getAccount(api);
          const url = `${api.baseUrl.replace(/^http/, "ws")}/ws`;
          return sockets.openSocket(url, [BEARER_SUBPROTOCOL, api.getAccessToken()]);
        },
        async onCommandStored({ tastingId }) {
          // A queued note can arrive while the recap is loading, which makes that response stale.
          const filters = { queryKey: getRecapQueryKey(tastingId) };
          await queryClient.cancelQueries(filters);
          await queryClient.invalidateQueries(filters);
        },
        onCommandRefused: (command, code) =>
          showSnackbar({ message: describeRefusal(command, code) }),
      }),
  );

  useEffect(() => {
    void client.start();
    return () => client.stop();
  }, [client]);
  useEffect(
    () => focusManager.subscribe((isForeground) => isForeground && client.checkConnection()),
    [client],
  );
  useEffect(() => onlineManager.subscribe(() => client.checkConnection()), [client]);
  useReportUnsentEdits(useStore(client.store, (state) => state.pendingCommands.length));

  return <RoomClientContext value={client}>{children}</RoomClientContext>;
}

export function useRoomClient(): RoomClient {
  return useRequiredContext(RoomClientContext, "TastingsProvider");
}
