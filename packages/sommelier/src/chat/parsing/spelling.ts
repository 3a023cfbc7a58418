import { createLazyGetter } from "@corkwell/domain/memoize";
import { groupItems } from "@corkwell/domain/collections";
import { tokenizeText } from "@corkwell/domain/text";
import { CATALOG_WINES } from "../../knowledge/catalog";
import { EXPLANATIONS } from "../../knowledge/explanations";
import { GRAPES } from "../../knowledge/grapes";
import { PRODUCERS } from "../../knowledge/producers";
import { REGIONS } from "../../knowledge/regions";
import { STYLES } from "../../knowledge/styles";
import { FOOD_NAMES, removePluralSuffix } from "../../pairing/food-lookup";
import { correctSpelling } from "../../questions/correct-spelling";
import { ENGLISH_WORDS } from "../../questions/english-words";
import { OCCASIONS } from "./occasions";
import { FILLER_WORDS } from "./patterns";
import { WINE_TRAITS } from "./wine-traits";

const MIN_TARGET_LENGTH = 5;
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
const LONG_TARGET_WORDS = [...TARGET_WORDS].filter(({ length }) => length >= MIN_TARGET_LENGTH);
const TARGETS_BY_INITIAL = groupItems(LONG_TARGET_WORDS, (word) => word[0]);
const TARGETS_BY_COLLAPSED_FORM = groupItems(LONG_TARGET_WORDS, collapseDoubleLetters);

/** Correctly spelled words, so that "better" never becomes "butter". */
const getKnownWordKeys = createLazyGetter(
  () =>
    new Set(
      [
        ...TARGET_WORDS,
        ...FILLER_WORDS,
        ...ENGLISH_WORDS,
        ...EXPLANATIONS.flatMap(({ questions, answer, detail = "" }) => [
          ...questions,
          answer,
          detail,
        ]),
        ...[...CATALOG_WINES, ...STYLES].map(({ name, description }) => `${name} ${description}`),
        ...[...PRODUCERS, ...REGIONS].flatMap(({ name, aliases }) => [name, ...aliases]),
        ...GRAPES.flatMap(({ synonyms }) => synonyms),
        ...Object.values(WINE_TRAITS).flatMap(({ words }) => words),
        ...Object.values(OCCASIONS).map(({ pattern }) => pattern.source),
      ]
        .flatMap(tokenizeText)
        .map(removePluralSuffix),
    ),
);

function collapseDoubleLetters(word: string): string {
  return word.replace(/(.)\1/g, "$1");
}

/** Returns the food, wine or request word closest to an unknown `word`, else `word`. */
export function correctMessageWord(word: string): string {
  if (/\d/.test(word) || getKnownWordKeys().has(removePluralSuffix(word))) return word;
  const [sameSoundingWord] = TARGETS_BY_COLLAPSED_FORM.get(collapseDoubleLetters(word)) ?? [];
  return sameSoundingWord ?? correctSpelling(word, TARGETS_BY_INITIAL.get(word[0]) ?? []);
}
