import { randomUUID } from "node:crypto";
import { describe, expect, it, onTestFinished } from "vitest";
import { importFile } from "../dev/import-client";
import { createSourceCellarFileReader } from "../dev/source-cellar-file-reader";
import { setUpTestServer } from "./support/test-server";

const server = setUpTestServer();

const TWO_WINES = "Wine,Vintage,Quantity,Location\nBarolo,2016,6,basement\nChablis,2022,3,Garage\n";

async function listBottles(client) {
  return (await client.fetchBody("GET", "/bottles")).bottles;
}

async function exportCsv(client) {
  return (await client.fetchBody("GET", "/bottles/export")).toString();
}

async function undoLatestImport(client) {
  const { latestImport } = await client.fetchBody("GET", "/imports/latest");
  await client.fetchBody("POST", `/imports/${latestImport.id}/undo`);
}

describe("import", () => {
  it("adds the bottles at no cost in AI turns", async () => {
    const client = await server.signUp();

    expect(await importFile(client, TWO_WINES)).toMatchObject({ wineCount: 2, bottleCount: 9 });
    expect((await client.getAccount()).usage).toMatchObject({ bottleCount: 9, aiTurnCount: 0 });
  });

  it("writes nothing in a dry run", async () => {
    const client = await server.signUp();

    expect(await importFile(client, TWO_WINES, { dryRun: "true" })).toMatchObject({
      bottleCount: 9,
    });
    expect(await client.fetchBody("GET", "/bottles")).toMatchObject({ bottles: [], places: [] });
  });

  it("reuses a place whose name differs only in case", async () => {
    const client = await server.signUp();
    await client.createPlace("Basement");

    expect((await importFile(client, TWO_WINES)).newPlaceNames).toEqual(["Garage"]);
  });

  it("skips quantity 0 and gives its row number", async () => {
    const result = await importFile(await server.signUp(), "Wine,Quantity\n\nBarolo,0");

    expect(result).toMatchObject({
      bottleCount: 0,
      skippedRows: [{ rowNumber: 3, reason: "No bottles in stock." }],
    });
  });

  it("keeps a row of unknown colour for review", async () => {
    const result = await importFile(await server.signUp(), "Wine,Quantity\nUncle Bo's,2");

    expect(result).toMatchObject({ reviewCount: 1, bottles: [{ colour: null, quantity: 2 }] });
  });

  it("applies a corrected column mapping", async () => {
    const result = await importFile(await server.signUp(), "Wine,Left\nBarolo,4", {
      columns: "name,quantity",
    });

    expect(result.bottleCount).toBe(4);
  });

  it("reports the wines that are already in stock", async () => {
    const client = await server.signUp();
    await client.createBottle({ name: "Barolo", vintage: 2016 });

    expect((await importFile(client, TWO_WINES, { dryRun: "true" })).duplicateCount).toBe(1);
  });

  it("refuses more empty lines than a spreadsheet has rows", async () => {
    const content = TWO_WINES + "\n".repeat(2_000_000);

    await expect(importFile(await server.signUp(), content)).rejects.toThrow("too_many_rows");
  });

  it("refuses a file whose reading times out", async () => {
    const reader = createSourceCellarFileReader(1);
    onTestFinished(reader.close);

    const reading = reader.readFile(Buffer.from(TWO_WINES), {
      currentYear: 2027,
      userCurrency: "EUR",
    });

    await expect(reading).rejects.toMatchObject({ status: 413 });
  });

  it("refuses a repeated importId", async () => {
    const client = await server.signUp();
    const query = { importId: randomUUID() };
    await importFile(client, TWO_WINES, query);

    await expect(importFile(client, TWO_WINES, query)).rejects.toThrow("already_imported");
  });

  it.each([
    ["html_file", "<!DOCTYPE html><title>Sign in</title>"],
    ["too_many_rows", `Wine\n${"Barolo\n".repeat(50_001)}`],
    ["payload_too_large", "a".repeat(21 * 1024 * 1024)],
  ])("answers %s", async (expectedCode, content) => {
    await expect(importFile(await server.signUp(), content)).rejects.toThrow(expectedCode);
  });
});

