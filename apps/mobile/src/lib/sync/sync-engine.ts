import { getPlaceNameKey } from "@corkwell/domain/places";
import type { Place } from "@corkwell/schemas/places";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStorage } from "../device/storage";
import type { CellarUser } from "./apply-operation";
import { createCacheStorage } from "./cache-storage";
import { EMPTY_CACHE, hasSameRows, type CellarCache } from "./cellar-cache";
import { buildCellarView, type CellarView } from "./cellar-view";
import { replacePlaceId, type CellarOperation, type QueueEntry } from "./operations";
import { pullChanges } from "./pull-changes";
import { createQueueStorage } from "./queue-storage";
import { sendEntry } from "./send-entry";
import { isRefusal, type SyncTransport } from "./sync-transport";

export interface SyncDependencies {
  user: CellarUser;
  /** The storage of this user's account. */
  storage: KeyValueStorage;
  transport: SyncTransport;
  getNow(): Date;
  createId(): string;
  deletePhoto(photoUri: string): Promise<void>;
}

export interface SyncState {
  view: CellarView;
  /** True once the stored cache and queue have been read. */
  isRestored: boolean;
  /** False until the first page of the first sync arrives. */
  hasCache: boolean;
  isSyncing: boolean;
  /** What paused the latest sync, or null if it completed. */
  syncError: unknown;
  consecutiveFailureCount: number;
}

