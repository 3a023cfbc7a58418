import type { TastingInsights, TastingRecap } from "@corkwell/schemas/tasting-recaps";
import type { NewTasting, Tasting, TastingInput, TastingList } from "@corkwell/schemas/tastings";
import type { ApiClient } from "./client";

export function listTastings(api: ApiClient, cursor: string | undefined): Promise<TastingList> {
  return api.request({ path: "/tastings", query: { cursor } });
}

export function getTasting(api: ApiClient, id: string): Promise<Tasting> {
  return api.request({ path: `/tastings/${id}` });
}

export function createTasting(api: ApiClient, body: NewTasting & { id: string }): Promise<Tasting> {
  return api.request({ method: "POST", path: "/tastings", body, isRepeatable: true });
}

export function editTasting(api: ApiClient, id: string, body: TastingInput): Promise<Tasting> {
  return api.request({ method: "PUT", path: `/tastings/${id}`, body });
}

export function cancelTasting(api: ApiClient, id: string): Promise<void> {
  return api.request({ method: "DELETE", path: `/tastings/${id}` });
}

export function startTasting(api: ApiClient, id: string): Promise<Tasting> {
  return api.request({ method: "POST", path: `/tastings/${id}/start`, isRepeatable: true });
}

export function joinTasting(api: ApiClient, code: string): Promise<Tasting> {
  return api.request({
    method: "POST",
    path: "/tastings/join",
    body: { code },
    isRepeatable: true,
  });
}

export function inviteGuests(api: ApiClient, id: string, userIds: string[]): Promise<Tasting> {
  const path = `/tastings/${id}/invitations`;
  return api.request({ method: "POST", path, body: { userIds }, isRepeatable: true });
}

/** With the caller's own `userId`, leaves the tasting or declines its invitation. */
export function removeMember(api: ApiClient, id: string, userId: string): Promise<void> {
  return api.request({ method: "DELETE", path: `/tastings/${id}/members/${userId}` });
}

export function getRecap(api: ApiClient, id: string): Promise<TastingRecap> {
  return api.request({ path: `/tastings/${id}/recap` });
}

export function getInsights(api: ApiClient, id: string): Promise<TastingInsights> {
  return api.request({ path: `/tastings/${id}/insights` });
}
