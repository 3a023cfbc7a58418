import type { Position } from "@corkwell/domain/geo";
import type { Dismissal, Suggestions } from "@corkwell/schemas/suggestions";
import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "@/contexts/AccountProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { getErrorMessage } from "@/lib/api/error-messages";
import { getSuggestions, setDismissed } from "@/lib/api/suggestions";
import { SUGGESTIONS_QUERY_KEY } from "@/lib/discover/query-keys";
import { useRefetchOnFocus } from "./use-refetch-on-focus";

const DISMISSAL_MUTATION_KEY = ["dismissal"] as const;

/** Omits a suggestion while its dismissal is pending, so a failed dismissal brings it back. */
export function useSuggestions(origin: Position): UseQueryResult<Suggestions> {
  const api = useApi();
  const pendingIds = useMutationState({
    filters: { mutationKey: DISMISSAL_MUTATION_KEY, status: "pending" },
    select: ({ state }) => (state.variables as Dismissal).targetId,
  });
  const isVisible = ({ id }: { id: string }): boolean => !pendingIds.includes(id);
  const query = useQuery({
    queryKey: [...SUGGESTIONS_QUERY_KEY, origin],
    queryFn: () => getSuggestions(api, origin),
    select: (suggestions) => ({
      ...suggestions,
      wines: suggestions.wines.filter(isVisible),
      shops: suggestions.shops.filter(isVisible),
      users: suggestions.users.filter(isVisible),
    }),
    staleTime: 0,
  });
  useRefetchOnFocus(query.refetch);
  return query;
}

export function useDismissSuggestion(): (dismissal: Dismissal) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const callbacks = {
    onError: (error: Error) => showSnackbar({ message: getErrorMessage(error) }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: SUGGESTIONS_QUERY_KEY }),
  };
  const restoration = useMutation({
    ...callbacks,
    mutationFn: (dismissal: Dismissal) => setDismissed(api, dismissal, false),
  });
  return useMutation({
    ...callbacks,
    mutationKey: DISMISSAL_MUTATION_KEY,
    mutationFn: (dismissal: Dismissal) => setDismissed(api, dismissal, true),
    onSuccess: (_result, dismissal) =>
      showSnackbar({
        message: "We won’t suggest that again.",
        action: { label: "Undo", onPress: () => restoration.mutate(dismissal) },
      }),
  }).mutate;
}
