import { screen, waitFor } from "@testing-library/react-native";
import { parseBirthDate } from "@/lib/auth/birth-date";
import { parseEmailLink } from "@/lib/auth/email-link";
import { createFakeNetworkService } from "./fakes/network";
import { createFakeStorage } from "./fakes/storage";
import { createAccount, createSession, USER_ID } from "./support/account-fixtures";
import { advanceTime, fillField, pressButton, renderApp } from "./support/render-app";
import { createHttpError, createNetworkError } from "./support/stub-api";

const ACCOUNT_ENTRY_KEY = `account:${USER_ID}:example`;
const NEW_ACCOUNT_ROUTES = {
  "POST /auth/email-link": undefined,
  "POST /auth/verify": ({ body }) =>
    body.profile ? createSession() : createHttpError(422, "profile_required"),
};

function renderSignedOut(url, routes = {}) {
  return renderApp(url, { isSignedIn: false, routes });
}

async function createStorageWithAccountEntry() {
  const storage = createFakeStorage();
  await storage.setItem(ACCOUNT_ENTRY_KEY, "value");
  return storage;
}

async function submitAgeGate(birthYear) {
  await fillField("Day", "7");
  await fillField("Month", "3");
  await fillField("Year", String(birthYear));
  await pressButton("Continue");
}

async function submitPassword() {
  await fillField("Email", " Maria@Corkwell.test ");
  await fillField("Password", "correct password");
  await pressButton("Sign in");
}

async function expectCellarTab() {
  expect(await screen.findByRole("tab", { name: "Cellar", selected: true })).toBeOnTheScreen();
}

