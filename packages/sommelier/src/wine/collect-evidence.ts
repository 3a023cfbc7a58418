import type { WineDescription } from "@corkwell/domain/wine";
import type { Grape, NamedWine, Producer, Region, WineTerm } from "../knowledge/types";
import { findCountry, findGrape, findProducer, findRegion, isWithinRegion } from "./lookup";
import { memoizeByText } from "./memoize";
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
  country: string | null;
  /** The spelling of each stated grape, including grapes that are not in the knowledge. */
  grapeNames: readonly string[];
  grapes: readonly Grape[];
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

/** A château is a single estate, so its home region narrows a stated region that contains it. */
function resolveRegion(
  statedRegion: Region | null,
  namedWine: NamedWine | null,
  producer: Producer | null,
): Region | null {
  const impliedRegion = findRegion(namedWine?.region ?? producer?.region ?? "");
  if (!statedRegion || !impliedRegion) return statedRegion ?? impliedRegion;
  const isSingleOrigin = namedWine !== null || producer?.name.startsWith("Château ");
  return isSingleOrigin && isWithinRegion(impliedRegion, statedRegion.name)
    ? impliedRegion
    : statedRegion;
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

  const grapeNames = description.grapes?.length ? description.grapes : parsedName.grapeNames;
  return {
    producer: isForeignProducer && !producerName ? null : producer,
    namedWine,
    statedRegion,
    region,
    country: statedCountry ?? region?.country ?? (producer?.country || null),
    grapeNames,
    grapes: grapeNames.map(parseGrapeField).filter((grape) => grape !== null),
    terms: parsedName.terms,
    qualifyingTerm: parsedName.qualifyingTerm,
    vintage: description.vintage ?? parsedName.vintage,
  };
}
