import type { Person } from "@corkwell/schemas/common";
import type { FollowTarget } from "@corkwell/schemas/community";
import type { Suggestions } from "@corkwell/schemas/suggestions";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useApi } from "@/contexts/AccountProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import type { ApiClient } from "@/lib/api/client";
import { setBlocked, setFollowing } from "@/lib/api/community";
import { getErrorMessage } from "@/lib/api/error-messages";
import { DISCOVER_QUERY_KEY, SUGGESTIONS_QUERY_KEY } from "@/lib/discover/query-keys";
import { FOLLOW_ERROR_MESSAGES } from "@/lib/discover/discover-text";
import { COMPANIONS_QUERY_KEY } from "./use-companions";

interface MutationOptions<Variables, Result> {
  onSuccess(result: Result, variables: Variables): void;
  showsErrorSnackbar?: boolean;
}

/** Stays pending until the affected lists are refetched. */
export function useCommunityMutation<Variables, Result>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
  { onSuccess, showsErrorSnackbar = true }: MutationOptions<Variables, Result>,
): UseMutationResult<Result, Error, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess,
    onError(error) {
      const message = getErrorMessage(error, FOLLOW_ERROR_MESSAGES);
      if (showsErrorSnackbar) showSnackbar({ message });
    },
    async onSettled(_result, error) {
      if (error) return;
      await Promise.all([
        queryClient.invalidateQueries({ queryKey: DISCOVER_QUERY_KEY }),
        queryClient.invalidateQueries({ queryKey: COMPANIONS_QUERY_KEY, refetchType: "all" }),
      ]);
    },
  });
}

/** The mutation's variable is the new value of `isFollowing`. */
export function useFollowMutation(target: FollowTarget): UseMutationResult<void, Error, boolean> {
  const queryClient = useQueryClient();

  function updateSuggestions(isFollowing: boolean): void {
    const updateItem = <Item extends { id: string }>(item: Item): Item =>
      item.id === target.targetId ? { ...item, isFollowing } : item;
    queryClient.setQueriesData<Suggestions>(
      { queryKey: SUGGESTIONS_QUERY_KEY },
      (data) =>
        data && { ...data, shops: data.shops.map(updateItem), users: data.users.map(updateItem) },
    );
  }

  return useCommunityMutation(
    (api, isFollowing: boolean) => setFollowing(api, target, isFollowing),
    {
      onSuccess: (_result, isFollowing) => updateSuggestions(isFollowing),
    },
  );
}

/** The mutation's variable is true to block and false to unblock. */
export function useBlockMutation(
  { id, displayName }: Person,
  onSuccess?: () => void,
): UseMutationResult<void, Error, boolean> {
  const showSnackbar = useSnackbar();
  return useCommunityMutation((api, isBlocked: boolean) => setBlocked(api, id, isBlocked), {
    onSuccess(_result, isBlocked) {
      showSnackbar({ message: `${displayName} is ${isBlocked ? "blocked" : "unblocked"}.` });
      onSuccess?.();
    },
  });
}
