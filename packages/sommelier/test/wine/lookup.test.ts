import { describe, expect, it } from "vitest";
import {
  findCountry,
  findGrape,
  findProducer,
  findRegion,
  getRegionPath,
  getStyle,
} from "../../src/wine/lookup";
import { findProducerMentions, findRegionMentions } from "../../src/wine/mentions";
import { suggestGrapes, suggestProducers, suggestRegions } from "../../src/wine/suggestions";

describe("lookup", () => {
  it("ignores case, accents and abbreviations", () => {
    expect(findRegion("nuits st georges")?.name).toBe("Nuits-Saint-Georges");
  });

  it("resolves a grape synonym", () => {
    expect(findGrape("Tinta Roriz")?.name).toBe("Tempranillo");
  });

  it.each(["Espagne", "españa", "ES"])("resolves country %s", (name) => {
    expect(findCountry(name)).toBe("ES");
  });

  it("resolves a producer without its title", () => {
    expect(findProducer("Yquem")?.name).toBe("Château d'Yquem");
  });

  it("does not exchange a producer's title", () => {
    expect(findProducer("Bodegas Talbot")).toBeNull();
  });

  it("lists a region before its ancestors", () => {
    const path = getRegionPath(findRegion("Barolo")!);

    expect(path.map(({ name }) => name)).toEqual(["Barolo", "Langhe", "Piedmont"]);
  });

  it("throws for an unknown styleId", () => {
    expect(() => getStyle("unknown")).toThrow('styleId "unknown"');
  });
});

describe("mentions", () => {
  it("returns the longest phrase with its token range", () => {
    expect(findRegionMentions("a good chianti classico")).toMatchObject([
      { phrase: "Chianti Classico", start: 2, end: 4 },
    ]);
  });

  it("omits a region whose name is a common word", () => {
    expect(findRegionMentions("beef Wellington with orange")).toEqual([]);
  });

  it("does not read a region as the producer named after it", () => {
    expect(findProducerMentions("Margaux")).toEqual([]);
  });
});

describe("suggestions", () => {
  it("matches a producer without its title", () => {
    expect(suggestProducers("lynch b")[0]?.name).toBe("Château Lynch-Bages");
  });

  it("ranks a prefix match before a later word", () => {
    expect(suggestRegions("st emi")[0]?.name).toBe("Saint-Émilion");
  });

  it("returns the grape synonym that matched", () => {
    expect(suggestGrapes("shi")[0]).toBe("Shiraz");
  });

  it("returns at most limit results", () => {
    expect(suggestRegions("c", 3)).toHaveLength(3);
  });

  it("returns nothing for a blank query", () => {
    expect(suggestProducers(" ")).toEqual([]);
  });
});
