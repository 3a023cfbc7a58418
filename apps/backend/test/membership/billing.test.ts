import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { refreshExpiredPlans } from "../../src/controllers/membership/plans.controller";
import { createAppleVerifier } from "../../src/services/receipts/apple-verifier";
import { createReceiptVerifier } from "../../src/services/receipts/receipt-verifier";
import { setUpTestServer } from "../support/test-server";
import { createTestAppStore } from "./test-app-store";

const BUNDLE_ID = "app.corkwell.mobile";
const appStore = await createTestAppStore();
const server = setUpTestServer({
  receipts: createAppleVerifier({
    bundleId: BUNDLE_ID,
    rootCertificate: appStore.rootCertificate,
    acceptsSandbox: false,
  }),
});

function getTime(offset = {}) {
  return Date.parse(server.clock.getTimestamp(offset));
}

function createTransaction(fields = {}) {
  return {
    originalTransactionId: randomUUID(),
    bundleId: BUNDLE_ID,
    environment: "Production",
    productId: "corkwell.decanter.monthly",
    purchaseDate: getTime(),
    signedDate: getTime(),
    expiresDate: getTime({ days: 30 }),
    ...fields,
  };
}

function sendReceipt(client, receipt) {
  return client.request("POST", "/billing/purchases", { store: "apple", receipt });
}

async function createSubscriber(fields = {}) {
  const client = await server.signUp();
  const transaction = createTransaction(fields);
  const receipt = await appStore.signPayload(transaction);
  await sendReceipt(client, receipt);
  return { client, transaction, receipt };
}

async function sendNotification(transaction, renewal = {}) {
  const signedDate = getTime();
  const data = {
    signedTransactionInfo: await appStore.signPayload({ ...transaction, signedDate }),
    signedRenewalInfo: await appStore.signPayload({ autoRenewStatus: 1, signedDate, ...renewal }),
  };
  const signedPayload = await appStore.signPayload({ data, signedDate });
  expect(
    (await server.request("POST", "/billing/apple/notifications", { signedPayload })).status,
  ).toBe(200);
}

async function getPlanState(client) {
  const { plan, planStatus } = (await client.getAccount()).household;
  return `${plan} ${planStatus}`;
}

function startTrial(client) {
  return client.fetchBody("POST", "/billing/trial", { plan: "decanter", period: "monthly" });
}

describe("trial", () => {
  it("raises the limit for every member", async () => {
    const [owner, member] = [await server.signUp(), await server.signUp()];
    await member.joinHousehold(owner);

    await startTrial(member);

    expect((await owner.getAccount()).usage.bottleLimit).toBe(1000);
  });

  it.each([
    [13, "decanter trial"],
    [14, "glass expired"],
  ])("after %d days is %s", async (days, expectedState) => {
    const client = await server.signUp();
    await startTrial(client);
    server.clock.advanceTime({ days });

    expect(await getPlanState(client)).toBe(expectedState);
  });

  it("starts once per household", async () => {
    const client = await server.signUp();
    await startTrial(client);

    await expect(startTrial(client)).rejects.toThrow("trial_already_used");
  });
});

describe("receipt", () => {
  it("activates the plan", async () => {
    expect(await getPlanState((await createSubscriber()).client)).toBe("decanter active");
  });

  it("serves one household", async () => {
    const { receipt } = await createSubscriber();

    expect((await sendReceipt(await server.signUp(), receipt)).body.error.code).toBe(
      "subscription_in_use",
    );
  });

  it.each([
    ["a dev receipt", () => `dev:sommelier:yearly:${randomUUID()}`],
    ["another root", async () => (await createTestAppStore()).signPayload(createTransaction())],
    ["another app", () => appStore.signPayload(createTransaction({ bundleId: "com.example" }))],
    ["the sandbox", () => appStore.signPayload(createTransaction({ environment: "Sandbox" }))],
    [
      "an expired certificate",
      () => appStore.signPayload(createTransaction({ signedDate: getTime({ years: 5 }) })),
    ],
    [
      "a changed payload",
      async () => {
        const payload = Buffer.from(JSON.stringify(createTransaction())).toString("base64url");
        return (await appStore.signPayload(createTransaction())).replace(/\..+\./, `.${payload}.`);
      },
    ],
  ])("is refused for %s", async (_, createReceipt) => {
    expect(await sendReceipt(await server.signUp(), await createReceipt())).toMatchObject({
      status: 422,
      body: { error: { code: "invalid_receipt" } },
    });
  });

  it("is refused if the root issued the certificate for another purpose", async () => {
    const { rootCertificate, signPayload } = await createTestAppStore("1.2.3.4");
    const verifier = createAppleVerifier({
      bundleId: BUNDLE_ID,
      rootCertificate,
      acceptsSandbox: false,
    });

    await expect(verifier.verifyReceipt(await signPayload(createTransaction()))).rejects.toThrow(
      "lacks extension",
    );
  });

  it("is refused when no store is configured", async () => {
    await expect(
      createReceiptVerifier(server.services.config).verifyReceipt("any"),
    ).rejects.toMatchObject({ code: "store_not_configured" });
  });
});

describe("notification", () => {
  it("activates a purchase that the app never reported", async () => {
    const client = await server.signUp();

    await sendNotification(createTransaction({ appAccountToken: client.userId }));

    expect(await getPlanState(client)).toBe("decanter active");
  });

  it("extends the plan on renewal, even if an older notification follows", async () => {
    const { client, transaction } = await createSubscriber();
    server.clock.advanceTime({ days: 31 });

    await sendNotification(
      createTransaction({ originalTransactionId: transaction.originalTransactionId }),
    );
    await sendNotification(transaction);

    expect(await getPlanState(client)).toBe("decanter active");
  });

  it.each([
    [15, "decanter grace"],
    [16, "glass expired"],
  ])("of a 16-day grace period gives, after %d days, %s", async (days, expectedState) => {
    const { client, transaction } = await createSubscriber();
    server.clock.advanceTime({ days: 30 });

    await sendNotification(transaction, { gracePeriodExpiresDate: getTime({ days: 16 }) });
    server.clock.advanceTime({ days });

    expect(await getPlanState(client)).toBe(expectedState);
  });

  it("ends the plan on a refund, and the old receipt cannot restore it", async () => {
    const { client, transaction, receipt } = await createSubscriber();
    server.clock.advanceTime({ days: 1 });

    await sendNotification({ ...transaction, revocationDate: getTime() });
    await sendReceipt(client, receipt);

    expect(await getPlanState(client)).toBe("glass expired");
  });

  it("records a cancelled renewal", async () => {
    const { client, transaction } = await createSubscriber();

    await sendNotification(transaction, { autoRenewStatus: 0 });

    expect((await client.fetchBody("GET", "/billing/status")).subscriptions).toMatchObject([
      { willRenew: false },
    ]);
  });
});

it("falls back to another member's subscription when the larger one expires", async () => {
  const { client: owner } = await createSubscriber();
  const { client: member } = await createSubscriber({
    productId: "corkwell.sommelier.monthly",
    expiresDate: getTime({ days: 2 }),
  });
  await member.joinHousehold(owner);
  server.clock.advanceTime({ days: 2 });

  await refreshExpiredPlans(server.services);

  expect(await getPlanState(owner)).toBe("decanter active");
});
