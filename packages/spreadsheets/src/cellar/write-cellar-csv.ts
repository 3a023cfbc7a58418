import { getCountryName } from "@corkwell/domain/countries";
import { formatVintage } from "@corkwell/domain/wine";
import Papa from "papaparse";
import { FORMULA_PATTERN } from "./formula-escape";
import { GRAPE_SEPARATOR, type ImportedWine } from "./read-wine";

type ExportedBottle = ImportedWine & { id: string };

const COLUMNS: Record<string, (bottle: ExportedBottle) => string | number | null> = {
  Producer: (bottle) => bottle.producer,
  Name: (bottle) => bottle.name,
  Vintage: (bottle) => formatVintage(bottle.vintage),
  Quantity: (bottle) => bottle.quantity,
  Colour: (bottle) => bottle.colour,
  Region: (bottle) => bottle.region,
  Country: (bottle) => getCountryName(bottle.country),
  Grapes: (bottle) => bottle.grapes.join(GRAPE_SEPARATOR),
  Place: (bottle) => bottle.placeName,
  Bin: (bottle) => bottle.bin,
  "Size (ml)": (bottle) => bottle.volumeMl,
  "Price paid": (bottle) => bottle.pricePaid,
  Currency: (bottle) => bottle.currency,
  "Drink from": (bottle) => bottle.windowFrom,
  "Drink by": (bottle) => bottle.windowTo,
  Notes: (bottle) => bottle.notes,
  "Corkwell ID": (bottle) => bottle.id,
};

/** The byte order mark makes Excel read the file as UTF-8. */
export function writeCellarCsv(bottles: ExportedBottle[]): string {
  const rows = bottles.map((bottle) => Object.values(COLUMNS).map((getCell) => getCell(bottle)));
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
