import type { HouseholdPreview } from "@corkwell/schemas/membership";
import type { ApiClient } from "./client";

export function previewHousehold(api: ApiClient, inviteCode: string): Promise<HouseholdPreview> {
  return api.request({
    method: "POST",
    path: "/household/preview",
    body: { inviteCode },
    isRepeatable: true,
  });
}

export function joinHousehold(api: ApiClient, inviteCode: string): Promise<void> {
  return api.request({
    method: "POST",
    path: "/household/join",
    body: { inviteCode },
    isRepeatable: true,
  });
}

export function leaveHousehold(api: ApiClient): Promise<void> {
  return api.request({ method: "POST", path: "/household/leave", isRepeatable: true });
}

export function removeMember(api: ApiClient, memberId: string): Promise<void> {
  return api.request({ method: "DELETE", path: `/household/members/${memberId}` });
}

export function downloadPersonalData(api: ApiClient): Promise<unknown> {
  return api.request({ path: "/me/data", timeoutMs: 60_000 });
}

export function deleteAccount(api: ApiClient): Promise<void> {
  return api.request({ method: "DELETE", path: "/me" });
}
