import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { photographLabel } from "../support/scan-steps";

test("label scan", async ({ client, openApp }) => {
  const page = await openApp(client, "/scan");
  await expect(page.getByRole("button", { name: "Take photo" })).toBeEnabled();
  await captureScreen(page, "scan-camera");

  await photographLabel(page, [
    ["NORTHGATE", 70],
    ["PALE ALE", 56],
  ]);
  await expect(page.getByText("We can’t see a wine label")).toBeVisible();
  await captureScreen(page, "scan-unreadable");

  await page.getByRole("button", { name: "Retake" }).click();
  await page.route("**/ai/scan", async (route) => {
    await captureScreen(page, "scan-reading");
    await route.continue();
  });
  await photographLabel(page);
  await expect(page.getByText("We read your label")).toBeVisible();
  await captureScreen(page, "scan-draft");
});

test("camera search", async ({ client, openApp }) => {
  const page = await openApp(client, "/camera-search");
  await photographLabel(page);
  await expect(page.getByText("No match in your cellar")).toBeVisible();
  await captureScreen(page, "camera-search-no-match");

  for (const vintage of [2019, 2022]) {
    await client.createBottle({
      producer: "Domaine Vernaudon",
      name: "Chablis",
      colour: "white",
      vintage,
      windowFrom: vintage + 1,
      windowTo: vintage + 10,
    });
  }
  await page.getByRole("button", { name: "Retake" }).click();
  await photographLabel(page);
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, "camera-search-chooser");
});
