import type { Context } from "hono";
import { html, raw } from "hono/html";

const STYLESHEET = `
  :root { color-scheme: light dark; --background: #faf6f3; --text: #211a1b; --muted: #65565a; --primary: #6b1f35; --on-primary: #fff }
  @media (prefers-color-scheme: dark) {
    :root { --background: #181314; --text: #f0e7e6; --muted: #bdaeb0; --primary: #e9a3b4; --on-primary: #43101f }
  }
  body { max-width: 36rem; margin: 0 auto; padding: 48px 24px; background: var(--background); color: var(--text); font: 16px/1.55 system-ui, sans-serif }
  h1, h2 { font-family: Georgia, serif; line-height: 1.2 }
  a { color: var(--primary) }
  .brand { color: var(--primary); font-size: 13px; font-weight: 600; letter-spacing: .12em; text-transform: uppercase }
  .muted { color: var(--muted) }
  .button { display: block; margin: 24px 0; padding: 14px; border-radius: 28px; background: var(--primary); color: var(--on-primary); font-weight: 600; text-align: center; text-decoration: none }
`;

const PAGE_HEADERS = {
  "Content-Security-Policy":
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  "Referrer-Policy": "no-referrer",
};

/** `body` comes from Hono's `html` template tag, which escapes interpolated values. */
export async function renderPage(
  context: Context,
  title: string,
  body: ReturnType<typeof html>,
): Promise<Response> {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Corkwell</title>
        <style>
          ${raw(STYLESHEET)}
        </style>
      </head>
      <body>
        <p class="brand">Corkwell</p>
        <h1>${title}</h1>
        ${body}
      </body>
    </html>`;
  return context.html(page, 200, PAGE_HEADERS);
}
