/**
 * Checks the spelling and existence of GRAPES and REGIONS against public registers, and the colour
 * and country that identifyWine infers against LWIN. Set SHOW_MISMATCHES=1 to list absent names.
 */
import { tokenizeText } from "@corkwell/domain/text";
import { WINE_COLOURS, type WineColour } from "@corkwell/domain/wine";
import { GRAPES } from "@corkwell/sommelier/knowledge/grapes/index";
import { REGIONS } from "@corkwell/sommelier/knowledge/regions/index";
import { identifyWine } from "@corkwell/sommelier/wine/identify-wine";
import { findCountry, listNames } from "@corkwell/sommelier/wine/lookup";
import {
  createPhraseIndex,
  findExactMatch,
  findMentionAt,
} from "@corkwell/sommelier/wine/phrase-index";

import { printTable } from "../benchmarks/support/measure";
import { readReferenceCsv, readReferenceText, type LwinRow } from "./support/reference-data";

interface EuAppellation {
  country: string;
  registeredNames: string;
  permittedGrapes: string;
}

interface GrapeAliasFile {
  grapes: Record<string, { aliases: string[]; labels: string[] }>;
}

interface Comparison {
  actual: string | null;
  expected: string | null;
}

const dataDirectory = process.argv[2];
if (!dataDirectory) throw new Error("Missing argument: the directory that contains reference/");

const lwinRows = readReferenceCsv<LwinRow>(dataDirectory, "lwin.csv.gz");
const euAppellations = readReferenceCsv<EuAppellation>(dataDirectory, "eu-appellations.csv");
const viticulturalAreas = readReferenceCsv<{ name: string }>(dataDirectory, "us-avas.csv");
const grapeAliasFile: GrapeAliasFile = JSON.parse(
  readReferenceText(dataDirectory, "grape-aliases.json"),
);

function formatPercentage(count: number, totalCount: number): string {
  return `${((100 * count) / totalCount).toFixed(1)}%`;
}

/** Returns the `names` that occur in none of `referenceTexts` as whole words. */
function findAbsentNames(names: readonly string[], referenceTexts: readonly string[]): string[] {
  const index = createPhraseIndex(names, (name) => [name]);
  const absentNames = new Set<string | null>(names);
  for (const tokens of [...new Set(referenceTexts)].map(tokenizeText)) {
    for (let start = 0; start < tokens.length; start++) {
      for (let end = findMentionAt(index, tokens, start)?.end ?? start; end > start; end--) {
        absentNames.delete(findExactMatch(index, tokens.slice(start, end)));
      }
    }
  }
  return names.filter((name) => absentNames.has(name));
}

function findAbsentGrapeNames(): string[] {
  return findAbsentNames(GRAPES.flatMap(listNames), [
    ...Object.values(grapeAliasFile.grapes).flatMap((grape) => [...grape.labels, ...grape.aliases]),
    ...euAppellations.flatMap((appellation) => appellation.permittedGrapes.split("|")),
    ...lwinRows.map((row) => row.DISPLAY_NAME),
  ]);
}

function findAbsentRegionNames(country: string): string[] {
  const regions = REGIONS.filter((region) => region.country === country);
  return findAbsentNames(regions.flatMap(listNames), [
    ...euAppellations.filter((row) => row.country === country).map((row) => row.registeredNames),
    ...(country === "US" ? viticulturalAreas.map((area) => area.name) : []),
    ...lwinRows
      .filter((row) => findCountry(row.COUNTRY) === country)
      .flatMap((row) => [row.DISPLAY_NAME, row.REGION]),
  ]);
}

function summarizeNames(kind: string, namesByEntry: string[][], absentNames: string[]): object {
  const absentEntries = namesByEntry.filter((names) =>
    names.every((name) => absentNames.includes(name)),
  );
  if (process.env.SHOW_MISMATCHES === "1") {
    console.log(`\n${kind} without any match: ${absentEntries.map(([name]) => name).join("; ")}`);
    console.log(`\n${kind}, absent spellings: ${absentNames.join("; ")}`);
  }
  const spellingCount = namesByEntry.flat().length;
  return {
    kind,
    entries: namesByEntry.length,
    entriesFound: namesByEntry.length - absentEntries.length,
    spellings: spellingCount,
    spellingsFound: spellingCount - absentNames.length,
  };
}

function getExpectedColour({ COLOUR, TYPE }: LwinRow): WineColour | null {
  const label = (TYPE === "Still" ? COLOUR : TYPE).toLowerCase();
  return WINE_COLOURS.find((colour) => label.startsWith(colour)) ?? null;
}

function summarizeComparisons(field: string, comparisons: readonly Comparison[]): object {
  const answers = comparisons.filter(({ actual }) => actual !== null);
  const correctCount = answers.filter(({ actual, expected }) => actual === expected).length;
  return {
    field,
    wines: comparisons.length,
    inferred: formatPercentage(answers.length, comparisons.length),
    correctWhenInferred: formatPercentage(correctCount, answers.length),
  };
}

function evaluateIdentification(): object[] {
  const results = lwinRows
    .filter(getExpectedColour)
    .map((row) => ({ row, identity: identifyWine({ name: row.DISPLAY_NAME }) }));
  // LWIN has no dessert category, so an inferred "dessert" cannot be scored.
  const colourComparisons = results
    .filter(({ identity }) => identity.colour !== "dessert")
    .map(({ row, identity }) => ({
      actual: identity.colour,
      expected: getExpectedColour(row),
    }));
  const countryComparisons = results.map(({ row, identity }) => ({
    actual: identity.country,
    expected: findCountry(row.COUNTRY),
  }));
  return [
    summarizeComparisons("colour", colourComparisons),
    summarizeComparisons("country", countryComparisons),
  ];
}

const regionCountries = [...new Set(REGIONS.map((region) => region.country))];
printTable("Names found in the reference data", [
  summarizeNames("Grapes", GRAPES.map(listNames), findAbsentGrapeNames()),
  summarizeNames("Regions", REGIONS.map(listNames), regionCountries.flatMap(findAbsentRegionNames)),
]);
printTable("identifyWine on LWIN display names", evaluateIdentification());
