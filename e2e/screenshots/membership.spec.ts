import { captureScreen } from "../support/capture-screen";
import { BACKEND_URL, expect, test } from "../support/fixtures";

async function captureAtText(page, text, name) {
  await page.getByText(text).first().scrollIntoViewIfNeeded();
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, name);
}

test("profile and household", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/profile");
  await captureAtText(page, "Paid by Maria", "profile");
  await captureAtText(page, "Delete account", "profile-end");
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

test("paywall and invitation", async ({ client, demoClient, openApp }) => {
  const page = await openApp(client, "/paywall?reason=bottle_limit_reached");
  await captureAtText(page, "Subscribe for", "paywall");
  await page.goto(`/household?code=${(await demoClient.getAccount()).household.inviteCode}`);
  await captureAtText(page, "Join a household", "household-code");
  await page.getByRole("button", { name: "Continue" }).click();
  await captureAtText(page, "Join household", "household-join");
});
