import { screen, waitFor } from "@testing-library/react-native";
import { createFakeAppStoreService } from "./fakes/app-store";
import { USER_ID } from "./support/account-fixtures";
import { advanceTime, fillField, pressButton, renderApp } from "./support/render-app";
import { createHttpError, createNetworkError } from "./support/stub-api";

const JOINED_AT = "2026-01-01T12:00:00.000Z";
const MEMBERS = [
  { id: USER_ID, displayName: "Maria", joinedAt: JOINED_AT },
  { id: "jonas", displayName: "Jonas", joinedAt: JOINED_AT },
];
const EMPTY_PAGE = { cursor: "end", hasMore: false, isFullSync: true };
const PAYER_STATUS = {
  acceptsPurchases: true,
  subscriptions: [{ plan: "decanter", period: "yearly", willRenew: true, payer: MEMBERS[0] }],
};
const ROUTES = {
  "GET /billing/status": { acceptsPurchases: true, subscriptions: [] },
  "GET /bottles": { ...EMPTY_PAGE, bottles: [], deletedIds: [], places: [] },
  "GET /openings": { ...EMPTY_PAGE, openings: [], guestOpenings: [] },
  "GET /me/data": { bottles: [] },
  "POST /billing/:action": {},
  "POST /household/preview": { memberNames: ["Priya"], plan: "decanter" },
  "POST /household/:action": {},
  "DELETE /me": undefined,
};

function renderMembership(url, { routes = {}, ...options } = {}) {
  return renderApp(url, { routes: { ...ROUTES, ...routes }, ...options });
}

describe("paywall", () => {
  it("names the limit that was reached", async () => {
    await renderMembership("/paywall?reason=bottle_limit_reached");

    expect(await screen.findByText(/Glass holds 100 bottles/)).toBeOnTheScreen();
  });

  it("derives the free months from the store's prices", async () => {
    await renderMembership("/paywall");

    expect(await screen.findAllByText("2 months free")).toHaveLength(2);
  });

  it("sends the receipt of the chosen plan and period", async () => {
    const { api } = await renderMembership("/paywall");
    await pressButton("Monthly", "tab");
    await pressButton(/Sommelier/, "radio");

    await pressButton("Subscribe for €8.99 a month");

    await screen.findByText(/subscription is confirmed/);
    expect(api.getRequests("POST /billing/purchases")[0].body.receipt).toMatch(
      /^dev:sommelier:monthly:/,
    );
  });

  it("restores the store's current subscription", async () => {
    const appStore = { ...createFakeAppStoreService(), listReceipts: async () => ["signed"] };
    const { api } = await renderMembership("/paywall", { services: { appStore } });

    await pressButton("Restore purchases");

    await screen.findByText("Your subscription is restored");
    expect(api.getRequests("POST /billing/purchases")[0].body.receipt).toBe("signed");
  });

  it("offers only the trial when the store is unreachable", async () => {
    const appStore = { listProducts: () => Promise.reject(new Error("Store unreachable")) };
    await renderMembership("/paywall", { services: { appStore } });

    expect(await screen.findByText(/Subscribing isn’t available on this device/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start 14-day free trial" })).toBeEnabled();
  });
});

describe("household", () => {
  async function previewInvitation(routes = {}) {
    const view = await renderMembership("/household", {
      routes,
      account: { usage: { bottleCount: 12 } },
    });
    await pressButton("I have a code");
    await fillField("Invite code", "acde-fghj");
    await pressButton("Continue");
    return view;
  }

  it("says what happens to bottles and plan before joining", async () => {
    await previewInvitation();

    expect(await screen.findByText(/12 bottles.*Decanter/)).toBeOnTheScreen();
  });

  it("does not join while the cellar cannot sync", async () => {
    const { api } = await previewInvitation({ "GET /bottles": createNetworkError() });

    await pressButton("Join household");

    await screen.findByText(/We can’t reach Corkwell/);
    expect(api.getRequests("POST /household/join")).toEqual([]);
  });

  it("tells a payer that the subscription leaves with them", async () => {
    await renderMembership("/household", {
      routes: { "GET /billing/status": PAYER_STATUS },
      account: { household: { members: MEMBERS } },
    });
    await screen.findByRole("button", { name: "Remove Jonas" });
    await advanceTime(100);

    await pressButton("Leave");

    expect(await screen.findByText(/Your subscription goes with you/)).toBeOnTheScreen();
  });
});

describe("profile", () => {
  it("opens the backend's privacy notice", async () => {
    const { services } = await renderMembership("/profile");

    await pressButton("Privacy notice");

    expect(services.browser.openUrl).toHaveBeenCalledWith(
      "https://api.corkwell.test/legal/privacy",
    );
  });

  it("shares the user's data as a JSON file", async () => {
    const { services } = await renderMembership("/profile");

    await pressButton("Download my data");

    await waitFor(() => expect(services.sharing.shareTextFile).toHaveBeenCalled());
    expect(JSON.parse(services.sharing.shareTextFile.mock.calls[0][0].text)).toEqual({
      bottles: [],
    });
  });

  it("returns to the welcome screen after the account is deleted", async () => {
    const routes = { "POST /auth/:action": createHttpError(401, "unauthenticated") };
    const { getPathname } = await renderMembership("/delete-account", { routes });

    await pressButton("Delete my account");
    await pressButton("Delete");

    await waitFor(() => expect(getPathname()).toBe("/welcome"));
  });

  it("credits the OCR model", async () => {
    await renderMembership("/credits");

    expect(await screen.findByText(/PaddleOCR/)).toBeOnTheScreen();
  });

  it("tells a payer that deletion does not cancel the subscription", async () => {
    await renderMembership("/delete-account", { routes: { "GET /billing/status": PAYER_STATUS } });

    expect(await screen.findByText(/doesn’t cancel your subscription/)).toBeOnTheScreen();
  });
});
