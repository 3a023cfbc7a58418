export type EmailLinkParams = { token: string; purpose?: "password-reset" };

/** Finds the link parameters in pasted `text`, which may be a whole mail or a redirect URL. */
export function parseEmailLink(text: string): EmailLinkParams | null {
  // Mail scanners wrap the link in a URL of their own, which percent-encodes these delimiters.
  const decodedText = text.replace(/%3F|%3D|%26/gi, decodeURIComponent);
  const token = /[?&]token=([\w-]+)/.exec(decodedText)?.[1];
  if (!token) return null;
  return decodedText.includes("purpose=password-reset")
    ? { token, purpose: "password-reset" }
    : { token };
}
