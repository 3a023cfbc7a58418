import { normalizeText } from "@corkwell/domain/text";
import { findUnexplainedWords } from "../parsing/parse-message";
import { createPattern } from "../parsing/patterns";
import type { CellarWine, Paragraph, Reply, Turn } from "../types";
import { formatWishes, matchesFilter } from "../wine-criteria";
import { getListingChanges, resolveReference } from "../wine-topics";
import { escapeMarkdown, formatList, formatPlace } from "../wording";
import { findStock } from "./bottle-descriptions";
import { CELLAR_REPORTS, type CellarScope } from "./cellar-reports";

const OWN_CELLAR_PATTERN = createPattern(
  "(my|our|the) (cellar|collection|stash)|my|our|mine|in stock|in total|left$|(i|we) (still )?(have|own|got|spent|rated?)(?! to)",
  "(what|which)( \\w+){0,2} (should|do|must) (i|we)|(what|which)( \\w+){0,2} (needs?|to (drink|open))|^anything|^(got )?any|how many are",
  "(what|which)( bottles| ones| WINE)? (is|are)(?= (ready|too|past|not))",
);
const LABEL_SEARCH_PATTERN = createPattern(
  "(have|got|own) (any|anything)|^anything from \\d{4}|how many( \\w+){1,5} (do|have) (i|we) (have|got)$",
);
const ANAPHOR_PATTERN = /\b(either|both|any|those|them|it)$/;
const SUGGESTIONS = [
  "What should I drink soon?",
  "What should I open tonight?",
  "What is my oldest bottle?",
];

function findPlace({
  message,
  context,
}: Turn): { id: string; name: string; pattern: RegExp } | undefined {
  return [...context.placeNamesById]
    .filter(([, name]) => !["", "cellar"].includes(normalizeText(name)))
    .map(([id, name]) => ({
      id,
      name,
      pattern: createPattern(`(in|at|on) (the |my |our )?${normalizeText(name)}`),
    }))
    .find(({ pattern }) => pattern.test(message.text));
}

/** Resolves "do I have either?" to the grapes, regions or styles under discussion. */
function findDiscussedScope({ message, state, context }: Turn): CellarScope | null {
  const { focusedWine, listedWines } = state;
  if (!ANAPHOR_PATTERN.test(message.text) || !focusedWine || !("subject" in focusedWine))
    return null;
  const references = /\b(any|it)$/.test(message.text) ? [focusedWine] : listedWines;
  const topics = references.flatMap((reference) => resolveReference(reference, context) ?? []);
  const wines = [...new Set(topics.flatMap((topic) => findStock(topic, context)))];
  return {
    wines,
    qualifier: ` of ${formatList(
      topics.map(({ label }) => label),
      "or",
    )}`,
    context,
  };
}

/** Answers questions about the cellar as a whole, or about a colour, origin, place or label in it. */
export function answerCellarQuestion(turn: Turn): Reply | null {
  const { message, context } = turn;
  const { template } = message;
  if (message.foodNames.length > 0 || message.occasionId || message.budget) return null;
  const reports = CELLAR_REPORTS.filter(({ pattern }) => pattern.test(template));
  const [report] = reports;
  if (!report) return null;
  const place = findPlace(turn);
  if (!place && !OWN_CELLAR_PATTERN.test(template)) return null;

  const labelWords = findUnexplainedWords(message, [
    OWN_CELLAR_PATTERN,
    ...[...reports, ...(place ? [place] : [])].map(({ pattern }) => pattern),
  ]);
  const isLabelSearch = LABEL_SEARCH_PATTERN.test(template) && labelWords.length <= 3;
  if (labelWords.length > 0 && !isLabelSearch) return null;

  const isInScope = ({ identity, bottle, searchText }: CellarWine): boolean =>
    matchesFilter(identity, message) &&
    (!place || bottle.placeId === place.id) &&
    labelWords.every((word) => searchText.includes(` ${word.replace(/s$/, "")}`));
  const qualifier = [
    message.wishes.length > 0 ? ` of ${formatWishes(message.wishes)}` : "",
    labelWords.length > 0 ? ` matching “${labelWords.join(" ")}”` : "",
    place ? ` ${escapeMarkdown(formatPlace(place.name))}` : "",
  ].join("");
  const scope = findDiscussedScope(turn) ?? {
    wines: context.cellar.filter(isInScope),
    qualifier,
    context,
  };
  const emptyText = scope.qualifier
    ? `You have no bottles${scope.qualifier}.`
    : "Your cellar is empty. Scan a label or add a bottle to begin.";
  const paragraph: Paragraph =
    scope.wines.length > 0 ? report.createParagraph(scope) : { text: emptyText };
  return {
    kind: "answer",
    paragraphs: [paragraph],
    suggestions: SUGGESTIONS.filter(
      (suggestion) => !report.pattern.test(normalizeText(suggestion)),
    ),
    stateChanges: {
      ...(paragraph.bottles && getListingChanges([paragraph])),
      previousQuestion: message.text,
    },
  };
}
