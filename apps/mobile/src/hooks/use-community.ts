import type { Person } from "@corkwell/schemas/common";
import type {
  FeedOpening,
  FeedQuery,
  PublishedBottle,
  Relation,
  UserProfile,
  UserSummary,
} from "@corkwell/schemas/community";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/contexts/AccountProvider";
import {
  getFeedPage,
  getPublishedCellar,
  getUserProfile,
  listBlockedUsers,
  listConnections,
  searchUsers,
} from "@/lib/api/community";
import { DISCOVER_QUERY_KEY } from "@/lib/discover/query-keys";
import { usePagedQuery, type PagedQuery } from "./use-paged-query";

export type FeedFilter = Partial<Pick<FeedQuery, "scope" | "userId">>;

export function useFeed(filter: FeedFilter): PagedQuery<FeedOpening> {
  const api = useApi();
  return usePagedQuery(
    [...DISCOVER_QUERY_KEY, "feed", filter],
    (cursor) => getFeedPage(api, { ...filter, cursor }),
    ({ openings }) => openings,
  );
}

export function useUserSearch(searchText: string): UseQueryResult<UserSummary[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...DISCOVER_QUERY_KEY, "user-search", searchText],
    queryFn: async () => (await searchUsers(api, searchText)).users,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Not cached after the screen closes, because the user can turn private at any time. */
export function useUserProfile(userId: string): UseQueryResult<UserProfile> {
  const api = useApi();
  return useQuery({
    queryKey: [...DISCOVER_QUERY_KEY, "profile", userId],
    queryFn: () => getUserProfile(api, userId),
    gcTime: 0,
  });
}

export function usePublishedCellar(userId: string): PagedQuery<PublishedBottle> {
  const api = useApi();
  return usePagedQuery(
    [...DISCOVER_QUERY_KEY, "cellar", userId],
    (cursor) => getPublishedCellar(api, userId, cursor),
    ({ bottles }) => bottles,
  );
}

export function useConnections(userId: string, relation: Relation): PagedQuery<UserSummary> {
  const api = useApi();
  return usePagedQuery(
    [...DISCOVER_QUERY_KEY, "connections", userId, relation],
    (cursor) => listConnections(api, userId, { relation, cursor }),
    ({ users }) => users,
  );
}

export function useBlockedUsers(): UseQueryResult<Person[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...DISCOVER_QUERY_KEY, "blocks"],
    queryFn: async () => (await listBlockedUsers(api)).users,
  });
}
