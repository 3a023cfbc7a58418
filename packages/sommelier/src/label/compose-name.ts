import type { WineTerm } from "../knowledge/types";
import { overlapsSpan } from "./label-text";
import type { LabelReading } from "./read-label";
import { spellName } from "./spelling";
import type { LabelToken } from "./tokenize-label";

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
const MAX_NAMED_GRAPE_COUNT = 2;
const MAX_NAMED_TERM_COUNT = 3;

export function isNamingTerm(term: WineTerm): boolean {
  return !UNNAMED_TERMS.has(term.name);
}

/** Names a wine as a wine list does: "Barolo Castiglione", "Bin 28 Shiraz", "Riesling Kabinett". */
export function composeName({
  cuvee,
  region,
  grapeTokens,
  termTokens,
  producer,
}: LabelReading): string | null {
  const listTexts = (tokens: LabelToken[]): string[] =>
    tokens.filter((token) => !cuvee || !overlapsSpan(token, cuvee)).map(({ text }) => text);
  const cuveeNames = cuvee ? [spellName(cuvee.tokens)] : [];
  const grapeNames = grapeTokens.length <= MAX_NAMED_GRAPE_COUNT ? listTexts(grapeTokens) : [];
  const regionNames = region && grapeNames.length === 0 ? listTexts([region.token]) : [];
  const mainName = [...regionNames, ...cuveeNames, ...grapeNames].join(" ");
  const termNames = listTexts(termTokens.filter(({ term }) => term && isNamingTerm(term)))
    .filter((text) => !mainName.includes(text))
    .slice(0, MAX_NAMED_TERM_COUNT);

  const isEstateWine =
    producer?.value.startsWith("Château ") &&
    cuveeNames.length + grapeNames.length + termNames.length === 0;
  const name = [mainName, ...termNames].join(" ").trim();
  return name === "" || isEstateWine ? (producer?.value ?? null) : name;
}
