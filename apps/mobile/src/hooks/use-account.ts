import type { Account, User, UserUpdate } from "@corkwell/schemas/accounts";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useAccountScope, useApi } from "@/contexts/AccountProvider";
import { getAccount, updateUser } from "@/lib/api/account";

export const ACCOUNT_QUERY_KEY = ["account"] as const;

export function useAccount(): UseQueryResult<Account> {
  const api = useApi();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => getAccount(api),
    meta: { persist: true },
  });
}

export function useUser(): User {
  const { initialUser } = useAccountScope();
  return useAccount().data?.user ?? initialUser;
}

export function useUpdateUser(): UseMutationResult<Account, Error, UserUpdate> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => updateUser(api, changes),
    async onSuccess(account) {
      // A GET /me that started before the update would overwrite it with older values.
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    },
  });
}

/** Refetches every query, and resolves as soon as the account itself is current. */
export function refetchAccountData(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries();
  return queryClient.refetchQueries({ queryKey: ACCOUNT_QUERY_KEY }, { cancelRefetch: false });
}
