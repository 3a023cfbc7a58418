import type { WineColour, WineDescription } from "./wine";

interface CompleteWine {
  name: string;
  producer: string;
  vintage: number | null;
  region: string;
  country: string;
  colour: WineColour | null;
  grapes: string[];
}

/** Copies only the fields that a wishlist stores, with an empty value for each missing one. */
export function createWishlistWine(wine: WineDescription): CompleteWine {
  return {
    name: wine.name,
    producer: wine.producer ?? "",
    vintage: wine.vintage ?? null,
    region: wine.region ?? "",
    country: wine.country ?? "",
    colour: wine.colour ?? null,
    grapes: [...(wine.grapes ?? [])],
  };
}
