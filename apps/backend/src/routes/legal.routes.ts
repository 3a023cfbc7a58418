import { createRoute } from "@hono/zod-openapi";
import { html } from "hono/html";
import { renderPage } from "../http/html-page";
import { LEGAL_DOCUMENTS } from "../http/legal-documents";
import { HTML_RESPONSES, type App } from "../http/openapi";
import type { Services } from "../services/services";

export function mountLegalRoutes(app: App, { config }: Services): void {
  const supportEmail = config.SUPPORT_EMAIL ?? `support@${new URL(config.PUBLIC_URL).hostname}`;
  for (const { path, title, sections } of LEGAL_DOCUMENTS) {
    const route = createRoute({
      method: "get",
      path,
      tags: ["Service"],
      summary: title,
      security: [],
      responses: HTML_RESPONSES,
    });
    const body = html`${Object.entries(sections).map(
        ([heading, text]) =>
          html`<h2>${heading}</h2>
            <p>${text}</p>`,
      )}
      <h2>Contact</h2>
      <p><a href="mailto:${supportEmail}">${supportEmail}</a></p>`;
    app.openapi(route, (context) => renderPage(context, title, body));
  }
}
