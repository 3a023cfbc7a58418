import { getCountryName } from "@corkwell/domain/countries";
import type { WineColour } from "@corkwell/domain/wine";
import type { WineIdentity } from "../knowledge/types";
import { hasStyle } from "../pairing/types";
import { findStyle, isWithinRegion } from "../wine/lookup";
import { COUNTRY_ADJECTIVES } from "./parsing/criterion-mentions";
import { WINE_TRAITS } from "./parsing/wine-traits";
import type { WineCriterion, WineFilter } from "./types";

const WORD_ORDER: readonly WineCriterion["kind"][] = [
  "trait",
  "country",
  "colour",
  "region",
  "grape",
  "style",
];

export function formatColour(colour: WineColour): string {
  return colour === "rose" ? "rosé" : colour;
}

function matchesCriterion(identity: WineIdentity, { kind, value }: WineCriterion): boolean {
  switch (kind) {
    case "colour":
      return identity.colour === value;
    case "trait":
      return hasStyle(identity) && WINE_TRAITS[value].isPresent(identity);
    case "grape":
      // Nobody who asks for Chardonnay means the Champagne that contains it.
      return (
        identity.grapes[0] === value &&
        (identity.colour !== "sparkling" || identity.grapes.length === 1)
      );
    case "region":
      return identity.region !== null && isWithinRegion(identity.region, value);
    case "country":
      return identity.country === value;
    case "style":
      return identity.style?.id === value;
  }
}

export function matchesCriteria(
  identity: WineIdentity,
  criteria: readonly WineCriterion[],
): boolean {
  return criteria.every((criterion) => matchesCriterion(identity, criterion));
}

/** An excluded grape also rules out the blends that contain it. */
function matchesExclusion(identity: WineIdentity, criterion: WineCriterion): boolean {
  const isInStillBlend =
    criterion.kind === "grape" &&
    identity.colour !== "sparkling" &&
    identity.grapes.includes(criterion.value);
  return isInStillBlend || matchesCriterion(identity, criterion);
}

export function matchesFilter(identity: WineIdentity, { wishes, exclusions }: WineFilter): boolean {
  return (
    wishes.every((group) => group.some((criterion) => matchesCriterion(identity, criterion))) &&
    !exclusions.some((group) => group.every((criterion) => matchesExclusion(identity, criterion)))
  );
}

export function formatCriterion({ kind, value }: WineCriterion): string {
  if (kind === "colour") return formatColour(value);
  if (kind === "trait") return WINE_TRAITS[value].words[0];
  if (kind === "country") return COUNTRY_ADJECTIVES[value] ?? getCountryName(value);
  if (kind === "region" && value === "Jerez") return "Sherry";
  return (kind === "style" && findStyle(value)?.name) || value;
}

export function isWineName({ kind }: WineCriterion): boolean {
  return kind === "grape" || kind === "region" || kind === "style";
}

/** Returns a noun phrase such as "light Italian red wine" or "Barolo or Rioja". */
export function formatWishes(wishes: WineFilter["wishes"]): string {
  const getPosition = ([criterion]: WineCriterion[]): number =>
    WORD_ORDER.indexOf(criterion?.kind ?? "trait");
  const words = wishes
    .toSorted((left, right) => getPosition(left) - getPosition(right))
    .map((group) => group.map(formatCriterion).join(" or "));
  return [...words, ...(wishes.flat().some(isWineName) ? [] : ["wine"])].join(" ");
}
