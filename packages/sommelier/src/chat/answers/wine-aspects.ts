import { createPattern } from "../parsing/patterns";
import type { ChatContext } from "../types";
import type { WineTopic } from "../wine-topics";
import { describeRating, joinSentences } from "../wording";
import {
  describeAge,
  describeOwnRating,
  describePrice,
  describeReadiness,
  describeStock,
  findStock,
  formatBottleCount,
} from "./bottle-descriptions";
import {
  describeAlcohol,
  describeDecanting,
  describeFood,
  describeGrapes,
  describeMainGrape,
  describeOak,
  describeOrigin,
  describeService,
  describeSweetness,
  describeTaste,
  describeTemperature,
} from "./wine-descriptions";

/** One thing that can be asked about a wine. */
export interface WineAspect {
  /** Matches the message template. */
  pattern: RegExp;
  /** A question about this aspect in which "it" stands for the wine. */
  question: string;
  /** Returns null if too little is known about the wine. */
  describe: (topic: WineTopic, context: ChatContext) => string | null;
}

function describeOverview(topic: WineTopic, context: ChatContext): string {
  const { cellarWine, grape, region } = topic;
  const pronounTopic = { ...topic, label: "it" };
  const mainWineLabel = region && region.colours.length > 1 ? "its best-known style" : "it";
  const stock = cellarWine ? [] : findStock(topic, context);
  return joinSentences(
    describeGrapes(topic) ?? `${topic.label}:`,
    describeOrigin({ ...pronounTopic, label: region ? "the area" : "it" }),
    !grape && topic.description,
    describeTaste({ ...topic, label: grape ? "its wine" : mainWineLabel }),
    describeFood(pronounTopic),
    cellarWine && describeReadiness(pronounTopic, context),
    cellarWine && describeRating(cellarWine, context),
    stock.length > 0 && `You have ${formatBottleCount(stock)}.`,
  );
}

export const OVERVIEW_ASPECT: WineAspect = {
  pattern: createPattern(
    "tell me( more)?|(what|how) about|describe|explain|known for|famous for|special about|more about|info|information",
    "what (is|are|kind|sort|type|style)|thoughts on|think (of|about)|any good|^is(?=( \\w+){1,6} WINE$)",
  ),
  question: "Tell me about it",
  describe: describeOverview,
};

export const SIMILAR_PATTERN = createPattern(
  "similar|comparable|alternatives? to|closest( thing)? to|(something|anything|wines?|else|others?|more) like (it|this|that|the|my|WINE)",
  "(like|love|enjoy)\\w* .*(what else|what other|should i try|try next|branch out)( \\w+)*",
);

export const GRAPES_ASPECT: WineAspect = {
  pattern: createPattern(
    "grapes?( variet\\w+)?( (is|are))?( used( to make)?| go(es)? into)?|variet(y|ies|al)|made (from|of|with)|blend",
  ),
  question: "What grapes are in it?",
  describe: (topic) =>
    describeGrapes(topic) && joinSentences(describeGrapes(topic), describeMainGrape(topic)),
};

export const WINE_ASPECTS: readonly WineAspect[] = [
  {
    pattern: createPattern(
      "(?<!^it )(tastes?|smells?)|tasting notes?|flavou?rs?( profile)?|aromas?|characteristics|to expect|what (is|are)(?= .* like$)",
      "(is|how)(?= .*(tannic|bodied|heavy|light|acidic|fruity|smooth))",
    ),
    question: "What does it taste like?",
    describe: (topic) =>
      describeTaste(topic) && joinSentences(describeTaste(topic), topic.description),
  },
  {
    pattern: createPattern(
      "foods?( (go|goes|pairs?|pairings?|works?|match\\w*))?|dish(es)?( (go|goes|pairs?|works?))?|eat|pairings?",
      "(?<=what( \\w+){0,8} )(cook|make|serve|pairs?|go|goes|works?)(?=( \\w+){0,8} with)",
    ),
    question: "What food goes with it?",
    describe: describeFood,
  },
  {
    pattern: createPattern(
      "how(?=( \\w+){0,3} serve)|(?<=how( \\w+){0,3} )serve|(?<=how( \\w+){1,6} )served|serving (tips|advice)|way to serve",
    ),
    question: "How do I serve it?",
    describe: describeService,
  },
  {
    pattern: createPattern(
      "ready( to (drink|open))?( yet)?|drinking window|peak|mature|too (young|old|early|late)|past (it|its \\w+)|over the hill|^(until )?when( then)?$",
      "still (good|ok|okay|drinkable)|(how long|when)(?= .*(keep|age|cellar|hold|wait|drink))|(?<!where .*)keep(ing)?( or drink)?|drink or|age|ageing|aging|wait|hold",
      "(?<=when .*)drink|(drink|open)(?= .*(now|yet)$)|lay (it )?down",
    ),
    question: "Is it ready to drink?",
    describe: describeReadiness,
  },
  {
    pattern: createPattern(
      "decant(ed|ing)?|breathe|aerat(e|ed|ing)|(when|how (long|early))( \\w+){1,4} open(?= (it|the|my|this|that))|how long(?= .*(decant|breathe))",
    ),
    question: "Should I decant it?",
    describe: describeDecanting,
  },
  {
    pattern: createPattern(
      "(serving )?temp(erature)?|degrees|how (cold|warm|cool)|chill(ed|ing)?|served? cold|how long in the fridge|(?<=(temp|temperature|cold) .*)served?",
    ),
    question: "How cold should it be?",
    describe: describeTemperature,
  },
  GRAPES_ASPECT,
  {
    pattern: createPattern(
      "where(?= .*(from|made|grown|produced))|(?<=where .*)(comes?|made|grown|produced)|origin|(what|which) (country|region)",
    ),
    question: "Where is it from?",
    describe: (topic) =>
      describeOrigin(topic) &&
      joinSentences(describeOrigin(topic), topic.identity.region?.description),
  },
  {
    pattern: createPattern(
      "where (is|are|did i put|do i keep|can i find (my|it))(?! .*(from|made|grown|produced))|which (bin|shelf|rack)",
    ),
    question: "Where is it?",
    describe: (topic, context) =>
      topic.region
        ? joinSentences(describeOrigin(topic), topic.description)
        : describeStock(topic, context),
  },
  {
    pattern: createPattern("how many(?! .*WINE)( \\w+){0,5} left"),
    question: "How many of it are left?",
    describe: describeStock,
  },
  {
    pattern: createPattern("sweetness|(is|are|how)(?=( \\w+){0,7} (sweet|dry)\\b)"),
    question: "Is it sweet?",
    describe: describeSweetness,
  },
  {
    pattern: createPattern("(is|are|how)(?=( \\w+){0,7} (oaky|oaked|unoaked)\\b)"),
    question: "Is it oaky?",
    describe: describeOak,
  },
  {
    pattern: createPattern("how old|(what|which) (year|vintage)(?= is)"),
    question: "How old is it?",
    describe: describeAge,
  },
  {
    pattern: createPattern("alcohol(ic)?( content| level)?|abv|how strong"),
    question: "How strong is it?",
    describe: describeAlcohol,
  },
  {
    pattern: createPattern("price|costs?|pay|paid|how much (is|was|did|does)|worth$"),
    question: "What does it cost?",
    describe: describePrice,
  },
  {
    pattern: createPattern("did (i|we) (rate|score|give|like|think)|my (rating|score)"),
    question: "How did I rate it?",
    describe: describeOwnRating,
  },
];
