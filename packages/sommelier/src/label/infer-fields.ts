import type { WineColour, WineDescription } from "@corkwell/domain/wine";
import { CATALOG_WINES } from "../knowledge/catalog/index";
import { COUNTRY_WORDING } from "../knowledge/label-wording";
import type { WineIdentity } from "../knowledge/types";
import { findProducer } from "../wine/lookup";
import { compactText } from "./label-text";
import type { LabelReading } from "./read-label";
import { CONFIDENCE, findMaxBy, type Reading } from "./scoring";
import { spellName } from "./spelling";

export function describeReading(reading: LabelReading): WineDescription {
  const { producer, cuvee, region, vintage, country, grapeTokens, termTokens } = reading;
  return {
    name: [
      spellName(cuvee?.tokens ?? []),
      ...[...grapeTokens, ...termTokens].map(({ text }) => text),
    ].join(" "),
    producer: producer?.knownProducer?.name,
    vintage: vintage?.value,
    region: (region?.siteToken?.region ?? region?.value)?.name,
    country: region?.value.country ?? country,
  };
}

/** Returns the colour of the producer's catalog wine whose whole name is on the label. */
function findCatalogColour({ producer, characters }: LabelReading): WineColour | undefined {
  if (!producer?.knownProducer) return undefined;
  const labelText = characters.map(({ value }) => value).join("");
  const wines = CATALOG_WINES.filter(
    (wine) =>
      findProducer(wine.producer) === producer.knownProducer &&
      labelText.includes(compactText(wine.name)),
  );
  return findMaxBy(wines, ({ name }) => name.length)?.colour;
}

export function inferColour(reading: LabelReading, { colour }: WineIdentity): Reading<WineColour> {
  const { region, grapeTokens, termTokens } = reading;
  const regionColours = region?.confidence === CONFIDENCE.certain ? region.value.colours : [];
  const isOnlyColour = regionColours.length === 1 && regionColours[0] === colour;
  if (colour && (isOnlyColour || termTokens.some(({ term }) => term?.colour === colour))) {
    return { value: colour, confidence: CONFIDENCE.certain };
  }
  if (
    colour &&
    grapeTokens.length > 0 &&
    grapeTokens.every(({ grape }) => grape?.colour === colour)
  ) {
    return { value: colour, confidence: CONFIDENCE.likely };
  }
  const usualColour = findCatalogColour(reading) ?? colour;
  if (usualColour) return { value: usualColour, confidence: CONFIDENCE.doubtful };
  // The form requires a colour, and the commonest one is a better default than none.
  return { value: region?.value.colours[0] ?? "red", confidence: CONFIDENCE.guessed };
}

export function inferCountry(
  reading: LabelReading,
  { country }: WineIdentity,
): Reading<string> | null {
  const { region, producer, tokens } = reading;
  if (country) {
    const producerConfidence = producer?.knownProducer
      ? Math.min(producer.confidence, CONFIDENCE.likely)
      : CONFIDENCE.doubtful;
    const impliedConfidence = region?.confidence ?? producerConfidence;
    return {
      value: country,
      confidence: reading.country === country ? CONFIDENCE.certain : impliedConfidence,
    };
  }
  const labelText = tokens.map(({ text }) => text).join(" ");
  const [wordingCountry] =
    Object.entries(COUNTRY_WORDING).find(([, wording]) => wording.test(labelText)) ?? [];
  return wordingCountry ? { value: wordingCountry, confidence: CONFIDENCE.doubtful } : null;
}

export function inferRegion(
  reading: LabelReading,
  { region }: WineIdentity,
): Reading<string> | null {
  if (reading.region)
    return { value: reading.region.value.name, confidence: reading.region.confidence };
  return region && { value: region.name, confidence: CONFIDENCE.doubtful };
}

/** An appellation of one colour and one grape settles the grape; a usual blend does not. */
export function inferGrapes(
  { grapeTokens, region }: LabelReading,
  { grapes }: WineIdentity,
): Reading<string[]> | null {
  if (grapeTokens.length > 0)
    return { value: grapeTokens.map(({ text }) => text), confidence: CONFIDENCE.certain };
  if (grapes.length === 0) return null;
  const isSettled = grapes.length === 1 && region?.value.colours.length === 1;
  return {
    value: [...grapes],
    confidence: isSettled ? Math.min(region.confidence, CONFIDENCE.likely) : CONFIDENCE.doubtful,
  };
}

/** Sparkling and fortified wines often have no vintage. On any other wine it was probably missed. */
export function inferVintage(
  { vintage }: LabelReading,
  { colour }: WineIdentity,
): Reading<number | null> | null {
  const isOftenNonVintage = colour === "sparkling" || colour === "fortified";
  return vintage ?? (isOftenNonVintage ? { value: null, confidence: CONFIDENCE.likely } : null);
}
