import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useApi } from "@/contexts/AccountProvider";
import { ApiError } from "@/lib/api/api-error";
import type { ApiClient } from "@/lib/api/client";
import { refetchAccountData } from "./use-account";
import { useCellarSync } from "./use-cellar";

/** Runs a join, leave or removal. The queue is sent first, because its edits name the old cellar. */
export function useHouseholdChange(): UseMutationResult<
  void,
  Error,
  (api: ApiClient) => Promise<void>
> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { syncNow } = useCellarSync();
  return useMutation({
    async mutationFn(sendChange) {
      if (!(await syncNow()))
        throw new ApiError({ kind: "network", message: "The queue could not be sent" });
      await sendChange(api);
      await Promise.all([syncNow(), refetchAccountData(queryClient)]);
    },
  });
}
