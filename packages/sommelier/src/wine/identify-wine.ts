import type { WineColour, WineDescription } from "@corkwell/domain/wine";
import type { Level, Region, WineIdentity, WineStyle } from "../knowledge/types";
import { collectEvidence, parseGrapeField, type WineEvidence } from "./collect-evidence";
import { findStatedSweetness, inferColour, isMethodColour } from "./infer-colour";
import { findCountry } from "./lookup";
import { inferQualityLevel } from "./quality-level";
import { findProducingRegion, selectStyle } from "./select-style";

/**
 * Returns the colour whose styles apply. People file Sauternes as "white" and Port as "red" or
 * "dessert", so a stated production method is more specific than such a `givenColour`.
 */
function getStyleColour(evidence: WineEvidence, givenColour: WineColour | null): WineColour | null {
  if (!givenColour) return inferColour(evidence);
  if (givenColour === "sparkling" || givenColour === "fortified") return givenColour;
  const isRegionConclusive = evidence.region?.colours.length === 1 && !evidence.isUnknownCuvee;
  const region = isRegionConclusive ? evidence.region : null;
  const statedColour = inferColour({ ...evidence, region });
  return statedColour && isMethodColour(statedColour) ? statedColour : givenColour;
}

/** A producer's home region is widened until it makes the wine: Barolo to Langhe for a Barbera. */
function getOrigin(
  { statedRegion, region, grapes }: WineEvidence,
  colour: WineColour | null,
): Region | null {
  if (!colour || region === statedRegion) return region;
  return findProducingRegion(region, colour, grapes[0]) ?? statedRegion;
}

function listGrapes(
  { grapeNames, namedWine }: WineEvidence,
  region: Region | null,
  style: WineStyle | null,
): readonly string[] {
  if (grapeNames.length > 0) {
    return [...new Set(grapeNames.map((name) => parseGrapeField(name)?.name ?? name))];
  }
  if (!style) return [];
  if (namedWine?.styleId === style.id) return namedWine.grapes;
  const regionWine = findProducingRegion(region, style.colour)?.wines[style.colour];
  return regionWine?.areGrapesImplied ? regionWine.grapes : [];
}

function getSweetness({ terms }: WineEvidence, style: WineStyle): Level {
  if (style.quizStyle === "sweet") return style.sweetness;
  return findStatedSweetness(terms, style.colour) ?? style.sweetness;
}

/** Resolves a bottle, a flight wine or a free string to its style and origin. Given fields win. */
export function identifyWine(description: WineDescription): WineIdentity {
  const evidence = collectEvidence(description);
  const styleColour = getStyleColour(evidence, description.colour ?? null);
  const region = getOrigin(evidence, styleColour);
  const qualityLevel = inferQualityLevel(evidence, region);
  const selection = styleColour && selectStyle(evidence, styleColour, qualityLevel);
  const style = selection?.style ?? null;
  const givenCountry = description.country?.trim();
  return {
    style,
    styleSource: selection?.source ?? null,
    colour: description.colour ?? styleColour,
    region,
    country: givenCountry ? (findCountry(givenCountry) ?? givenCountry) : evidence.country,
    grapes: listGrapes(evidence, region, style),
    producer: evidence.producer,
    vintage: evidence.vintage,
    qualityLevel,
    sweetness: style && getSweetness(evidence, style),
  };
}
