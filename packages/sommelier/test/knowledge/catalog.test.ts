import { tokenizeText } from "@corkwell/domain/text";
import { getWineKey, QUIZ_STYLES } from "@corkwell/domain/wine";
import { describe, expect, it } from "vitest";

import { CATALOG_WINES } from "../../src/knowledge/catalog/index";
import { findGrape, findProducer, findRegion, findStyle, getStyle } from "../../src/wine/lookup";

function findInvalidWineIds(isValid) {
  return CATALOG_WINES.filter((wine) => !isValid(wine)).map(({ id }) => id);
}

describe("CATALOG_WINES entries", () => {
  it.each([
    ["id", ({ id }) => id],
    ["wine key", getWineKey],
    ["six-word description prefix", (wine) => tokenizeText(wine.description).slice(0, 6).join(" ")],
  ])("have a unique %s", (_keyName, getKey) => {
    const keys = CATALOG_WINES.map(getKey);
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it("have kebab-case ids", () => {
    expect(findInvalidWineIds(({ id }) => /^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  });

  it("reference a producer by its canonical name", () => {
    expect(findInvalidWineIds(({ producer }) => findProducer(producer)?.name === producer)).toEqual(
      [],
    );
  });

  it("have the country of their producer", () => {
    expect(
      findInvalidWineIds(({ producer, country }) => findProducer(producer)?.country === country),
    ).toEqual([]);
  });

  it("reference a region of their country", () => {
    const invalidRegions = CATALOG_WINES.filter(
      ({ region, country }) => findRegion(region)?.country !== country,
    ).map(({ region }) => region);
    expect(invalidRegions).toEqual([]);
  });

  it("list at least one grape", () => {
    expect(findInvalidWineIds(({ grapes }) => grapes.length > 0)).toEqual([]);
  });

  it("reference only known grapes", () => {
    const grapeNames = CATALOG_WINES.flatMap(({ grapes }) => grapes);
    expect(grapeNames.filter((name) => !findGrape(name))).toEqual([]);
  });

  it("reference a style of their colour", () => {
    expect(
      findInvalidWineIds(({ styleId, colour }) => findStyle(styleId)?.colour === colour),
    ).toEqual([]);
  });

  it("have a positive, ascending price band", () => {
    expect(findInvalidWineIds(({ priceBandEur: { min, max } }) => min > 0 && max > min)).toEqual(
      [],
    );
  });

  it("have a description of 40 to 140 characters that ends with a period", () => {
    expect(findInvalidWineIds(({ description }) => /^.{39,139}\.$/.test(description))).toEqual([]);
  });
});

describe("CATALOG_WINES coverage", () => {
  it("has at least 720 wines", () => {
    expect(CATALOG_WINES.length).toBeGreaterThanOrEqual(720);
  });

  it("has 180 daily picks within a budget of 10 EUR", () => {
    const affordableWines = CATALOG_WINES.filter(({ priceBandEur }) => priceBandEur.max <= 10);
    expect(affordableWines.length).toBeGreaterThanOrEqual(180);
  });

  it.each(QUIZ_STYLES)("has 20 %s wines within a budget of 15 EUR", (quizStyle) => {
    const affordableWines = CATALOG_WINES.filter(
      ({ styleId, priceBandEur }) =>
        getStyle(styleId).quizStyle === quizStyle && priceBandEur.max <= 15,
    );
    expect(affordableWines.length).toBeGreaterThanOrEqual(20);
  });
});
