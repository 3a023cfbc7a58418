import type { ImportRecord, ImportResult } from "@corkwell/schemas/imports";
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "@/contexts/AccountProvider";
import { useServices } from "@/contexts/ServicesProvider";
import { hasErrorCode } from "@/lib/api/api-error";
import {
  downloadCellarCsv,
  getLatestImport,
  sendImport,
  undoImport,
  type ImportRequest,
} from "@/lib/api/imports";
import { ACCOUNT_QUERY_KEY, useAccount } from "./use-account";
import { useCellarSync } from "./use-cellar";

const LATEST_IMPORT_QUERY_KEY = ["latest-import"];

function useCellarRefresh(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const { syncNow } = useCellarSync();
  return () =>
    Promise.all([
      syncNow(),
      queryClient.invalidateQueries({ queryKey: LATEST_IMPORT_QUERY_KEY }),
      queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
    ]);
}

/** Repeats the dry run when the mapping, the sheet or the plan's bottle limit changes. */
export function useImportPreview(request: ImportRequest): UseQueryResult<ImportResult> {
  const api = useApi();
  const bottleLimit = useAccount().data?.usage.bottleLimit;
  return useQuery({
    queryKey: ["import-preview", request, bottleLimit],
    queryFn: () => sendImport(api, request, true),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}

export function useConfirmImport(): UseMutationResult<void, Error, ImportRequest> {
  const api = useApi();
  return useMutation({
    async mutationFn(request) {
      await sendImport(api, request, false).catch((error) => {
        // The reply to an earlier attempt was lost, but that attempt succeeded.
        if (!hasErrorCode(error, "already_imported")) throw error;
      });
    },
    onSuccess: useCellarRefresh(),
  });
}

export function useLatestImport(): ImportRecord | null | undefined {
  const api = useApi();
  return useQuery({ queryKey: LATEST_IMPORT_QUERY_KEY, queryFn: () => getLatestImport(api) }).data
    ?.latestImport;
}

export function useUndoImport(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { syncNow } = useCellarSync();
  return useMutation({
    async mutationFn(importId) {
      await syncNow();
      await undoImport(api, importId);
    },
    onSuccess: useCellarRefresh(),
  });
}

export function useExportCellar(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { sharing } = useServices();
  const { syncNow } = useCellarSync();
  return useMutation({
    async mutationFn() {
      await syncNow();
      const text = await downloadCellarCsv(api);
      await sharing.shareTextFile({ name: "corkwell-cellar.csv", text, mimeType: "text/csv" });
    },
  });
}
