import { formatPriceBand } from "@corkwell/domain/money";
import { getWineKey } from "@corkwell/domain/wine";
import type { TasteProfile } from "@corkwell/schemas/taste";
import { formatList, formatWineName } from "../chat/wording";
import { takeDistinct } from "../pairing/take-distinct";
import type { StyledIdentity } from "../pairing/types";
import { hasSameGrape } from "../pairing/wine-distance";
import { getStyleAffinity, QUIZ_STYLE_DETAILS } from "../taste/quiz-styles";
import { getPerceivedBody, scoreTasteMatch } from "../taste/score-taste-match";
import { getStyle } from "../wine/lookup";
import { sampleItem } from "./random";
import { MIN_SUITABLE_SCORE } from "./select-wine";
import { findSimilarWines } from "./similar-wines";
import { describeSharedTraits, describeTraits } from "./style-wording";
import type { Candidate, PickRequest } from "./types";

const MIN_FAVOURITE_SCORE = 4;
const MAX_CITED_NAME_LENGTH = 60;
const LEVEL_TOLERANCE = 0.5;

/** Indexed by quiz level minus 1. */
const SWEETNESS_ADJECTIVES = ["dry", "just off-dry", "gently sweet", "sweet", "very sweet"];
const BODY_ADJECTIVES = ["very light", "light", "medium-bodied", "full-bodied", "powerful"];

/** Sentences that are true of this user and wine. A falsy element is one whose condition failed. */
type Phrasings = (string | false | undefined)[];

/** Returns an adjective for each of the quiz's sweetness and body answers that `wine` satisfies. */
function listMatchedAnswers({ sweetness, body }: TasteProfile, wine: StyledIdentity): string[] {
  const hasPreferredBody =
    body !== null && Math.abs(getPerceivedBody(wine.style) - body) <= LEVEL_TOLERANCE;
  return [
    wine.sweetness === sweetness ? SWEETNESS_ADJECTIVES[sweetness - 1] : undefined,
    hasPreferredBody ? BODY_ADJECTIVES[body - 1] : undefined,
  ].filter((adjective) => adjective !== undefined);
}

function describeContrast(sweetnessDifference: number, bodyDifference: number): string | null {
  if (sweetnessDifference >= 1) return "sweeter";
  if (sweetnessDifference <= -2) return "drier";
  if (Math.abs(bodyDifference) < 1.5) return null;
  return bodyDifference < 0 ? "lighter" : "fuller";
}

function listRatingPhrasings({ ratings }: PickRequest, wine: StyledIdentity): Phrasings {
  const favourites = takeDistinct(ratings, getWineKey, ratings.length).filter(
    (rating) =>
      rating.score >= MIN_FAVOURITE_SCORE && formatWineName(rating).length <= MAX_CITED_NAME_LENGTH,
  );
  const [favourite] = findSimilarWines(wine, favourites);
  if (!favourite) return [];
  const name = formatWineName(favourite.wine);
  const score = `${favourite.wine.score} out of 5`;
  const traits = describeSharedTraits(wine.style, favourite.identity.style);
  return [
    hasSameGrape(wine, favourite.identity) &&
      `It is built on ${wine.grapes[0]}, like the ${name} you rated ${score}.`,
    traits && `It has the ${traits} of the ${name}, which you rated ${score}.`,
    traits && `You gave ${score} to the ${name}, and this shares its ${traits}.`,
  ];
}

