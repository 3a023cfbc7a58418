import type { Bottle } from "@corkwell/schemas/bottles";
import type { DailyPick } from "@corkwell/schemas/daily-picks";
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "@/contexts/AccountProvider";
import { getDailyPick, getSimilarBottle, listDailyPicks } from "@/lib/api/daily-picks";
import { useBottle } from "./use-cellar";
import { useRefetchOnFocus } from "./use-refetch-on-focus";

const MIN_REFETCH_INTERVAL_MS = 60_000;
const MAX_REFETCH_INTERVAL_MS = 24 * 60 * 60_000;

/** Refetches when `pick` expires. The bounds guard against a wrong device clock. */
function getRefetchInterval(pick: DailyPick | undefined): number | false {
  if (!pick) return false;
  const remainingMs = Date.parse(pick.expiresAt) - Date.now();
  return Math.min(MAX_REFETCH_INTERVAL_MS, Math.max(MIN_REFETCH_INTERVAL_MS, remainingMs));
}

export function useDailyPick({ enabled = true } = {}): UseQueryResult<DailyPick> {
  const api = useApi();
  return useQuery({
    queryKey: ["daily-pick"],
    queryFn: () => getDailyPick(api),
    enabled,
    refetchInterval: ({ state }) => getRefetchInterval(state.data),
    meta: { persist: true },
  });
}

export function usePastPicks(): UseInfiniteQueryResult<DailyPick[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ["past-picks"],
    queryFn: ({ pageParam }) => listDailyPicks(api, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ cursor }) => cursor,
    select: ({ pages }) => pages.flatMap(({ picks }) => picks),
  });
}

export function useSimilarBottle({ date }: DailyPick): Bottle | undefined {
  const api = useApi();
  const { data, refetch } = useQuery({
    queryKey: ["similar-bottle", date],
    queryFn: () => getSimilarBottle(api, date),
  });
  useRefetchOnFocus(refetch);
  const bottle = useBottle(data?.bottleId);
  return bottle?.quantity ? bottle : undefined;
}
