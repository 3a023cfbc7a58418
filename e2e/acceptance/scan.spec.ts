import { expect, test } from "../support/fixtures";
import { photographLabel } from "../support/scan-steps";

test("check 2: a scanned label becomes a draft and then a bottle in the list", async ({
  client,
  openApp,
}) => {
  const page = await openApp(client);

  await page.getByRole("button", { name: "Scan a label" }).click();
  await photographLabel(page);

  await expect(page.getByRole("textbox", { name: "Producer" })).toHaveValue("Domaine Vernaudon");
  await expect(page.getByRole("textbox", { name: "Vintage" })).toHaveValue("2020");
  await expect(page.getByRole("textbox", { name: "Region" })).toHaveValue("Chablis");

  await page.getByRole("button", { name: "Save", exact: true }).click();

  await expect(page.getByRole("button", { name: /Chablis 2020, Domaine Vernaudon/ })).toBeVisible();
});

test("check 12: camera search opens the stored bottle", async ({ client, openApp }) => {
  const wine = { producer: "Vernaudon", name: "Chablis", colour: "white" } as const;
  await client.createBottle({ ...wine, vintage: 2019 });
  const bottle = await client.createBottle({ ...wine, vintage: 2020 });
  const page = await openApp(client);

  await page.getByRole("button", { name: "Search with the camera" }).click();
  await photographLabel(page);

  await expect(page).toHaveURL(`/bottles/${bottle.id}`);
  await expect(page.getByRole("heading", { name: "Chablis 2020" })).toBeVisible();
});
