import type { QuizStyle } from "@corkwell/domain/wine";
import { createPattern } from "./patterns";

export interface Occasion {
  pattern: RegExp;
  /** Completes "For …". */
  label: string;
  formality: "casual" | "neutral" | "special";
  /** The families of wine that suit the occasion, best first. */
  styles: readonly QuizStyle[];
}

/** In priority order: the first occasion that matches applies. */
const OCCASION_DEFINITIONS = {
  gift: {
    pattern: createPattern(
      "gifts?|(a|birthday|christmas|wedding) present|present for|housewarming|a thank you",
    ),
    label: "a gift",
    formality: "special",
    styles: ["sparkling", "bold-red", "light-red"],
  },
  anniversary: {
    pattern: createPattern("anniversary"),
    label: "your anniversary",
    formality: "special",
    styles: ["sparkling", "light-red", "bold-red"],
  },
  birthday: {
    pattern: createPattern("(\\d+(th|st) )?(birthday|bday)|\\d0th"),
    label: "a birthday",
    formality: "special",
    styles: ["sparkling", "bold-red", "light-red"],
  },
  celebration: {
    pattern: createPattern(
      "celebrat\\w+|promot(ion|ed)|engage(d|ment)|propos(e|al|ing)|graduat\\w+|retirement|wedding",
      "new years?( s)?( eve)?|nye|got the job|new job|good news|a toast",
    ),
    label: "a celebration",
    formality: "special",
    styles: ["sparkling"],
  },
  special: {
    pattern: createPattern(
      "(?<!nothing |not |no |[^i]s )special( occasion)?|impress\\w*|splurge|splash out|go big|treat (myself|ourselves)",
      "(money|price|cost) (is )?no object|no budget|push the boat out|not( \\w+){0,2} look cheap",
    ),
    label: "a special evening",
    formality: "special",
    styles: [],
  },
  holiday: {
    pattern: createPattern("christmas|xmas|thanksgiving|easter|passover|hanukkah|diwali"),
    label: "the holiday",
    formality: "special",
    styles: ["sparkling", "light-red", "rich-white"],
  },
  dateNight: {
    pattern: createPattern(
      "date night|(a|first|second|my|dinner) date|romantic|valentines?( s)?( day)?",
    ),
    label: "date night",
    formality: "special",
    styles: ["light-red", "sparkling"],
  },
  dinnerParty: {
    pattern: createPattern(
      "dinner party|in laws|(friends|parents|family) (are )?(over|round|coming)",
    ),
    label: "a dinner party",
    formality: "neutral",
    styles: ["light-red", "sparkling", "rich-white"],
  },
  barbecue: {
    pattern: createPattern("barbecue|barbeque|bbq|cookout|barbie"),
    label: "a barbecue",
    formality: "casual",
    styles: ["bold-red", "rose"],
  },
  picnic: {
    pattern: createPattern("picnic|camping"),
    label: "a picnic",
    formality: "casual",
    styles: ["rose", "crisp-white", "sparkling"],
  },
  party: {
    pattern: createPattern("party|crowd|book club|game night|potluck|get together"),
    label: "a party",
    formality: "casual",
    styles: ["sparkling", "crisp-white", "light-red"],
  },
  brunch: {
    pattern: createPattern("brunch|breakfast"),
    label: "brunch",
    formality: "neutral",
    styles: ["sparkling", "rose"],
  },
  aperitif: {
    pattern: createPattern("aperitif|aperitivo|apero|(before|pre) dinner"),
    label: "an aperitif",
    formality: "neutral",
    styles: ["sparkling", "crisp-white", "rose"],
  },
  afterDinner: {
    pattern: createPattern("after dinner|nightcap|digestif"),
    label: "a nightcap",
    formality: "neutral",
    styles: ["fortified", "sweet"],
  },
  warmDay: {
    pattern: createPattern(
      "(hot|warm|sunny) (day|evening|weather|afternoon|out(side)?)|summer|heatwave|sunshine",
      "terrace|patio|garden|balcony|beach|pool",
    ),
    label: "a warm day",
    formality: "casual",
    styles: ["rose", "crisp-white", "sparkling"],
  },
  coldEvening: {
    pattern: createPattern(
      "(cold|rainy|snowy|cosy|cozy) (day|evening|night|weather)|winter|by the fire|co[sz]y|(freezing|cold|chilly) out(side)?",
    ),
    label: "a cold evening",
    formality: "neutral",
    styles: ["bold-red"],
  },
  weeknight: {
    pattern: createPattern(
      "week ?(night|day)s?|midweek|school night|(mon|tues|wednes|thurs)day|after work|everyday|casual",
      "nothing (too )?(fancy|special)|take ?(away|out)|leftovers?|sofa|couch|netflix|movie|tv|unwind|relax\\w*",
      "(long|rough|hard|bad) (day|week)",
    ),
    label: "an easy evening",
    formality: "casual",
    styles: [],
  },
} satisfies Record<string, Occasion>;

export type OccasionId = keyof typeof OCCASION_DEFINITIONS;

export const OCCASIONS: Record<OccasionId, Occasion> = OCCASION_DEFINITIONS;

export const GUEST_COUNT_PATTERN = createPattern(
  "(\\d{1,3}) (?:people|ppl|guests|friends|adults|of us|persons|coming)",
  "(?:for|feeding|serving|party of|we are) (\\d{1,3})(?! (?:years?|hours?|min\\w*|days?|weeks?|months?|o clock|pm|bottles?))",
);

export function findOccasionId(normalizedText: string): OccasionId | null {
  const ids = Object.keys(OCCASIONS) as OccasionId[];
  return ids.find((id) => OCCASIONS[id].pattern.test(normalizedText)) ?? null;
}

export function findGuestCount(normalizedText: string): number | null {
  const match = GUEST_COUNT_PATTERN.exec(normalizedText);
  return match ? Number(match[1] ?? match[2]) : null;
}
