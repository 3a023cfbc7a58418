import type {
  EmailLinkRequest,
  LinkVerification,
  PasswordSignIn,
  Session,
} from "@corkwell/schemas/accounts";
import type { Transport } from "./transport";

export function requestEmailLink(transport: Transport, body: EmailLinkRequest): Promise<void> {
  return transport.request({ method: "POST", path: "/auth/email-link", body, isRepeatable: true });
}

export function verifyEmailLink(transport: Transport, body: LinkVerification): Promise<Session> {
  return transport.request({ method: "POST", path: "/auth/verify", body });
}

export function signInWithPassword(transport: Transport, body: PasswordSignIn): Promise<Session> {
  return transport.request({ method: "POST", path: "/auth/password", body, isRepeatable: true });
}

/** Repeatable because the backend accepts `refreshToken` until its successor is first used. */
export function refreshTokens(transport: Transport, refreshToken: string): Promise<Session> {
  const body = { refreshToken };
  return transport.request({ method: "POST", path: "/auth/refresh", body, isRepeatable: true });
}
