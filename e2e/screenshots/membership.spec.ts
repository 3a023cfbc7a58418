import { BACKEND_URL, test } from "../support/fixtures";
import { captureAtText } from "./steps";

test("profile and household", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/profile");
  await captureAtText(page, "Paid by Maria", "profile");
  await captureAtText(page, "Delete account", "profile-end");
  await captureAtText(page, "They never see prices", "profile-privacy");
  await page.getByRole("button", { name: "Currency" }).click();
  await captureAtText(page, "GBP", "profile-currency");
  await page.goto("/household");
  await captureAtText(page, "Jonas", "household");
  await page.getByRole("button", { name: "Leave" }).click();
  await captureAtText(page, "Leave this household?", "household-leave");
  await page.goto("/delete-account");
  await captureAtText(page, "cancel your subscription", "delete-account");
  await page.goto("/credits");
  await captureAtText(page, "PaddleOCR", "credits");
  await page.goto("/paywall");
  await captureAtText(page, "Subscribe for", "paywall-subscriber");
  await page.goto(`${BACKEND_URL}/legal/privacy`);
  await captureAtText(page, "In short", "privacy-notice");
});

test("paywall without a store", async ({ client, openApp }) => {
  const status = await client.fetchBody("GET", "/billing/status");
  const page = await openApp(client, "about:blank");
  await page.route("**/billing/status", (route) =>
    route.fulfill({ json: { ...status, acceptsPurchases: false } }),
  );
  await page.goto("/paywall?reason=ai_limit_reached");
  await captureAtText(page, "Subscribing isn’t available", "paywall-without-store");
});

test("paywall and invitation", async ({ client, demoClient, openApp }) => {
  const page = await openApp(client, "/paywall?reason=bottle_limit_reached");
  await captureAtText(page, "Subscribe for", "paywall");
  await page.goto(`/household?code=${(await demoClient.getAccount()).household.inviteCode}`);
  await captureAtText(page, "Join a household", "household-code");
  await page.getByRole("button", { name: "Continue" }).click();
  await captureAtText(page, "Join household", "household-join");
});
