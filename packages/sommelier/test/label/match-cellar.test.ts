import { describe, expect, it } from "vitest";
import { PRODUCERS } from "../../src/knowledge/producers/index";
import { createProducerIndex } from "../../src/label/known-producers";
import { createCellarIndex, matchCellar } from "../../src/label/match-cellar";
import { readLabel } from "../../src/label/read-label";
import { createLabelLines } from "./create-label-lines";

const producerIndex = createProducerIndex(PRODUCERS);
const AUSLESE_LABEL =
  "##WEINGUT BRENNTAL | #2020 | #Wehlener Sonnenuhr | #Riesling Auslese | MOSEL";
const AUSLESE = {
  producer: "Weingut Brenntal",
  name: "Wehlener Sonnenuhr Riesling Auslese",
  vintage: 2020,
};

/** The id of each bottle is its index. */
function searchCellar(description, bottles) {
  const cellarIndex = createCellarIndex(
    bottles.map((bottle, index) => ({ id: String(index), quantity: 1, ...bottle })),
  );
  return matchCellar(readLabel(createLabelLines(description), producerIndex, 2026), cellarIndex);
}

describe("matchCellar", () => {
  it.each([
    ["scanned", AUSLESE],
    ["typed", { ...AUSLESE, producer: "brenntal", name: "auslese wehlener sonnenuhr" }],
    [
      "imported",
      { producer: "", name: "2020 Brenntal Riesling Wehlener Sonnenuhr Auslese", vintage: 2020 },
    ],
  ])("matches a bottle that was %s", (_source, bottle) => {
    expect(searchCellar(AUSLESE_LABEL, [bottle]).matchedBottleId).toBe("0");
  });

  it.each([
    ["Prädikat", { name: "Wehlener Sonnenuhr Riesling Spätlese" }],
    ["vintage", { vintage: 2019 }],
    ["vineyard", { name: "Ürziger Würzgarten Riesling Auslese" }],
  ])("only offers a bottle of another %s", (_attribute, fields) => {
    expect(searchCellar(AUSLESE_LABEL, [{ ...AUSLESE, ...fields }])).toEqual({
      matchedBottleId: null,
      candidateBottleIds: ["0"],
    });
  });

  it.each([
    ["##DOMAINE RAVIER | #MEURSAULT", { producer: "Domaine Ravier", name: "Bourgogne" }],
    [
      "##DOMAINE RAVIER | #MEURSAULT | #Les Narvaux",
      { producer: "Domaine Ravier", name: "Meursault" },
    ],
    ["##BODEGAS ARNAL | #RIOJA | #GRAN RESERVA", { producer: "Bodegas Arnal", name: "Reserva" }],
    ["##CHATEAU ARGENTEL | #MARGAUX", { producer: "Château Margaux", name: "Château Margaux" }],
    ["##MOET & CHANDON | #NECTAR IMPERIAL", { producer: "Moët & Chandon", name: "Impérial" }],
    ["##Penfolds | #BIN 28 | #SHIRAZ", { producer: "Penfolds", name: "Shiraz" }],
    ["##STONE HOLLOW | #MERLOT", { producer: "Stone Hollow", name: "Malbec" }],
    ["##Penfolds | #BIN 28 | #SHIRAZ", { producer: "Penfolds", name: "Bin 128 Shiraz" }],
    ["##CHATEAU LATOUR-MARTILLAC", { producer: "Château Latour", name: "Château Latour" }],
    [
      "##TAYLOR'S | #20 YEAR OLD | #TAWNY PORT",
      { producer: "Taylor's", name: "10 Year Old Tawny" },
    ],
    ["##DISZNOKO | #TOKAJI | #6 PUTTONYOS", { producer: "Disznókő", name: "Tokaji 5 Puttonyos" }],
  ])("does not match %s to %j", (description, bottle) => {
    expect(searchCellar(description, [bottle]).matchedBottleId).toBeNull();
  });

  it("matches a grape by its synonym", () => {
    const bottle = { producer: "Stone Hollow", name: "Syrah" };

    expect(searchCellar("##STONE HOLLOW | #SHIRAZ", [bottle]).matchedBottleId).toBe("0");
  });

  it("matches the printed vintage among 60", () => {
    const bottles = Array.from({ length: 60 }, (_, index) => ({
      ...AUSLESE,
      vintage: 1965 + index,
    }));

    expect(searchCellar(AUSLESE_LABEL, bottles).matchedBottleId).toBe("55");
  });

  it("offers both rows of a wine that is stored in two places", () => {
    expect(searchCellar(AUSLESE_LABEL, [AUSLESE, AUSLESE])).toEqual({
      matchedBottleId: null,
      candidateBottleIds: ["0", "1"],
    });
  });

  it("prefers a row in stock to an empty one", () => {
    expect(
      searchCellar(AUSLESE_LABEL, [{ ...AUSLESE, quantity: 0 }, AUSLESE]).matchedBottleId,
    ).toBe("1");
  });

  it("does not offer another producer's wine", () => {
    const bottle = { ...AUSLESE, producer: "Dr. Loosen" };

    expect(searchCellar(AUSLESE_LABEL, [bottle]).candidateBottleIds).toEqual([]);
  });
});
