import type { WineDescription } from "@corkwell/domain/wine";
import type { Ageing, QualityLevel, WineIdentity, WineStyle } from "../knowledge/types";
import { identifyWine } from "./identify-wine";

export interface SuggestedWindow {
  windowFrom: number;
  windowTo: number;
  /** One sentence for the user. */
  reason: string;
}

function getAgeing({ ageing }: WineStyle, qualityLevel: QualityLevel): Ageing {
  const lowerAgeing = qualityLevel === "top" ? ageing.premium : undefined;
  return ageing[qualityLevel] ?? lowerAgeing ?? ageing.standard;
}

function formatNonVintageReason(yearCount: number): string {
  const duration = yearCount === 1 ? "a year" : `${yearCount} years`;
  return `It is bottled ready to drink and keeps for about ${duration} unopened.`;
}

/** Like `suggestDrinkingWindow`, for a wine that is already identified. */
export function getDrinkingWindow(
  { style, vintage, qualityLevel }: WineIdentity,
  currentYear: number,
): SuggestedWindow | null {
  if (!style) return null;
  if (vintage !== null) {
    const [fromYears, toYears, reason] = getAgeing(style, qualityLevel);
    return { windowFrom: vintage + fromYears, windowTo: vintage + toYears, reason };
  }
  if (style.nonVintageYears === undefined) return null;
  return {
    windowFrom: currentYear,
    windowTo: currentYear + style.nonVintageYears,
    reason: formatNonVintageReason(style.nonVintageYears),
  };
}

/**
 * Counts from the vintage, or from `currentYear` for a non-vintage style. Returns null if the style
 * is unknown, or if the vintage is missing from a wine that normally has one.
 */
export function suggestDrinkingWindow(
  description: WineDescription,
  currentYear: number,
): SuggestedWindow | null {
  return getDrinkingWindow(identifyWine(description), currentYear);
}
