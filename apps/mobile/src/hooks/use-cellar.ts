import type { Bottle } from "@corkwell/schemas/bottles";
import type { Opening } from "@corkwell/schemas/openings";
import type { Place } from "@corkwell/schemas/places";
import { useFocusEffect } from "expo-router";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";
import { useCellarScope } from "@/contexts/CellarProvider";
import { useServices } from "@/contexts/ServicesProvider";
import { isAwaitingRating } from "@/lib/cellar/openings";
import type { CellarActions } from "@/lib/sync/cellar-actions";
import type { SyncEngine, SyncState } from "@/lib/sync/sync-engine";
import { useUser } from "./use-account";

export function useCellarSync(): SyncEngine {
  return useCellarScope().engine;
}

export function useCellarActions(): CellarActions {
  return useCellarScope().actions;
}

/** `selectValue` must return a primitive or a reference that the state already holds. */
export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  return useStore(useCellarSync().store, selectValue);
}

/** Fetches other members' changes each time the calling screen gains focus. */
export function useSyncOnFocus(): void {
  const { syncNow } = useCellarSync();
  useFocusEffect(useCallback(() => void syncNow(), [syncNow]));
}

/** False while the phone has neither a cache nor queued bottles to show. */
export function useIsCellarLoaded(): boolean {
  return useSyncState(({ hasCache, view }) => hasCache || view.bottles.length > 0);
}

/** Includes finished wines, whose quantity is 0. */
export function useBottles(): readonly Bottle[] {
  return useSyncState(({ view }) => view.bottles);
}

export function useBottle(bottleId: string | null | undefined): Bottle | undefined {
  return useSyncState(({ view }) => view.bottlesById.get(bottleId ?? ""));
}

export function usePendingPhotoUri(bottleId: string | null | undefined): string | undefined {
  const { photos } = useServices();
  const keptUri = useSyncState(({ view }) => view.photoUrisByBottleId.get(bottleId ?? ""));
  return keptUri && photos.resolvePhotoUri(keptUri);
}

export function usePlaces(): readonly Place[] {
  return useSyncState(({ view }) => view.places);
}

export function usePlaceName(placeId: string | null | undefined): string | undefined {
  return useSyncState(({ view }) => view.placesById.get(placeId ?? "")?.name);
}

/** Newest first, without undone openings. */
export function useOpenings(): readonly Opening[] {
  return useSyncState(({ view }) => view.openings);
}

export function useOpening(openingId: string | null | undefined): Opening | undefined {
  return useSyncState(({ view }) => view.openingsById.get(openingId ?? ""));
}

export function useUnratedOpenings(): readonly Opening[] {
  const openings = useOpenings();
  const userId = useUser().id;
  return useMemo(
    () => openings.filter((opening) => isAwaitingRating(opening, userId)),
    [openings, userId],
  );
}
