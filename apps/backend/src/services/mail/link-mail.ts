import type { EmailLinkRequest } from "@corkwell/schemas/accounts";
import { html } from "hono/html";
import type { MailMessage } from "./mail-service";

export const LINK_LIFETIME_MINUTES = 15;

const WORDING_BY_PURPOSE = {
  "sign-in": { subject: "Your Corkwell sign-in link", action: "Continue to Corkwell" },
  "password-reset": { subject: "Reset your Corkwell password", action: "Choose a new password" },
};

/** The wording is the same whether or not `email` has an account. */
export function composeLinkMail({ email, purpose }: EmailLinkRequest, url: string): MailMessage {
  const { subject, action } = WORDING_BY_PURPOSE[purpose];
  const advice = `Open it on your phone. The link works once, for ${LINK_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this email.`;
  const body = html`<h2 style="font-family: Georgia, serif; color: #6b1f35">Corkwell</h2>
    <p><a href="${url}" style="font-size: 18px; font-weight: 600">${action}</a></p>
    <p>${advice}</p>`;
  return { to: email, subject, text: `${action}:\n\n${url}\n\n${advice}\n`, html: String(body) };
}
