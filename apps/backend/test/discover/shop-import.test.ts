import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { describe, expect, it } from "vitest";
import { importShopFile } from "../../src/commands/shop-import/import-shop-file";
import { setUpDiscoverServer } from "./fixtures";

const CSV = "name,lat,lng,hours,featured\nAdega São João,38.71,-9.14,Mon 10-19,Dão 2020|Douro\n";
const EXPECTED_SHOP = {
  name: "Adega São João",
  lat: 38.71,
  lng: -9.14,
  hoursText: "Mon 10-19",
  featured: ["Dão 2020", "Douro"],
};

const server = setUpDiscoverServer();

const listShops = () => server.services.database.selectFrom("shops").selectAll().execute();

async function importText(text, name = "shops.csv") {
  const file = { name, bytes: Buffer.from(text) };
  return (await importShopFile(server.services.database, file, { isDryRun: false })).steps;
}

function importFeature(overrides = {}) {
  const feature = {
    id: "node/1",
    properties: { name: EXPECTED_SHOP.name, shop: "wine" },
    geometry: { type: "Point", coordinates: [-9.14, 38.71] },
    ...overrides,
  };
  return importText(
    JSON.stringify({ type: "FeatureCollection", features: [feature] }),
    "export.geojson",
  );
}

describe("CSV", () => {
  it.each([
    ["a plain file", CSV],
    ["Windows-1252", Buffer.from(CSV, "latin1")],
    ["semicolons and decimal commas", CSV.replaceAll(",", ";").replaceAll(".", ",")],
    ["hemisphere letters", CSV.replace("38.71,-9.14", "38.71° N,9.14° W")],
    [
      "a title and other headers",
      CSV.replace(/.*/, "Lisbon\nShop name,Latitude,Longitude,hoursText,Wines"),
    ],
  ])("reads %s", async (_description, text) => {
    await importText(text);

    expect(await listShops()).toMatchObject([EXPECTED_SHOP]);
  });

  it.each([
    ["Cave,91,0", 'lat "91"'],
    ["Cave,,-9", 'lat ""'],
    ["Cave,9 W,38 N", 'lat "9 W"'],
    ["Cave,0,0", "both 0"],
    [",38,-9", "Expected a name"],
    ["Cave,38,71,-9,14,Mon,Dão", "7 cells exceed 5 columns"],
    ["ADEGA SAO JOAO,38.7099,-9.14", "Duplicate of Row 2"],
  ])("rejects only the row %j", async (row, expectedError) => {
    expect(await importText(CSV + row)).toMatchObject([
      { action: "create" },
      { action: "reject", source: "Row 3", error: expect.stringContaining(expectedError) },
    ]);
  });

  it("names a missing column", async () => {
    await expect(importText("name,lat\nCave,38")).rejects.toThrow("lacks lng");
  });

  it("changes nothing when repeated", async () => {
    await importText(CSV);

    expect(await importText(CSV)).toMatchObject([{ action: "keep" }]);
  });

  it("keeps branches with the same name apart", async () => {
    await importText(`${CSV}Adega São João,38.72,-9.14`);

    expect(await listShops()).toHaveLength(2);
  });

  it("moves a shop that has an id", async () => {
    await importText("id,name,lat,lng\n7,Cave,38,-9");

    await importText("id,name,lat,lng\n7,Cave,41,-8");

    expect(await listShops()).toMatchObject([{ lat: 41 }]);
  });

  it("rejects an id that belongs to an unrelated shop", async () => {
    await importText("id,name,lat,lng\n7,Cave,38,-9");

    expect(await importText("id,name,lat,lng\n7,Adega,41,-8")).toMatchObject([
      { action: "reject" },
    ]);
  });
});

describe("GeoJSON", () => {
  it("reads OpenStreetMap tags", async () => {
    const properties = {
      name: "Cave",
      opening_hours: "Mo-Fr 10:00-19:00; Su off",
      "addr:street": "Rua Nova",
      "addr:housenumber": "4",
    };

    await importFeature({ properties });

    expect(await listShops()).toMatchObject([
      {
        externalId: "osm:node/1",
        lat: 38.71,
        lng: -9.14,
        address: "Rua Nova 4",
        hoursText: "Mon–Fri 10:00–19:00; Sun closed",
      },
    ]);
  });

  it("positions a building that crosses the 180th meridian", async () => {
    const ring = [
      [179.999, -16.8],
      [-179.999, -16.8],
      [-179.999, -16.801],
      [179.999, -16.8],
    ];

    await importFeature({ geometry: { type: "Polygon", coordinates: [ring] } });

    expect(Math.abs((await listShops())[0].lng)).toBeCloseTo(180);
  });

  it("keeps the featured wines and hours of an existing shop", async () => {
    await importText(CSV);

    await importFeature();

    expect(await listShops()).toMatchObject([{ ...EXPECTED_SHOP, externalId: "osm:node/1" }]);
  });

  it.each([
    [{ properties: { shop: "wine" } }, "Expected a name"],
    [{ properties: { name: "Cave", "disused:shop": "wine" } }, "disused"],
    [{ geometry: null }, "geometry"],
    [{ geometry: { type: "Point", coordinates: [-1017460, 4680218] } }, "geometry.coordinates"],
  ])("rejects the feature %j", async (overrides, expectedError) => {
    expect(await importFeature(overrides)).toMatchObject([
      { error: expect.stringContaining(expectedError) },
    ]);
  });
});

it("runs a dry run with only DATABASE_URL set, and writes nothing", async () => {
  const { DATABASE_URL, MEDIA_DIRECTORY } = server.services.config;
  const filePath = join(MEDIA_DIRECTORY, "shops.csv");
  const commandPath = join(import.meta.dirname, "../../src/commands/import-shops.ts");
  await writeFile(filePath, CSV);

  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["--import", "tsx", commandPath, filePath, "--dry-run"],
    { env: { DATABASE_URL } },
  );

  expect(stdout).toContain("1 created, 0 updated");
  expect(await listShops()).toEqual([]);
});
