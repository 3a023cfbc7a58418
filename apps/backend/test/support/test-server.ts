import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, beforeEach, inject } from "vitest";
import {
  sendRequest,
  signUpClient,
  type ApiClient,
  type SignUpOptions,
} from "../../dev/api-client";
import { createTemporaryDatabase, dropDatabase } from "../../dev/databases";
import { createFakeReceiptVerifier } from "../../dev/fake-receipt-verifier";
import { extractLinkToken } from "../../dev/smtp-sink";
import { createSourceCellarFileReader } from "../../dev/source-cellar-file-reader";
import { createApp } from "../../src/app";
import { parseConfig } from "../../src/config";
import type { App } from "../../src/http/openapi";
import { startHttpServer, type HttpServer } from "../../src/server";
import type { MailMessage } from "../../src/services/mail/mail-service";
import {
  closeServices,
  createServices,
  type ServiceOverrides,
  type Services,
} from "../../src/services/services";
import { createTestClock, START_TIME } from "./test-clock";

/** Calls `app` in process, as a client on the loopback address. */
export function createAppTransport(app: App) {
  return async (path: string, init?: RequestInit) =>
    app.request(path, init, { incoming: { socket: { remoteAddress: "127.0.0.1" } } });
}

/** Gives the enclosing file or suite an app on its own database. Each test starts at START_TIME. */
export function setUpTestServer(overrides: ServiceOverrides = {}, environment = {}) {
  const clock = createTestClock();
  const sentMail: MailMessage[] = [];
  let services: Services;
  let app: App;
  let httpServer: HttpServer | undefined;

  beforeAll(async () => {
    const config = parseConfig({
      DATABASE_URL: await createTemporaryDatabase(inject("templateDatabaseUrl")),
      MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), "corkwell-media-")),
      SMTP_URL: "smtp://127.0.0.1",
      PUBLIC_URL: "https://corkwell.test",
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "error",
      ...environment,
    });
    services = await createServices(config, {
      clock,
      cellarFiles: createSourceCellarFileReader(),
      mail: { sendMail: async (message) => void sentMail.push(message) },
      receipts: createFakeReceiptVerifier(clock),
      ...overrides,
    });
    app = createApp(services);
  });

  beforeEach(async () => {
    clock.setTime(START_TIME);
    await services.database.deleteFrom("rateLimits").execute();
  });

  afterAll(async () => {
    await httpServer?.close();
    await closeServices(services);
    await dropDatabase(services.config.DATABASE_URL);
    await rm(services.config.MEDIA_DIRECTORY, { recursive: true, force: true });
  });

  const fetchResponse = (path: string, init?: RequestInit) => createAppTransport(app)(path, init);

  async function getLinkToken(email: string) {
    return extractLinkToken(sentMail.findLast(({ to }) => to === email.toLowerCase())?.text ?? "");
  }

  return {
    clock,
    sentMail,
    fetchResponse,
    getLinkToken,
    get app() {
      return app;
    },
    get services() {
      return services;
    },
    /** Sends a request without a session. */
    request: (method: string, path: string, body?: unknown, headers?: Record<string, string>) =>
      sendRequest(fetchResponse, method, path, body, headers),
    signUp: (options?: SignUpOptions) => signUpClient(fetchResponse, getLinkToken, options),
    async createFriendship(first: ApiClient, second: ApiClient) {
      const createdAt = clock.getNow();
      await services.database
        .insertInto("userFollows")
        .values([
          { followerId: first.userId, targetId: second.userId, createdAt },
          { followerId: second.userId, targetId: first.userId, createdAt },
        ])
        .execute();
    },
    /** Serves the app on a free loopback port, and returns its URL. */
    async startListening() {
      httpServer ??= await startHttpServer(app.fetch, services);
      return `http://127.0.0.1:${httpServer.port}`;
    },
  };
}

export type TestServer = ReturnType<typeof setUpTestServer>;
