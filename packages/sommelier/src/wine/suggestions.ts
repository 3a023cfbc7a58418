import { createLazyGetter } from "@corkwell/domain/memoize";
import { normalizeText } from "@corkwell/domain/text";
import { GRAPES } from "../knowledge/grapes/index";
import { PRODUCERS } from "../knowledge/producers/index";
import { REGIONS } from "../knowledge/regions/index";
import type { Producer, Region } from "../knowledge/types";
import { listNames } from "./lookup";
import { expandAbbreviation } from "./phrase-index";
import { listProducerPhrases } from "./producer-names";

const DEFAULT_LIMIT = 6;

interface Candidate<Value> {
  value: Value;
  /** The normalized phrase with a leading space, so that every word starts after a space. */
  searchText: string;
}

function createCandidates<Value>(
  values: readonly Value[],
  getPhrases: (value: Value) => readonly string[],
): Candidate<Value>[] {
  return values.flatMap((value) =>
    getPhrases(value).map((phrase) => ({ value, searchText: createSearchText(phrase) })),
  );
}

/** The last word is not expanded, because a typed "ch" may be the start of "Chablis". */
function createSearchText(text: string): string {
  return ` ${normalizeText(text).replace(/\S+(?= )/g, expandAbbreviation)}`;
}

/** Ranks phrases that start with `query` before those in which a later word does. */
function searchCandidates<Value>(
  candidates: readonly Candidate<Value>[],
  query: string,
  limit: number,
): Value[] {
  const searchText = createSearchText(query);
  if (searchText.trim() === "") return [];
  const wordMatches = candidates.filter((candidate) => candidate.searchText.includes(searchText));
  const prefixMatches = wordMatches.filter((match) => match.searchText.startsWith(searchText));
  const values = [...prefixMatches, ...wordMatches].map((match) => match.value);
  return [...new Set(values)].slice(0, limit);
}

const getProducerCandidates = createLazyGetter(() =>
  createCandidates(PRODUCERS, listProducerPhrases),
);

/** The best-known regions, which are those with a description, come first. */
const getRegionCandidates = createLazyGetter(() => {
  const describedRegions = REGIONS.filter((region) => region.description);
  const otherRegions = REGIONS.filter((region) => !region.description);
  return createCandidates([...describedRegions, ...otherRegions], listNames);
});

/** Grapes that more regions use come first. Synonyms without a style of their own come last. */
const getGrapeCandidates = createLazyGetter(() => {
  const usageCounts = new Map<string, number>();
  for (const { grapes } of REGIONS.flatMap((region) => Object.values(region.wines))) {
    for (const name of grapes) usageCounts.set(name, (usageCounts.get(name) ?? 0) + 1);
  }
  const rankedGrapes = [...GRAPES].sort(
    (left, right) => (usageCounts.get(right.name) ?? 0) - (usageCounts.get(left.name) ?? 0),
  );
  const names = [
    ...rankedGrapes.flatMap((grape) => [grape.name, ...Object.keys(grape.synonymStyleIds ?? {})]),
    ...rankedGrapes.flatMap((grape) => grape.synonyms),
  ];
  return createCandidates(names, (name) => [name]);
});

export function suggestProducers(query: string, limit = DEFAULT_LIMIT): Producer[] {
  return searchCandidates(getProducerCandidates(), query, limit);
}

export function suggestRegions(query: string, limit = DEFAULT_LIMIT): Region[] {
  return searchCandidates(getRegionCandidates(), query, limit);
}

/** Returns the name or synonym that matched, so that "shi" suggests "Shiraz". */
export function suggestGrapes(query: string, limit = DEFAULT_LIMIT): string[] {
  return searchCandidates(getGrapeCandidates(), query, limit);
}
