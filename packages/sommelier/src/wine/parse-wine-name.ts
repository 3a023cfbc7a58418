import { createLazyGetter, memoizeByText } from "@corkwell/domain/memoize";
import { tokenizeText } from "@corkwell/domain/text";
import { FOUNDING_YEAR_WORDS } from "../knowledge/label-vocabulary";
import type { NamedWine, Producer, Region, WineTerm } from "../knowledge/types";
import { listNames } from "./lookup";
import { createPhraseIndex, findMentions, type Mention } from "./phrase-index";
import { hasProducerTitle } from "./producer-names";
import { getVocabularyIndex, type VocabularyEntry } from "./vocabulary-index";

/** The knowledge entries that occur in a wine name, in text order. */
export interface ParsedWineName {
  producer: Producer | null;
  namedWine: NamedWine | null;
  regions: Region[];
  /** A region that is part of an unknown producer's name, as in "Cave de Tavel". */
  producerRegion: Region | null;
  country: string | null;
  /** Grape names and synonyms as they occur, such as "Shiraz". */
  grapeNames: string[];
  terms: WineTerm[];
  /** The last colour term that qualifies a region or grape, as in "Sancerre Rouge". */
  qualifyingTerm: WineTerm | null;
  vintage: number | null;
  /** True if a word matches no entry. Tokens with digits, such as "75cl", are not words. */
  hasUnknownWords: boolean;
}

type VocabularyMention = Mention<VocabularyEntry>;

/** Earlier years are usually brand names or solera dates. German labels write "2019er". */
const VINTAGE_PATTERN = /^(19[3-9]|20\d)\d(er)?$/;

const tokenizeProducer = memoizeByText(tokenizeText);
const getNonVintageMarkerIndex = createLazyGetter(() =>
  createPhraseIndex([...FOUNDING_YEAR_WORDS, "Bin"], (phrase) => [phrase]),
);

function findVintage(tokens: readonly string[]): number | null {
  const vintageToken = tokens.find(
    (token, index) =>
      VINTAGE_PATTERN.test(token) &&
      !findMentions(getNonVintageMarkerIndex(), tokens).some(({ end }) => end === index),
  );
  return vintageToken ? parseInt(vintageToken, 10) : null;
}

function removeLeadingTokens(tokens: string[], leadingTokens: readonly string[]): string[] {
  const hasLeadingTokens = leadingTokens.every((token, index) => token === tokens[index]);
  return hasLeadingTokens ? tokens.slice(leadingTokens.length) : tokens;
}

function isUnknownWord(
  index: number,
  tokens: readonly string[],
  mentions: readonly VocabularyMention[],
): boolean {
  const token = tokens[index];
  const isMentioned = mentions.some(({ start, end }) => start <= index && index < end);
  return token !== undefined && !isMentioned && !/\d/.test(token);
}

/**
 * False for one word of a longer, unknown name: a word that follows an unknown word ("Oak Ridge"),
 * or a title-free producer name that precedes one ("Henri Example" is not "Clos Henri").
 */
function isSeparateName(
  { value: { producer }, phrase, start, end }: VocabularyMention,
  tokens: readonly string[],
  mentions: readonly VocabularyMention[],
): boolean {
  if (end - start > 1) return true;
  if (isUnknownWord(start - 1, tokens, mentions)) return false;
  const isFullName = !producer || listNames(producer).includes(phrase);
  return isFullName || !isUnknownWord(end, tokens, mentions);
}

function isQualifier(
  mention: VocabularyMention,
  previousMention: VocabularyMention | undefined,
  nextMention: VocabularyMention | undefined,
): boolean {
  const previousEntry = previousMention?.end === mention.start ? previousMention.value : null;
  const nextEntry = nextMention?.start === mention.end ? nextMention.value : null;
  return Boolean(previousEntry?.region ?? previousEntry?.grape ?? nextEntry?.grape);
}

/** `producerName` is skipped if `name` starts with it, so that its words are not read as terms. */
export function parseWineName(name: string, producerName: string): ParsedWineName {
  const tokens = removeLeadingTokens(tokenizeText(name), tokenizeProducer(producerName));
  const mentions = findMentions(getVocabularyIndex(), tokens);
  const parsedName: ParsedWineName = {
    producer: null,
    namedWine: null,
    regions: [],
    producerRegion: null,
    country: null,
    grapeNames: [],
    terms: [],
    qualifyingTerm: null,
    vintage: findVintage(tokens),
    hasUnknownWords: tokens.some((_token, index) => isUnknownWord(index, tokens, mentions)),
  };

  mentions.forEach((mention, index) => {
    const { term, grape, region, country, namedWine, producer } = mention.value;
    if (term) {
      parsedName.terms.push(term);
      if (term.grapeName) parsedName.grapeNames.push(term.grapeName);
      if (term.colour && isQualifier(mention, mentions[index - 1], mentions[index + 1])) {
        parsedName.qualifyingTerm = term;
      }
    } else if (grape) {
      parsedName.grapeNames.push(mention.phrase);
    } else if (region) {
      const precedingTokens = tokens.slice(mentions[index - 1]?.end ?? 0, mention.start);
      const followingTokens = tokens.slice(mention.end, mentions[index + 1]?.start);
      if (hasProducerTitle(precedingTokens, followingTokens)) parsedName.producerRegion = region;
      else parsedName.regions.push(region);
    } else if (country) {
      parsedName.country = country.code;
    } else if (isSeparateName(mention, tokens, mentions)) {
      parsedName.namedWine ??= namedWine ?? null;
      parsedName.producer ??= producer ?? null;
    }
  });
  return parsedName;
}
