import { describe, expect, it } from "vitest";
import { DEFAULT_CELLAR_FILTER, filterBottles, getRegionKey } from "../src/cellar-filter";
import { buildSearchIndex, searchBottles } from "../src/cellar-search";
import { sortBottles } from "../src/cellar-sort";

const CURRENT_YEAR = 2025;
const DEFAULTS = {
  quantity: 1,
  placeId: null,
  bin: "",
  pricePaid: null,
  currency: "EUR",
  windowFrom: null,
  windowTo: null,
};
const BOTTLES = [
  {
    id: "macon",
    name: "Mâcon-Villages",
    producer: "Louis Jadot",
    vintage: 2022,
    region: "Mâcon",
    country: "FR",
    colour: "white",
    grapes: ["Chardonnay"],
    windowTo: 2026,
    pricePaid: 14,
  },
  {
    id: "prum",
    name: "Wehlener Sonnenuhr",
    producer: "Joh. Jos. Prüm",
    vintage: 2019,
    region: "Mosel",
    country: "DE",
    colour: "white",
    grapes: ["Riesling"],
    windowFrom: 2024,
    windowTo: 2045,
    placeId: "fridge",
  },
  {
    id: "brut",
    name: "Étoile Brut",
    producer: "Pol Roger",
    vintage: null,
    region: "Champagne",
    country: "FR",
    colour: "sparkling",
    grapes: [],
    pricePaid: 9000,
    currency: "JPY",
  },
  {
    id: "rioja",
    name: "Gran Reserva",
    producer: "Muga",
    vintage: 2016,
    region: "Rioja",
    country: "ES",
    colour: "red",
    grapes: ["Tempranillo"],
    windowFrom: 2028,
    windowTo: 2040,
    bin: "B4",
  },
].map((bottle, index) => ({
  ...DEFAULTS,
  ...bottle,
  createdAt: `2024-01-0${index + 1}T00:00:00.000Z`,
}));

const getIds = (bottles) => bottles.map(({ id }) => id);

describe("searchBottles", () => {
  const index = buildSearchIndex(BOTTLES);

  it.each([
    ["macon", "macon"],
    ["prum", "prum"],
    ["PRÜM", "prum"],
    ["etoile", "brut"],
  ])("ignores case and accents in %j", (query, expectedId) => {
    expect(getIds(searchBottles(index, query))).toEqual([expectedId]);
  });

  it.each([
    ["reisling", "prum"],
    ["pruem", "prum"],
    ["roija", "rioja"],
    ["shampagne", "brut"],
    ["chardonay", "macon"],
    ["jadot chardonnnay", "macon"],
  ])("corrects the typo in %j", (query, expectedId) => {
    expect(getIds(searchBottles(index, query))).toEqual([expectedId]);
  });

  it.each([
    ["nv", "brut"],
    ["2016", "rioja"],
    ["b4", "rioja"],
    ["germany", "prum"],
    ["white france", "macon"],
  ])("matches %j outside the name", (query, expectedId) => {
    expect(getIds(searchBottles(index, query))).toEqual([expectedId]);
  });

  it.each(["zzz", "2018", "muga riesling", "merlot", "malbec", "rose", "port"])(
    "finds nothing for %j",
    (query) => {
      expect(searchBottles(index, query)).toEqual([]);
    },
  );

  it("returns every bottle for a blank query", () => {
    expect(searchBottles(index, "  ")).toEqual(BOTTLES);
  });
});

describe("sortBottles", () => {
  it.each([
    ["name", "ascending", ["brut", "rioja", "macon", "prum"]],
    ["drinkBy", "ascending", ["macon", "rioja", "prum", "brut"]],
    ["added", "descending", ["rioja", "brut", "prum", "macon"]],
  ])("sorts by %s, %s", (key, direction, expectedIds) => {
    expect(getIds(sortBottles(BOTTLES, { key, direction }))).toEqual(expectedIds);
  });

  it.each([
    ["ascending", [2016, 2019, 2022, null]],
    ["descending", [2022, 2019, 2016, null]],
  ])("puts NV after the %s vintages", (direction, expectedVintages) => {
    const sortedBottles = sortBottles(BOTTLES, { key: "vintage", direction });

    expect(sortedBottles.map(({ vintage }) => vintage)).toEqual(expectedVintages);
  });
});

describe("filterBottles", () => {
  const bottles = [...BOTTLES, { ...BOTTLES[0], id: "finished", quantity: 0 }];

  it.each([
    [{}, ["macon", "prum", "brut", "rioja"]],
    [{ stock: "finished" }, ["finished"]],
    [{ colours: ["red", "sparkling"] }, ["brut", "rioja"]],
    [{ regionKeys: [getRegionKey("MACON")] }, ["macon"]],
    [{ colours: ["white"], placeIds: [null] }, ["macon"]],
    [{ windowStatuses: ["too_young"] }, ["rioja"]],
    [{ readyYear: 2030 }, ["prum", "rioja"]],
    [{ currency: "EUR" }, ["macon"]],
    [{ drinkSoon: true }, ["macon"]],
  ])("applies %j", (filter, expectedIds) => {
    const matches = filterBottles(bottles, { ...DEFAULT_CELLAR_FILTER, ...filter }, CURRENT_YEAR);

    expect(getIds(matches)).toEqual(expectedIds);
  });
});
