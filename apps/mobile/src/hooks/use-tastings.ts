import type { Plan } from "@corkwell/domain/plans";
import type { TastingInsights, TastingRecap } from "@corkwell/schemas/tasting-recaps";
import type { Tasting, TastingListItem } from "@corkwell/schemas/tastings";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "@/contexts/AccountProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import type { ApiClient } from "@/lib/api/client";
import { getErrorMessage } from "@/lib/api/error-messages";
import { getInsights, getRecap, getTasting, listTastings } from "@/lib/api/tastings";
import { TASTING_ERROR_MESSAGES } from "@/lib/tastings/tasting-text";
import { usePagedQuery, type PagedQuery } from "./use-paged-query";

const TASTINGS_QUERY_KEY = ["tastings"] as const;

export function getRecapQueryKey(tastingId: string): string[] {
  return [...TASTINGS_QUERY_KEY, tastingId, "recap"];
}

export function useTastingList(): PagedQuery<TastingListItem> {
  const api = useApi();
  return usePagedQuery(
    [...TASTINGS_QUERY_KEY, "list"],
    (cursor) => listTastings(api, cursor),
    ({ tastings }) => tastings,
    { persist: true },
  );
}

/** The REST view, in which the author of a blind flight sees its wines. It is never cached. */
export function useTasting(tastingId: string, enabled = true): UseQueryResult<Tasting> {
  const api = useApi();
  return useQuery({
    queryKey: [...TASTINGS_QUERY_KEY, tastingId, "details"],
    queryFn: () => getTasting(api, tastingId),
    staleTime: 0,
    gcTime: 0,
    enabled,
  });
}

export function useRecap(tastingId: string): UseQueryResult<TastingRecap> {
  const api = useApi();
  return useQuery({
    queryKey: getRecapQueryKey(tastingId),
    queryFn: () => getRecap(api, tastingId),
    meta: { persist: true },
  });
}

/** `plan` is part of the key, so that an upgrade fetches the insights that it unlocks. */
export function useInsights(tastingId: string, plan: Plan): UseQueryResult<TastingInsights> {
  const api = useApi();
  return useQuery({
    queryKey: [...TASTINGS_QUERY_KEY, tastingId, "insights", plan],
    queryFn: () => getInsights(api, tastingId),
  });
}

interface TastingMutationOptions<Result> {
  onSuccess?(result: Result): void;
  /** False if the caller shows the error itself. */
  showsErrorSnackbar?: boolean;
}

/** Sends a change and then refreshes every tasting query. */
export function useTastingMutation<Result, Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
  { onSuccess, showsErrorSnackbar = true }: TastingMutationOptions<Result> = {},
): UseMutationResult<Result, Error, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSuccess(result) {
      void queryClient.invalidateQueries({ queryKey: TASTINGS_QUERY_KEY });
      onSuccess?.(result);
    },
    onError(error) {
      if (showsErrorSnackbar)
        showSnackbar({ message: getErrorMessage(error, TASTING_ERROR_MESSAGES) });
    },
  });
}
