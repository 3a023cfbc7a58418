import { normalizeJoinCode } from "../join-codes";
import { TASTING_CODE_LENGTH } from "./limits";

const CODE_PATTERN = new RegExp(`^[A-Z0-9]{${TASTING_CODE_LENGTH}}$`);
const LINK_PATTERN = /tastings\/(?:link|join)\?code=([A-Z0-9]+)/i;

/** Extracts the code from a typed code, a share link, an app link or a text containing a link. */
export function parseTastingCode(text: string): string | null {
  const code = normalizeJoinCode(LINK_PATTERN.exec(text)?.[1] ?? text);
  return CODE_PATTERN.test(code) ? code : null;
}
