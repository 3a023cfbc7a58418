import type { Page } from "@playwright/test";
import { captureScreen } from "../support/capture-screen";
import { BACKEND_URL, expect, test } from "../support/fixtures";
import { photographLabel } from "../support/scan-steps";
import { captureAtText } from "./steps";

const LONG_NAME = "Wehlener Sonnenuhr Riesling Trockenbeerenauslese Goldkapsel";

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

function fillField(page: Page, name: string, text: string) {
  return page.getByRole("textbox", { name, exact: true }).fill(text);
}

test("cellar list", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient);
  const row = page.getByRole("button", { name: /^Viña Ardanza/ });
  await expect(row).toBeVisible();
  await captureScreen(page, "cellar-list");

  await row.hover({ position: { x: 280, y: 30 } });
  await page.mouse.down();
  await page.mouse.move(60, (await row.boundingBox())!.y + 30, { steps: 10 });
  await page.mouse.up();
  await captureScreen(page, "cellar-swipe");
  await pressButton(page, "Open");
  await page.getByRole("checkbox", { name: "Jonas" }).click();
  await page.getByRole("radio", { name: "Home" }).click();
  await captureScreen(page, "cellar-open-sheet");
  await pressButton(page, "Dismiss");

  await pressButton(page, "Sort");
  await captureScreen(page, "cellar-sort");
  await page.getByRole("radio", { name: "Drink by" }).click();
  await pressButton(page, "Colour");
  await page.getByRole("checkbox", { name: "Red", exact: true }).click();
  await captureScreen(page, "cellar-filter");
  await pressButton(page, /^Show \d+ wines/);
  await page.getByRole("searchbox").fill("zzz");
  await captureScreen(page, "cellar-no-matches");

  await pressButton(page, "Opened bottles");
  await captureScreen(page, "cellar-history");
  await page.goto("/places");
  await expect(page.getByRole("button", { name: "Rename Basement" })).toBeVisible();
  await captureScreen(page, "cellar-places");
  await pressButton(page, /^Fridge/);
  await expect(page.getByText(/wines · Fridge/)).toBeVisible();
  await captureScreen(page, "cellar-place-filter");
});

test("bottle detail", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient);
  await pressButton(page, /^Barolo Castiglione/);
  await captureScreen(page, "cellar-detail");
  await pressButton(page, "Move");
  await page.getByRole("radio", { name: "Kitchen" }).click();
  await captureScreen(page, "cellar-move");
  await pressButton(page, "Dismiss");

  await pressButton(page, /Roses and tar/);
  await captureScreen(page, "cellar-rate");
  await pressButton(page, "Done");
  await pressButton(page, "Edit");
  await captureScreen(page, "cellar-edit");
  await page.getByRole("button", { name: "Delete this wine" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "cellar-edit-end");
});

test("bottle form", async ({ client, openApp }) => {
  const page = await openApp(client);
  await expect(page.getByRole("heading", { name: "Start your cellar" })).toBeVisible();
  await captureScreen(page, "cellar-empty");
  await pressButton(page, "Add manually");
  await fillField(page, "Producer", "viet");
  await pressButton(page, "Save");
  await captureScreen(page, "cellar-form-errors");

  await client.createBottle({ producer: "Vietti", vintage: 2019 });
  await client.createBottle({ name: "Chablis", colour: "white", vintage: 2022 });
  await page.goto("/?colour=red");
  await expect(page.getByText("1 wine · Red")).toBeVisible();
  await pressButton(page, "Add manually");
  await fillField(page, "Name", "Chablis");
  await fillField(page, "Vintage", "2022");
  await fillField(page, "Region", "chab");
  await pressButton(page, "Use Chablis");
  await captureScreen(page, "cellar-form");
  await pressButton(page, "Save");
  await captureScreen(page, "cellar-existing");
  await pressButton(page, "Add 1 to existing");
  await captureScreen(page, "cellar-saved");
});

test("bottle form after a failed scan", async ({ client, openApp }) => {
  const page = await openApp(client, "/scan");
  await page.route("**/ai/scan", (route) => route.fulfill({ status: 503 }));
  await photographLabel(page);
  await captureAtText(page, "The sommelier is unavailable", "cellar-form-scan-failed");

  await pressButton(page, "Scan again");
  await page.context().setOffline(true);
  await photographLabel(page);
  await captureAtText(page, "without a signal", "cellar-form-scan-offline");

  await page.context().setOffline(false);
  await fillField(page, "Name", "Chablis");
  await page.getByRole("radio", { name: "White" }).click();
  await pressButton(page, "Save and scan next");
  await captureAtText(page, "Added Chablis", "scan-next");
});

test("offline and refused changes", async ({ client, openApp }) => {
  const bottle = await client.createBottle({
    name: LONG_NAME,
    producer: "Joh. Jos. Prüm",
    colour: "dessert",
    vintage: 2018,
    volumeMl: 375,
    windowFrom: 2060,
  });
  const page = await openApp(client);
  await pressButton(page, /^Wehlener/);
  await page.context().setOffline(true);
  await pressButton(page, "Open");
  await pressButton(page, "Open and rate");
  await captureScreen(page, "cellar-rate-offline");
  await fillField(page, "Your note", "Apricot and honey, and it never ends.");
  await pressButton(page, "Save rating");
  await pressButton(page, "Done");
  await captureScreen(page, "cellar-detail-offline");
  await pressButton(page, "View");
  await captureScreen(page, "cellar-pending");

  await client.openBottle(bottle.id);
  await page.context().setOffline(false);
  await expect(page.getByRole("button", { name: "Add my rating to that pour" })).toBeVisible();
  await captureScreen(page, "cellar-refused");
  await page.goto("/");
  await pressButton(page, "Show finished wines");
  await captureScreen(page, "cellar-finished");
});

test("first sync", async ({ client, openApp }) => {
  const page = await openApp(client);
  await expect(page.getByRole("heading", { name: "Start your cellar" })).toBeVisible();
  await page.waitForLoadState("networkidle");
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.includes("cellar:")) localStorage.removeItem(key);
  });

  await page.route(`${BACKEND_URL}/bottles`, () => {});
  await page.reload();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "cellar-loading");

  await page.route(`${BACKEND_URL}/bottles`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "cellar-error");
});
