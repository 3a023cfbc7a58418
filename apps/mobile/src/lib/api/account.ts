import type { Account, PasswordChange, UserUpdate } from "@corkwell/schemas/accounts";
import type { ApiClient } from "./client";

const SIGN_OUT_TIMEOUT_MS = 3_000;

export function getAccount(api: ApiClient): Promise<Account> {
  return api.request({ path: "/me" });
}

export function updateUser(api: ApiClient, body: UserUpdate): Promise<Account> {
  return api.request({ method: "PATCH", path: "/me", body, isRepeatable: true });
}

/** Not repeatable: `currentPassword` is wrong once the first attempt has succeeded. */
export function changePassword(api: ApiClient, body: PasswordChange): Promise<void> {
  return api.request({ method: "PUT", path: "/me/password", body, isRepeatable: false });
}

export function revokeSession(api: ApiClient): Promise<void> {
  return api.request({ method: "POST", path: "/auth/sign-out", timeoutMs: SIGN_OUT_TIMEOUT_MS });
}
