import type { DrinkingWindow } from "@corkwell/domain/window-status";
import { BOTTLE_DEFAULTS, bottleFieldsSchema, isWindowOrdered } from "@corkwell/schemas/bottles";
import { MIN_VINTAGE } from "@corkwell/schemas/common";
import { placeNameSchema } from "@corkwell/schemas/places";
import { completeWine } from "@corkwell/sommelier/wine/complete-wine";
import type { z } from "zod";
import {
  parseColour,
  parseCountry,
  parseGrapes,
  parseVintage,
  parseVolume,
  parseWindow,
  parseYear,
} from "./cell-values";
import { findCurrency, parseColumnPrice } from "./prices";
import type { RowReader } from "./row-reader";

export const GRAPE_SEPARATOR = "; ";

const importedWineSchema = bottleFieldsSchema
  .omit({ placeId: true, labelImageKey: true, aiFilled: true })
  .extend({ placeName: placeNameSchema.nullable() });
export type ImportedWine = z.infer<typeof importedWineSchema>;

export interface WineContext {
  currentYear: number;
  userCurrency: string;
  decimalSeparator: string | undefined;
}

/** A locale is a path such as "France, Bordeaux, Pomerol". */
function readOrigin(row: RowReader): { country: string; region: string } {
  const [localeCountry = "", ...localeRegions] = row.getText("locale").split(",");
  return {
    country: row.parseValue("country", parseCountry) ?? parseCountry(localeCountry) ?? "",
    region: row.getText("region") || (localeRegions.at(-1)?.trim() ?? ""),
  };
}

function readWindow(row: RowReader): DrinkingWindow {
  const range = row.parseValue("window", parseWindow);
  const window = {
    windowFrom:
      row.parseValue("windowFrom", (text) => parseYear(text)) ?? range?.windowFrom ?? null,
    windowTo: row.parseValue("windowTo", (text) => parseYear(text)) ?? range?.windowTo ?? null,
  };
  if (isWindowOrdered(window)) return window;
  for (const field of ["window", "windowFrom", "windowTo"] as const) row.keepAsText(field);
  return { windowFrom: null, windowTo: null };
}

function readPrice(
  row: RowReader,
  { userCurrency, decimalSeparator }: WineContext,
): Pick<ImportedWine, "pricePaid" | "currency"> {
  const price = row.parseValue("price", (text) => parseColumnPrice(text, decimalSeparator));
  const [priceCell] = row.listCells("price");
  const columnCurrency = row.parseValue("currency", (text) =>
    /^[a-z]{3}$/i.test(text) ? text.toUpperCase() : findCurrency(text, userCurrency),
  );
  const printedCurrency =
    priceCell && findCurrency(`${priceCell.text} ${priceCell.header}`, userCurrency);
  // Other apps export an unknown price as 0.
  return {
    pricePaid: price === 0 && !row.exportedId ? null : price,
    currency: columnCurrency ?? printedCurrency ?? userCurrency,
  };
}

function readGrapes(row: RowReader): string[] {
  const text = row.getText("grapes");
  return row.exportedId ? text.split(GRAPE_SEPARATOR).filter(Boolean) : parseGrapes(text);
}

/** Returns the wine of `row`, or the reason why it cannot be imported. */
export function readWine(
  row: RowReader,
  quantity: number,
  context: WineContext,
): { wine: ImportedWine } | { reason: string } {
  const vintageText = row.getText("vintage");
  const vintage = vintageText ? parseVintage(vintageText, context.currentYear) : null;
  if (vintage === undefined) {
    return {
      reason: `The vintage “${vintageText.slice(0, 40)}” isn’t NV or a year from ${MIN_VINTAGE} to ${context.currentYear}.`,
    };
  }

  const origin = readOrigin(row);
  const producer = row.getText("producer");
  const name = row.getText("name") || origin.region || row.getText("grapes") || producer;
  if (!name) return { reason: "The wine has no name." };

  const colour = parseColour(row.joinTexts("colour", " ")) ?? null;
  if (!colour) row.keepAsText("colour");
  const fields = {
    ...origin,
    ...readWindow(row),
    ...readPrice(row, context),
    name,
    producer,
    vintage,
    colour,
    quantity,
    grapes: readGrapes(row),
    placeName: row.getText("place") || null,
    bin: row.joinTexts("bin", " "),
    volumeMl: row.parseValue("size", parseVolume) ?? BOTTLE_DEFAULTS.volumeMl,
  };
  const notes = [row.joinTexts("notes", "\n"), ...row.unreadValues].join("\n");

  const { data: wine, error } = importedWineSchema.safeParse({ ...fields, notes });
  if (error) {
    const fieldName = String(error.issues[0]?.path[0]).replace(/[A-Z].*/, "");
    return { reason: `The ${fieldName} column is too long or has a character we can’t store.` };
  }
  return { wine: row.exportedId ? wine : completeWine(wine, context.currentYear) };
}
