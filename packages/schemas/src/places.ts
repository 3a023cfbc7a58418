import { z } from "zod";
import { createTextSchema, idSchema, timestampSchema } from "./common";

export const MAX_PLACE_COUNT = 200;

export const placeNameSchema = createTextSchema(40).min(1);

export const placeSchema = z.object({ id: idSchema, householdId: idSchema, name: placeNameSchema });
export type Place = z.infer<typeof placeSchema>;

export const placeListSchema = z.object({ places: z.array(placeSchema) });

export const placeInputSchema = z.object({
  name: placeNameSchema,
  updatedAt: timestampSchema.optional(),
  operationId: idSchema.optional(),
});
export type PlaceInput = z.infer<typeof placeInputSchema>;
