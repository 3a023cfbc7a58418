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
import {
  compactText,
  listSearchKeys,
  overlapsSpan,
  type LabelCharacter,
  type Span,
} from "./label-text";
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
  /** True if the printed name has further words. */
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
        anchor: key.includes(coreKey) ? coreKey : key,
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

/** A name of vocabulary alone, such as "Château Margaux", counts only where it is printed in full. */
function isGenericWording(
  { pattern, cost }: FuzzyMatch<ProducerPattern>,
  tokens: LabelToken[],
): boolean {
  if (tokens.some(({ kind }) => kind === "word")) return false;
  const hasTitle = tokens.some((token) => hasKind(token, "prefix", "suffix"));
  return tokens.length === 1 || pattern.isShortened || (cost > 0 && !hasTitle);
}

/** True if `phrase` has other words before the match, or after it on the same line. */
function extendsBeyond(
  { coreTokens }: NamePhrase,
  match: Span,
  matchedTokens: LabelToken[],
): boolean {
  return coreTokens.some(({ kind, start, end, line }) => {
    const leadingLength = Math.min(end, match.start) - start;
    const trailingLength =
      line === matchedTokens.at(-1)?.line ? end - Math.max(start, match.end) : 0;
    return kind === "word" && Math.max(leadingLength, trailingLength) >= 2;
  });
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
    if (isGenericWording(match, tokens) || isTooDistant(match, origin)) return [];
    if (
      contradictsOrigin(pattern, origin) ||
      phrases.some((phrase) => contradictsTitle(match, phrase))
    )
      return [];

    const isPartial = phrases.some((phrase) => extendsBeyond(phrase, match, tokens));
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
