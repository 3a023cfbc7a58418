import type { WineColour } from "@corkwell/domain/wine";
import type { Level, WineTerm } from "../knowledge/types";
import { getRequiredColour, type WineEvidence } from "./collect-evidence";
import { getStyle } from "./lookup";

/** Colours that describe a production method. They outrank red, white and rosé, in this order. */
const METHOD_COLOURS: readonly WineColour[] = ["fortified", "sparkling", "dessert"];
const MIN_DESSERT_SWEETNESS = 4;

export function isMethodColour(colour: WineColour): boolean {
  return METHOD_COLOURS.includes(colour);
}

/** The driest term applies, because "trocken" overrides the sweetness of a "Spätlese". */
export function findStatedSweetness(terms: readonly WineTerm[], colour: WineColour): Level | null {
  let lowestSweetness: Level | null = null;
  for (const term of terms) {
    const sweetness = (colour === "sparkling" && term.sparklingSweetness) || term.sweetness;
    if (sweetness && (!lowestSweetness || sweetness < lowestSweetness)) lowestSweetness = sweetness;
  }
  return lowestSweetness;
}

function findMethodColour({
  statedRegion,
  terms,
  grapes: [grape],
}: WineEvidence): WineColour | null {
  const onlyColour = statedRegion?.colours.length === 1 ? statedRegion.defaultColour : null;
  if (onlyColour && isMethodColour(onlyColour)) return onlyColour;
  const termColour = METHOD_COLOURS.find((colour) => terms.some((term) => term.colour === colour));
  if (termColour) return termColour;
  return grape && getStyle(grape.styleId).colour === "sparkling" ? "sparkling" : null;
}

/** Rejects a colour word that belongs to a proper name, as in "Red Barn Chardonnay". */
function isPlausibleColour(
  colour: WineColour,
  { statedRegion, region, grapes: [grape] }: WineEvidence,
): boolean {
  if (grape) return grape.colour === (colour === "rose" ? "red" : colour);
  if (statedRegion) return (getRequiredColour(statedRegion) ?? colour) === colour;
  // The rosé of a Champagne house is sparkling, and the white of a Port house is fortified.
  const homeColour = getRequiredColour(region);
  return homeColour !== "sparkling" && homeColour !== "fortified";
}

function findTermColour(evidence: WineEvidence): WineColour | null {
  const plausibleTerms = evidence.terms.filter(
    ({ colour }) => colour && isPlausibleColour(colour, evidence),
  );
  return (evidence.qualifyingTerm ?? plausibleTerms.pop())?.colour ?? null;
}

function findGrapeColour({ region, grapes }: WineEvidence): WineColour | null {
  const [grape] = grapes;
  if (!grape) return null;
  const hasVarietalColour = region?.colours.includes(grape.colour);
  const regionColour = region?.defaultColour;
  if (regionColour && region.wines[regionColour]?.grapes.includes(grape.name)) {
    // Grenache from Provence is rosé, but a Furmint from Tokaj is a dry white.
    if (!hasVarietalColour || regionColour === "rose" || grapes.length > 1) return regionColour;
  }
  return hasVarietalColour ? grape.colour : getStyle(grape.styleId).colour;
}

/** An unknown cuvée can have any colour, unless a term such as "Reserva" marks it as a classic. */
function findDefaultColour({ region, terms, isUnknownCuvee }: WineEvidence): WineColour | null {
  const isTypicalWine =
    !isUnknownCuvee || region?.colours.length === 1 || terms.some((term) => term.qualityLevel);
  const regionColour = isTypicalWine ? region?.defaultColour : null;
  return regionColour ?? terms.find((term) => term.defaultColour)?.defaultColour ?? null;
}

/** "Vouvray Moelleux" is a dessert wine, and "Jurançon Sec" is a white wine. */
function adjustForSweetness(colour: WineColour, terms: readonly WineTerm[]): WineColour {
  const sweetness = findStatedSweetness(terms, colour);
  if (colour === "white" && sweetness && sweetness >= MIN_DESSERT_SWEETNESS) return "dessert";
  return colour === "dessert" && sweetness === 1 ? "white" : colour;
}

/** Returns null if `evidence` does not determine the colour, as for "Burgundy" alone. */
export function inferColour(evidence: WineEvidence): WineColour | null {
  const { namedWine, terms } = evidence;
  const colour =
    findMethodColour(evidence) ??
    findTermColour(evidence) ??
    (namedWine && getStyle(namedWine.styleId).colour) ??
    findGrapeColour(evidence) ??
    findDefaultColour(evidence);
  return colour ? adjustForSweetness(colour, terms) : null;
}
