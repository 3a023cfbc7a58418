import { vintageSchema } from "@corkwell/schemas/common";
import { suggestDrinkingWindow } from "@corkwell/sommelier/wine/drinking-window";
import { parseVintage, type BottleFormValues } from "./bottle-form-values";

export const WINDOW_FIELDS = ["windowFrom", "windowTo"] as const;

/** The fields from which a window is suggested. */
export const WINDOW_SOURCE_FIELDS = ["producer", "name", "vintage", "region", "colour", "grapes"];

export interface FormWindowSuggestion extends Pick<BottleFormValues, "windowFrom" | "windowTo"> {
  reason: string;
}

/** Returns null until the form has a name and a valid or blank vintage. */
export function suggestFormWindow(values: BottleFormValues): FormWindowSuggestion | null {
  const vintage = vintageSchema.safeParse(parseVintage(values.vintage));
  if (!vintage.success || values.name.trim() === "") return null;
  const suggestion = suggestDrinkingWindow(
    { ...values, vintage: vintage.data },
    new Date().getFullYear(),
  );
  return (
    suggestion && {
      windowFrom: String(suggestion.windowFrom),
      windowTo: String(suggestion.windowTo),
      reason: suggestion.reason,
    }
  );
}
