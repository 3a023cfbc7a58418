import { createLazyGetter } from "@corkwell/domain/memoize";
import { normalizeText, tokenizeText } from "@corkwell/domain/text";
import MiniSearch from "minisearch";
import { EXPLANATIONS } from "../knowledge/explanations";
import {
  COLOUR_GROUPS,
  OTHER_DRINK_WORDS,
  RELATED_WORD_GROUPS,
  STOP_WORDS,
  SYNONYM_GROUPS,
} from "../knowledge/explanations/search-vocabulary";
import type { Explanation } from "../knowledge/explanations/types";
import { splitSentences } from "./format-answer";
import { extractTerms, listTermPairs } from "./search-terms";

export interface IndexedExplanation {
  id: number;
  explanation: Explanation;
  /** The terms of each phrasing, in the order of `explanation.questions`. */
  phrasings: string[][];
  cueTerms: string[];
  /** The terms of the phrasings and the cue words. */
  questionTerms: Set<string>;
  answerTerms: string[];
  /** The terms of each sentence of the answer and its detail. */
  sentences: Set<string>[];
  /** Occurrences of each term in the phrasings, cue words and answer together. */
  termCounts: Map<string, number>;
  /** The adjacent terms of the phrasings. */
  termPairs: Set<string>;
}

export interface ExplanationIndex {
  entries: IndexedExplanation[];
  fullTextIndex: MiniSearch;
  explanationsByPhrasing: Map<string, Explanation>;
  /** The number of explanations that contain each term. */
  documentCounts: Map<string, number>;
  questionTerms: Set<string>;
  /** Spelling correction targets, most frequent first. */
  dictionary: string[];
}

function countOccurrences(values: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

function indexExplanation(explanation: Explanation, id: number): IndexedExplanation {
  const phrasings = explanation.questions.map((question) => [...new Set(extractTerms(question))]);
  const cueTerms = [...new Set(extractTerms(explanation.cueWords))];
  const questionTerms = [...phrasings.flat(), ...cueTerms];
  const sentences = splitSentences(explanation).map(extractTerms);
  const answerTerms = sentences.flat();
  return {
    id,
    explanation,
    phrasings,
    cueTerms,
    questionTerms: new Set(questionTerms),
    answerTerms,
    sentences: sentences.map((terms) => new Set(terms)),
    termCounts: countOccurrences([...questionTerms, ...answerTerms]),
    termPairs: new Set(phrasings.flatMap(listTermPairs)),
  };
}

function buildDictionary(): string[] {
  const phrases = [
    ...EXPLANATIONS.flatMap(({ questions, cueWords }) => [...questions, cueWords]),
    ...[...SYNONYM_GROUPS, ...RELATED_WORD_GROUPS, ...COLOUR_GROUPS].flat(),
    ...OTHER_DRINK_WORDS,
    ...STOP_WORDS,
  ];
  return [...countOccurrences(phrases.flatMap(tokenizeText))]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([word]) => word);
}

function buildExplanationIndex(): ExplanationIndex {
  const entries = EXPLANATIONS.map(indexExplanation);
  const fullTextIndex = new MiniSearch({
    fields: ["questions", "answer"],
    tokenize: (terms) => terms.split(" "),
    searchOptions: { boost: { questions: 3 } },
  });
  fullTextIndex.addAll(
    entries.map(({ id, phrasings, cueTerms, answerTerms }) => ({
      id,
      questions: [...phrasings.flat(), ...cueTerms].join(" "),
      answer: answerTerms.join(" "),
    })),
  );
  return {
    entries,
    fullTextIndex,
    explanationsByPhrasing: new Map(
      EXPLANATIONS.flatMap((explanation) =>
        explanation.questions.map((question) => [normalizeText(question), explanation] as const),
      ),
    ),
    documentCounts: countOccurrences(entries.flatMap((entry) => [...entry.termCounts.keys()])),
    questionTerms: new Set(entries.flatMap(({ questionTerms }) => [...questionTerms])),
    dictionary: buildDictionary(),
  };
}

export const getExplanationIndex = createLazyGetter(buildExplanationIndex);
