import type { ProducerIndex } from "./known-producers";
import { overlapsSpan } from "./label-text";
import type { NamePhrase } from "./name-phrases";
import { parseLabel, type ParsedLabel } from "./parse-label";
import { readCuvee } from "./read-cuvee";
import { readProducer, type ProducerReading } from "./read-producer";
import { readRegion, type RegionReading } from "./read-region";
import { readVintage } from "./read-vintage";
import { CONFIDENCE, findMaxBy, type Reading } from "./scoring";
import type { TextLine } from "./text-line";
import { type LabelToken } from "./tokenize-label";

/** What is printed on a label. Nothing in it is inferred. */
export interface LabelReading extends ParsedLabel {
  producer: ProducerReading | null;
  /** The wine's own name, such as "Les Clos". */
  cuvee: NamePhrase | null;
  vintage: Reading<number> | null;
  region: RegionReading | null;
  country: string | null;
  grapeTokens: LabelToken[];
  termTokens: LabelToken[];
}

/** Prefers "Product of Italy" to the country in an importer's address. */
function readCountry(tokens: readonly LabelToken[]): string | null {
  const countryTokens = tokens.filter(({ country, cost }) => country && cost < 1);
  const bestToken = findMaxBy(
    countryTokens,
    (token) => Number(tokens[tokens.indexOf(token) - 1]?.kind === "appellation") - token.cost,
  );
  return bestToken?.country?.code ?? null;
}

function listDistinctTokens(tokens: readonly LabelToken[], field: "grape" | "term"): LabelToken[] {
  return tokens.filter(
    (token) => token[field] && token === tokens.find((other) => other[field] === token[field]),
  );
}

export function readLabel(
  textLines: readonly TextLine[],
  producerIndex: ProducerIndex,
  currentYear: number,
): LabelReading {
  const label = parseLabel(textLines);
  const country = readCountry(label.tokens.filter(({ line }) => !line.isPeripheral));

  // The origin helps to choose the producer, whose name is then excluded from the origin.
  const firstRegion = readRegion(label.tokens, country);
  const clearRegion = firstRegion?.confidence === CONFIDENCE.certain ? firstRegion.value : null;
  const producer = readProducer(
    label,
    { country: country ?? clearRegion?.country ?? null, region: clearRegion },
    producerIndex,
  );
  const wineTokens = label.tokens.filter((token) => !producer || !overlapsSpan(token, producer));
  const centralTokens = wineTokens.filter(({ line }) => !line.isPeripheral);
  const region = readRegion(wineTokens, country ?? (producer?.knownProducer?.country || null));
  return {
    ...label,
    producer,
    cuvee: readCuvee(label, producer, region),
    vintage: readVintage(label.lines, label.tokens, currentYear),
    region,
    country,
    grapeTokens: listDistinctTokens(centralTokens, "grape"),
    termTokens: listDistinctTokens(centralTokens, "term"),
  };
}
