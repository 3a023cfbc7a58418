import { WINE_COLOURS } from "@corkwell/domain/wine";
import { describe, expect, it } from "vitest";
import { identifyWine } from "../../src/wine/identify-wine";

describe("identifyWine with a name only", () => {
  it.each([
    ["Chablis", "white", "chablis"],
    ["Meursault", "white", "cote-de-beaune-white"],
    ["Chassagne-Montrachet Rouge", "red", "cote-de-beaune"],
    ["Sancerre", "white", "loire-sauvignon"],
    ["Sancerre Rouge", "red", "pinot-noir"],
    ["chateauneuf du pape blanc", "white", "white-rhone"],
    ["St-Emilion", "red", "right-bank-bordeaux"],
    ["Bandol Rosé", "rose", "full-rose"],
    ["Vouvray Sec", "white", "loire-chenin"],
    ["Vouvray Moelleux", "dessert", "sweet-chenin"],
    ["Jurançon Sec", "white", "aromatic-white"],
    ["Riesling Kabinett", "white", "off-dry-riesling"],
    ["Riesling Spätlese", "white", "riesling-spatlese"],
    ["Mosel Riesling Spaetlese trocken", "white", "dry-riesling"],
    ["Riesling Auslese", "dessert", "riesling-auslese"],
    ["Spätburgunder Auslese trocken", "red", "spatburgunder"],
    ["White Zinfandel", "rose", "white-zinfandel"],
    ["Old Vine Zinfandel", "red", "zinfandel"],
    ["Rosé of Pinot Noir", "rose", "rose"],
    ["Moscato d'Asti", "sparkling", "moscato-d-asti"],
    ["Lambrusco Rosso", "sparkling", "lambrusco"],
    ["Montepulciano d'Abruzzo", "red", "montepulciano"],
    ["Vino Nobile di Montepulciano", "red", "vino-nobile"],
    ["Pinot Grigio", "white", "pinot-grigio"],
    ["Alsace Pinot Gris", "white", "pinot-gris"],
    ["Barossa Valley Shiraz", "red", "barossa-shiraz"],
    ["Napa Valley Chardonnay", "white", "oaked-chardonnay"],
    ["New Zealand Sauvignon Blanc", "white", "marlborough-sauvignon"],
    ["Champagne Brut Rosé", "sparkling", "rose-champagne"],
    ["Tokaji Furmint", "white", "dry-furmint"],
    ["Tokaji Aszú 5 Puttonyos", "dessert", "tokaji-aszu"],
    ["Fino", "fortified", "fino-sherry"],
    ["Ribera del Duero Tinto Fino", "red", "ribera-del-duero"],
    ["Pedro Ximénez Sherry", "fortified", "pedro-ximenez"],
    ["10 Year Old Tawny", "fortified", "tawny-port"],
    ["Fine White Port", "fortified", "white-port"],
    ["Late Bottled Vintage Port 2018", "fortified", "lbv-port"],
    ["Sercial Madeira 10 Years Old", "fortified", "dry-madeira"],
    ["Taylor's 2016", "fortified", "vintage-port"],
    ["Graham's 10 Year Old", "fortified", "tawny-port"],
    ["Château Lafite 1982", "red", "left-bank-bordeaux"],
    ["Krug", "sparkling", "champagne"],
    ["Bollinger Rosé", "sparkling", "rose-champagne"],
    ["Château Cheval Blanc", "red", "right-bank-bordeaux"],
    ["Ch. d'Yquem", "dessert", "sauternes"],
    ["Pavillon Blanc du Château Margaux", "white", "pessac-leognan-white"],
    ["Stellenbosch Pinotage", "red", "pinotage"],
    ["California Merlot", "red", "merlot"],
    ["Barolo Vigna Bosco", "red", "barolo"],
    ["Tignanello", "red", "super-tuscan"],
    ["Red Barn Chardonnay", "white", "chardonnay"],
    ["Château Moulin Blanc Pauillac", "red", "left-bank-bordeaux"],
  ])("identifies %s as %s with style %s", (name, colour, styleId) => {
    expect(identifyWine({ name })).toMatchObject({ colour, style: { id: styleId } });
  });

  it("infers the grape and country from an appellation", () => {
    expect(identifyWine({ name: "Chablis" })).toMatchObject({
      grapes: ["Chardonnay"],
      country: "FR",
    });
  });

  it("infers no grape for a region of varietal wines", () => {
    expect(identifyWine({ name: "Napa Valley" }).grapes).toEqual([]);
  });

  it.each([
    ["Riesling Kabinett", 2],
    ["Riesling Spätlese trocken", 1],
    ["Spätlese trocken", 1],
    ["Prosecco Brut", 1],
    ["Prosecco Extra Dry", 2],
    ["Champagne Demi-Sec", 3],
  ])("gives %s sweetness %i", (name, sweetness) => {
    expect(identifyWine({ name }).sweetness).toBe(sweetness);
  });

  it.each([
    ["Volnay 1er Cru", "premium"],
    ["Clos de Vougeot", "top"],
    ["Saint-Émilion Grand Cru", "premium"],
    ["Maipo Valley Gran Reserva", "standard"],
    ["Château Latour", "top"],
  ])("gives %s quality level %s", (name, qualityLevel) => {
    expect(identifyWine({ name }).qualityLevel).toBe(qualityLevel);
  });

  it.each([
    ["Marchesi di Barolo Barbera d'Alba", "Barbera d'Alba"],
    ["Château de Meursault Bourgogne Rouge", "Burgundy"],
    ["Cellier de Gigondas Vacqueyras", "Vacqueyras"],
  ])("ignores the region within the producer name of %s", (name, regionName) => {
    expect(identifyWine({ name }).region?.name).toBe(regionName);
  });

  it("reads the producer and vintage from a free string", () => {
    expect(identifyWine({ name: "2016 Lynch-Bages (75cl)" })).toMatchObject({
      vintage: 2016,
      producer: { name: "Château Lynch-Bages" },
      region: { name: "Pauillac" },
    });
  });

  it("does not read a founding year as the vintage", () => {
    expect(identifyWine({ name: "Example since 1921 Rioja 2019" }).vintage).toBe(2019);
  });

  it.each(["", "Grandad's bottle", "Burgundy", "California Reserve", "constructor"])(
    "returns no colour or style for %j",
    (name) => {
      expect(identifyWine({ name })).toMatchObject({ colour: null, style: null });
    },
  );
});

