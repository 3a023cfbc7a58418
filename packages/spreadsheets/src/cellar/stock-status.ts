import { normalizeText } from "@corkwell/domain/text";
import { MAX_QUANTITY } from "@corkwell/schemas/bottles";
import { parseCount } from "./cell-values";
import { getHeaderKey } from "./columns";
import type { RowReader } from "./row-reader";

const PENDING_STATUS = /pending|order|wish|command[eé]|bestellt|ordinat|pedido/i;
const CONSUMED_STATUS =
  /^(consumed|drunk|drank|finished|sold|gifted|bue?|consommée?|getrunken|bevut[oa]|bebid[oa]|consumid[oa])$/i;
const NEGATIVE_ANSWER = /^(0|n|no|non|nein|false)$/i;
const TOTAL_LABEL = /^((grand|sub) ?)?(total|totals|totale|totaux|summe|gesamt)$/;

/** Exports that list history and not stock, by a header that only they have. */
const ADVICE_BY_HEADER_KEY: Record<string, string> = {
  iconsumed:
    "This is CellarTracker’s list of consumed bottles. Export My Cellar (the List or Inventory table) instead.",
  scandate:
    "This is Vivino’s scan history, with no cellar count. Use cellar.csv from the same export instead.",
};

export function findHistoryAdvice(headers: string[]): string | null {
  const keys = headers.map(getHeaderKey);
  return Object.entries(ADVICE_BY_HEADER_KEY).find(([key]) => keys.includes(key))?.[1] ?? null;
}

export function isTotalRow(cells: string[]): boolean {
  return TOTAL_LABEL.test(normalizeText(cells.find(Boolean) ?? ""));
}

/** CellarTracker's BottleState is 1 for a bottle in stock, 0 if consumed and -1 if pending. */
function nameStatus(status: string): string {
  if (!/^[\p{N}\p{P}\p{S}e]+$/iu.test(status) || !/\p{N}/u.test(status)) return status;
  return ["consumed", "in stock"][parseCount(status) ?? -1] ?? "pending";
}

/**
 * Returns the row's bottles in stock, or the reason why it has none. `quantityText` is null if the
 * file has no quantity column, in which case each row is one bottle.
 */
export function readStock(
  row: RowReader,
  quantityText: string | null,
  historyAdvice: string | null,
): { quantity: number } | { reason: string } {
  const status = nameStatus(row.getText("status"));
  if (historyAdvice && !quantityText) return { reason: historyAdvice };
  if (PENDING_STATUS.test(status) || row.getText("place").toLowerCase() === "(pending)")
    return { reason: "Not delivered yet." };

  // Beside a quantity, a number in this column counts other bottles that are already drunk.
  const consumedText = row.getText("consumed");
  const isConsumedCount = quantityText !== null && parseCount(consumedText) !== undefined;
  const isMarkedConsumed =
    consumedText !== "" && !isConsumedCount && !NEGATIVE_ANSWER.test(consumedText);
  if (CONSUMED_STATUS.test(status) || isMarkedConsumed) return { reason: "Already drunk or gone." };

  if (quantityText === null) return { quantity: 1 };
  if (quantityText === "") return { reason: "The quantity is empty." };
  const quantity = parseCount(quantityText);
  if (quantity === undefined || quantity > MAX_QUANTITY) {
    return {
      reason: `The quantity “${quantityText.slice(0, 40)}” isn’t a whole number from 0 to ${MAX_QUANTITY}.`,
    };
  }
  return { quantity };
}
