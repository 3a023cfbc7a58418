import { screen, waitFor } from "@testing-library/react-native";
import { createAccount } from "./support/account-fixtures";
import { pressButton, renderApp } from "./support/render-app";
import { createHttpError } from "./support/stub-api";

const PREVIEW = {
  wineCount: 1,
  bottleCount: 6,
  updatedCount: 0,
  reviewCount: 0,
  duplicateCount: 0,
  excessBottleCount: 0,
  bottles: [],
  newPlaceNames: ["Garage"],
  skippedRows: [{ rowNumber: 3, reason: "Not delivered yet." }],
  skippedRowCount: 1,
  unreadValues: [],
  advice: null,
  sheetName: null,
  sheetNames: [],
  columns: [
    { header: "Wine", field: "name", sample: "Barolo" },
    { header: "Left", field: "ignored", sample: "6" },
  ],
};

async function renderPreview(response = PREVIEW) {
  const view = await renderApp("/import", {
    routes: { "GET /imports/latest": { latestImport: null }, "POST /bottles/import": response },
  });
  await pressButton("Choose a file");
  return view;
}

it("imports with the corrected column mapping", async () => {
  const { api } = await renderPreview();
  await pressButton("Columns", "tab");
  await pressButton(/Left/);
  await pressButton("Quantity", "radio");
  await screen.findByRole("button", { name: "Import 6 bottles", disabled: false });

  await pressButton("Import 6 bottles");

  await screen.findByRole("button", { name: "Choose a file" });
  expect(api.getRequests("POST /bottles/import").at(-1).query).toMatchObject({
    dryRun: false,
    columns: "name,quantity",
  });
});

it("offers plans instead of the import when the limit would be exceeded", async () => {
  await renderPreview({ ...PREVIEW, excessBottleCount: 2 });

  expect(await screen.findByRole("button", { name: "See larger plans" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Import 6 bottles" })).toBeNull();
});

it("returns from the paywall to the chosen file, which the larger plan holds", async () => {
  const { api, services } = await renderPreview({ ...PREVIEW, excessBottleCount: 2 });
  await pressButton("See larger plans");
  api.setRoutes({
    "POST /billing/trial": () =>
      api.setRoutes({
        "GET /me": createAccount({ usage: { bottleLimit: 1_000 } }),
        "POST /bottles/import": PREVIEW,
      }),
  });

  await pressButton("Start 14-day free trial");

  expect(await screen.findByRole("button", { name: "Import 6 bottles" })).toBeOnTheScreen();
  expect(services.documents.pickDocument).toHaveBeenCalledTimes(1);
});

it("explains an HTML page saved as CSV", async () => {
  await renderPreview(createHttpError(422, "html_file"));

  expect(await screen.findByText(/This is a web page/)).toBeOnTheScreen();
});

it("shares the export with a byte order mark", async () => {
  const { services } = await renderApp("/import", {
    routes: { "GET /bottles/export": "Name\r\n" },
  });

  await pressButton(/Export my cellar/);

  await waitFor(() =>
    expect(services.sharing.shareTextFile).toHaveBeenCalledWith(
      expect.objectContaining({ text: "\ufeffName\r\n" }),
    ),
  );
});
