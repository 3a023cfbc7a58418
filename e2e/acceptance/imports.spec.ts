import { expect, test } from "../support/fixtures";
import { CELLAR_CSV, chooseImportFile } from "../support/import-steps";

async function importCellar(page) {
  await chooseImportFile(page, CELLAR_CSV);
  await page.getByRole("button", { name: "Import 12 bottles" }).click();
}

test("an imported spreadsheet appears in the cellar", async ({ client, openApp }) => {
  const page = await openApp(client, "/import");
  await importCellar(page);

  await page.getByRole("button", { name: "See my cellar" }).click();

  await expect(page.getByRole("button", { name: /Barolo Castiglione 2016/ }).first()).toBeVisible();
});

test("an import can be undone", async ({ client, openApp }) => {
  const page = await openApp(client, "/import");
  await importCellar(page);

  await page.getByRole("button", { name: "Undo import" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Undo" }).click();

  await expect(page.getByText("Import undone")).toBeVisible();
  expect((await client.getAccount()).usage.bottleCount).toBe(0);
});
