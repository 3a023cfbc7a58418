import type { WineColour } from "@corkwell/domain/wine";
import {
  findCountryMentions,
  findGrapeMentions,
  findRegionMentions,
  findStyleMentions,
} from "../../wine/mentions";
import { createPhraseIndex, findMentions, type Mention } from "../../wine/phrase-index";
import type { WineCriterion } from "../types";
import { WINE_TRAITS, type WineTraitId } from "./wine-traits";

const COLOUR_WORDS: Record<WineColour, string[]> = {
  red: ["red", "reds"],
  white: ["white", "whites"],
  rose: ["rosé", "rosés", "pink", "rosado", "rosato"],
  sparkling: ["sparkling", "bubbles", "bubbly", "fizz", "fizzy", "sparklers"],
  dessert: ["dessert wine", "dessert wines", "pudding wine", "stickies"],
  fortified: ["fortified"],
};

export const COUNTRY_ADJECTIVES: Record<string, string> = {
  AR: "Argentinian",
  AT: "Austrian",
  AU: "Australian",
  CA: "Canadian",
  CH: "Swiss",
  CL: "Chilean",
  DE: "German",
  ES: "Spanish",
  FR: "French",
  GB: "English",
  GE: "Georgian",
  GR: "Greek",
  HU: "Hungarian",
  IT: "Italian",
  LB: "Lebanese",
  PT: "Portuguese",
  US: "American",
  ZA: "South African",
};

const WORD_INDEX = createPhraseIndex<{ criterion: WineCriterion; words: readonly string[] }>(
  [
    ...Object.entries(COLOUR_WORDS).map(([colour, words]) => ({
      criterion: { kind: "colour", value: colour as WineColour } as const,
      words: words.flatMap((word) => [word, `${word} wine`, `${word} wines`]),
    })),
    ...Object.entries(WINE_TRAITS).map(([traitId, { words }]) => ({
      criterion: { kind: "trait", value: traitId as WineTraitId } as const,
      words,
    })),
    ...Object.entries(COUNTRY_ADJECTIVES).map(([code, adjective]) => ({
      criterion: { kind: "country", value: code } as const,
      words: [adjective],
    })),
  ],
  ({ words }) => words,
);

function findNameMentions(text: string): Mention<WineCriterion>[] {
  const createMention = (
    mention: Mention<unknown>,
    kind: "grape" | "region" | "style" | "country",
    value: string,
  ): Mention<WineCriterion> => ({ ...mention, value: { kind, value } });
  return [
    ...findGrapeMentions(text).map((mention) =>
      createMention(mention, "grape", mention.value.name),
    ),
    ...findRegionMentions(text).map((mention) =>
      createMention(mention, "region", mention.value.name),
    ),
    ...findStyleMentions(text).map((mention) => createMention(mention, "style", mention.value.id)),
    ...findCountryMentions(text).map((mention) =>
      createMention(mention, "country", mention.value.code),
    ),
  ];
}

/** Returns candidates that may overlap. Of two with the same extent, the earlier is preferred. */
export function findCriterionMentions(tokens: readonly string[]): Mention<WineCriterion>[] {
  const wordMentions = findMentions(WORD_INDEX, tokens).map((mention) => ({
    ...mention,
    value: mention.value.criterion,
  }));
  const text = tokens.join(" ");
  const singularText = text.replace(/(?<=\w{4})s\b/g, "");
  // A style named only by plain words, such as "light red", means those words.
  const isPlainWords = ({ start, end }: Mention<unknown>): boolean =>
    tokens
      .slice(start, end)
      .every((_, offset) =>
        wordMentions.some((word) => word.start <= start + offset && start + offset < word.end),
      );
  const nameMentions = [...findNameMentions(text), ...findNameMentions(singularText)];
  return [...wordMentions, ...nameMentions.filter((mention) => !isPlainWords(mention))];
}
