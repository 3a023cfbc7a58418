/**
 * Checks the spelling and existence of PRODUCERS and CATALOG_WINES against the LWIN database.
 * Set SHOW_MISMATCHES=1 to list every entry that needs a review.
 */
import { tokenizeText } from "@corkwell/domain/text";
import { CATALOG_WINES } from "@corkwell/sommelier/knowledge/catalog/index";
import type { CatalogWine } from "@corkwell/sommelier/knowledge/catalog/types";
import { PRODUCERS } from "@corkwell/sommelier/knowledge/producers/index";
import type { Producer } from "@corkwell/sommelier/knowledge/types";
import { findCountry } from "@corkwell/sommelier/wine/lookup";
import { closest } from "fastest-levenshtein";

import { readReferenceCsv, type LwinRow } from "./support/reference-data";

/** Titles, company suffixes and particles, which LWIN omits inconsistently. */
const IGNORED_NAME_TOKENS = new Set(
  tokenizeText(`
    chateau domaine domaines maison cave caves champagne bodega bodegas vina vinedos quinta herdade
    adega tenuta cantina cantine fattoria weingut estate estates winery wine wines vineyard
    vineyards cellar cellars family famille familia pere fils freres
    the and et y e de du des d la le les l di del della do da dos das`),
);

/** Colour and dryness terms, which LWIN stores in other columns or omits. */
const IGNORED_WINE_TOKENS = new Set(
  tokenizeText("red rouge rosso tinto white blanc bianco blanco branco brut trocken port"),
);

function tokenizeName(name: string): string[] {
  return tokenizeText(name.replace(/'s\b/g, "s"))
    .filter((token) => !IGNORED_NAME_TOKENS.has(token))
    .map((token) => (token === "st" ? "saint" : token));
}

function getNameKey(name: string): string {
  return tokenizeName(name).join("");
}

function indexRows(
  rows: readonly LwinRow[],
  getKeys: (row: LwinRow) => string[],
): Map<string, Set<LwinRow>> {
  const rowsByKey = new Map<string, Set<LwinRow>>();
  for (const row of rows) {
    for (const key of getKeys(row)) {
      rowsByKey.set(key, (rowsByKey.get(key) ?? new Set<LwinRow>()).add(row));
    }
  }
  return rowsByKey;
}

const dataDirectory = process.argv[2];
if (!dataDirectory) throw new Error("Missing argument: the directory that contains reference/");

const referenceRows = readReferenceCsv<LwinRow>(dataDirectory, "lwin.csv.gz");
const rowsByProducerKey = indexRows(referenceRows, (row) => [getNameKey(row.PRODUCER_NAME)]);
const rowsByToken = indexRows(referenceRows, (row) =>
  tokenizeName(`${row.DISPLAY_NAME} ${row.REGION}`),
);

function findRowsWithTokens(tokens: readonly string[]): LwinRow[] {
  const [smallestSet = [], ...otherSets] = tokens
    .map((token) => rowsByToken.get(token) ?? new Set<LwinRow>())
    .sort((left, right) => left.size - right.size);
  return [...smallestSet].filter((row) => otherSets.every((rowSet) => rowSet.has(row)));
}

function classifyProducer(producer: Producer): string {
  const names = [producer.name, ...producer.aliases];
  const hasSameCountry = (row: LwinRow): boolean =>
    producer.country === "" || findCountry(row.COUNTRY) === producer.country;
  const producerRows = names.flatMap((name) => [
    ...(rowsByProducerKey.get(getNameKey(name)) ?? []),
  ]);
  if (producerRows.some(hasSameCountry)) return "match";
  if (names.some((name) => findRowsWithTokens(tokenizeName(name)).some(hasSameCountry))) {
    return "partial match";
  }
  return producerRows.length > 0 ? "other country" : "absent";
}

function classifyCatalogWine(wine: CatalogWine): string {
  const aliases = PRODUCERS.find(({ name }) => name === wine.producer)?.aliases ?? [];
  const hasProducerRow = (extraTokens: readonly string[]): boolean =>
    [wine.producer, ...aliases]
      .flatMap((name) => findRowsWithTokens([...tokenizeName(name), ...extraTokens]))
      .some((row) => findCountry(row.COUNTRY) === wine.country);
  const wineTokens = tokenizeName(wine.name).filter((token) => !IGNORED_WINE_TOKENS.has(token));
  if (hasProducerRow(wineTokens)) return "match";
  return hasProducerRow([]) ? "producer only" : "absent";
}

function printResults<Entry>(
  title: string,
  entries: readonly Entry[],
  classifyEntry: (entry: Entry) => string,
  formatEntry: (entry: Entry) => string,
): void {
  const results = entries.map(classifyEntry);
  console.log(`${title}: ${entries.length}`);
  for (const result of new Set(results.toSorted())) {
    const resultEntries = entries.filter((_entry, index) => results[index] === result);
    const percentage = ((100 * resultEntries.length) / entries.length).toFixed(1);
    console.log(`  ${result}: ${resultEntries.length} (${percentage}%)`);
    if (process.env.SHOW_MISMATCHES === "1" && result !== "match") {
      for (const entry of resultEntries) console.log(`    ${formatEntry(entry)}`);
    }
  }
}

const referenceProducerKeys = [...rowsByProducerKey.keys()];
printResults(
  "Producers",
  PRODUCERS,
  classifyProducer,
  ({ name }) => `${name} (nearest: ${closest(getNameKey(name), referenceProducerKeys)})`,
);
printResults(
  "Catalog wines",
  CATALOG_WINES,
  classifyCatalogWine,
  ({ producer, name }) => `${producer}, ${name}`,
);
