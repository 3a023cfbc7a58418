import { test } from "../support/fixtures";
import { CELLAR_CSV, chooseImportFile } from "../support/import-steps";
import { captureAtText } from "./steps";

test("import", async ({ client, openApp }) => {
  const page = await openApp(client, "/import");
  await captureAtText(page, "No retyping", "import-start");
  await chooseImportFile(page, "Wine,Quantity\nBarolo,60\nChablis,60");
  await captureAtText(page, "See larger plans", "import-limit");
  await page.getByRole("button", { name: "Close" }).click();
  await chooseImportFile(page, "<!doctype html>");
  await captureAtText(page, "This is a web page", "import-error");
  await chooseImportFile(page, CELLAR_CSV);
  await captureAtText(page, "Import 12 bottles", "import-wines");
  await page.getByRole("tab", { name: "Columns" }).click();
  await captureAtText(page, "Wine name", "import-columns");
  await page.getByRole("tab", { name: "Skipped" }).click();
  await captureAtText(page, "Kept as notes", "import-skipped");
  await page.route(
    "**/bottles/import*",
    async (route) => {
      await captureAtText(page, "Filling your cellar", "import-progress");
      await route.continue();
    },
    { times: 1 },
  );
  await page.getByRole("button", { name: "Import 12 bottles" }).click();
  await captureAtText(page, "12 bottles added", "import-done");
});