describe("identifyWine with given fields", () => {
  it("keeps fields that contradict the name", () => {
    const givenFields = {
      colour: "red",
      country: "IS",
      grapes: ["Homegrown"],
      vintage: 2001,
    } as const;

    expect(identifyWine({ name: "Chablis 2020", ...givenFields })).toMatchObject(givenFields);
  });

  it.each(WINE_COLOURS)("returns the generic style for colour %s alone", (colour) => {
    expect(identifyWine({ name: "Example", colour })).toMatchObject({
      style: { colour },
      styleSource: "colour",
    });
  });

  it.each([
    ["Burgundy", "Meursault", "Meursault"],
    ["Pomerol", "Les Graves", "Pomerol"],
    ["France, Bourgogne, Volnay", "Example", "Volnay"],
    ["Bordeaux", "Château Talbot", "Saint-Julien"],
  ])("combines region %s and name %s into %s", (region, name, expectedRegionName) => {
    expect(identifyWine({ name, region }).region?.name).toBe(expectedRegionName);
  });

  it("keeps the dessert style of a Sauternes given as white", () => {
    expect(identifyWine({ name: "Sauternes", colour: "white" })).toMatchObject({
      colour: "white",
      style: { id: "sauternes" },
    });
  });

  it("ignores a region outside the given country", () => {
    expect(identifyWine({ name: "Hermitage Shiraz", country: "AU" })).toMatchObject({
      region: null,
      style: { id: "australian-shiraz" },
    });
  });

  it("widens a producer's home region that excludes the grape", () => {
    expect(identifyWine({ name: "Barbera", producer: "Giacomo Conterno" })).toMatchObject({
      region: { name: "Langhe" },
      style: { id: "barbera" },
      qualityLevel: "standard",
    });
  });

  it("infers no colour for an unknown cuvée of a producer that makes several colours", () => {
    expect(identifyWine({ name: "Example", producer: "Muga" })).toMatchObject({
      colour: null,
      country: "ES",
    });
  });

  it("takes the style from the grape synonym in the name", () => {
    expect(identifyWine({ name: "Pinot Grigio", grapes: ["Pinot Gris"] }).style?.id).toBe(
      "pinot-grigio",
    );
  });

  it("ignores a named wine of another producer", () => {
    expect(identifyWine({ name: "Grange", producer: "Example" }).style).toBeNull();
  });
});
