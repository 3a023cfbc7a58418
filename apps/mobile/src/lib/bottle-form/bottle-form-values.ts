import { parsePrice } from "@corkwell/domain/money";
import { normalizeText } from "@corkwell/domain/text";
import type { WineColour } from "@corkwell/domain/wine";
import {
  BOTTLE_DEFAULTS,
  bottleFieldsSchema,
  isWindowOrdered,
  MAX_WINDOW_YEAR,
  type BottleFields,
} from "@corkwell/schemas/bottles";
import { colourSchema, MIN_VINTAGE } from "@corkwell/schemas/common";
import type { z } from "zod";
import type { BottleInput } from "../sync/operations";
import type { PrefilledFields } from "./open-bottle-form";

/** The state of the form's inputs. Years and the price are held as typed until the form is submitted. */
export interface BottleFormValues {
  producer: string;
  name: string;
  vintage: string;
  region: string;
  country: string;
  colour: WineColour | null;
  grapes: string[];
  /** Text in the grape input that is not a chip yet. It is saved with `grapes`. */
  typedGrapes: string;
  windowFrom: string;
  windowTo: string;
  placeId: string | null;
  quantity: number;
  bin: string;
  pricePaid: string;
  currency: string;
  volumeMl: number;
  notes: string;
  labelImageKey: string | null;
  /** A local photo. It needs uploading if `labelImageKey` is null. */
  photoUri: string | null;
  aiFilled: boolean;
}

export type BottleFormErrors = Partial<Record<keyof BottleFields, string>>;

export type BottleFormResult =
  { fields: BottleInput; errors: null } | { fields: null; errors: BottleFormErrors };

const bottleInputSchema = bottleFieldsSchema.extend({ colour: colourSchema });

export function createFormValues(
  fields: PrefilledFields,
  defaultCurrency: string,
): BottleFormValues {
  return {
    producer: fields.producer ?? "",
    name: fields.name ?? "",
    vintage: String(fields.vintage ?? ""),
    region: fields.region ?? "",
    country: fields.country ?? "",
    colour: fields.colour ?? null,
    grapes: fields.grapes ?? [],
    typedGrapes: "",
    windowFrom: String(fields.windowFrom ?? ""),
    windowTo: String(fields.windowTo ?? ""),
    placeId: fields.placeId ?? null,
    quantity: fields.quantity ?? 1,
    bin: fields.bin ?? "",
    pricePaid: fields.pricePaid?.toFixed(2).replace(".00", "") ?? "",
    currency: fields.currency ?? defaultCurrency,
    volumeMl: fields.volumeMl ?? BOTTLE_DEFAULTS.volumeMl,
    notes: fields.notes ?? "",
    labelImageKey: fields.labelImageKey ?? null,
    photoUri: null,
    aiFilled: fields.aiFilled ?? false,
  };
}

/** Returns null for blank `text`, and NaN, which the schema rejects, for anything but digits. */
function parseYear(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === "") return null;
  return /^\d+$/.test(trimmedText) ? Number(trimmedText) : NaN;
}

export function isNonVintageText(text: string): boolean {
  return /^(n ?v|non ?vintage)$/.test(normalizeText(text));
}

export function parseVintage(text: string): number | null {
  return isNonVintageText(text) ? null : parseYear(text);
}

/** Appends the comma-separated names in `typedGrapes` that `grapes` does not have yet. */
export function appendGrapes(grapes: readonly string[], typedGrapes: string): string[] {
  const names = [...grapes, ...typedGrapes.split(/[,;]/).map((name) => name.trim())];
  const nameKeys = names.map(normalizeText);
  return names.filter(
    (name, index) => name !== "" && nameKeys.indexOf(normalizeText(name)) === index,
  );
}

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === "too_big" && issue.origin === "string")
    return `Use ${issue.maximum} characters or fewer.`;
  switch (issue.path[0]) {
    case "name":
      return "What is this wine called?";
    case "colour":
      return "Choose a colour.";
    case "vintage":
      return `Use a year from ${MIN_VINTAGE} to ${new Date().getFullYear()}, or NV.`;
    case "windowFrom":
    case "windowTo":
      return `Use a year from ${MIN_VINTAGE} to ${MAX_WINDOW_YEAR}.`;
    case "pricePaid":
      return "Use a price such as 24.50.";
    case "grapes":
      return "That is too many grapes. Keep the main ones.";
    default:
      return "We can’t save this. Try typing it again.";
  }
}

/** Validates `values` with the server's schema and words each issue for the user. */
export function parseFormValues(values: BottleFormValues): BottleFormResult {
  const result = bottleInputSchema.safeParse({
    ...values,
    vintage: parseVintage(values.vintage),
    grapes: appendGrapes(values.grapes, values.typedGrapes),
    windowFrom: parseYear(values.windowFrom),
    windowTo: parseYear(values.windowTo),
    pricePaid: values.pricePaid.trim() === "" ? null : (parsePrice(values.pricePaid) ?? NaN),
  });
  if (!result.success) {
    const messages = result.error.issues.map((issue) => [issue.path[0], describeIssue(issue)]);
    return { fields: null, errors: Object.fromEntries(messages) };
  }
  if (!isWindowOrdered(result.data)) {
    return { fields: null, errors: { windowTo: `Use ${values.windowFrom} or later.` } };
  }
  return { fields: result.data, errors: null };
}

/** An edit sends only these, so it cannot overwrite another member's change to other fields. */
export function getChangedFields(
  original: BottleFields,
  edited: BottleInput,
): Partial<BottleInput> {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(original[field as keyof BottleFields]),
    ),
  );
}

/** Returns what "add to existing" keeps of `typed`: its notes, and details that `existing` lacks. */
export function getSupplementaryFields(
  existing: BottleFields,
  typed: BottleInput,
): Partial<BottleInput> {
  const { labelImageKey, pricePaid, currency, windowFrom, windowTo, placeId, bin } = typed;
  const notes = bottleFieldsSchema.shape.notes.safeParse(
    `${existing.notes}\n\n${typed.notes}`,
  ).data;
  const lacksWindow = existing.windowFrom === null && existing.windowTo === null;
  const lacksLocation =
    existing.quantity === 0 || (existing.placeId === null && existing.bin === "");
  return {
    ...(labelImageKey && existing.labelImageKey === null && { labelImageKey }),
    ...(pricePaid !== null && existing.pricePaid === null && { pricePaid, currency }),
    ...((windowFrom ?? windowTo) && lacksWindow && { windowFrom, windowTo }),
    ...((placeId ?? bin) && lacksLocation && { placeId, bin }),
    ...(notes && !existing.notes.includes(typed.notes) && { notes }),
  };
}
