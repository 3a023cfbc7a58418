import { z } from "zod";
import {
  colourSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  MIN_VINTAGE,
  timestampSchema,
  wineSummarySchema,
} from "./common";
import { placeSchema } from "./places";

export const MAX_QUANTITY = 999;
export const MAX_WINDOW_YEAR = 2200;

const windowYearSchema = z.int().min(MIN_VINTAGE).max(MAX_WINDOW_YEAR).nullable();

/** The fields that a member edits. `colour` is null only on an imported row that needs review. */
export const bottleFieldsSchema = wineSummarySchema.extend({
  quantity: z.int().min(0).max(MAX_QUANTITY),
  placeId: idSchema.nullable(),
  bin: createTextSchema(40),
  volumeMl: z.int().min(1).max(30_000),
  notes: createTextSchema(2000),
  pricePaid: z.number().min(0).max(999_999_999).nullable(),
  currency: currencySchema,
  windowFrom: windowYearSchema,
  windowTo: windowYearSchema,
  aiFilled: z.boolean(),
});
export type BottleFields = z.infer<typeof bottleFieldsSchema>;

/** Values of the fields that a new bottle omits. `currency` defaults to the user's. */
export const BOTTLE_DEFAULTS: Omit<BottleFields, "name" | "colour" | "quantity" | "currency"> = {
  producer: "",
  vintage: null,
  region: "",
  country: "",
  grapes: [],
  labelImageKey: null,
  placeId: null,
  bin: "",
  volumeMl: 750,
  notes: "",
  pricePaid: null,
  windowFrom: null,
  windowTo: null,
  aiFilled: false,
};

export const bottleSchema = bottleFieldsSchema.extend({
  id: idSchema,
  householdId: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Bottle = z.infer<typeof bottleSchema>;

export function isWindowOrdered({ windowFrom, windowTo }: Partial<BottleFields>): boolean {
  return !windowFrom || !windowTo || windowFrom <= windowTo;
}
const WINDOW_ORDER_ISSUE = { path: ["windowTo"], message: "windowTo is before windowFrom" };

export const newBottleSchema = bottleFieldsSchema
  .partial()
  .required({ name: true, quantity: true })
  .extend({ id: idSchema, colour: colourSchema, createdAt: timestampSchema.optional() })
  .refine(isWindowOrdered, WINDOW_ORDER_ISSUE);
export type NewBottle = z.infer<typeof newBottleSchema>;

/** Only the changed fields. Each applies unless that field has a write later than `updatedAt`. */
export const bottleUpdateSchema = bottleFieldsSchema
  .extend({ colour: colourSchema })
  .partial()
  .extend({ updatedAt: timestampSchema, operationId: idSchema.optional() })
  .refine(isWindowOrdered, WINDOW_ORDER_ISSUE);
export type BottleUpdate = z.infer<typeof bottleUpdateSchema>;

export const stockAdditionSchema = z.object({
  operationId: idSchema,
  quantity: z.int().min(1).max(MAX_QUANTITY),
  addedAt: timestampSchema.optional(),
});
export type StockAddition = z.infer<typeof stockAdditionSchema>;

/**
 * If a row with `targetBottleId` exists, it receives the bottles. Otherwise a move of all bottles
 * relocates the source row, and a partial move creates a row with `targetBottleId`.
 */
export const stockMoveSchema = z.object({
  operationId: idSchema,
  targetBottleId: idSchema,
  quantity: stockAdditionSchema.shape.quantity,
  placeId: bottleFieldsSchema.shape.placeId,
  bin: bottleFieldsSchema.shape.bin,
  movedAt: timestampSchema.optional(),
});
export type StockMove = z.infer<typeof stockMoveSchema>;

export const bottleListSchema = z.object({ bottles: z.array(bottleSchema) });

export const syncPageSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  isFullSync: z
    .boolean()
    .describe("True on the first page of a sync from the start: discard cached rows."),
});

export const bottleChangesSchema = syncPageSchema.extend({
  bottles: z.array(bottleSchema),
  deletedIds: z.array(idSchema),
  places: z.array(placeSchema).nullable().describe("All places, or null if none has changed."),
});
export type BottleChanges = z.infer<typeof bottleChangesSchema>;
