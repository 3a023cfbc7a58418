import type {
  BlockList,
  ConnectionQuery,
  FeedPage,
  FeedQuery,
  FollowTarget,
  PublishedCellar,
  Report,
  UserList,
  UserPage,
  UserProfile,
  UserSummary,
} from "@corkwell/schemas/community";
import type { ApiClient } from "./client";

function getUserPath(userId: string): string {
  return `/users/${encodeURIComponent(userId)}`;
}

export function getFeedPage(api: ApiClient, query: Partial<FeedQuery>): Promise<FeedPage> {
  return api.request({ path: "/feed", query });
}

export function searchUsers(api: ApiClient, query: string): Promise<UserList> {
  return api.request({ path: "/users", query: { query } });
}

export function getUserProfile(api: ApiClient, userId: string): Promise<UserProfile> {
  return api.request({ path: getUserPath(userId) });
}

export function getPublishedCellar(
  api: ApiClient,
  userId: string,
  cursor: string | undefined,
): Promise<PublishedCellar> {
  return api.request({ path: `${getUserPath(userId)}/cellar`, query: { cursor } });
}

export function listConnections(
  api: ApiClient,
  userId: string,
  query: ConnectionQuery,
): Promise<UserPage> {
  return api.request({ path: `${getUserPath(userId)}/connections`, query });
}

export function setFollowing(
  api: ApiClient,
  { targetType, targetId }: FollowTarget,
  isFollowing: boolean,
): Promise<void> {
  const path = `/follows/${targetType}/${targetId}`;
  return api.request({ method: isFollowing ? "PUT" : "DELETE", path });
}

export function followByFriendCode(api: ApiClient, friendCode: string): Promise<UserSummary> {
  const body = { friendCode };
  return api.request({ method: "POST", path: "/follows/friend-code", body, isRepeatable: true });
}

export function listBlockedUsers(api: ApiClient): Promise<BlockList> {
  return api.request({ path: "/blocks" });
}

export function setBlocked(api: ApiClient, userId: string, isBlocked: boolean): Promise<void> {
  return api.request({ method: isBlocked ? "PUT" : "DELETE", path: `/blocks/${userId}` });
}

export function sendReport(api: ApiClient, body: Report): Promise<void> {
  return api.request({ method: "POST", path: "/reports", body });
}
