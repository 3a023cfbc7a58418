import { tokenizeText } from "@corkwell/domain/text";
import { takeDistinct } from "../../pairing/take-distinct";
import { findProducerMentions } from "../../wine/mentions";
import { CATALOG_ENTRIES } from "../catalog-entries";
import { findUnexplainedWords, getNamingPhrases, type WinePhrase } from "../parsing/parse-message";
import { createPattern } from "../parsing/patterns";
import type { CellarWine, Turn, WineReference } from "../types";
import { isWineName, matchesCriteria } from "../wine-criteria";
import {
  createBottleTopic,
  createCatalogTopic,
  createSubjectTopic,
  resolveReference,
  type WineTopic,
} from "../wine-topics";

const MAX_CANDIDATE_COUNT = 5;
const MAX_NAME_WORD_COUNT = 12;
const DETERMINER = "(?:my|our|the|this|that)";
const ORDINAL_INDEXES: Record<string, number[]> = {
  "(first|top) two": [0, 1],
  "(first|1st)(?! two)": [0],
  "second|2nd|other": [1],
  "third|3rd|last": [2],
};
const ORDINAL_PATTERNS = Object.entries(ORDINAL_INDEXES).map(([words, indexes]) => ({
  pattern: createPattern(
    `the (${words})( one| bottle| wine| option| choice)?(?! time| day| night| glass| sip| pour)`,
  ),
  indexes,
}));
const WINE_IN_GENERAL = /(?<!this |that |the |of )\b(wines?|WINE|bottles(?! (do|have|are) ))\b/;
export const PRONOUN_PATTERN = createPattern("it|its|this|that");

export interface TopicSearch {
  /** One entry for each wine that the message refers to, with several candidates if ambiguous. */
  candidateLists: WineTopic[][];
  /** Words that neither name a wine nor belong to the question's patterns. */
  unexplainedWords: string[];
}

type Searchable = Pick<CellarWine, "identity" | "searchText">;

function matchesPhrase(
  { identity, searchText }: Searchable,
  { criteria, text }: WinePhrase,
): boolean {
  return matchesCriteria(identity, criteria) || searchText.includes(` ${text} `);
}

/** Returns the wines that fit every phrase and have the most of `words` on their label. */
function searchLabels<Wine extends Searchable>(
  wines: readonly Wine[],
  words: readonly string[],
  phrases: readonly WinePhrase[],
): { wines: Wine[]; labelWords: string[] } {
  const paddedWords = words.map((word) => ` ${word} `);
  let best = { wines: [] as Wine[], labelWords: [] as string[] };
  for (const wine of wines) {
    const foundWords = paddedWords.filter((word) => wine.searchText.includes(word));
    if (foundWords.length === 0 || foundWords.length < best.labelWords.length) continue;
    if (!phrases.every((phrase) => matchesPhrase(wine, phrase))) continue;
    if (foundWords.length > best.labelWords.length) {
      best = { wines: [], labelWords: foundWords.map((word) => word.trim()) };
    }
    best.wines.push(wine);
  }
  return best;
}

function createBottleCandidates(wines: readonly CellarWine[]): WineTopic[] {
  return takeDistinct(
    wines,
    ({ wineKey, bottle }) => `${wineKey} ${bottle.vintage}`,
    MAX_CANDIDATE_COUNT,
  ).map(createBottleTopic);
}

function resolveReferences(
  references: readonly (WineReference | null | undefined)[],
  { context }: Turn,
): WineTopic[] {
  return references.flatMap(
    (reference) => (reference && resolveReference(reference, context)) ?? [],
  );
}

/** Finds a wine by its producer, cuvée or vintage: "the Vietti", "my 2016 Barolo". */
function findByLabel({ message, context }: Turn, words: string[]): TopicSearch | null {
  if (words.length === 0 || words.length > MAX_NAME_WORD_COUNT) return null;
  const phrases = getNamingPhrases(message);
  const createSearch = (candidates: WineTopic[], labelWords: string[]): TopicSearch => ({
    candidateLists: [candidates],
    unexplainedWords: words.filter((word) => !labelWords.includes(word)),
  });
  const producerWords = findProducerMentions(message.text).flatMap(({ phrase }) =>
    tokenizeText(phrase),
  );

  const { wines, labelWords } = searchLabels(context.cellar, words, phrases);
  // A label word alone, as in "what is Kabinett?", is a general question.
  const isNamed =
    labelWords.some((word) => producerWords.includes(word)) ||
    (wines[0]?.bottle.producer &&
      tokenizeText(wines[0].bottle.producer).every((word) => message.text.includes(word))) ||
    createPattern(`${DETERMINER} (WINE )?(${labelWords.join("|")})(?! (of|on)\\b)`).test(
      message.template,
    );
  if (wines.length > 0 && isNamed) return createSearch(createBottleCandidates(wines), labelWords);

  const catalog = searchLabels(CATALOG_ENTRIES, words, phrases);
  const isInCatalog = producerWords.length > 0 && catalog.labelWords.length === words.length;
  return isInCatalog
    ? createSearch(catalog.wines.slice(0, MAX_CANDIDATE_COUNT).map(createCatalogTopic), words)
    : null;
}

