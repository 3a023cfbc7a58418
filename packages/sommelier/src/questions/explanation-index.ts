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
import { extractTerms } from "./search-terms";

export interface IndexedExplanation {
  id: number;
  explanation: Explanation;
  /** The terms of each phrasing, in the order of `explanation.questions`. */
  phrasings: string[][];
  questionTerms: Set<string>;
  answerTerms: string[];
  /** Occurrences of each term in the phrasings and the answer together. */
  termCounts: Map<string, number>;
}

export interface ExplanationIndex {
  entries: IndexedExplanation[];
  fullTextIndex: MiniSearch;
  explanationsByPhrasing: Map<string, Explanation>;
  /** The number of explanations that contain each term. */
  documentCounts: Map<string, number>;
  phrasingTerms: Set<string>;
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
  const answerTerms = extractTerms(explanation.answer);
  return {
    id,
    explanation,
    phrasings,
    questionTerms: new Set(phrasings.flat()),
    answerTerms,
    termCounts: countOccurrences([...phrasings.flat(), ...answerTerms]),
  };
}

function buildDictionary(): string[] {
  const phrases = [
    ...EXPLANATIONS.flatMap(({ questions }) => questions),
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
    searchOptions: { boost: { questions: 3 } },
  });
  fullTextIndex.addAll(
    entries.map(({ id, phrasings, answerTerms }) => ({
      id,
      questions: phrasings.flat().join(" "),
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
    phrasingTerms: new Set(entries.flatMap(({ phrasings }) => phrasings.flat())),
    dictionary: buildDictionary(),
  };
}

let cachedIndex: ExplanationIndex | undefined;

/** Builds the index on the first call. */
export function getExplanationIndex(): ExplanationIndex {
  cachedIndex ??= buildExplanationIndex();
  return cachedIndex;
}
