import { normalizeJoinCode } from "./join-codes";

const CODE_PATTERN = /^[A-Z0-9]{8}$/;
const LINK_PATTERN = /friends\/add\?code=([A-Z0-9]+)/i;

export function createFriendLink(friendCode: string): string {
  return `corkwell://friends/add?code=${friendCode}`;
}

/** Extracts the code from a typed code, an app link or a text that contains the link. */
export function parseFriendCode(text: string): string | null {
  const code = normalizeJoinCode(LINK_PATTERN.exec(text)?.[1] ?? text);
  return CODE_PATTERN.test(code) ? code : null;
}
