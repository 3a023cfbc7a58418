import type { Companion } from "@corkwell/schemas/accounts";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/contexts/AccountProvider";

export const COMPANIONS_QUERY_KEY = ["companions"] as const;

/** Household members and mutual follows. Persisted, so that a bottle can be shared offline. */
export function useCompanions(): UseQueryResult<Companion[]> {
  const api = useApi();
  return useQuery({
    queryKey: COMPANIONS_QUERY_KEY,
    queryFn: async () =>
      (await api.request<{ users: Companion[] }>({ path: "/me/companions" })).users,
    staleTime: 0,
    meta: { persist: true },
  });
}
