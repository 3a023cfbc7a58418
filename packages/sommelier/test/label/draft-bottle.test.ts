import { CONFIDENCE_THRESHOLD } from "@corkwell/schemas/scan";
import fastCheck from "fast-check";
import { describe, expect, it } from "vitest";
import { PRODUCERS } from "../../src/knowledge/producers/index";
import { draftBottle } from "../../src/label/draft-bottle";
import { createProducerIndex } from "../../src/label/known-producers";
import { readLabel } from "../../src/label/read-label";
import { createLabelLines } from "./create-label-lines";

const CURRENT_YEAR = 2026;
const producerIndex = createProducerIndex(PRODUCERS);

function scanLines(lines) {
  return draftBottle(readLabel(lines, producerIndex, CURRENT_YEAR), CURRENT_YEAR);
}

function readDraft(description, overrides) {
  return scanLines(createLabelLines(description, overrides)).draft;
}

describe("inference", () => {
  it("completes a Chablis as white Chardonnay from France", () => {
    expect(readDraft("##CHABLIS | #DOMAINE VERNAUDON | 2020")).toMatchObject({
      region: "Chablis",
      country: "FR",
      colour: "white",
      grapes: ["Chardonnay"],
    });
  });

  it("gives a Gran Reserva a longer window than a Crianza", () => {
    const getWindowEnd = (term) => readDraft(`##BODEGAS ARNAL | #RIOJA | #${term} 2015`).windowTo;

    expect(getWindowEnd("GRAN RESERVA")).toBeGreaterThan(getWindowEnd("CRIANZA"));
  });

  it("highlights a colour that the region does not determine", () => {
    const { confidences } = scanLines(createLabelLines("##BODEGAS ARNAL | #RIOJA | 2019"));

    expect(confidences.colour).toBeLessThan(CONFIDENCE_THRESHOLD);
  });
});

describe("producer", () => {
  it.each([
    ["#QUINTA DO | ##VALE ESCURO | #DOURO", "Quinta do Vale Escuro"],
    ["##STONE HOLLOW | VINEYARDS | #MERLOT", "Stone Hollow Vineyards"],
    ["##SANCERRE | #Les Caillottes | #REMI VACHERET | Vigneron a Bue", "Rémi Vacheret"],
    ["#CHATEAU | ##D'ARGENTEL | #MEDOC", "Château d'Argentel"],
    ["##MEURSAULT | #BERTHAUD PERE & FILS", "Berthaud Père & Fils"],
  ])("reads the unknown producer of %s", (description, expectedProducer) => {
    expect(readDraft(description).producer).toBe(expectedProducer);
  });

  it("restores the spaces and accents of a known producer", () => {
    expect(readDraft("##MARQUESDECACERES | #RIOJA").producer).toBe("Marqués de Cáceres");
  });

  it("corrects an uncertain character of a known producer", () => {
    expect(readDraft("##TRIMBAOH | #ALSACE | #RIESLING", { confidence: 0.8 }).producer).toBe(
      "Trimbach",
    );
  });

  it.each([
    ["#CHATEAU | ##HAUT TALBOT | #BORDEAUX", "Château Haut Talbot"],
    ["##CHATEAU PALMAR | #MARGAUX", "Château Palmar"],
    ["##DOMAINE TALBOT | #SANCERRE", "Domaine Talbot"],
    ["##EAGLE RIDGE | #ZINFANDEL | LODI", "Eagle Ridge"],
  ])("does not replace %s with a similar known producer", (description, expectedProducer) => {
    expect(readDraft(description).producer).toBe(expectedProducer);
  });

  it("highlights the choice between two equally likely names", () => {
    const { confidences } = scanLines(
      createLabelLines("#ALTAMURANO | 2019 | #MERLOT | #FERRAVALLE"),
    );

    expect(confidences.producer).toBeLessThan(CONFIDENCE_THRESHOLD);
  });
});

describe("vintage", () => {
  it.each([
    ["EST. 1998 | 2018", 2018],
    ["SINCE | 2004", null],
    ["2019er", 2019],
    ["2 0 1 7", 2017],
    ["2O16", 2016],
    ["13.5% vol 1500 ml", null],
    ["Bottle No. 2014", null],
    ["Bottled in 2021", null],
    ["2000 bottles", null],
    ["2031", null],
    ["#2019 | 750 ml | 13% vol | MEDAILLE D'OR PARIS 2021", 2019],
  ])("reads %s as %s", (description, expectedVintage) => {
    expect(readDraft(`##STONE HOLLOW | #MERLOT | ${description}`).vintage).toBe(expectedVintage);
  });
});

describe("region", () => {
  it.each([
    [
      "##Bourgogne | Appellation Bourgogne Controlee | #Domaine Ravier | Gevrey-Chambertin - France",
      "Burgundy",
    ],
    ["##STONE HOLLOW | OREGON | DUNDEE HILLS", "Dundee Hills"],
    ["##CHATEAU DE MEURSAULT | #POMMARD", "Pommard"],
    ["##DOMAINE RAVIER | #NUITS-ST-GEORGES", "Nuits-Saint-Georges"],
    ["##BAROLO | #CANNUBI | ##GALLARETO", "Barolo"],
  ])("reads %s as %s", (description, expectedRegion) => {
    expect(readDraft(description).region).toBe(expectedRegion);
  });
});

describe("name", () => {
  it.each([
    ["##BAROLO | #CANNUBI | ##GALLARETO", "Barolo Cannubi"],
    ["##Penfolds | ##BIN 28 | #SHIRAZ", "Bin 28 Shiraz"],
    ["##WEINGUT BRENN | #Riesling Spatlese | MOSEL", "Riesling Spätlese"],
    ["##TAYLOR'S | #10 YEAR OLD | #TAWNY PORT", "Port 10 Year Old Tawny"],
    ["##CHATEAU ARGENTEL | #MEDOC", "Château Argentel"],
  ])("names %s %s", (description, expectedName) => {
    expect(readDraft(description).name).toBe(expectedName);
  });
});

describe("photo", () => {
  it("ignores a neighbouring bottle", () => {
    const neighbourLines = createLabelLines("###PENFOLDS | ##SHIRAZ | ##2015", { centerX: 0.36 });

    const { draft } = scanLines([
      ...createLabelLines("##GALLARETO | #BAROLO | 2016"),
      ...neighbourLines,
    ]);

    expect(draft).toMatchObject({ producer: "Gallareto", vintage: 2016, grapes: ["Nebbiolo"] });
  });

  it.each([
    "",
    "##NORTHGATE | #PALE ALE | EST. 2011",
    "##OLIVETO | #EXTRA VIRGIN OLIVE OIL | TOSCANA | HARVEST 2022",
    "##EMERGENCY EXIT",
  ])("finds no wine label in %j", (description) => {
    expect(scanLines(createLabelLines(description))).toBeNull();
  });

  it("keeps every confidence between 0 and 1 for arbitrary text", () => {
    const property = fastCheck.property(fastCheck.string({ unit: "grapheme" }), (text) => {
      const scan = scanLines(createLabelLines(`${text} | #MERLOT`));
      return Object.values(scan?.confidences ?? {}).every((value) => value >= 0 && value <= 1);
    });

    fastCheck.assert(property, { seed: 1 });
  });
});
