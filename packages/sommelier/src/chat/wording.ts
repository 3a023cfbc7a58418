import { isDrinkSoon } from "@corkwell/domain/cellar-filter";
import { normalizeText } from "@corkwell/domain/text";
import { getWindowStatus } from "@corkwell/domain/window-status";
import { formatWineTitle, type WineDescription } from "@corkwell/domain/wine";
import type { WineStyle } from "../knowledge/types";
import type { CellarWine, ChatContext } from "./types";

const LIST_FORMATS = {
  and: new Intl.ListFormat("en-GB", { type: "conjunction" }),
  or: new Intl.ListFormat("en-GB", { type: "disjunction" }),
};
const MONTH_FORMAT = new Intl.DateTimeFormat("en", { month: "long", timeZone: "UTC" });
const COMMON_PLACE_NAME =
  /^((wine|kitchen|dining|living|utility|spare|garage|basement|hall|big|small) ){0,2}(basement|cellar|kitchen|fridge|cooler|garage|pantry|rack|cupboard|closet|cabinet|room|office|study|hall|shed|attic)$/i;
const PREPOSITIONAL_PLACE_NAME = /^(under|behind|above|below|beside|by|in|on|at) /i;
/** Less air than this is optional, so serving advice leaves it out. */
const MIN_ADVISED_DECANT_MINUTES = 30;
/** From this age a red has sediment and fades in a decanter. */
const MATURE_AGE_YEARS = 20;

export function formatList(items: readonly string[], conjunction: "and" | "or" = "and"): string {
  return LIST_FORMATS[conjunction].format(items);
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}

function capitalizeText(text: string): string {
  return text.replace(/^(\*\*)?\p{Ll}/u, (start) => start.toUpperCase());
}

export function joinSentences(...sentences: (string | false | null | undefined)[]): string {
  return sentences.flatMap((sentence) => (sentence ? capitalizeText(sentence) : [])).join(" ");
}

/** Makes user-entered `text` literal when it is placed inside a line of markdown. */
export function escapeMarkdown(text: string): string {
  return text.replace(/\s+/g, " ").replace(/[\\`*_[\]<>~|]|&(?=#?\w+;)/g, "\\$&");
}

/** Returns plain text such as "Vietti Barolo Castiglione 2016". */
export function formatWineName(wine: WineDescription): string {
  const producer = wine.producer ?? "";
  const title = wine.vintage ? formatWineTitle(wine) : wine.name;
  const containsWords = (text: string, words: string): boolean =>
    ` ${normalizeText(text)} `.includes(` ${normalizeText(words)} `);
  if (!producer || containsWords(title, producer)) return title;
  // "Château Musar" and "Musar Jeune" share a word.
  const [firstWord, ...otherWords] = title.split(" ");
  return producer.endsWith(` ${firstWord}`)
    ? [producer, ...otherWords].join(" ")
    : `${producer} ${title}`;
}

export function formatBoldName(wine: WineDescription): string {
  return `**${escapeMarkdown(formatWineName(wine))}**`;
}

/** Returns a phrase such as "in the basement" or "under the stairs". */
export function formatPlace(name: string): string {
  if (PREPOSITIONAL_PLACE_NAME.test(name))
    return name.replace(/^\w+/, (word) => word.toLowerCase());
  return COMMON_PLACE_NAME.test(name) ? `in the ${name.toLowerCase()}` : `in ${name}`;
}

/** Returns markdown such as "in the basement, bin B4", or "" if the bottle has no place or bin. */
export function formatLocation({ bottle }: CellarWine, context: ChatContext): string {
  const placeName = context.placeNamesById.get(bottle.placeId ?? "");
  if (!placeName) return bottle.bin ? escapeMarkdown(`in bin ${bottle.bin}`) : "";
  return escapeMarkdown(formatPlace(placeName) + (bottle.bin ? `, bin ${bottle.bin}` : ""));
}

export function describeLocation(wine: CellarWine, context: ChatContext): string | null {
  const location = formatLocation(wine, context);
  return location ? `It's ${location}.` : null;
}

export function formatTemperature({ servingCelsius }: WineStyle, { country }: ChatContext): string {
  const celsiusText = `${servingCelsius.join("–")} °C`;
  const fahrenheit = servingCelsius.map((celsius) => Math.round(celsius * 1.8 + 32));
  return country === "US" ? `${fahrenheit.join("–")} °F (${celsiusText})` : celsiusText;
}

export function formatDuration(minutes: number): string {
  if (minutes === 60) return "an hour";
  return minutes % 60 === 0 ? `${minutes / 60} hours` : `${minutes} minutes`;
}

export function isMature(vintage: number | null, { currentYear }: ChatContext): boolean {
  return vintage !== null && currentYear - vintage >= MATURE_AGE_YEARS;
}

export function describeServing(
  style: WineStyle,
  vintage: number | null,
  context: ChatContext,
  label = "it",
): string {
  const temperature = formatTemperature(style, context);
  if (style.decantMinutes < MIN_ADVISED_DECANT_MINUTES) {
    const isChilled = style.servingCelsius[1] <= 12;
    return `Serve ${label} ${isChilled ? "chilled" : "slightly cool"}, at ${temperature}.`;
  }
  return isMature(vintage, context)
    ? `Decant ${label} off its sediment just before you pour, and serve at ${temperature}.`
    : `Decant ${label} for ${formatDuration(style.decantMinutes)} and serve at ${temperature}.`;
}

export function describeRating({ wineKey }: CellarWine, context: ChatContext): string | null {
  const rating = context.ratingsByWineKey.get(wineKey);
  if (!rating) return null;
  const year = rating.ratedAt.getUTCFullYear();
  const yearText = year === context.currentYear ? "" : ` ${year}`;
  return `You gave it ${rating.score} in ${MONTH_FORMAT.format(rating.ratedAt)}${yearText}.`;
}

/** Returns a sentence only if the window is a reason for or against opening the bottle now. */
export function describeWindowCaveat(
  { window }: CellarWine,
  { currentYear }: ChatContext,
): string | null {
  const status = getWindowStatus(window, currentYear);
  if (status === "too_young")
    return `It is still young, and will be better from ${window.windowFrom}.`;
  if (status === "past") return "It is past its window, so have a spare to hand.";
  return isDrinkSoon(window, currentYear) ? "It is one to drink soon." : null;
}