export interface SyncEngine {
  store: StoreApi<SyncState>;
  /** Reads the stored cache and queue. It needs no network, and repeated calls share one read. */
  restoreState(): Promise<void>;
  /** Sends the queue, then pulls. Resolves to true if both completed, and never rejects. */
  syncNow(): Promise<boolean>;
  /** Resolves once `operations` are stored and visible in `view`. */
  enqueueOperations(subjectName: string, operations: readonly CellarOperation[]): Promise<void>;
  /** Returns refused `entries` to the queue with their original ids and timestamps. */
  retryEntries(entries: readonly QueueEntry[]): Promise<void>;
  discardEntries(entries: readonly QueueEntry[]): Promise<void>;
  /** Discards every entry, and the photos that await upload. */
  discardQueue(): Promise<void>;
}

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { user, storage, transport, getNow, createId } = dependencies;
  const cacheStorage = createCacheStorage(storage);
  const queueStorage = createQueueStorage(storage);

  let cache = EMPTY_CACHE;
  let queue: QueueEntry[] = [];
  let lastSequence = 0;
  let restoration: Promise<void> | null = null;
  let latestSync = Promise.resolve(true);
  let isLatestSyncWaiting = false;

  const store = createStore<SyncState>(() => ({
    view: buildCellarView(cache, queue, user),
    isRestored: false,
    hasCache: false,
    isSyncing: false,
    syncError: null,
    consecutiveFailureCount: 0,
  }));

  function publishView(): void {
    const view = buildCellarView(cache, queue, user);
    store.setState({ view, isRestored: true, hasCache: cache.bottleCursor !== null });
  }

  async function readStoredState(): Promise<void> {
    [cache, queue] = await Promise.all([cacheStorage.loadCache(), queueStorage.loadQueue()]);
    lastSequence = queue.at(-1)?.sequence ?? 0;
    publishView();
  }

  function restoreState(): Promise<void> {
    restoration ??= readStoredState().catch((error: unknown) => {
      restoration = null;
      throw error;
    });
    return restoration;
  }

  /** An edit is never older than the row that the user saw, even if the phone's clock is behind. */
  function getOperationTime(operation: CellarOperation): string {
    const now = getNow().toISOString();
    if (!("bottleId" in operation) || operation.type === "open_bottle") return now;
    const rowUpdatedAt = cache.bottles.get(operation.bottleId)?.updatedAt ?? now;
    return rowUpdatedAt > now ? rowUpdatedAt : now;
  }

  function excludeFromQueue(entries: readonly QueueEntry[]): QueueEntry[] {
    const excludedIds = new Set(entries.map(({ id }) => id));
    return queue.filter(({ id }) => !excludedIds.has(id));
  }

  async function saveEntries(entries: readonly QueueEntry[]): Promise<void> {
    await queueStorage.saveEntries(entries);
    queue = [...excludeFromQueue(entries), ...entries].sort(
      (left, right) => left.sequence - right.sequence,
    );
    publishView();
  }

  async function discardEntries(entries: readonly QueueEntry[]): Promise<void> {
    queue = excludeFromQueue(entries);
    publishView();
    await deleteStoredEntries(entries);
  }

  async function deleteStoredEntries(entries: readonly QueueEntry[]): Promise<void> {
    await queueStorage.removeEntries(entries);
    for (const { operation } of entries) {
      if (operation.type === "upload_photo") await dependencies.deletePhoto(operation.photoUri);
    }
  }

  /** Another member created the same place first, so the rest of the queue is pointed at theirs. */
  async function adoptExistingPlace(
    entry: QueueEntry,
    localId: string,
    name: string,
  ): Promise<void> {
    const { places } = await transport.request<{ places: Place[] }>({ path: "/places" });
    const place = places.find(
      (candidate) => getPlaceNameKey(candidate.name) === getPlaceNameKey(name),
    );
    if (!place)
      throw new Error(`Place name of ${localId} is no longer taken; the next sync resends it`);
    const laterEntries = queue
      .filter(({ sequence }) => sequence > entry.sequence)
      .map((later) => ({
        ...later,
        operation: replacePlaceId(later.operation, localId, place.id),
      }));
    const operation = replacePlaceId(entry.operation, localId, place.id);
    await saveEntries([...laterEntries, { ...entry, operation, status: "sent" }]);
  }

  async function pushEntry(entry: QueueEntry): Promise<void> {
    let errorCode: string | null = null;
    try {
      await sendEntry(transport, entry);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      errorCode = error.code;
    }

    const { operation } = entry;
    if (errorCode === "place_name_taken" && operation.type === "create_place") {
      return adoptExistingPlace(entry, operation.placeId, operation.name);
    }
    const isDeletion = operation.type === "delete_bottle" || operation.type === "delete_place";
    const isAccepted = errorCode === null || (isDeletion && errorCode === "not_found");
    await saveEntries([
      isAccepted ? { ...entry, status: "sent" } : { ...entry, status: "refused", errorCode },
    ]);
  }

  /** Replaces `includedEntries` with their results in `pulledCache` in one update of the view. */
  function commitCache(pulledCache: CellarCache, includedEntries: readonly QueueEntry[]): void {
    const isViewStale = includedEntries.length > 0 || !hasSameRows(cache, pulledCache);
    cache = pulledCache;
    queue = excludeFromQueue(includedEntries);
    if (isViewStale) publishView();
  }

  async function refreshCache(): Promise<void> {
    const sentEntries = queue.filter(({ status }) => status === "sent");
    try {
      const pulledCache = await pullChanges(transport, cache, (partialCache) => {
        // A page may hold the result of a sent entry, which the view would then count twice.
        if (sentEntries.length === 0) commitCache(partialCache, []);
      });
      commitCache(pulledCache, sentEntries);
    } finally {
      await cacheStorage.saveCache(cache);
    }
    await deleteStoredEntries(sentEntries);
  }

  /** Pulls only once no entry has an unknown outcome, so the cache never holds a pending change. */
  async function runSync(): Promise<boolean> {
    store.setState({ isSyncing: true });
    try {
      await restoreState();
      const findPendingEntry = (): QueueEntry | undefined =>
        queue.find(({ status }) => status === "pending");
      for (let entry = findPendingEntry(); entry; entry = findPendingEntry()) {
        await pushEntry(entry);
      }
      await refreshCache();
      store.setState({ isSyncing: false, syncError: null, consecutiveFailureCount: 0 });
      return true;
    } catch (error) {
      store.setState(({ consecutiveFailureCount }) => ({
        isSyncing: false,
        syncError: error,
        consecutiveFailureCount: consecutiveFailureCount + 1,
      }));
      return false;
    }
  }

  /** One sync runs at a time, and all calls made during it share the one that follows it. */
  function syncNow(): Promise<boolean> {
    if (isLatestSyncWaiting) return latestSync;
    isLatestSyncWaiting = true;
    latestSync = latestSync.then(() => {
      isLatestSyncWaiting = false;
      return runSync();
    });
    return latestSync;
  }

  return {
    store,
    restoreState,
    syncNow,
    discardEntries,
    discardQueue: () => discardEntries(queue),
    async enqueueOperations(subjectName, operations) {
      await restoreState();
      await saveEntries(
        operations.map((operation) => ({
          id: createId(),
          sequence: ++lastSequence,
          createdAt: getOperationTime(operation),
          subjectName,
          operation,
          status: "pending",
          errorCode: null,
        })),
      );
      void syncNow();
    },
    async retryEntries(entries) {
      await saveEntries(entries.map((entry) => ({ ...entry, status: "pending", errorCode: null })));
      void syncNow();
    },
  };
}
