import { normalizeText } from "@corkwell/domain/text";
import { WINE_COLOURS } from "@corkwell/domain/wine";
import { describe, expect, it } from "vitest";
import { COUNTRIES } from "../../src/knowledge/countries";
import { GRAPES } from "../../src/knowledge/grapes/index";
import { WINE_TERMS } from "../../src/knowledge/label-vocabulary";
import { NAMED_WINES, TOP_PRODUCER_NAMES } from "../../src/knowledge/named-wines";
import { PRODUCERS } from "../../src/knowledge/producers/index";
import { REGIONS } from "../../src/knowledge/regions/index";
import { STYLE_RULES } from "../../src/knowledge/style-rules";
import { STYLES } from "../../src/knowledge/styles/index";
import {
  findCountry,
  findGrape,
  findProducer,
  findRegion,
  findStyle,
  listNames,
} from "../../src/wine/lookup";
import { listRegionPhrases } from "../../src/wine/vocabulary-index";

const regionWines = REGIONS.flatMap((region) => Object.values(region.wines));
const grapeStyleEntries = [...REGIONS, ...COUNTRIES].flatMap((origin) =>
  Object.entries(origin.grapeStyleIds ?? {}),
);

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function getNames(entries: readonly { name: string }[]) {
  return entries.map(({ name }) => name);
}

describe("knowledge size", () => {
  it.each([
    ["styles", STYLES, 170],
    ["grapes", GRAPES, 280],
    ["regions", REGIONS, 1150],
    ["described regions", REGIONS.filter((region) => region.description), 300],
  ])("has the minimum number of %s", (_label, entries, minimumCount) => {
    expect(entries.length).toBeGreaterThanOrEqual(minimumCount);
  });
});

describe("cross-references", () => {
  it("refers only to existing styles", () => {
    const styleIds = [
      ...[...GRAPES, ...regionWines, ...WINE_TERMS, ...NAMED_WINES, ...STYLE_RULES].flatMap(
        (entry) => entry.styleId ?? [],
      ),
      ...GRAPES.flatMap((grape) => Object.values(grape.synonymStyleIds ?? {})),
      ...STYLE_RULES.flatMap((rule) => rule.baseStyleIds),
      ...grapeStyleEntries.map(([, styleId]) => styleId),
      ...WINE_COLOURS,
    ];

    expect(styleIds.filter((styleId) => !findStyle(styleId))).toEqual([]);
  });

  it("refers to grapes by their primary name", () => {
    const grapeNames = [
      ...[...regionWines, ...NAMED_WINES].flatMap((wine) => wine.grapes),
      ...[...WINE_TERMS, ...STYLE_RULES].flatMap((entry) => entry.grapeName ?? []),
      ...grapeStyleEntries.map(([grapeName]) => grapeName),
    ];

    expect(grapeNames.filter((name) => findGrape(name)?.name !== name)).toEqual([]);
  });

  it("refers to countries by their code", () => {
    const countryCodes = new Set([...REGIONS, ...PRODUCERS].map((entry) => entry.country));

    expect([...countryCodes].filter((code) => code && findCountry(code) !== code)).toEqual([]);
  });

  it("locates each producer's region in the producer's country", () => {
    const invalidRegions = PRODUCERS.filter(
      ({ region, country }) => region && findRegion(region)?.country !== country,
    ).map(({ region }) => region);

    expect([...new Set(invalidRegions)]).toEqual([]);
  });

  it("refers only to existing producers", () => {
    const producerNames = [...TOP_PRODUCER_NAMES, ...NAMED_WINES.map((wine) => wine.producer)];

    expect(producerNames.filter((name) => !findProducer(name))).toEqual([]);
  });

  it("refers only to existing origins in named wines and terms", () => {
    const originNames = [
      ...NAMED_WINES.map((wine) => wine.region),
      ...WINE_TERMS.flatMap((term) => term.unrankedIn ?? []),
    ];

    expect(
      originNames.filter((name) => (findRegion(name)?.name ?? findCountry(name)) !== name),
    ).toEqual([]);
  });

  it("refers only to existing terms in style rules", () => {
    const termNames = STYLE_RULES.flatMap((rule) => rule.termName ?? []);

    expect(getNames(WINE_TERMS)).toEqual(expect.arrayContaining(termNames));
  });

  it("keeps the colour in every style rule", () => {
    const invalidRules = STYLE_RULES.filter((rule) =>
      rule.baseStyleIds.some(
        (styleId) => findStyle(styleId)?.colour !== findStyle(rule.styleId)?.colour,
      ),
    );

    expect(invalidRules).toEqual([]);
  });

  it("assigns synonym styles only to synonyms of the grape", () => {
    const invalidGrapes = GRAPES.filter((grape) =>
      Object.keys(grape.synonymStyleIds ?? {}).some((name) => !grape.synonyms.includes(name)),
    );

    expect(getNames(invalidGrapes)).toEqual([]);
  });

  it("gives each phrase a single meaning", () => {
    const phrases = [
      ...[...WINE_TERMS, ...GRAPES, ...COUNTRIES].flatMap(listNames),
      ...REGIONS.flatMap(listRegionPhrases),
    ];

    expect(findDuplicates(phrases.map(normalizeText))).toEqual([]);
  });
});

describe("regions", () => {
  it("has unique names and aliases", () => {
    expect(findDuplicates(REGIONS.flatMap(listNames).map(normalizeText))).toEqual([]);
  });

  it("has a style of the same colour for each colour", () => {
    const invalidRegions = REGIONS.filter(
      ({ colours, wines }) =>
        colours.length === 0 ||
        colours.some((colour) => findStyle(wines[colour]?.styleId ?? "")?.colour !== colour),
    );

    expect(getNames(invalidRegions)).toEqual([]);
  });

  it("makes its default colour", () => {
    const invalidRegions = REGIONS.filter(
      ({ colours, defaultColour }) => defaultColour && !colours.includes(defaultColour),
    );

    expect(getNames(invalidRegions)).toEqual([]);
  });
});

describe("styles", () => {
  it("has unique ids", () => {
    expect(findDuplicates(STYLES.map((style) => style.id))).toEqual([]);
  });

  it("has six to eight aromas", () => {
    expect(getNames(STYLES.filter(({ aromas }) => aromas.length < 6 || aromas.length > 8))).toEqual(
      [],
    );
  });

  it("has ascending ranges", () => {
    const invalidStyles = STYLES.filter((style) =>
      [style.servingCelsius, style.priceBandEur, ...Object.values(style.ageing)].some(
        ([minimum, maximum]) => minimum >= maximum,
      ),
    );

    expect(getNames(invalidStyles)).toEqual([]);
  });
});