describe("age gate", () => {
  it("blocks an underage person and stores nothing", async () => {
    const { services } = await renderSignedOut("/");
    await pressButton("Get started");

    await submitAgeGate(new Date().getFullYear() - 16);

    expect(await screen.findByRole("heading", { name: "Not just yet" })).toBeOnTheScreen();
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it.each([
    ["7", "3", "1990", "1990-03-07"],
    ["29", "02", "2000", "2000-02-29"],
    ["29", "2", "1999", null],
    ["7", "3", "90", null],
    ["", "", "", null],
    ["2", "6", "2025", null],
  ])("parses day %s, month %s, year %s as %s", (day, month, year, expectedDate) => {
    expect(parseBirthDate({ day, month, year }, "2025-06-01")).toBe(expectedDate);
  });
});

describe("email links", () => {
  it("creates the account from the sign-up form when its link is pasted", async () => {
    const { api } = await renderSignedOut("/age-gate", NEW_ACCOUNT_ROUTES);
    await submitAgeGate(1990);
    await fillField("Your name", "Maria");
    await fillField("Email", "maria@corkwell.test");
    await fillField("Password (optional)", "correct password");
    await pressButton("Create account");

    await pressButton("Paste a link");
    await fillField("Link", "https://corkwell.test/auth/link?token=abc");
    await pressButton("Continue");

    await expectCellarTab();
    expect(api.getRequests("POST /auth/verify").map(({ body }) => body)).toEqual([
      { token: "abc" },
      {
        token: "abc",
        password: "correct password",
        profile: expect.objectContaining({ displayName: "Maria", birthDate: "1990-03-07" }),
      },
    ]);
  });

  it("asks for age and name when a new address opens its link from a cold start", async () => {
    await renderSignedOut("/verify?token=abc", NEW_ACCOUNT_ROUTES);

    await submitAgeGate(1990);
    await fillField("Your name", "Maria");
    await pressButton("Create account");

    await expectCellarTab();
  });

  it("offers a new link in place of an expired one", async () => {
    await renderSignedOut("/verify?token=abc", {
      "POST /auth/verify": createHttpError(401, "invalid_link"),
    });

    await pressButton("Get a new link");

    expect(await screen.findByRole("button", { name: "Email me a link" })).toBeOnTheScreen();
  });

  it("sends no link to a malformed address", async () => {
    const { api } = await renderSignedOut("/sign-in");
    await fillField("Email", "maria@");

    await pressButton("Email me a link");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Enter your email/);
    expect(api.getRequests("POST /auth/email-link")).toEqual([]);
  });

  it("consumes a reset link only together with the new password", async () => {
    const { api } = await renderSignedOut("/verify?token=abc&purpose=password-reset", {
      "POST /auth/verify": createSession(),
    });

    await fillField("New password", "second password");
    await pressButton("Save password");

    await expectCellarTab();
    expect(api.getRequests("POST /auth/verify")).toMatchObject([
      { body: { token: "abc", password: "second password" } },
    ]);
  });

  it("ignores a sign-in link during a session", async () => {
    const { api } = await renderApp("/verify?token=abc");

    await expectCellarTab();
    expect(api.getRequests("POST /auth/verify")).toEqual([]);
  });

  it.each([
    ["Open <https://corkwell.test/auth/link?token=a-b_C>.", { token: "a-b_C" }],
    [
      "corkwell://verify?token=abc&purpose=password-reset",
      { token: "abc", purpose: "password-reset" },
    ],
    [
      "https://scanner.test/?url=https%3A%2F%2Fcorkwell.test%2Fauth%2Flink%3Ftoken%3Dabc&id=1",
      { token: "abc" },
    ],
    ["100% not a link", null],
  ])("parses the pasted text %s", (text, expectedParams) => {
    expect(parseEmailLink(text)).toEqual(expectedParams);
  });
});

describe("password sign-in", () => {
  it.each([
    ["a wrong password", createHttpError(401, "invalid_credentials"), /don’t match/],
    ["an unreachable server", createNetworkError(), /can’t reach Corkwell/],
  ])("explains %s", async (_, error, expectedMessage) => {
    await renderSignedOut("/sign-in", { "POST /auth/password": error });

    await submitPassword();

    expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  });

  it("opens the deep link that arrived without a session", async () => {
    const app = await renderSignedOut("/password?source=mail", {
      "POST /auth/password": createSession(),
    });

    await pressButton("I have an account");
    await submitPassword();

    await waitFor(() => expect(app.getPathname()).toBe("/password"));
    expect(app.getSearchParams()).toEqual({ source: "mail" });
  });
});

describe("session", () => {
  it("clears the tokens and the account's data at sign-out", async () => {
    const storage = await createStorageWithAccountEntry();
    const { services } = await renderApp("/profile", { services: { storage } });

    await pressButton("Sign out");
    await pressButton("Sign out");
    await screen.findByRole("button", { name: "Get started" });
    await advanceTime(5_000);

    expect(await services.secureStorage.getAllKeys()).toEqual([]);
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it("returns to sign-in and keeps the account's data when the session expires", async () => {
    const storage = await createStorageWithAccountEntry();
    const unauthenticated = createHttpError(401, "unauthenticated");

    await renderApp("/", {
      services: { storage },
      routes: { "GET /me": unauthenticated, "POST /auth/refresh": unauthenticated },
    });

    expect(await screen.findByRole("heading", { name: "Welcome back" })).toBeOnTheScreen();
    expect(await storage.getItem(ACCOUNT_ENTRY_KEY)).toBe("value");
  });

  it("shows the cached account after an offline restart", async () => {
    const storage = createFakeStorage();
    const renamedAccount = createAccount({ user: { displayName: "Mariana" } });
    const firstRun = await renderApp("/profile", {
      services: { storage },
      routes: { "GET /me": renamedAccount, "PATCH /me": renamedAccount },
    });
    await advanceTime(1_000);
    firstRun.unmount();

    await renderApp("/profile", {
      services: { storage, network: createFakeNetworkService(false) },
      routes: { "GET /me": createNetworkError(), "PATCH /me": createNetworkError() },
    });

    expect(await screen.findByRole("button", { name: /Mariana/ })).toBeOnTheScreen();
  });
});

describe("settings", () => {
  it("saves a new name", async () => {
    await renderApp("/profile");

    await pressButton("Name");
    await fillField("Your name", "Mariana");
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: /Mariana/ })).toBeOnTheScreen();
  });

  it("applies the chosen appearance after a restart", async () => {
    const storage = createFakeStorage();
    const firstRun = await renderApp("/profile", { services: { storage } });
    await pressButton("Appearance");
    await pressButton("Dark", "radio");
    firstRun.unmount();

    const { services } = await renderApp("/", { services: { storage } });

    expect(services.appearance.applyPreference.mock.calls).toEqual([["dark"]]);
  });

  it("reports a wrong current password", async () => {
    await renderApp("/password", {
      routes: { "PUT /me/password": createHttpError(403, "wrong_password") },
    });

    await fillField("Current password", "wrong password");
    await fillField("New password", "second password");
    await pressButton("Save password");

    expect(await screen.findByRole("alert")).toHaveTextContent("That isn’t your current password.");
  });
});

it("leads from an unknown link to the cellar", async () => {
  await renderApp("/no/such/route");

  await pressButton("Go to my cellar");

  await expectCellarTab();
});
