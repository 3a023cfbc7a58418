import { describe, expect, it, onTestFinished } from "vitest";
import { ApiClient, generateEmail, sendRequest } from "../dev/api-client";
import { startSmtpSink } from "../dev/smtp-sink";
import { createApp } from "../src/app";
import { createDatabase, createPool } from "../src/database/connection";
import { createLogger } from "../src/services/logger";
import { createMailService } from "../src/services/mail/mail-service";
import { startDatabaseProxy } from "./support/tcp-proxy";
import { createAppTransport, setUpTestServer } from "./support/test-server";
import { TASTING_INPUT } from "./tastings/fixtures";

const server = setUpTestServer({ logger: createLogger("silent") });

function createTransport(replacedServices) {
  return createAppTransport(createApp({ ...server.services, ...replacedServices }));
}

describe("database outage", () => {
  async function createClientDuringOutage() {
    const proxy = await startDatabaseProxy(server.services.config.DATABASE_URL);
    const pool = createPool(proxy.url, server.services.logger);
    onTestFinished(() => pool.end().then(proxy.stopForwarding));
    const client = new ApiClient(
      createTransport({ pool, database: createDatabase(pool) }),
      (await server.signUp()).session,
    );
    await client.getAccount();
    await proxy.stopForwarding();
    return { client, proxy };
  }

  it("answers 503, not 401", async () => {
    const { client } = await createClientDuringOutage();

    expect(await client.request("GET", "/me")).toMatchObject({
      status: 503,
      body: { error: { code: "database_unavailable" } },
    });
  });

  it("recovers without a restart", async () => {
    const { client, proxy } = await createClientDuringOutage();

    await proxy.resumeForwarding();

    await expect
      .poll(async () => (await client.request("GET", "/me")).status, { timeout: 10_000 })
      .toBe(200);
  });
});

it("limits how long an idle transaction holds its locks", async () => {
  const { rows } = await server.services.pool.query("show idle_in_transaction_session_timeout");

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: "2min" }]);
});

describe("SMTP", () => {
  function requestLink(smtpUrl, email) {
    const mail = createMailService({ ...server.services.config, SMTP_URL: smtpUrl });
    return sendRequest(createTransport({ mail }), "POST", "/auth/email-link", { email });
  }

  it("delivers the link", async () => {
    const smtpSink = await startSmtpSink();
    onTestFinished(smtpSink.close);
    const email = generateEmail();

    await requestLink(smtpSink.url, email);

    expect(smtpSink.listMail(email)[0].text).toMatch(
      /https:\/\/corkwell\.test\/auth\/link\?token=\w{64}/,
    );
  });

  it("answers 503 while the server is down", async () => {
    const smtpSink = await startSmtpSink();
    await smtpSink.close();

    expect(await requestLink(smtpSink.url, generateEmail())).toMatchObject({
      status: 503,
      body: { error: { code: "mail_unavailable" } },
    });
  });
});

describe("malformed requests", () => {
  it.each([
    [400, "application/json", "{"],
    [413, "application/json", JSON.stringify({ email: "a".repeat(300_000) })],
    [415, "text/plain", "{}"],
  ])("answers %d", async (expectedStatus, contentType, body) => {
    const response = await server.fetchResponse("/auth/email-link", {
      method: "POST",
      headers: { "Content-Type": contentType },
      body,
    });

    expect(response.status).toBe(expectedStatus);
  });
});

it("logs the route of a request without its token", async () => {
  const lines = [];
  const logger = createLogger("info", { write: (line) => lines.push(line) });

  await createTransport({ logger })("/auth/link?token=secret");

  expect(JSON.parse(lines[0])).toMatchObject({ route: "/auth/link", status: 200 });
  expect(lines.join()).not.toContain("secret");
});

it.each([
  ["9999-12-31T23:59:59-01:00", "Timestamp is after 9999"],
  ["tomorrow", "Invalid ISO datetime"],
])("names the cause when it refuses the timestamp %s", async (startsAt, expectedMessage) => {
  const client = await server.signUp();

  const { body } = await client.request("POST", "/tastings", { ...TASTING_INPUT, startsAt });

  expect(body.error.fields).toEqual({ startsAt: expectedMessage });
});
