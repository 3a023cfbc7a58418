import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { readCellarFile } from "../src/cellar/read-cellar-file";

function readFile(content, options = {}) {
  return readCellarFile(Buffer.from(content), {
    currentYear: 2027,
    userCurrency: "EUR",
    ...options,
  });
}

async function readWines(content, options = {}) {
  return (await readFile(content, options)).entries
    .map(({ wine }) => wine)
    .filter(({ quantity }) => quantity > 0);
}

describe("file forms", () => {
  const ROWS = [
    ["Producer", "Wine", "Vintage", "Quantity", "Price"],
    ["La Rioja Alta", "Viña Ardanza", "2015", "6", "€29.50"],
  ];
  const joinRows = (delimiter = ",") => ROWS.map((row) => row.join(delimiter)).join("\n");

  it.each([
    ["UTF-8", joinRows()],
    ["a byte order mark", `\ufeff${joinRows()}`],
    ["UTF-16 LE", iconv.encode(joinRows("\t"), "utf16le", { addBOM: true })],
    ["UTF-16 BE", iconv.encode(joinRows(), "utf16be", { addBOM: true })],
    ["Windows-1252", iconv.encode(joinRows(), "win1252")],
    ["semicolons and decimal commas", joinRows(";").replace("29.50", "29,50")],
    ["upper-case headers", joinRows().replace(/^.*/, (header) => header.toUpperCase())],
    ["a title and empty rows", `My wine, 2027\r\n\r\n;;;;\r\n${joinRows(";")}\n\n`],
  ])("reads a file with %s", async (_, content) => {
    expect(await readWines(content)).toMatchObject([
      {
        producer: "La Rioja Alta",
        name: "Viña Ardanza",
        vintage: 2015,
        quantity: 6,
        pricePaid: 29.5,
        currency: "EUR",
      },
    ]);
  });

  it("reads the chosen sheet of a workbook", async () => {
    const workbook = await writeWorkbook([
      { sheet: "Reds", data: ROWS },
      {
        sheet: "Whites",
        data: [
          ["Wine", "Vintage", "Qty"],
          ["Chablis", 2022, 3],
        ],
      },
    ]).toBuffer();

    expect(await readFile(workbook, { sheetName: "Whites" })).toMatchObject({
      sheetNames: ["Reds", "Whites"],
      entries: [{ wine: { name: "Chablis", vintage: 2022, quantity: 3 } }],
    });
  });

  it.each([
    "wineName,producer,vintage,quantity",
    "Vin,Domaine,Millésime,Nombre",
    "Wein,Weingut,Jahrgang,Anzahl",
    "Vino,Produttore,Annata,Quantità",
    "Nombre,Bodega,Añada,Cantidad",
  ])("maps the headers %s", async (header) => {
    expect(await readWines(`${header}\nRosso,Example,2019,12`)).toMatchObject([
      { name: "Rosso", producer: "Example", vintage: 2019, quantity: 12 },
    ]);
  });

  it.each([
    ["header_not_found", ""],
    ["header_not_found", "Date,Amount\n2027-01-01,12"],
    ["malformed_quotes", 'Wine,Quantity\n"Barolo,2\nChablis,3'],
    ["unsupported_file", "PK\x03\x04 truncated"],
    ["unsupported_file", Buffer.from("89504e470d0a1a0a0000000d49484452", "hex")],
  ])("reports %s", async (code, content) => {
    await expect(readFile(content)).rejects.toMatchObject({ code });
  });
});

