import type { Producer, Region } from "../knowledge/types";
import { findRegion, getRegionPath, listNames } from "../wine/lookup";
import { removeProducerTitles } from "../wine/producer-names";
import {
  createFuzzyIndex,
  findFuzzyMatches,
  getMaxCost,
  type FuzzyIndex,
  type FuzzyMatch,
  type FuzzyPattern,
} from "./fuzzy-search";
import { compactText, listSearchKeys, overlapsSpan, type LabelCharacter } from "./label-text";
import type { NamePhrase } from "./name-phrases";
import { areRegionsRelated } from "./read-region";
import { hasKind, type LabelToken } from "./tokenize-label";

interface ProducerPattern extends FuzzyPattern {
  producer: Producer;
  /** The name or alias that `key` stands for. */
  name: string;
  /** True if `key` lacks a title of the name, as "talbot" does. */
  isShortened: boolean;
  /** Length of the name without its titles. */
  coreLength: number;
}

export type ProducerIndex = FuzzyIndex<ProducerPattern>;

export interface Origin {
  country: string | null;
  region: Region | null;
}

export interface ProducerMatch extends FuzzyMatch<ProducerPattern> {
  tokens: LabelToken[];
  /** True if the printed name has further words on the same line. */
  isPartial: boolean;
  /** True if the label states the producer's country. */
  isOriginConfirmed: boolean;
}

/** Less than the cost of overruling one character that OCR is sure of. */
const MAX_EDIT_COST = 2.3;
const HOME_REGION_LENGTH_BONUS = 4;
const SINGLE_ESTATE_TITLE = /^(Château|Domaine|Clos|Mas) /;

export function createProducerIndex(producers: readonly Producer[]): ProducerIndex {
  const patterns = producers.flatMap((producer) =>
    listNames(producer).flatMap((name) => {
      const fullKeys = listSearchKeys(name);
      const coreKey = compactText(removeProducerTitles(name));

      return [...new Set([...fullKeys, coreKey])].map((key) => ({
        key,
        maxCost: Math.min(getMaxCost(key.length), MAX_EDIT_COST),
        producer,
        name,
        isShortened: !fullKeys.includes(key),
        coreLength: coreKey.length,
      }));
    }),
  );
  return createFuzzyIndex(patterns.filter(({ key }) => key.length >= 3));
}

/** Estates of the same name exist in different countries, and châteaux in different regions. */
function contradictsOrigin({ producer }: ProducerPattern, origin: Origin): boolean {
  if (origin.country && producer.country && origin.country !== producer.country) return true;
  const homeRegion = findRegion(producer.region ?? "");
  if (!homeRegion || !origin.region || !SINGLE_ESTATE_TITLE.test(producer.name)) return false;
  return getRegionPath(homeRegion).at(-1) !== getRegionPath(origin.region).at(-1);
}

/** A title lengthens a name without distinguishing it, so it buys tolerance only in the home region. */
function isTooDistant({ pattern, cost }: FuzzyMatch<ProducerPattern>, { region }: Origin): boolean {
  const homeRegion = findRegion(pattern.producer.region ?? "");
  const isHomeRegion = homeRegion && region && areRegionsRelated(homeRegion, region);
  return cost > getMaxCost(pattern.coreLength + (isHomeRegion ? HOME_REGION_LENGTH_BONUS : 0));
}

/** "Domaine Latour" and "Château Haut Latour" are not "Château Latour". */
function contradictsTitle(match: FuzzyMatch<ProducerPattern>, phrase: NamePhrase): boolean {
  const [title] = phrase.tokens;
  const [firstCoreToken] = phrase.coreTokens;
  if (title?.kind !== "prefix" || overlapsSpan(title, match)) return false;
  if (firstCoreToken && !overlapsSpan(firstCoreToken, match)) return true;
  const { producer, isShortened } = match.pattern;
  const hasSameTitle = listNames(producer).some((name) => name.startsWith(title.text.slice(0, -1)));
  return (
    !hasSameTitle &&
    (title.text === "Château" || (isShortened && SINGLE_ESTATE_TITLE.test(producer.name)))
  );
}

/** Returns the known spelling of the name as printed. Only an estate regains a missing title. */
export function spellKnownProducer({ name, key, isShortened }: ProducerPattern): string {
  if (!isShortened || SINGLE_ESTATE_TITLE.test(name)) return name;
  const shortName = name
    .split(" ")
    .filter((word) => key.includes(compactText(word)))
    .join(" ");
  return compactText(shortName) === key && !/^\S+ d[aeio]/.test(name) ? shortName : name;
}

/** Returns the occurrences of known producers that nothing else on the label contradicts. */
export function findKnownProducers(
  index: ProducerIndex,
  label: {
    characters: readonly LabelCharacter[];
    tokens: readonly LabelToken[];
    phrases: readonly NamePhrase[];
  },
  origin: Origin,
): ProducerMatch[] {
  return findFuzzyMatches(index, label.characters).flatMap((match) => {
    const { pattern } = match;
    const tokens = label.tokens.filter((token) => overlapsSpan(token, match));
    const phrases = label.phrases.filter((phrase) => overlapsSpan(phrase, match));
    const isOnlyVocabulary = !tokens.some((token) => hasKind(token, "word", "prefix", "suffix"));
    if (isOnlyVocabulary && (tokens.length === 1 || pattern.isShortened || match.cost > 0))
      return [];
    if (
      contradictsOrigin(pattern, origin) ||
      phrases.some((phrase) => contradictsTitle(match, phrase))
    )
      return [];

    if (isTooDistant(match, origin)) return [];

    const isPartial = phrases.some(({ coreTokens }) =>
      coreTokens.some(
        (token) =>
          token.kind === "word" &&
          tokens.some(({ line }) => line === token.line) &&
          Math.max(
            Math.min(token.end, match.start) - token.start,
            token.end - Math.max(token.start, match.end),
          ) >= 2,
      ),
    );
    const isOriginConfirmed = origin.country === pattern.producer.country;
    if (
      isPartial &&
      (pattern.isShortened ||
        pattern.coreLength < 6 ||
        SINGLE_ESTATE_TITLE.test(pattern.producer.name))
    )
      return [];
    return [{ ...match, tokens, isPartial, isOriginConfirmed }];
  });
}
