import { getCountryName } from "@corkwell/domain/countries";
import { groupItems } from "@corkwell/domain/collections";
import type { WineColour } from "@corkwell/domain/wine";
import { REGIONS } from "../../knowledge/regions";
import type { Grape, Level } from "../../knowledge/types";
import { suggestDishes } from "../../pairing/suggest-dishes";
import { hasStyle, type StyledIdentity } from "../../pairing/types";
import { findGrape, getRegionPath } from "../../wine/lookup";
import type { ChatContext } from "../types";
import { formatColour } from "../wine-criteria";
import type { WineTopic } from "../wine-topics";
import {
  describeServing,
  formatDuration,
  formatList,
  formatTemperature,
  isMature,
  joinSentences,
  escapeMarkdown,
} from "../wording";

export const SWEETNESS_WORDS: Record<Level, string> = {
  1: "dry",
  2: "off-dry",
  3: "medium-sweet",
  4: "sweet",
  5: "very sweet",
};
const BODY_WORDS: Record<Level, string> = {
  1: "very light",
  2: "light-bodied",
  3: "medium-bodied",
  4: "full-bodied",
  5: "very full-bodied",
};
const ACIDITY_WORDS: Record<Level, string> = {
  1: "low",
  2: "soft",
  3: "moderate",
  4: "fresh",
  5: "high",
};
const TANNIN_WORDS: Record<Level, string> = {
  1: "barely any",
  2: "gentle",
  3: "medium",
  4: "firm",
  5: "powerful",
};
const OAK_WORDS: Record<Level, string> = {
  1: "no oak flavour",
  2: "little or no oak flavour",
  3: "some oak",
  4: "clear oak flavour",
  5: "plenty of new oak",
};
const ALCOHOL_WORDS: Record<Level, string> = {
  1: "11% or less",
  2: "about 12%",
  3: "about 13%",
  4: "about 14.5%",
  5: "15% or more",
};
const FRIDGE_TIMES = [
  { minCelsius: 16, minutes: 20 },
  { minCelsius: 13, minutes: 40 },
  { minCelsius: 10, minutes: 90 },
  { minCelsius: 8, minutes: 120 },
];
const GLASS_ADVICE: Record<WineColour, string> = {
  red: "Use large glasses, filled a third of the way.",
  white: "Keep the bottle cool between pours.",
  rose: "Keep the bottle cool between pours.",
  sparkling: "A tulip or white wine glass shows it better than a flute.",
  dessert: "Small pours are plenty.",
  fortified: "Small pours are plenty.",
};
const COUNTRIES_WITH_ARTICLE = new Set(["US", "GB", "NL"]);

function formatCountry(code: string): string {
  return `${COUNTRIES_WITH_ARTICLE.has(code) ? "the " : ""}${getCountryName(code)}`;
}

function formatStructure({ style, sweetness }: StyledIdentity): string {
  const tannin = style.colour === "red" ? ` and ${TANNIN_WORDS[style.tannin]} tannins` : "";
  return `${SWEETNESS_WORDS[sweetness]} and ${BODY_WORDS[style.body]}, with ${ACIDITY_WORDS[style.acidity]} acidity${tannin}`;
}

export function describeTaste({ label, identity }: WineTopic): string | null {
  if (!hasStyle(identity)) return null;
  return joinSentences(
    `${label} is typically ${formatStructure(identity)}.`,
    `Expect ${formatList(identity.style.aromas.slice(0, 5))}.`,
  );
}

export function describeSweetness({ label, identity }: WineTopic): string | null {
  if (!hasStyle(identity)) return null;
  const { sweetness, style } = identity;
  return joinSentences(
    `${label} is usually ${SWEETNESS_WORDS[sweetness]}.`,
    sweetness === 2 && "That means only a touch of sugar.",
    sweetness > 1 && style.acidity >= 4 && "Its acidity keeps it fresh rather than cloying.",
    `Expect ${formatList(style.aromas.slice(0, 3))}.`,
  );
}

export function describeAlcohol({ label, identity: { style } }: WineTopic): string | null {
  return (
    style &&
    `${label} usually has ${ALCOHOL_WORDS[style.alcohol]} alcohol. The label gives the exact figure.`
  );
}

export function describeOak({ label, identity: { style } }: WineTopic): string | null {
  return style && `${label} typically shows ${OAK_WORDS[style.oak]}.`;
}

