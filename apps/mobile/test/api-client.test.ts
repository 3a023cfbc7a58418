import { requestEmailLink, signInWithPassword, verifyEmailLink } from "@/lib/api/auth";
import { createApiClient } from "@/lib/api/client";
import { createTransport } from "@/lib/api/transport";
import { createAccountStorage } from "@/lib/session/account-storage";
import { createSessionStore } from "@/lib/session/session-store";
import { createFakeStorage } from "./fakes/storage";
import { createSession } from "./support/account-fixtures";
import { PASSWORD, startAuthServer } from "./support/auth-server";

const SHORT_TIMEOUT_MS = 1_000;

let server, transport, secureStorage, sessionStore, api;

beforeEach(async () => {
  server = await startAuthServer();
  transport = createTransport(server.url);
  secureStorage = createFakeStorage();
  sessionStore = createSessionStore(secureStorage);
  const { id: userId, email } = server.account.user;
  await sessionStore
    .getState()
    .saveSession(await signInWithPassword(transport, { email, password: PASSWORD }));
  api = createApiClient({ userId, transport, sessionStore });
});

afterEach(() => server.stopServer());

describe("sign-in", () => {
  it("reports the status and code of a link that was already used", async () => {
    await requestEmailLink(transport, { email: server.account.user.email, purpose: "sign-in" });
    const token = server.getLinkToken();
    await verifyEmailLink(transport, { token });

    await expect(verifyEmailLink(transport, { token })).rejects.toMatchObject({
      kind: "http",
      status: 401,
      code: "invalid_link",
    });
  });

  it("treats a corrupt stored session as no session", async () => {
    await secureStorage.setItem("session", "{");

    await sessionStore.getState().restoreSession();

    expect(sessionStore.getState()).toMatchObject({ isRestored: true, session: null });
  });
});

describe("timeouts", () => {
  it.each([
    ["/me", 10_000],
    ["/ai/chat", 30_000],
  ])("gives %s a timeout of %d ms", async (path, expectedTimeoutMs) => {
    const createTimeoutSignal = jest.spyOn(AbortSignal, "timeout");

    await createTransport(server.url, async () => ({ status: 200 })).request({ path });

    expect(createTimeoutSignal).toHaveBeenLastCalledWith(expectedTimeoutMs);
  });

  it("distinguishes a cancellation from a timeout", async () => {
    server.injectFaults("/me", ["timeout"]);
    const controller = new AbortController();

    const response = api.request({ path: "/me", signal: controller.signal });
    controller.abort();

    await expect(response).rejects.toMatchObject({ kind: "cancelled" });
  });

  it("retries a read that timed out", async () => {
    server.injectFaults("/me", ["timeout"]);

    expect(await api.request({ path: "/me", timeoutMs: SHORT_TIMEOUT_MS })).toEqual(server.account);
  });

  it.each([
    ["GET", "/me", 2],
    ["POST", "/tastings", 1],
    ["GET", "/ai/daily-pick", 1],
  ])("abandons %s %s after %d attempts", async (method, path, expectedAttemptCount) => {
    server.injectFaults(path, ["timeout", "timeout"]);

    await expect(api.request({ method, path, timeoutMs: SHORT_TIMEOUT_MS })).rejects.toMatchObject({
      kind: "timeout",
      status: null,
    });
    expect(server.countRequests(path)).toBe(expectedAttemptCount);
  });
});

describe("an expired access token", () => {
  beforeEach(() => server.expireAccessTokens());

  it("is refreshed once for concurrent requests", async () => {
    const accounts = await Promise.all(
      Array.from({ length: 5 }, () => api.request({ path: "/me" })),
    );

    expect(accounts).toEqual(Array(5).fill(server.account));
    expect(server.countRequests("/auth/refresh")).toBe(1);
  });

  it("is replaced in secure storage", async () => {
    await api.request({ path: "/me" });

    await sessionStore.getState().restoreSession();
    await api.request({ path: "/me" });

    expect(server.countRequests("/auth/refresh")).toBe(1);
  });

  it.each([
    ["disconnect", { kind: "network" }],
    [503, { status: 503 }],
    [429, { status: 429 }],
  ])("keeps the session when the refresh fails with %s", async (fault, expectedError) => {
    server.injectFaults("/auth/refresh", [fault]);
    await expect(api.request({ path: "/me" })).rejects.toMatchObject(expectedError);

    expect(await api.request({ path: "/me" })).toEqual(server.account);
  });

  it("ends the session when the refresh is refused", async () => {
    server.revokeRefreshTokens();

    await expect(api.request({ path: "/me" })).rejects.toMatchObject({ status: 401 });

    expect(sessionStore.getState()).toMatchObject({ session: null, endReason: "expired" });
  });

  it("does not restore a session that ended during the refresh", async () => {
    const refresh = api.refreshSession();
    await sessionStore.getState().endSession("signOut");
    await refresh;

    expect(await secureStorage.getItem("session")).toBeNull();
  });
});

describe("account isolation", () => {
  it("sends no request with the token of the next account", async () => {
    await sessionStore.getState().saveSession(createSession({ id: "other-user" }));

    await expect(api.request({ path: "/me" })).rejects.toMatchObject({ status: 401 });
    expect(server.countRequests("/me")).toBe(0);
  });

  it("destroys only the storage of one account, late writes included", async () => {
    const storage = createFakeStorage();
    const signedOutStorage = createAccountStorage(storage, "first");
    await signedOutStorage.setItem("queue", "[]");
    await createAccountStorage(storage, "second").setItem("queue", "[]");

    await signedOutStorage.destroyEntries();
    await signedOutStorage.setItem("cache", "[]");

    expect(await storage.getAllKeys()).toEqual(["account:second:queue"]);
  });
});
