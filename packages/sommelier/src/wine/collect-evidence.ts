import { memoizeByText } from "@corkwell/domain/memoize";
import type { WineColour, WineDescription } from "@corkwell/domain/wine";
import type { Grape, NamedWine, Producer, Region, WineTerm } from "../knowledge/types";
import { findCountry, findGrape, findProducer, findRegion, isWithinRegion } from "./lookup";
import { findGrapeMentions, findRegionMentions } from "./mentions";
import { parseWineName, type ParsedWineName } from "./parse-wine-name";

/** What the fields of a WineDescription state, resolved to knowledge entries. */
export interface WineEvidence {
  producer: Producer | null;
  namedWine: NamedWine | null;
  /** The region that the `region` field or the name states. */
  statedRegion: Region | null;
  /** `statedRegion`, or the region that the named wine or the producer implies. */
  region: Region | null;
  /** True if `region` is only the home of a producer, and the name is an unknown wine of theirs. */
  isUnknownCuvee: boolean;
  country: string | null;
  /** The spelling of each stated grape, including grapes that are not in the knowledge. */
  grapeNames: readonly string[];
  grapes: readonly Grape[];
  /** The spelling of the first grape. The name's spelling is preferred to the field's. */
  mainGrapeSpelling: string;
  terms: readonly WineTerm[];
  qualifyingTerm: WineTerm | null;
  vintage: number | null;
}

/** Reads a `region` field, which may hold a path such as "France, Burgundy, Meursault". */
const parseRegionField = memoizeByText((text): Region[] => {
  const region = findRegion(text);
  return region ? [region] : findRegionMentions(text).map(({ value }) => value);
});

/** Reads an item of the `grapes` field, which may hold more than the name, as in "80% Merlot". */
export const parseGrapeField = memoizeByText(
  (text): Grape | null => findGrape(text) ?? findGrapeMentions(text)[0]?.value ?? null,
);

/** Returns the first of `regions`, or the most specific later one that lies within it. */
function selectRegion(regions: readonly Region[]): Region | null {
  return regions.reduce<Region | null>(
    (selected, region) => (!selected || isWithinRegion(region, selected.name) ? region : selected),
    null,
  );
}

function findStatedRegion(
  regions: readonly Region[],
  givenCountry: string | null,
  producer: Producer | null,
): Region | null {
  const preferredCountry = givenCountry ?? producer?.country;
  const preferredRegion = selectRegion(
    regions.filter(({ country }) => country === preferredCountry),
  );
  return preferredRegion ?? (givenCountry ? null : selectRegion(regions));
}

/** Rejects a named wine whose producer or country differs from the stated one. */
function findNamedWine(
  { namedWine, producer }: ParsedWineName,
  givenProducerName: string,
  statedCountry: string | null,
): NamedWine | null {
  if (!namedWine) return null;
  const owner = findProducer(namedWine.producer);
  const statedProducer = givenProducerName ? findProducer(givenProducerName) : (producer ?? owner);
  const isCountryConsistent = !statedCountry || statedCountry === owner?.country;
  return statedProducer === owner && isCountryConsistent ? namedWine : null;
}

function isSingleEstate(producer: Producer | null): boolean {
  return producer?.name.startsWith("Château ") ?? false;
}

/** The origin of a named wine or a single estate narrows a stated region that contains it. */
function resolveRegion(
  statedRegion: Region | null,
  namedWine: NamedWine | null,
  producer: Producer | null,
): Region | null {
  const impliedRegion = findRegion(namedWine?.region ?? producer?.region ?? "");
  if (!statedRegion || !impliedRegion) return statedRegion ?? impliedRegion;
  const isSingleOrigin = namedWine !== null || isSingleEstate(producer);
  return isSingleOrigin && isWithinRegion(impliedRegion, statedRegion.name)
    ? impliedRegion
    : statedRegion;
}

/** Returns the colour of an appellation that prescribes its grapes and allows no other colour. */
export function getRequiredColour(region: Region | null): WineColour | null {
  const colour = region?.colours.length === 1 ? region.defaultColour : null;
  return colour && region?.wines[colour]?.areGrapesImplied ? colour : null;
}

/** Omits a grape name that can only be a proper name, such as the white Bosco in "Barolo Bosco". */
function listPlausibleGrapeNames({ grapeNames }: ParsedWineName, region: Region | null): string[] {
  const colour = getRequiredColour(region);
  if (colour !== "red" && colour !== "white") return grapeNames;
  return grapeNames.filter((name) => findGrape(name)?.colour === colour);
}

export function collectEvidence(description: WineDescription): WineEvidence {
  const producerName = description.producer?.trim() ?? "";
  const regionText = description.region ?? "";
  const parsedName = parseWineName(description.name, producerName);
  const statedProducer = producerName ? findProducer(producerName) : parsedName.producer;

  const givenCountry = findCountry(description.country ?? "") ?? findCountry(regionText);
  const regions = [...parseRegionField(regionText), ...parsedName.regions];
  const statedRegion = findStatedRegion(regions, givenCountry, statedProducer);
  const statedCountry = givenCountry ?? statedRegion?.country ?? parsedName.country;

  const namedWine = findNamedWine(parsedName, producerName, statedCountry);
  const producer = namedWine ? findProducer(namedWine.producer) : statedProducer;
  const isForeignProducer = Boolean(
    statedCountry && producer?.country && producer.country !== statedCountry,
  );
  const canUseHomeRegion = !isForeignProducer && parsedName.regions.length === 0;
  const region =
    resolveRegion(statedRegion, namedWine, canUseHomeRegion ? producer : null) ??
    (statedCountry ? null : parsedName.producerRegion);

  const grapeNames = description.grapes?.length
    ? description.grapes
    : listPlausibleGrapeNames(parsedName, statedRegion);
  const grapes = grapeNames.map(parseGrapeField).filter((grape) => grape !== null);
  return {
    producer: isForeignProducer && !producerName ? null : producer,
    namedWine,
    statedRegion,
    region,
    isUnknownCuvee: !statedRegion && parsedName.hasUnknownWords && !isSingleEstate(producer),
    country: statedCountry ?? region?.country ?? (producer?.country || null),
    grapeNames,
    grapes,
    mainGrapeSpelling:
      parsedName.grapeNames.find((name) => findGrape(name) === grapes[0]) ?? grapeNames[0] ?? "",
    terms: parsedName.terms,
    qualifyingTerm: parsedName.qualifyingTerm,
    vintage: description.vintage ?? parsedName.vintage,
  };
}
