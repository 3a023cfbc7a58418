import { overlapsSpan } from "./label-text";
import type { LabelReading } from "./read-label";
import { APPELLATION_COUNTRIES } from "./read-region";
import { spellName } from "./spelling";
import { hasKind, type LabelToken } from "./tokenize-label";

/** Terms that describe a wine without being part of what people call it. */
const UNNAMED_TERMS = new Set([
  "Red",
  "White",
  "Dry",
  "Sparkling",
  "Traditional Method",
  "Fortified",
  "Dessert Wine",
  "Barrel Aged",
  "Single Vineyard",
  "Vintage",
  "Colheita",
  "Years Old",
  "Grand Cru Classé",
  "Cru Bourgeois",
]);
const COUNTED_TERM = /^(Year|Anos|Puttonyos)/;
const MAX_NAMED_GRAPE_COUNT = 2;
const MAX_NAMED_TERM_COUNT = 3;

/** "Trocken" is the one word for dry that tells two wines of a producer apart. */
export function isNamingTerm({ term, text }: LabelToken): boolean {
  return term !== undefined && (text === "Trocken" || !UNNAMED_TERMS.has(term.name));
}

/** A term with its count, such as "10 Year Old" or "5 Puttonyos", is always part of the name. */
function listTermNames({ tokens }: LabelReading, termTokens: LabelToken[]): string[] {
  return termTokens.flatMap((token) => {
    const count = tokens[tokens.indexOf(token) - 1]?.text ?? "";
    if (COUNTED_TERM.test(token.text) && /^\d\d?$/.test(count)) return `${count} ${token.text}`;
    return isNamingTerm(token) ? token.text : [];
  });
}

/** A European wine is called by its appellation, unless a grape or a brand names it. */
function listPlaceTokens({ region, cuvee }: LabelReading, hasGrapeName: boolean): LabelToken[] {
  if (!region) return [];
  const { country, defaultColour } = region.value;
  const precedesCuvee =
    ["FR", "IT"].includes(country) &&
    defaultColour !== "sparkling" &&
    region.value.parentName !== null;
  const isNamed =
    !hasGrapeName && (cuvee ? precedesCuvee : APPELLATION_COUNTRIES.includes(country));
  return [isNamed ? region.token : null, region.siteToken].filter((token) => token !== null);
}

/** Names a wine as a wine list does: "Barolo Castiglione", "Bin 28 Shiraz", "Riesling Kabinett". */
export function composeName(reading: LabelReading): string | null {
  const { cuvee, producer } = reading;
  const isOutsideCuvee = (token: LabelToken): boolean => !cuvee || !overlapsSpan(token, cuvee);
  const isInSentence = ({ line }: LabelToken): boolean =>
    reading.tokens.filter((token) => token.line === line && hasKind(token, "word", "description"))
      .length > 2;
  const grapeTokens =
    reading.grapeTokens.length > MAX_NAMED_GRAPE_COUNT
      ? []
      : reading.grapeTokens.filter((token) => !isInSentence(token));
  const listTexts = (tokens: LabelToken[]): string[] =>
    tokens.filter(isOutsideCuvee).map(({ text }) => text);

  const placeName = listTexts(listPlaceTokens(reading, grapeTokens.length > 0)).join(" ");
  const termNames = listTermNames(
    reading,
    reading.termTokens.filter((token) => isOutsideCuvee(token) && !isInSentence(token)),
  )
    .filter((text) => !placeName.includes(text))
    .slice(0, MAX_NAMED_TERM_COUNT);
  const ownName = [spellName(cuvee?.tokens ?? []), ...listTexts(grapeTokens), ...termNames]
    .join(" ")
    .trim();

  const isNamedByProducer =
    ownName === "" && (placeName === "" || producer?.value.startsWith("Château "));
  return isNamedByProducer ? (producer?.value ?? null) : `${placeName} ${ownName}`.trim();
}
