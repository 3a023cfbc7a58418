import type { ImportField, ImportRecord } from "@corkwell/schemas/imports";
import type { ErrorMessages } from "../api/error-messages";
import { formatCount } from "../format-count";

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  ignored: "Leave out",
  name: "Wine name",
  producer: "Producer",
  vintage: "Vintage",
  quantity: "Quantity",
  colour: "Colour",
  region: "Region",
  country: "Country",
  locale: "Country, region",
  grapes: "Grapes",
  place: "Place",
  bin: "Bin",
  size: "Bottle size",
  price: "Price paid",
  currency: "Currency",
  window: "Drinking window",
  windowFrom: "Drink from",
  windowTo: "Drink by",
  notes: "Notes",
  status: "Stock status",
  consumed: "Date drunk",
  id: "Corkwell ID",
};

export const IMPORT_ERROR_MESSAGES: ErrorMessages = {
  html_file:
    "This is a web page saved under a spreadsheet’s name. Sign in to the other service and export again.",
  unsupported_file: "We can’t open this file. Save it as CSV or Excel (.xlsx) and try again.",
  malformed_quotes:
    "A quotation mark in this file is never closed. Open it in a spreadsheet, save it again and retry.",
  header_not_found:
    "We couldn’t find a header row. Add one with titles like Wine, Producer, Vintage and Quantity.",
  too_many_rows: "This file has more than 50,000 rows. Split it and import each part.",
  payload_too_large: "This file is larger than 20 MB. Split it and import each part.",
  place_limit_reached:
    "That’s more than 200 places. Under Columns, read that column as Bin instead.",
};

/** Returns text such as "12 bottles added, 1 wine updated". */
export function describeImport({
  bottleCount,
  updatedCount,
}: Pick<ImportRecord, "bottleCount" | "updatedCount">): string {
  const parts = [
    bottleCount > 0 && `${formatCount(bottleCount, "bottle")} added`,
    updatedCount > 0 && `${formatCount(updatedCount, "wine")} updated`,
  ];
  return parts.filter(Boolean).join(", ");
}