function listQuizPhrasings(profile: TasteProfile, { entry, isOverBudget }: Candidate): Phrasings {
  if (profile.body === null || profile.sweetness === null) return [];
  const wine = entry.identity;
  const matchedAnswers = listMatchedAnswers(profile, wine);
  const answers = formatList(matchedAnswers);
  const traits = describeTraits(wine.style);
  if (profile.styles.length === 0) {
    return [
      answers
        ? `You told us you like your wine ${answers}, and this one is just that.`
        : `You left the style open in the quiz, so here is one to try for its ${traits}.`,
    ];
  }

  const styles = QUIZ_STYLE_DETAILS[wine.style.quizStyle].pluralName;
  const contrast = describeContrast(
    wine.sweetness - profile.sweetness,
    getPerceivedBody(wine.style) - profile.body,
  );
  if (contrast) {
    return [
      `It is ${contrast} than your usual glass, but you did ask for ${styles}.`,
      `You picked ${styles} in the quiz, and this one shows their ${contrast} side.`,
    ];
  }

  const matchesBothAnswers = matchedAnswers.length === 2;
  const isWithinBudget = profile.budgetMax !== null && !isOverBudget;
  const price = formatPriceBand(entry.wine.priceBandEur, profile.currency);
  return [
    `${styles} are on your list, and this style is loved for its ${traits}.`,
    `Since you enjoy ${styles}, its ${traits} should suit you.`,
    answers && `You picked ${styles} in the quiz, and this one is ${answers}, as you asked.`,
    matchesBothAnswers && `${answers}, it is very close to the wine you described in the quiz.`,
    matchesBothAnswers && `You told us you like your wine ${answers}, and this one is both.`,
    isWithinBudget && `You asked for ${styles}, and at ${price} this one fits your budget.`,
  ];
}

/** A rated wine is the more personal reason, so it is cited on two of three days where one applies. */
function listFamiliarPhrasings(
  request: PickRequest,
  profile: TasteProfile,
  candidate: Candidate,
): Phrasings {
  const ratingPhrasings = listRatingPhrasings(request, candidate.entry.identity);
  const quizPhrasings = listQuizPhrasings(profile, candidate);
  const sources = [ratingPhrasings, ratingPhrasings, quizPhrasings];
  return (
    sampleItem(
      request,
      "source",
      sources.filter((phrasings) => phrasings.some(Boolean)),
    ) ?? []
  );
}

function listStretchPhrasings(profile: TasteProfile, wine: StyledIdentity): Phrasings {
  const { quizStyle } = wine.style;
  const nearestStyle = profile.styles.reduce((nearest, style) =>
    getStyleAffinity([style], quizStyle) > getStyleAffinity([nearest], quizStyle) ? style : nearest,
  );
  const { pluralName: styles, referenceStyleId } = QUIZ_STYLE_DETAILS[nearestStyle];
  const newStyles = QUIZ_STYLE_DETAILS[quizStyle].pluralName;
  const sharedTraits = describeSharedTraits(wine.style, getStyle(referenceStyleId));
  const answers = formatList(listMatchedAnswers(profile, wine));
  return [
    `${newStyles} are a stretch from the ${styles} you picked, but this one may win you over with its ${describeTraits(wine.style)}.`,
    sharedTraits &&
      `${newStyles} are a stretch for you, but this one has the ${sharedTraits} you like in ${styles}.`,
    answers &&
      `${newStyles} are a stretch from your usual ${styles}, though this one is still ${answers}, as you like it.`,
  ];
}

/** Used without quiz answers and without a similar favourite, so it claims neither. */
function describeUnknownTaste({ profile }: PickRequest, wine: StyledIdentity): string {
  return scoreTasteMatch(profile, wine).parts.ratings > 0
    ? `Your ratings so far lean towards wines like this, with its ${describeTraits(wine.style)}.`
    : `We are still getting to know your taste, so see what you make of its ${describeTraits(wine.style)}.`;
}

/** Returns the sentence that ties the wine to the user's quiz answers or to one of their ratings. */
export function describeTasteLink(request: PickRequest, candidate: Candidate): string {
  const { profile } = request;
  const { identity } = candidate.entry;
  if (!profile) return describeUnknownTaste(request, identity);
  if (candidate.isStretch && candidate.score < MIN_SUITABLE_SCORE) {
    return "You have seen all our close matches for now, so this one is quite a stretch.";
  }
  const phrasings = candidate.isStretch
    ? listStretchPhrasings(profile, identity)
    : listFamiliarPhrasings(request, profile, candidate);
  return (
    sampleItem(request, "taste", phrasings.filter(Boolean)) ||
    describeUnknownTaste(request, identity)
  );
}
