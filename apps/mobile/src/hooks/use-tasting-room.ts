import type { Tasting } from "@corkwell/schemas/tastings";
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";
import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useRoomClient } from "@/contexts/TastingsProvider";
import type { RoomClosure, RoomCommandInput } from "@/lib/tastings/room-client";
import { applyOwnCommands } from "@/lib/tastings/room-reducer";
import { useUser } from "./use-account";
import { useIsOnline } from "./use-is-online";

const LAST_ROOM_QUERY_KEY = ["last-tasting-room"];

export interface TastingRoom {
  /** The latest known state with the user's unsent scores and notes applied. */
  tasting: Tasting | null;
  closure: RoomClosure | null;
  isConnected: boolean;
  isReconnecting: boolean;
}

/** Persists the latest room state, so that the room reopens offline after a restart of the app. */
function useLastKnownRoom(confirmedTasting: Tasting | null): Tasting | undefined {
  const queryClient = useQueryClient();
  const { data: storedTasting } = useQuery<Tasting>({
    queryKey: LAST_ROOM_QUERY_KEY,
    queryFn: skipToken,
    meta: { persist: true },
  });
  useEffect(() => {
    if (confirmedTasting) queryClient.setQueryData(LAST_ROOM_QUERY_KEY, confirmedTasting);
  }, [queryClient, confirmedTasting]);
  return confirmedTasting ?? storedTasting;
}

/** Joins the room and keeps the screen on while the calling screen has focus. */
export function useTastingRoom(tastingId: string): TastingRoom {
  const { keepAwake } = useServices();
  const client = useRoomClient();
  const userId = useUser().id;
  const isOnline = useIsOnline();
  const { tasting, closure, connectionStatus, pendingCommands } = useStore(client.store);
  const knownTasting = useLastKnownRoom(tasting);

  useFocusEffect(
    useCallback(() => {
      client.openRoom(tastingId);
      void keepAwake.acquireWakeLock(tastingId);
      return () => {
        client.closeRoom(tastingId);
        void keepAwake.releaseWakeLock(tastingId);
      };
    }, [client, keepAwake, tastingId]),
  );

  return {
    tasting:
      knownTasting?.id === tastingId
        ? applyOwnCommands(knownTasting, pendingCommands, userId)
        : null,
    closure,
    isConnected: isOnline && connectionStatus === "connected",
    isReconnecting: !isOnline || connectionStatus === "reconnecting",
  };
}

export function useSubmitCommand(): (command: RoomCommandInput) => void {
  const client = useRoomClient();
  const showSnackbar = useSnackbar();
  return (command) => {
    client.submitCommand(command).catch(() => {
      showSnackbar({
        message: "Your phone is out of space. Keep Corkwell open until this is sent.",
      });
    });
  };
}