describe("plan limit", () => {
  const OVERSIZED_CELLAR = "Wine,Quantity\nBarolo,60\nChablis,60";

  it("is reported by a dry run", async () => {
    const result = await importFile(await server.signUp(), OVERSIZED_CELLAR, { dryRun: "true" });

    expect(result).toMatchObject({ bottleCount: 120, excessBottleCount: 20 });
  });

  it("refuses the whole file", async () => {
    const client = await server.signUp();

    await expect(importFile(client, OVERSIZED_CELLAR)).rejects.toThrow("bottle_limit_reached");
    expect(await listBottles(client)).toEqual([]);
  });
});

describe("undo", () => {
  it("removes only the imported bottles and places", async () => {
    const client = await server.signUp();
    const place = await client.createPlace("Basement");
    const bottle = await client.createBottle();
    await importFile(client, TWO_WINES);

    await undoLatestImport(client);

    expect(await client.fetchBody("GET", "/bottles")).toMatchObject({
      bottles: [bottle],
      places: [place],
    });
  });

  it("keeps bottles that were added to an imported row", async () => {
    const client = await server.signUp();
    const { bottles } = await importFile(client, "Wine,Quantity\nBarolo,6");
    await client.fetchBody("POST", `/bottles/${bottles[0].id}/additions`, {
      operationId: randomUUID(),
      quantity: 2,
    });

    await undoLatestImport(client);

    expect(await listBottles(client)).toMatchObject([{ quantity: 2 }]);
  });

  it("does not restore a quantity over the plan limit", async () => {
    const client = await server.signUp();
    const { id } = await client.createBottle({ quantity: 100 });
    await importFile(client, `Name,Quantity,Corkwell ID\nBarolo,0,${id}`);
    await client.createBottle({ quantity: 100 });

    await expect(undoLatestImport(client)).rejects.toThrow("bottle_limit_reached");
  });

  it("restores a field that a re-import changed", async () => {
    const client = await server.signUp();
    await client.createBottle({ windowTo: 2030 });
    await importFile(client, (await exportCsv(client)).replace(",2030,", ",2035,"));

    await undoLatestImport(client);

    expect(await listBottles(client)).toMatchObject([{ windowTo: 2030 }]);
  });
});

describe("export", () => {
  it.each([
    {
      name: 'Clos "Été", Vieilles Vignes',
      producer: "Prüm",
      vintage: 2019,
      region: "Mosel",
      country: "DE",
      colour: "rose",
      grapes: ["Pinot Noir", "Syrah/Shiraz"],
      quantity: 3,
      bin: "B4",
      volumeMl: 1500,
      notes: "One; two\nthree",
      pricePaid: 1234.5,
      currency: "JPY",
      windowFrom: 2022,
      windowTo: 2040,
    },
    {
      name: "Chablis",
      producer: "Unknown",
      vintage: null,
      country: "",
      grapes: [],
      pricePaid: 0,
      volumeMl: 100,
      windowFrom: null,
      windowTo: null,
    },
    { name: "=1+1", producer: "'=quoted", notes: "@home", bin: "-1" },
  ])("round-trips every field of $name", async (fields) => {
    const [client, recipient] = [await server.signUp(), await server.signUp()];
    await client.createBottle(fields);

    await importFile(recipient, await exportCsv(client));

    expect(await listBottles(recipient)).toMatchObject([fields]);
  });

  it("writes a name that begins with = as text", async () => {
    const client = await server.signUp();
    await client.createBottle({ name: "=SUM(A1)" });

    expect(await exportCsv(client)).toContain(`"'=SUM(A1)"`);
  });

  it("updates the edited bottle and adds none when it is imported again", async () => {
    const client = await server.signUp();
    const bottle = await client.createBottle({ windowTo: 2030 });
    await client.createBottle({ name: "Chablis" });

    const result = await importFile(client, (await exportCsv(client)).replace(",2030,", ",2035,"));

    expect(result).toMatchObject({ wineCount: 0, updatedCount: 1 });
    expect(await client.getBottle(bottle.id)).toEqual({ ...bottle, windowTo: 2035 });
  });
});
