import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import type { KeyValueStorage } from "../device/storage";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The transport retries timeouts. An offline request fails at once instead of pausing.
      queries: { retry: false, networkMode: "offlineFirst", staleTime: 30_000, gcTime: Infinity },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Persists the queries that declare `meta: { persist: true }`, until the app version changes. */
export function createPersistOptions(
  storage: KeyValueStorage,
): Omit<PersistQueryClientOptions, "queryClient"> {
  return {
    persister: createAsyncStoragePersister({ storage, key: "queries", throttleTime: 250 }),
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    },
  };
}
