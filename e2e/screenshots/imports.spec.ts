import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { CELLAR_CSV, chooseImportFile } from "../support/import-steps";

test("import", async ({ client, openApp }) => {
  const page = await openApp(client, "/import");
  async function captureAtText(text, name) {
    await expect(page.getByText(text).first()).toBeVisible();
    await captureScreen(page, name);
  }

  await captureAtText("No retyping", "import-start");
  await chooseImportFile(page, "Wine,Quantity\nBarolo,60\nChablis,60");
  await captureAtText("See larger plans", "import-limit");
  await page.getByRole("button", { name: "Close" }).click();
  await chooseImportFile(page, "<!doctype html>");
  await captureAtText("This is a web page", "import-error");
  await chooseImportFile(page, CELLAR_CSV);
  await captureAtText("Import 12 bottles", "import-wines");
  await page.getByRole("tab", { name: "Columns" }).click();
  await captureAtText("Wine name", "import-columns");
  await page.getByRole("tab", { name: "Skipped" }).click();
  await captureAtText("Kept as notes", "import-skipped");
  await page.getByRole("button", { name: "Import 12 bottles" }).click();
  await captureAtText("12 bottles added", "import-done");
});
