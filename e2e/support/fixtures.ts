import type { Session } from "@corkwell/schemas/accounts";
import { test as baseTest, expect, type BrowserContext, type Page } from "@playwright/test";
import {
  ApiClient,
  sendRequest,
  signUpDevClient,
  type SignUpOptions,
  type Transport,
} from "../../apps/backend/dev/api-client";
import { DEMO_LOGIN } from "../../apps/backend/dev/demo-login";

export const BACKEND_URL = process.env.BACKEND_URL as string;

const transport: Transport = (path, init) => fetch(`${BACKEND_URL}${path}`, init);

/** Returns the browser storage in which the dev entry finds the backend and `session`. */
function createStorageState(session?: Session) {
  const localStorage = [{ name: "apiUrl", value: BACKEND_URL }];
  if (session) localStorage.push({ name: "secure:session", value: JSON.stringify(session) });
  return { cookies: [], origins: [{ origin: process.env.APP_URL as string, localStorage }] };
}

/** Signs up a new user, by default one who has completed the tour. */
export async function signUpUser({
  tourDone = true,
  ...options
}: SignUpOptions & { tourDone?: boolean } = {}): Promise<ApiClient> {
  const client = await signUpDevClient(BACKEND_URL, options);
  client.session.user = (await client.fetchBody("PATCH", "/me", { tourDone })).user;
  return client;
}

export async function signInDemoUser(email = DEMO_LOGIN.email): Promise<ApiClient> {
  const response = await sendRequest(transport, "POST", "/auth/password", { ...DEMO_LOGIN, email });
  expect(response.status).toBe(200);
  return new ApiClient(transport, response.body);
}

/** Returns the link in the newest mail sent to `email`. */
export async function getEmailLink(email: string): Promise<string> {
  const mailbox = await sendRequest(
    transport,
    "GET",
    `/dev/mailbox?to=${encodeURIComponent(email)}`,
  );
  return mailbox.body[0].text.match(/http\S+/)[0];
}

interface Fixtures {
  /** A new user. */
  client: ApiClient;
  demoClient: ApiClient;
  /** Opens `path` on a separate device that is signed in as `client`. */
  openApp(client: ApiClient, path?: string): Promise<Page>;
}

/** The built-in `page` fixture is a fresh install with no session. */
export const test = baseTest.extend<Fixtures>({
  storageState: createStorageState(),
  /* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
  client: async ({}, provideFixture) => provideFixture(await signUpUser()),
  demoClient: async ({}, provideFixture) => provideFixture(await signInDemoUser()),
  /* eslint-enable no-empty-pattern */
  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provideFixture(async (client, path = "/") => {
      const context = await browser.newContext({
        storageState: createStorageState(client.session),
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
