import type { Route } from "@playwright/test";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";

test("Today with a full cellar", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/today");
  await expect(page.getByText("Colour mix")).toBeAttached();
  await page.getByRole("button", { name: "Why this wine?" }).click();
  await expect(page.getByText("Your match")).toBeVisible();
  await captureScreen(page, "today-why");
  await page.getByRole("button", { name: "Dismiss" }).click();
  await captureScreen(page, "today");

  await page.getByText("Bottles ready, by year").evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, "today-overview");
  await page.getByRole("switch").click();
  await expect(page.getByText("Every day at 9:00 am")).toBeVisible();
  await captureScreen(page, "today-reminder");

  await page.getByRole("button", { name: "Past picks" }).click();
  const pickButton = page.getByRole("button", { name: "Something new" }).first();
  await expect(pickButton).toBeVisible();
  await captureScreen(page, "picks");
  await pickButton.click();
  await expect(page.getByText("Your match")).toBeVisible();
  await captureScreen(page, "picks-sheet");

  await page.goto("/wishlist");
  await expect(page.getByRole("button", { name: "I bought it" }).first()).toBeVisible();
  await captureScreen(page, "wishlist");
});

test("Today for a new user", async ({ client, openApp }) => {
  const page = await openApp(client, "/today");
  await expect(page.getByText("Take the taste quiz")).toBeVisible();
  await captureScreen(page, "today-empty");

  await page.getByRole("button", { name: "Your wishlist" }).click();
  await expect(page.getByText("Nothing saved yet")).toBeVisible();
  await captureScreen(page, "wishlist-empty");

  await page.getByRole("button", { name: "See today’s wine" }).click();
  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Save to wishlist" }).click();
  await expect(page.getByText("You need a connection")).toBeVisible();
  await captureScreen(page, "today-offline");
});

test("Today while the pick loads and fails", async ({ client, openApp }) => {
  const page = await openApp(client, "about:blank");
  const pendingRoutes: Route[] = [];
  await page.route("**/ai/daily-pick", (route) => pendingRoutes.push(route));
  await page.goto("/today");
  await expect(page.getByRole("button", { name: "Scan a bottle" })).toBeVisible();
  await captureScreen(page, "today-loading");

  await pendingRoutes[0]?.abort();
  await expect(page.getByText("Today’s wine didn’t load")).toBeVisible();
  await captureScreen(page, "today-error");
});