describe("stock", () => {
  it.each([
    ["list", "Quantity\tPending\tWine\n6\t1\tBarolo\n0\t3\tChablis"],
    ["inventory", `Location\tWine\n${"Cellar\tBarolo\n".repeat(6)}(pending)\tChablis`],
    [
      "bottles",
      `BottleState\tQuantity\tWine\n${"1\t1\tBarolo\n".repeat(6)}0\t1\tBarolo\n-1\t1\tChablis\n(1)\t1\tChablis`,
    ],
  ])("counts only the 6 bottles in stock in CellarTracker's %s layout", async (_, content) => {
    expect(await readWines(content)).toMatchObject([{ name: "Barolo", quantity: 6 }]);
  });

  it.each([
    ["cellar.csv", "Winery,Wine name,Scan date\nVietti,Barolo,2026-01-01"],
    ["cellar.csv", "Winery,Wine name,Scan date,Cellar count\nVietti,Barolo,2026-01-01,"],
    ["My Cellar", "iConsumed,Wine\n17,Barolo"],
  ])("adds nothing from a history and advises %s", async (expectedExport, content) => {
    expect(await readFile(content)).toMatchObject({
      entries: [],
      advice: expect.stringContaining(expectedExport),
    });
  });

  it("adds the rows of a scan history that have a cellar count", async () => {
    expect(
      await readWines("Wine name,Scan date,Cellar count\nBarolo,2026-01-01,2\nChablis,2026-01-02,"),
    ).toMatchObject([{ name: "Barolo", quantity: 2 }]);
  });

  it("reads N.V. below an empty row", async () => {
    expect(
      await readWines(',,,\n"Producer","Wine","Vintage","Quantity"\n"Example","Brut","N.V.","2"'),
    ).toMatchObject([{ vintage: null, quantity: 2 }]);
  });

  it("keeps bottle sizes in separate rows", async () => {
    expect(await readWines("Wine,Size\nBarolo,750ml\nBarolo,1.5L\nBarolo,75 cl")).toMatchObject([
      { volumeMl: 750, quantity: 2 },
      { volumeMl: 1500, quantity: 1 },
    ]);
  });

  it.each([
    ["Barolo,2016,2 cases", "“2 cases”"],
    ["Barolo,2016,2 boxes", "“2 boxes”"],
    ["Barolo,2016,", "quantity is empty"],
    ["Barolo,16,2", "“16”"],
    ["Barolo, Cannubi,2016,2", "more cells"],
    ["Total,,8", "total"],
    [",2016,2", "no name"],
  ])("skips the row %s with its reason", async (row, expectedText) => {
    expect((await readFile(`Wine,Vintage,Quantity\n${row}`)).skippedRows).toEqual([
      { rowNumber: 2, reason: expect.stringContaining(expectedText) },
    ]);
  });
});

describe("values", () => {
  it.each([
    ["Vintage", "1001", { vintage: null }],
    ["Vintage", "8888", { vintage: null }],
    ["EndConsume", "9999", { windowTo: null }],
    ["Producer", "Unknown", { producer: "" }],
    ["Price", "0", { pricePaid: null }],
    ["Valuation", "80", { pricePaid: null }],
    ["Price", "76.3512", { pricePaid: 76.35 }],
    ["Price", "1.250,00", { pricePaid: 1250 }],
    ["Price", "£18", { pricePaid: 18, currency: "GBP" }],
    ["Average Purchase Price (USD)", "18", { pricePaid: 18, currency: "USD" }],
    ["Price", "1.234", { pricePaid: null, notes: "Price: 1.234" }],
    ["Drink Window", "2024–2030", { windowFrom: 2024, windowTo: 2030 }],
    ["Drink Window", "2024-30", { windowFrom: 2024, windowTo: 2030 }],
    ["Drink Window", "until 2030", { windowFrom: null, windowTo: 2030 }],
    ["Drink by", "31/12/2030", { windowTo: 2030 }],
    ["Type", "White - Sweet/Dessert", { colour: "dessert" }],
    ["Couleur", "Rouge", { colour: "red" }],
    ["Pays", "Afrique du Sud", { country: "ZA" }],
    ["Locale", "France, Bordeaux, Pomerol", { country: "FR", region: "Pomerol" }],
    ["Grapes", "60% Merlot, 40% Cabernet Franc", { grapes: ["Merlot", "Cabernet Franc"] }],
    ["Format", "Magnum", { volumeMl: 1500 }],
    ["Inhalt", "0,375", { volumeMl: 375 }],
  ])("reads %s %s", async (header, text, expectedFields) => {
    expect(await readWines(`Wine;${header}\nUncle Bo's;${text}`)).toMatchObject([
      { notes: "", ...expectedFields },
    ]);
  });

  it("reads an ambiguous price by the other prices of its column", async () => {
    expect(await readWines("Wine;Price\nA;1.234\nB;24,50")).toMatchObject([
      { pricePaid: 1234 },
      { pricePaid: 24.5 },
    ]);
  });

  it("combines colour and category", async () => {
    expect(await readWines("Wine,Color,Category\nBrut,White,Sparkling")).toMatchObject([
      { colour: "sparkling" },
    ]);
  });

  it("fills missing fields from the wine knowledge", async () => {
    expect(await readWines("Wine,Vintage\nChablis,2022")).toMatchObject([
      { colour: "white", country: "FR", grapes: ["Chardonnay"], windowTo: expect.any(Number) },
    ]);
  });

  it("never overwrites a value in the file", async () => {
    expect(
      await readWines(
        "Wine,Vintage,Colour,Country,Grape,Drink by\nChablis,2022,Red,USA,Gamay,2050",
      ),
    ).toMatchObject([
      { colour: "red", country: "US", grapes: ["Gamay"], windowFrom: null, windowTo: 2050 },
    ]);
  });
});
