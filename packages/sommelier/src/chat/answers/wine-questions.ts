import { CHEAPER_PATTERN, INEXPENSIVE_PATTERN, SHOPPING_PATTERN } from "../recommendations/request";
import type { Reply, Turn } from "../types";
import { createTopicCards, getListingChanges, type WineTopic } from "../wine-topics";
import { formatWineName, joinSentences } from "../wording";
import { findTopics } from "./find-topics";
import { describeSimilarWines } from "./similar-wines";
import {
  GRAPES_ASPECT,
  OVERVIEW_ASPECT,
  SIMILAR_PATTERN,
  WINE_ASPECTS,
  type WineAspect,
} from "./wine-aspects";

const SIMILAR_QUESTION = "What is similar to it?";
const SUGGESTION_COUNT = 3;

function askWhichWine(candidates: readonly WineTopic[], question: string): Reply {
  const paragraphs = [{ text: "Which one do you mean?", ...createTopicCards(candidates) }];
  const suggestions = candidates.flatMap(({ cellarWine, catalogEntry }) => {
    const wine = cellarWine?.bottle ?? catalogEntry?.wine;
    return wine ? question.replace(/\bit\b/, () => `the ${formatWineName(wine)}`) : [];
  });
  return {
    kind: "clarification",
    paragraphs,
    suggestions,
    stateChanges: getListingChanges(paragraphs),
  };
}

function answerAspects(
  topic: WineTopic,
  aspects: readonly WineAspect[],
  { context }: Turn,
): Reply | null {
  const text = joinSentences(...aspects.map(({ describe }) => describe(topic, context)));
  if (!text && !topic.cellarWine) return null;
  const otherQuestions = WINE_ASPECTS.filter((aspect) => !aspects.includes(aspect)).map(
    ({ question }) => question,
  );
  return {
    kind: text ? "answer" : "unknown",
    paragraphs: [
      {
        text:
          text ||
          `I don't know that about ${topic.label}. Add its region or grapes to the bottle and ask me again.`,
        ...createTopicCards([topic]),
      },
    ],
    suggestions: [...otherQuestions.slice(0, SUGGESTION_COUNT - 1), SIMILAR_QUESTION],
    stateChanges: { focusedWine: topic.reference, previousQuestion: aspects[0]?.question ?? null },
  };
}

export function answerSimilarWines(turn: Turn): Reply | null {
  const { template, foodNames } = turn.message;
  if (!SIMILAR_PATTERN.test(template) || foodNames.length > 0) return null;
  const { candidateLists, unexplainedWords } = findTopics(turn, [
    SIMILAR_PATTERN,
    SHOPPING_PATTERN,
    CHEAPER_PATTERN,
    INEXPENSIVE_PATTERN,
    /\b(try|recommend|suggest)\b/,
  ]);
  const topic = candidateLists[0]?.[0];
  const paragraphs =
    topic && unexplainedWords.length === 0 ? describeSimilarWines(topic, turn) : [];
  if (paragraphs.length === 0) return null;
  return {
    kind: "answer",
    paragraphs,
    suggestions: ["Tell me about the first one"],
    stateChanges: getListingChanges(paragraphs),
  };
}

/** Answers a question about one bottle, grape, region or style. */
export function answerWineQuestion(turn: Turn, maxUnexplainedCount = 0): Reply | null {
  const { template, foodNames, budget, winePhrases } = turn.message;
  if (foodNames.length > 0 || budget) return null;
  const aspects = WINE_ASPECTS.filter(({ pattern }) => pattern.test(template));
  const isOverview =
    OVERVIEW_ASPECT.pattern.test(template) &&
    winePhrases.every(
      ({ criteria, isNegated }) => !isNegated && criteria.some(({ kind }) => kind !== "trait"),
    );
  const isBareName =
    (template === "WINE" && !turn.state.request) ||
    /^(and )?the (first|second|third|last)( one)?$/.test(template);
  if (aspects.length === 0 && !isOverview && !isBareName) return null;

  const { candidateLists, unexplainedWords } = findTopics(
    turn,
    [OVERVIEW_ASPECT, ...aspects].map(({ pattern }) => pattern),
  );
  const [candidates = [], otherCandidates] = candidateLists;
  const [topic] = candidates;
  const isBottleAspect =
    topic?.cellarWine !== undefined &&
    aspects.length > 0 &&
    /\b(it|this|(my|the) WINE)\b/.test(template);
  if (!topic || unexplainedWords.length > (isBottleAspect ? maxUnexplainedCount : 0)) return null;
  if (otherCandidates) {
    // "Is Chablis a Chardonnay?"
    return otherCandidates[0]?.grape && !topic.grape
      ? answerAspects(topic, [GRAPES_ASPECT], turn)
      : null;
  }
  const [mainAspect = OVERVIEW_ASPECT] = aspects;
  if (candidates.length > 1) return askWhichWine(candidates, mainAspect.question);
  return answerAspects(topic, aspects.length > 0 ? aspects : [mainAspect], turn);
}
