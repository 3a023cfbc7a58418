import type { Route } from "@playwright/test";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { captureAtText, captureSection } from "./steps";

test("Today with a full cellar", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/today");
  await expect(page.getByText("Colour mix")).toBeAttached();
  await page.getByRole("button", { name: "Why this wine?" }).click();
  await captureAtText(page, "Your match", "today-why");
  await page.getByRole("button", { name: "Dismiss" }).click();
  await captureScreen(page, "today");

  await captureAtText(page, "away at O Decantador", "today-shop");
  await captureSection(page, "Bottles ready, by year", "today-overview");
  await page.getByRole("switch").click();
  await captureAtText(page, "Every day at 9:00 am", "today-reminder");

  await page.getByRole("button", { name: "Past picks" }).click();
  const pickButton = page.getByRole("button", { name: "Something new" }).first();
  await expect(pickButton).toBeVisible();
  await captureScreen(page, "picks");
  await pickButton.click();
  await captureAtText(page, "Your match", "picks-sheet");

  await page.goto("/wishlist");
  await captureAtText(page, "At Adega do Largo", "wishlist");
});

test("Today for a new user", async ({ client, openApp }) => {
  const page = await openApp(client, "about:blank");
  await page.clock.install();
  await page.goto("/today");
  await captureAtText(page, "Take the taste quiz", "today-empty");

  await page.getByRole("button", { name: "Your wishlist" }).click();
  await captureAtText(page, "Nothing saved yet", "wishlist-empty");

  await page.getByRole("button", { name: "See today’s wine" }).click();
  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Save to wishlist" }).click();
  await captureAtText(page, "You need a connection", "today-offline");

  await page.clock.fastForward("25:00:00");
  await captureAtText(page, /^Picked /, "today-expired");
});

test("Today while the pick loads and fails", async ({ client, openApp }) => {
  const page = await openApp(client, "about:blank");
  const pendingRoutes: Route[] = [];
  await page.route("**/ai/daily-pick", (route) => pendingRoutes.push(route));
  await page.goto("/today");
  await expect(page.getByRole("button", { name: "Scan a label" })).toBeVisible();
  await captureScreen(page, "today-loading");

  await pendingRoutes[0]?.abort();
  await captureAtText(page, "Today’s wine didn’t load", "today-error");

  await page.getByRole("button", { name: "Past picks" }).click();
  await captureAtText(page, "No picks yet", "picks-empty");
});
