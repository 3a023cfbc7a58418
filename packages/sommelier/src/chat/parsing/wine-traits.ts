import type { StyledIdentity } from "../../pairing/types";

interface WineTrait {
  /** The first word describes the trait in replies. */
  words: readonly [string, ...string[]];
  isPresent: (wine: StyledIdentity) => boolean;
}

const NEW_WORLD_COUNTRIES = new Set<string | null>([
  "US",
  "CA",
  "AR",
  "CL",
  "UY",
  "BR",
  "AU",
  "NZ",
  "ZA",
]);

const TRAIT_DEFINITIONS = {
  light: {
    words: ["light", "lighter", "light bodied", "delicate", "elegant"],
    isPresent: ({ style }) =>
      style.body <= 2 || (style.quizStyle === "light-red" && style.tannin <= 2),
  },
  medium: { words: ["medium-bodied"], isPresent: ({ style }) => style.body === 3 },
  full: {
    words: [
      "full-bodied",
      "full",
      "fuller",
      "big",
      "bigger",
      "bold",
      "bolder",
      "heavy",
      "heavier",
      "rich",
      "richer",
      "powerful",
      "hearty",
      "robust",
      "strong",
    ],
    isPresent: ({ style }) => style.body >= 4,
  },
  crisp: {
    words: ["crisp", "crisper", "fresh", "fresher", "refreshing", "zesty", "zippy"],
    isPresent: ({ style }) => style.acidity >= 4 && style.body <= 3 && style.colour !== "red",
  },
  acidic: {
    words: ["sharp", "acidic", "acidity", "acid", "sour"],
    isPresent: ({ style }) => style.acidity === 5,
  },
  dry: {
    words: ["dry", "drier", "dryer", "bone dry"],
    isPresent: ({ sweetness }) => sweetness === 1,
  },
  offDry: {
    words: ["off-dry", "semi sweet", "medium sweet", "slightly sweet"],
    isPresent: ({ sweetness }) => sweetness === 2 || sweetness === 3,
  },
  sweet: { words: ["sweet", "sweeter", "sugary"], isPresent: ({ sweetness }) => sweetness >= 2 },
  oaky: {
    words: ["oaky", "oak", "oaked", "woody", "buttery"],
    isPresent: ({ style }) => style.oak >= 3,
  },
  unoaked: { words: ["unoaked", "unwooded"], isPresent: ({ style }) => style.oak === 1 },
  tannic: {
    words: ["tannic", "tannin", "tannins", "grippy", "structured"],
    isPresent: ({ style }) => style.tannin >= 4,
  },
  smooth: {
    words: ["smooth", "smoother", "soft", "softer", "mellow", "silky", "easy", "easy drinking"],
    isPresent: ({ style }) => style.tannin <= 3 && style.acidity <= 4,
  },
  lowTannin: { words: ["low-tannin", "low tannins"], isPresent: ({ style }) => style.tannin <= 2 },
  lowAlcohol: {
    words: ["lower-alcohol", "low alcohol", "less alcohol", "low in alcohol"],
    isPresent: ({ style }) => style.alcohol <= (style.colour === "red" ? 2 : 1),
  },
  fruity: {
    words: ["fruity", "fruitier", "juicy", "jammy", "fruit forward"],
    isPresent: ({ style }) => Boolean(style.flavours[0]?.endsWith("-fruit")) && style.tannin <= 3,
  },
  earthy: {
    words: ["earthy", "savoury", "savory", "rustic"],
    isPresent: ({ style }) => style.flavours.includes("earthy"),
  },
  aromatic: {
    words: ["aromatic", "floral", "perfumed", "fragrant"],
    isPresent: ({ style }) =>
      style.flavours.includes("floral") || style.quizStyle === "aromatic-white",
  },
  mineral: {
    words: ["mineral", "minerally", "flinty"],
    isPresent: ({ style }) => style.flavours.includes("mineral"),
  },
  newWorld: { words: ["New World"], isPresent: ({ country }) => NEW_WORLD_COUNTRIES.has(country) },
  oldWorld: {
    words: ["Old World", "European"],
    isPresent: ({ country }) => country !== null && !NEW_WORLD_COUNTRIES.has(country),
  },
} satisfies Record<string, WineTrait>;

export type WineTraitId = keyof typeof TRAIT_DEFINITIONS;

export const WINE_TRAITS: Record<WineTraitId, WineTrait> = TRAIT_DEFINITIONS;
