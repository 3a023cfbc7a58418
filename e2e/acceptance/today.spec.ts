import { expect, test } from "../support/fixtures";

test("the Wine of the Day goes through the wishlist into the cellar", async ({
  client,
  openApp,
}) => {
  await client.fetchBody("PUT", "/me/taste-profile", {
    styles: ["bold-red"],
    sweetness: 1,
    body: 4,
    budgetMax: 30,
  });
  const { wine, reason } = await client.fetchBody("GET", "/ai/daily-pick");
  const page = await openApp(client, "/today");
  await expect(page.getByText(reason)).toBeVisible();

  await page.getByRole("button", { name: "Save to wishlist" }).click();
  await page.getByRole("button", { name: "Your wishlist" }).click();
  await page.getByRole("button", { name: "I bought it" }).click();
  await page.getByRole("button", { name: /^(Save|Add to cellar)/ }).click();

  await expect
    .poll(() => client.fetchBody("GET", "/bottles"))
    .toMatchObject({ bottles: [{ name: wine.name, producer: wine.producer, colour: "red" }] });
  await expect.poll(() => client.fetchBody("GET", "/wishlist")).toEqual({ items: [] });
});
