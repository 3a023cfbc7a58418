import { formatList } from "../chat/wording";
import type { FlavourFamily, WineStyle } from "../knowledge/types";

const FLAVOUR_NOUNS: Record<FlavourFamily, string> = {
  citrus: "citrus zest",
  "orchard-fruit": "orchard fruit",
  "stone-fruit": "stone fruit",
  "tropical-fruit": "tropical fruit",
  "red-fruit": "red fruit",
  "black-fruit": "dark fruit",
  "dried-fruit": "dried fruit",
  floral: "perfume",
  herbal: "herbal lift",
  spicy: "spice",
  earthy: "earthy depth",
  smoky: "smoky edge",
  mineral: "stony edge",
  saline: "salty tang",
  nutty: "nutty depth",
  buttery: "creamy texture",
  toasty: "toasty notes",
  honeyed: "honeyed notes",
  chocolate: "hint of chocolate",
  caramel: "toffee notes",
};

function listStructureNouns({ colour, body, acidity, tannin }: WineStyle): string[] {
  return [
    tannin >= 4 && "firm grip",
    colour === "red" && tannin <= 2 && "soft texture",
    acidity >= 4 && "freshness",
    body >= 4 && "richness",
    body <= 2 && "light touch",
  ].filter((noun) => noun !== false);
}

/** Names up to two traits of `style` that `otherStyle` also has, such as "spice and firm grip". */
export function describeSharedTraits(style: WineStyle, otherStyle: WineStyle): string {
  const otherStructureNouns = listStructureNouns(otherStyle);
  const structureNouns = listStructureNouns(style).filter((noun) =>
    otherStructureNouns.includes(noun),
  );
  const flavourNouns = style.flavours
    .filter((flavour) => otherStyle.flavours.includes(flavour))
    .map((flavour) => FLAVOUR_NOUNS[flavour]);
  return formatList(
    [...flavourNouns.slice(0, 1), ...structureNouns, ...flavourNouns.slice(1)].slice(0, 2),
  );
}

/** Prefers structure to flavours, which the wine's own description names more exactly. */
export function describeTraits(style: WineStyle): string {
  return formatList(listStructureNouns(style).slice(0, 2)) || describeSharedTraits(style, style);
}
