import { hasStyle, type StyledIdentity } from "../../pairing/types";
import { isWithinRegion } from "../../wine/lookup";
import { parseMessage } from "../parsing/parse-message";
import { createPattern } from "../parsing/patterns";
import type { Reply, Turn } from "../types";
import { createTopicCards, type WineTopic } from "../wine-topics";
import { escapeMarkdown, formatList, joinSentences } from "../wording";
import { findFocusedTopic, findTopics, PRONOUN_PATTERN, type TopicSearch } from "./find-topics";
import {
  describeGrapes,
  describeOrigin,
  describeTaste,
  SWEETNESS_WORDS,
} from "./wine-descriptions";

const COMPARISON_PATTERN = createPattern(
  "(main |key )?differen\\w+( between)?|differs?|compared?|comparison|vs|versus|same( thing| grape)?|WINE or (a |the |my )?WINE",
  "(sweeter|drier|lighter|heavier|fuller|bolder|richer|stronger|smoother|better|more \\w+)(?= than)",
  "which is (\\w+er|more \\w+)",
);

const DIMENSIONS: readonly { comparative: string; getLevel: (wine: StyledIdentity) => number }[] = [
  { comparative: "sweeter", getLevel: ({ sweetness }) => sweetness },
  { comparative: "fuller-bodied", getLevel: ({ style }) => style.body },
  { comparative: "more tannic", getLevel: ({ style }) => style.tannin },
  { comparative: "higher in acidity", getLevel: ({ style }) => style.acidity },
  { comparative: "oakier", getLevel: ({ style }) => style.oak },
  { comparative: "higher in alcohol", getLevel: ({ style }) => Math.floor(style.alcohol / 2) },
];

function describeAdvantages(
  { label, identity }: WineTopic,
  { identity: otherIdentity }: WineTopic,
): string | null {
  if (!hasStyle(identity) || !hasStyle(otherIdentity)) return null;
  const comparatives = DIMENSIONS.filter(
    ({ getLevel }) => getLevel(identity) > getLevel(otherIdentity),
  ).map(({ comparative }) => comparative);
  return comparatives.length > 0 ? `${label} is usually ${formatList(comparatives)}.` : null;
}

function describeFlavourContrast(first: WineTopic, second: WineTopic): string | null {
  const formatOwnAromas = ({ identity }: WineTopic, other: WineTopic): string => {
    const otherAromas = other.identity.style?.aromas ?? [];
    return formatList(
      identity.style?.aromas.filter((aroma) => !otherAromas.includes(aroma)).slice(0, 2) ?? [],
    );
  };
  const [firstAromas, secondAromas] = [
    formatOwnAromas(first, second),
    formatOwnAromas(second, first),
  ];
  return firstAromas && secondAromas
    ? `In flavour, ${first.label} leans to ${firstAromas}, ${second.label} to ${secondAromas}.`
    : null;
}

function describeSharedSweetness({ identity }: WineTopic, other: WineTopic): string | null {
  const { sweetness } = identity;
  return sweetness && sweetness === other.identity.sweetness
    ? `Both are usually ${SWEETNESS_WORDS[sweetness]}.`
    : null;
}

function describeKinship(first: WineTopic, second: WineTopic): string | null {
  if (first.region && second.region && isWithinRegion(first.region, second.region.name)) {
    return `${first.label} is a part of ${second.label}.`;
  }
  if (first.region && second.grape && first.identity.grapes.includes(second.grape.name)) {
    return `${first.label} is a place, and ${second.label} is a grape that its wine is made from.`;
  }
  return null;
}

function describeDifference(first: WineTopic, second: WineTopic): string {
  const [grape] = first.identity.grapes;
  const kinship = describeKinship(first, second) ?? describeKinship(second, first);
  const contrast = joinSentences(
    describeAdvantages(first, second),
    describeAdvantages(second, first),
  );
  return joinSentences(
    kinship,
    contrast || `${first.label} and ${second.label} are close in weight and structure.`,
    describeFlavourContrast(first, second),
    !kinship &&
      grape &&
      grape === second.identity.grapes[0] &&
      `Both are based on the same grape, ${escapeMarkdown(grape)}.`,
  );
}

function describeProfile(topic: WineTopic): string {
  return joinSentences(
    describeGrapes(topic) ?? `${topic.label}:`,
    !topic.grape && describeOrigin({ ...topic, label: topic.region ? "the area" : "it" }),
    !topic.grape && topic.description,
    describeTaste({ ...topic, label: "the wine" }),
  );
}

/** Searches each side of "the Talbot or the Morgon" alone, because either may name a label. */
function findComparedTopics(turn: Turn): TopicSearch {
  const search = findTopics(turn, [COMPARISON_PATTERN]);
  const sides = turn.message.text.split(/ (?:or|vs|versus|and) /);
  if (search.unexplainedWords.length === 0 || sides.length !== 2) return search;
  const searches = sides.map((text) =>
    findTopics({ ...turn, message: parseMessage(text, turn.context.currency) }, [
      COMPARISON_PATTERN,
    ]),
  );
  return {
    candidateLists: searches.flatMap(({ candidateLists }) => candidateLists),
    unexplainedWords: searches.flatMap(({ unexplainedWords }) => unexplainedWords),
  };
}

export function answerComparison(turn: Turn): Reply | null {
  const { template, foodNames, exclusions } = turn.message;
  if (!COMPARISON_PATTERN.test(template) || foodNames.length + exclusions.length > 0) return null;
  const { candidateLists, unexplainedWords } = findComparedTopics(turn);
  const topics = candidateLists.map(([topic]) => topic);
  if (topics.length === 1 && PRONOUN_PATTERN.test(template)) topics.unshift(findFocusedTopic(turn));
  const [first, second] = topics;
  if (!first || !second || topics.length > 2 || unexplainedWords.length > 0) return null;

  const isAboutSweetness = /\b(drier|sweeter)\b/.test(template);
  const paragraphs =
    first.label === second.label
      ? [
          {
            text: `They are two names for the same ${first.grape ? "grape" : "wine"}. ${describeProfile(first)}`,
          },
        ]
      : [
          {
            text: joinSentences(
              isAboutSweetness && describeSharedSweetness(first, second),
              describeDifference(first, second),
            ),
          },
          ...[first, second].map((topic) => ({
            text: describeProfile(topic),
            ...createTopicCards([topic]),
          })),
        ];
  return {
    kind: "answer",
    paragraphs,
    suggestions: ["What food goes with the first?", "What food goes with the second?"],
    stateChanges: {
      listedWines: [first.reference, second.reference],
      focusedWine: first.reference,
    },
  };
}
