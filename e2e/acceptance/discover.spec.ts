import { randomUUID } from "node:crypto";
import { expect, signUpUser, test } from "../support/fixtures";

test("check 9: a cellar is visible to the community only after the switch is on", async ({
  client,
  openApp,
}) => {
  const displayName = `Odalys ${randomUUID().slice(0, 8)}`;
  const owner = await signUpUser({ displayName });
  await owner.createBottle({ name: "Barolo Castiglione", producer: "Vietti", vintage: 2016 });
  const viewerPage = await openApp(client, "/discover");
  await viewerPage.getByRole("tab", { name: "Community" }).click();
  const searchField = viewerPage.getByRole("searchbox", { name: "Search people" });

  await searchField.fill(displayName);
  await expect(viewerPage.getByRole("heading", { name: "No one by that name" })).toBeVisible();
  expect((await client.request("GET", `/users/${owner.userId}/cellar`)).status).toBe(404);
  await searchField.clear();

  const ownerPage = await openApp(owner, "/privacy");
  await ownerPage.getByRole("switch", { name: "Cellar discoverable" }).click();
  await expect(ownerPage.getByText("On: anyone can find you")).toBeVisible();

  await searchField.fill(displayName);
  await viewerPage.getByRole("button", { name: displayName, exact: true }).click();
  await expect(viewerPage.getByText("Barolo Castiglione 2016")).toBeVisible();
});

test("a user who denies the location chooses a city, follows a shop and saves a wine", async ({
  client,
  openApp,
}) => {
  const page = await openApp(client, "/discover");
  page.once("dialog", (dialog) => dialog.dismiss());

  await page.getByRole("button", { name: "Use my location" }).click();
  await page.getByRole("searchbox", { name: "Search cities" }).fill("london");
  await page.getByRole("button", { name: "London United Kingdom" }).click();
  await page.getByRole("tab", { name: "Shops" }).click();
  await page.getByRole("button", { name: /^The Ullage Room/ }).click();
  await page.getByRole("button", { name: "Save Pinotage to wishlist" }).click();
  await page.getByRole("button", { name: "Follow The Ullage Room" }).click();
  await expect.poll(async () => (await client.fetchBody("GET", "/me/shops")).shops).toHaveLength(1);
  await expect.poll(async () => (await client.fetchBody("GET", "/wishlist")).items).toHaveLength(1);
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "For you" }).click();

  await expect(page.getByRole("button", { name: /Pinotage.*On your wishlist/ })).toBeVisible();
});
