import type { Bottle } from "@corkwell/schemas/bottles";
import type { Opening } from "@corkwell/schemas/openings";
import type { Place } from "@corkwell/schemas/places";
import { applyOperation, type CellarUser, type DraftTables } from "./apply-operation";
import { indexById, type CellarCache } from "./cellar-cache";
import type { QueueEntry } from "./operations";
import { groupRefusals, type Refusal } from "./refusals";

export type RowSyncStatus = "pending" | "refused";

/** What the screens show: the cache with the queue applied on top. */
export interface CellarView {
  bottles: readonly Bottle[];
  bottlesById: ReadonlyMap<string, Bottle>;
  /** Newest first, without undone openings. */
  openings: readonly Opening[];
  openingsById: ReadonlyMap<string, Opening>;
  /** Openings in other households, which this user can rate but not undo. */
  guestOpeningIds: ReadonlySet<string>;
  /** In alphabetical order. */
  places: readonly Place[];
  placesById: ReadonlyMap<string, Place>;
  photoUrisByBottleId: ReadonlyMap<string, string>;
  syncStatusesByBottleId: ReadonlyMap<string, RowSyncStatus>;
  pendingEntries: readonly QueueEntry[];
  refusals: readonly Refusal[];
}

function getSyncStatuses(queue: readonly QueueEntry[]): Map<string, RowSyncStatus> {
  const statuses = new Map<string, RowSyncStatus>();
  for (const { operation, status } of queue) {
    if (status === "sent" || !("bottleId" in operation)) continue;
    if (statuses.get(operation.bottleId) !== "refused") statuses.set(operation.bottleId, status);
  }
  return statuses;
}

export function buildCellarView(
  cache: CellarCache,
  queue: readonly QueueEntry[],
  user: CellarUser,
): CellarView {
  const tables: DraftTables = {
    bottles: new Map(cache.bottles),
    openings: new Map([...cache.guestOpenings, ...cache.openings]),
    places: indexById(cache.places),
    photoUris: new Map(),
  };
  for (const entry of queue) {
    if (entry.status !== "refused") applyOperation(tables, entry, user);
  }

  return {
    bottles: [...tables.bottles.values()],
    bottlesById: tables.bottles,
    openings: [...tables.openings.values()]
      .filter((opening) => !opening.undone)
      .sort((left, right) => (left.openedAt < right.openedAt ? 1 : -1)),
    openingsById: tables.openings,
    guestOpeningIds: new Set(cache.guestOpenings.keys()),
    places: [...tables.places.values()].sort((left, right) => left.name.localeCompare(right.name)),
    placesById: tables.places,
    photoUrisByBottleId: tables.photoUris,
    syncStatusesByBottleId: getSyncStatuses(queue),
    pendingEntries: queue.filter(({ status }) => status === "pending"),
    refusals: groupRefusals(queue),
  };
}

/** Returns the number of changes that exist only on this phone. */
export function countUnsentChanges(view: CellarView): number {
  return view.pendingEntries.length + view.refusals.length;
}
