import type { BottleFields } from "@corkwell/schemas/bottles";

export const FIELD_LABELS: Record<keyof BottleFields, string> = {
  producer: "Producer",
  name: "Name",
  vintage: "Vintage",
  region: "Region",
  country: "Country",
  colour: "Colour",
  grapes: "Grapes",
  windowFrom: "Drink from",
  windowTo: "Drink by",
  placeId: "Place",
  quantity: "Quantity",
  bin: "Bin",
  pricePaid: "Price",
  currency: "Currency",
  volumeMl: "Size",
  notes: "Notes",
  labelImageKey: "Photo",
  aiFilled: "Scanned",
};