/** "The Barolo" is a wine under discussion or in the cellar. "Barolo" is the region. */
function findByPhrase(phrase: WinePhrase, turn: Turn): WineTopic[] {
  const { state, context } = turn;
  const subject = createSubjectTopic(phrase.criteria);
  if (createPattern(DETERMINER).test(phrase.previousWord)) {
    const discussedTopic = resolveReferences([state.focusedWine, ...state.listedWines], turn).find(
      ({ identity, wineKey }) => wineKey && matchesCriteria(identity, phrase.criteria),
    );
    if (discussedTopic) return [discussedTopic];
    const wines = phrase.criteria.some(isWineName)
      ? context.cellar.filter((wine) => matchesPhrase(wine, phrase))
      : [];
    // "The Bordeaux" is the red one, even if there is a Sauternes too.
    const typicalWines = wines.filter(
      ({ identity }) => identity.colour === subject?.identity.colour,
    );
    if (wines.length > 0)
      return createBottleCandidates(typicalWines.length > 0 ? typicalWines : wines);
  }
  return subject ? [subject] : [];
}

export function findFocusedTopic(turn: Turn): WineTopic | undefined {
  return resolveReferences([turn.state.focusedWine], turn)[0];
}

/** "Is it dry?" and "how long in the fridge?" are. "What is a drinking window?" is not. */
function isAboutFocusedWine({ message, generalConfidence }: Turn): boolean {
  const { template, winePhrases, occasionId } = message;
  if (WINE_IN_GENERAL.test(template))
    return /\b(is|does) (it|this|that) (an? )?(\w+ )?WINE/.test(template);
  if (PRONOUN_PATTERN.test(template)) return true;
  const isDefinition = /\ban?\b/.test(template) || winePhrases.length > 0 || occasionId !== null;
  return !isDefinition && generalConfidence < 1;
}

/** Finds the wines that a question is about. `questionPatterns` match its other words. */
export function findTopics(turn: Turn, questionPatterns: readonly RegExp[]): TopicSearch {
  const { message, state } = turn;
  const ordinals = ORDINAL_PATTERNS.filter(
    ({ pattern }) => state.listedWines.length > 0 && pattern.test(message.text),
  );
  const unexplainedWords = findUnexplainedWords(message, [
    ...questionPatterns,
    ...ordinals.map(({ pattern }) => pattern),
  ]);
  const labelSearch = ordinals.length === 0 && findByLabel(turn, unexplainedWords);
  if (labelSearch) return labelSearch;

  const listedReferences = ordinals.flatMap(({ indexes }) =>
    indexes.map((index) => state.listedWines[index]),
  );
  const phrases = getNamingPhrases(message);
  const candidateLists = [
    ...resolveReferences(listedReferences, turn).map((topic) => [topic]),
    ...phrases.slice(0, MAX_CANDIDATE_COUNT).map((phrase) => findByPhrase(phrase, turn)),
  ].filter((candidates) => candidates.length > 0);
  const focusedTopic =
    candidateLists.length + ordinals.length === 0 &&
    isAboutFocusedWine(turn) &&
    findFocusedTopic(turn);
  return { candidateLists: focusedTopic ? [[focusedTopic]] : candidateLists, unexplainedWords };
}

/** Returns the wine that the message is about, if `patterns` account for all its other words. */
export function findOnlyTopic(turn: Turn, patterns: readonly RegExp[]): WineTopic | undefined {
  const { candidateLists, unexplainedWords } = findTopics(turn, patterns);
  return candidateLists.length === 1 && unexplainedWords.length === 0
    ? candidateLists[0]?.[0]
    : undefined;
}