export function describeGrapes({ label, identity, region, grape }: WineTopic): string | null {
  if (grape) return `${label} is a ${grape.colour} grape. ${grape.description}`;
  const getColourRank = (colour: string): number => Number(colour === identity.colour);
  const regionWines = Object.entries(region?.wines ?? {})
    .filter(([, { grapes }]) => grapes.length > 0)
    .sort(([left], [right]) => getColourRank(right) - getColourRank(left));
  if (regionWines.length > 1) {
    const blends = groupItems(regionWines, ([, { grapes }]) => formatList(grapes));
    const clauses = [...blends].map(
      ([grapes, wines]) =>
        `${formatList(wines.map(([colour]) => formatColour(colour as WineColour)))} wine from ${grapes}`,
    );
    return `${label} makes ${clauses.join("; ")}.`;
  }
  if (identity.grapes.length === 0) return null;
  const colour = identity.colour ? `a ${formatColour(identity.colour)} wine ` : "";
  return `${label} is ${colour}made from ${escapeMarkdown(formatList(identity.grapes))}.`;
}

export function describeMainGrape({ identity, grape }: WineTopic): string | undefined {
  const mainGrape = grape ? null : findGrape(identity.grapes[0] ?? "");
  return mainGrape ? `${mainGrape.name}: ${mainGrape.description}` : undefined;
}

/** Returns the top-level regions with the most appellations led by `grape`. */
function listHomeRegions(grape: Grape): string[] {
  const homeRegions = REGIONS.filter(({ wines }) =>
    Object.values(wines).some(({ grapes }) => grapes[0] === grape.name),
  ).flatMap((region) => getRegionPath(region).slice(-1));
  return [...groupItems(homeRegions, (region) => region)]
    .sort(([, left], [, right]) => right.length - left.length)
    .slice(0, 3)
    .map(([{ name, country }]) => `${name} (${getCountryName(country)})`);
}

export function describeOrigin({ label, identity, grape, region }: WineTopic): string | null {
  if (grape) {
    const homeRegions = listHomeRegions(grape);
    return homeRegions.length > 0 ? `${label} is grown in ${formatList(homeRegions)}.` : null;
  }
  const path = identity.region ? getRegionPath(identity.region).slice(region ? 1 : 0) : [];
  const names = [
    ...path.filter((_, index) => index === 0 || index === path.length - 1).map(({ name }) => name),
    ...(identity.country ? [formatCountry(identity.country)] : []),
  ];
  return names.length > 0
    ? `${label} ${region ? "is in" : "comes from"} ${names.join(", ")}.`
    : null;
}

export function describeFood({ label, identity }: WineTopic): string | null {
  const dishNames = hasStyle(identity) ? suggestDishes(identity, 5) : [];
  return dishNames.length > 0 ? `Try ${label} with ${formatList(dishNames, "or")}.` : null;
}

export function describeTemperature(
  { label, identity: { style } }: WineTopic,
  context: ChatContext,
): string | null {
  if (!style) return null;
  const [lowestCelsius] = style.servingCelsius;
  const fridgeMinutes =
    FRIDGE_TIMES.find(({ minCelsius }) => lowestCelsius >= minCelsius)?.minutes ?? 180;
  return `Serve ${label} at ${formatTemperature(style, context)}. From room temperature, chill it for about ${formatDuration(fridgeMinutes)} in the fridge.`;
}

export function describeDecanting(
  { label, identity: { style, vintage } }: WineTopic,
  context: ChatContext,
): string | null {
  if (!style) return null;
  if (style.decantMinutes === 0)
    return `${label} needs no decanting. Open it when you are ready to pour.`;
  return isMature(vintage, context)
    ? `Decant ${label} just before you pour, only to leave the sediment behind. Stand it upright for a day first. At this age it can fade with too much air.`
    : `Decant ${label} about ${formatDuration(style.decantMinutes)} before you pour. The air opens up its aromas${style.tannin >= 3 ? " and makes the tannins feel softer" : ""}.`;
}

export function describeService(
  { label, identity: { style, vintage } }: WineTopic,
  context: ChatContext,
): string | null {
  return (
    style && `${describeServing(style, vintage, context, label)} ${GLASS_ADVICE[style.colour]}`
  );
}
