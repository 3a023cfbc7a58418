import type { DrinkingWindow } from "@corkwell/domain/window-status";
import type { WineColour, WineDescription } from "@corkwell/domain/wine";
import { getDrinkingWindow } from "./drinking-window";
import { identifyWine } from "./identify-wine";
import { findGrapeMentions } from "./mentions";

export interface CompletedFields extends DrinkingWindow {
  /** Null if it was not given and cannot be inferred. */
  colour: WineColour | null;
  country: string;
  grapes: string[];
}

/** Keeps the synonym that `wineName` uses, so that a "Shiraz" is not listed as "Syrah". */
function applyLabelSpellings(grapeNames: readonly string[], wineName: string): string[] {
  const mentions = findGrapeMentions(wineName);
  return grapeNames.map(
    (grapeName) => mentions.find(({ value }) => value.name === grapeName)?.phrase ?? grapeName,
  );
}

/** Fills a missing colour, country, grapes and window. A window with one bound counts as given. */
export function completeWine<Wine extends WineDescription & Partial<DrinkingWindow>>(
  wine: Wine,
  currentYear: number,
): Omit<Wine, keyof CompletedFields> & CompletedFields {
  const identity = identifyWine(wine);
  const window =
    (wine.windowFrom ?? wine.windowTo) ? wine : getDrinkingWindow(identity, currentYear);
  return {
    ...wine,
    colour: identity.colour,
    country: wine.country?.trim() || (identity.country ?? ""),
    grapes: wine.grapes?.length
      ? [...wine.grapes]
      : applyLabelSpellings(identity.grapes, wine.name),
    windowFrom: window?.windowFrom ?? null,
    windowTo: window?.windowTo ?? null,
  };
}
