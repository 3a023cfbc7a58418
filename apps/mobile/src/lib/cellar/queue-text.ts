import { MAX_QUANTITY } from "@corkwell/schemas/bottles";
import { FIELD_LABELS } from "../bottle-form/field-labels";
import { formatCount } from "../format-count";
import type { CellarOperation } from "../sync/operations";
import { findTypedRating, getTypedFields, type Refusal } from "../sync/refusals";

const REFUSAL_MESSAGES: Partial<Record<string, string>> = {
  bottle_empty: "Someone in your household opened the last bottle first.",
  bottle_limit_reached: "Your cellar is full. Make room or choose a larger plan, then try again.",
  not_found: "It was removed before your change arrived.",
  opening_undone: "This bottle was put back before your rating arrived.",
  storage_unavailable:
    "We can’t store photos right now. Yours is kept on this phone, so try again later.",
  undo_expired: "A bottle can only be put back within 24 hours.",
  participant_not_allowed:
    "Someone you picked is no longer in your household or among your friends.",
  quantity_out_of_range: `The count has changed since, and must stay between 0 and ${MAX_QUANTITY}.`,
  place_name_taken: "Your household already has a place with that name.",
  place_limit_reached: "Your household has as many places as it can hold.",
  validation_failed: "One of the details no longer fits this wine. Check it and save again.",
  photo_missing: "The photo is no longer on this phone.",
};

const DISPLAYED_FIELDS = [
  "producer",
  "name",
  "vintage",
  "region",
  "grapes",
  "windowFrom",
  "windowTo",
  "quantity",
  "bin",
  "pricePaid",
  "notes",
] as const;

export function describeOperation(operation: CellarOperation): string {
  switch (operation.type) {
    case "create_bottle":
      return `Add ${formatCount(operation.fields.quantity, "bottle")}`;
    case "update_bottle":
      return "Edit details";
    case "delete_bottle":
      return "Delete wine";
    case "add_stock":
      return `Add ${formatCount(operation.quantity, "more bottle")}`;
    case "move_stock":
      return `Move ${formatCount(operation.quantity, "bottle")}`;
    case "upload_photo":
      return "Upload photo";
    case "create_place":
      return "Add place";
    case "rename_place":
      return `Rename to ${operation.name}`;
    case "delete_place":
      return "Delete place";
    case "open_bottle":
      return "Open a bottle";
    case "rate_opening":
      return "Save rating";
    case "undo_opening":
      return "Undo open";
  }
}

export function describeRefusal({ cause }: Refusal): string {
  return REFUSAL_MESSAGES[cause.errorCode ?? ""] ?? "Corkwell couldn’t accept this change.";
}

/** Returns what the user typed for the refused change. */
export function listTypedValues(refusal: Refusal): { label: string; text: string }[] {
  const fields = getTypedFields(refusal);
  const rating = findTypedRating(refusal);
  return [
    ...DISPLAYED_FIELDS.map((field) => ({
      label: FIELD_LABELS[field],
      text: [fields[field]].flat().join(", "),
    })),
    { label: "Your score", text: rating?.score?.toFixed(1) ?? "" },
    { label: "Your note", text: rating?.note ?? "" },
  ].filter(({ text }) => text !== "");
}
