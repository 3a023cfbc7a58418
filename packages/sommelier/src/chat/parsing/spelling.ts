import { groupItems } from "@corkwell/domain/collections";
import { tokenizeText } from "@corkwell/domain/text";
import { distance } from "fastest-levenshtein";
import { CATALOG_WINES } from "../../knowledge/catalog";
import { EXPLANATIONS } from "../../knowledge/explanations";
import { GRAPES } from "../../knowledge/grapes";
import { PRODUCERS } from "../../knowledge/producers";
import { REGIONS } from "../../knowledge/regions";
import { STYLES } from "../../knowledge/styles";
import { FOOD_NAMES, removePluralSuffix } from "../../pairing/food-lookup";
import { OCCASIONS } from "./occasions";
import { FILLER_WORDS } from "./patterns";
import { WINE_TRAITS } from "./wine-traits";

const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const REQUEST_WORDS =
  "something cheaper anniversary birthday celebration recommend suggest temperature decant " +
  "difference compare sparkling white should drink serve cellar bottles tonight similar instead oldest";

/** The words that a misspelling may become. Earlier ones win a tie. */
const TARGET_WORDS = new Set(
  [
    REQUEST_WORDS,
    ...FOOD_NAMES,
    ...[...STYLES, ...GRAPES].map(({ name }) => name),
    ...REGIONS.filter(({ description }) => description).map(({ name }) => name),
  ].flatMap(tokenizeText),
);
const TARGETS_BY_INITIAL = groupItems(TARGET_WORDS, (word) => word[0]);

/** Correctly spelled words, so that "better" never becomes "butter". */
const KNOWN_WORD_KEYS = new Set(
  [
    ...TARGET_WORDS,
    ...FILLER_WORDS,
    ...EXPLANATIONS.flatMap(({ questions, answer }) => [...questions, answer]),
    ...[...CATALOG_WINES, ...STYLES].map(({ name, description }) => `${name} ${description}`),
    ...[...PRODUCERS, ...REGIONS].flatMap(({ name, aliases }) => [name, ...aliases]),
    ...GRAPES.flatMap(({ synonyms }) => synonyms),
    ...Object.values(WINE_TRAITS).flatMap(({ words }) => words),
    ...Object.values(OCCASIONS).map(({ pattern }) => pattern.source),
  ]
    .flatMap(tokenizeText)
    .map(removePluralSuffix),
);

/** Edit distance in which swapping two adjacent letters counts as one edit. */
function countEdits(word: string, target: string): number {
  const editCount = distance(word, target);
  const hasSameLetters = editCount === 2 && [...word].sort().join() === [...target].sort().join();
  return hasSameLetters ? 1 : editCount;
}

function collapseDoubleLetters(word: string): string {
  return word.replace(/(.)\1/g, "$1");
}

/** Returns the food, wine or request word closest to an unknown `word`, else `word`. */
export function correctSpelling(word: string): string {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT || /\d/.test(word)) return word;
  if (KNOWN_WORD_KEYS.has(removePluralSuffix(word))) return word;
  const collapsedWord = collapseDoubleLetters(word);
  let closestWord = word;
  let lowestEditCount = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 3 : 2;
  for (const target of TARGETS_BY_INITIAL.get(word[0]) ?? []) {
    if (Math.abs(target.length - word.length) > 2) continue;
    if (collapseDoubleLetters(target) === collapsedWord) return target;
    if (target.length < MIN_LENGTH_FOR_ONE_EDIT) continue;
    const editCount = countEdits(word, target);
    if (editCount < lowestEditCount) {
      closestWord = target;
      lowestEditCount = editCount;
    }
  }
  return closestWord;
}
