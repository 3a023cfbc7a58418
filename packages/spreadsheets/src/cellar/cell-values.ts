import { isCountryCode, listCountries } from "@corkwell/domain/countries";
import { normalizeText } from "@corkwell/domain/text";
import type { DrinkingWindow } from "@corkwell/domain/window-status";
import type { WineColour } from "@corkwell/domain/wine";
import { MAX_WINDOW_YEAR } from "@corkwell/schemas/bottles";
import { MIN_VINTAGE } from "@corkwell/schemas/common";
import { findCountry } from "@corkwell/sommelier/wine/lookup";

// Each parser takes a non-empty cell. It returns undefined if the text is unreadable, and null if
// the text is a placeholder for "no value".

/** Years that exporters write in place of an empty cell. */
const PLACEHOLDER_YEARS = [0, 1001, 8888, 9999];
const NON_VINTAGE =
  /^(n ?v|m ?v|n ?m|s ?a|o ?j|(non|no|multi) ?vintage|(non|sans) millesime|ohne jahrgang|senza annata|sin anada)$/;
const COUNT_PATTERN =
  /^[x×+]?\s*(\d+(?:[.,]00?|(?:[.,]\d+)?e\+?\d+)?)\s*(?:x|×|bott?[el]\p{L}*|bout\p{L}*|btl?s?|fl\p{L}*)?\.?$/iu;
const UPPER_BOUND_WORDS = /^\s*[-–]|\b(now|by|until|to|before|avant|jusqu|bis|entro|hasta)\b/i;

/** In order of precedence: "White - Sparkling" is sparkling, and "Sweet red" is red. */
const COLOUR_PATTERNS: [WineColour, RegExp][] = [
  [
    "fortified",
    /\b(fortified|port|porto|portwein|sherry|madeira|mute|vdn|vin doux naturel|likorwein|liquoroso|fortificato|fortificado|generoso)\b/,
  ],
  [
    "sparkling",
    /\b(sparkling|champagner?|bubbles|fizz|effervescent|mousseux|petillant|bulles|cremant|schaumwein|sekt|spumante|bollicine|frizzante|prosecco|espumoso|cava)\b/,
  ],
  ["dessert", /\b(dessert|dessertwein|moelleux|liquoreux|susswein|edelsuss|passito|postre)\b/],
  ["rose", /\b(rose|rosewein|rosato|rosado|pink|blush)\b/],
  ["red", /\b(red|rouge|rot|rotwein|rosso|tinto)\b/],
  ["white", /\b(white|blanc|weiss|weisswein|bianco|blanco|orange|jaune)\b/],
  ["dessert", /\b(sweet|doux|suss|dolce|dulce)\b/],
];

const VOLUME_PATTERNS: [milliliters: number, RegExp][] = [
  [3000, /(double|doppel|doppio|doble) ?magnum|jeroboam/],
  [1500, /magnum/],
  [6000, /imperial|methuselah|mathusalem/],
  [375, /half|demi|halbe|mezza|media/],
  [187, /piccolo|split/],
  [750, /^(standard|bottle|btl|bouteille|flasche|bottiglia|botella)$/],
];
const MILLILITERS_BY_UNIT: Record<string, number> = { ml: 1, cl: 10, dl: 100, l: 1000 };

/** Accepts "12", "12.0", "x12" and "12 bottles", but not "2 cases". */
export function parseCount(text: string): number | undefined {
  const numberText = text.normalize("NFKC").match(COUNT_PATTERN)?.[1];
  const count = Number(numberText?.replace(",", "."));
  return Number.isInteger(count) ? count : undefined;
}

function listYears(text: string): number[] {
  const ungroupedText = text.replace(/^(\d)[.,'\s](\d{3})$/, "$1$2");
  return (ungroupedText.match(/(?<!\d)\d{4}(?!\d)|^0(?=[.,]0+$|$)/g) ?? []).map(Number);
}

/** Also reads the year of a date. */
export function parseYear(text: string, maxYear = MAX_WINDOW_YEAR): number | null | undefined {
  const [year, ...otherYears] = listYears(text);
  if (year === undefined || otherYears.length > 0) return undefined;
  if (PLACEHOLDER_YEARS.includes(year)) return null;
  return year >= MIN_VINTAGE && year <= maxYear ? year : undefined;
}

export function parseVintage(text: string, currentYear: number): number | null | undefined {
  return NON_VINTAGE.test(normalizeText(text)) ? null : parseYear(text, currentYear);
}

/** Reads "2024–2030", "2024-30", "2024+" and "until 2030". */
export function parseWindow(text: string): DrinkingWindow | undefined {
  const expandedText = text.replace(/^(\d\d)(\d\d)\s*[-–/]\s*(\d\d)$/, "$1$2-$1$3");
  const years = listYears(expandedText).map((year) => parseYear(String(year)));
  if (years.length === 0 || years.length > 2 || years.includes(undefined)) return undefined;
  const [firstYear = null, secondYear = null] = years;
  if (years.length === 1 && UPPER_BOUND_WORDS.test(text))
    return { windowFrom: null, windowTo: firstYear };
  return { windowFrom: firstYear, windowTo: secondYear };
}

export function parseColour(text: string): WineColour | undefined {
  const words = normalizeText(text);
  return COLOUR_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** No bottle holds 0.75 ml or 75 litres, so the magnitude of a bare number implies its unit. */
function inferVolumeUnit(amount: number): string {
  if (amount <= 18) return "l";
  return amount <= 150 ? "cl" : "ml";
}

/** Returns millilitres. The unit comes from `text`, else from `header`, else from the magnitude. */
export function parseVolume(text: string, header: string): number | undefined {
  const lowerText = text.toLowerCase().replace(/(\d)[.,\s](\d{3})(?=\s*ml)/, "$1$2");
  const [match, ...otherMatches] = lowerText.matchAll(/(\d*[.,]?\d+)\s*(ml|cl|dl|l|[a-z]+)?/g);
  if (!match) return VOLUME_PATTERNS.find(([, pattern]) => pattern.test(normalizeText(text)))?.[0];
  const amount = Number(match[1]?.replace(",", "."));
  const unit =
    match[2] ?? header.toLowerCase().match(/\b(ml|cl|dl|l)\b/)?.[1] ?? inferVolumeUnit(amount);
  const volumeMl = Math.round(amount * (MILLILITERS_BY_UNIT[unit] ?? 0));
  return otherMatches.length === 0 && volumeMl >= 1 && volumeMl <= 30_000 ? volumeMl : undefined;
}

const COUNTRY_CODES_BY_NAME = new Map(
  listCountries().map(({ name, code }) => [normalizeText(name), code]),
);

export function parseCountry(text: string): string | undefined {
  const code = text.toUpperCase();
  return isCountryCode(code)
    ? code
    : (findCountry(text) ?? COUNTRY_CODES_BY_NAME.get(normalizeText(text)));
}

export function parseGrapes(text: string): string[] {
  const names = text.replace(/\(?\d+([.,]\d+)?\s*%\)?/g, ",").split(/[,;/+&|]| (?:and|et|und) /);
  return names.map((name) => name.trim()).filter(Boolean);
}
