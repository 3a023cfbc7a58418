import { z } from "zod";
import { syncPageSchema } from "./bottles";
import {
  idSchema,
  noteSchema,
  personSchema,
  scoreSchema,
  timestampSchema,
  wineSummarySchema,
} from "./common";

export const ratingSchema = z.object({
  id: idSchema,
  openingId: idSchema,
  userId: idSchema,
  score: scoreSchema.nullable(),
  note: noteSchema,
});
export type Rating = z.infer<typeof ratingSchema>;

/** A null `score` stores a note without a score. */
export const ratingInputSchema = z.object({
  score: scoreSchema.nullable(),
  note: noteSchema.default(""),
  updatedAt: timestampSchema.optional(),
  operationId: idSchema.optional(),
});
export type RatingInput = z.infer<typeof ratingInputSchema>;

export const openingSchema = z.object({
  id: idSchema,
  bottleId: idSchema,
  wine: wineSummarySchema,
  openedBy: idSchema.nullable().describe("Null after the opener's account is deleted."),
  participantIds: z.array(idSchema),
  participants: z.array(personSchema),
  placeId: idSchema.nullable(),
  placeName: z.string().nullable(),
  openedAt: timestampSchema,
  undone: z.boolean(),
  ratings: z.array(ratingSchema).describe("Empty when the opening is undone."),
});
export type Opening = z.infer<typeof openingSchema>;

/** The opener is always a participant, whether or not `participantIds` lists them. */
export const newOpeningSchema = z.object({
  id: idSchema,
  bottleId: idSchema,
  participantIds: z.array(idSchema).max(50),
  placeId: idSchema.nullish(),
  openedAt: timestampSchema.optional(),
});
export type NewOpening = z.infer<typeof newOpeningSchema>;

export const openingUndoSchema = z.object({ undoneAt: timestampSchema.optional() });

export const openingChangesSchema = syncPageSchema.extend({
  openings: z.array(openingSchema).describe("The household's openings changed after the cursor."),
  guestOpenings: z
    .array(openingSchema)
    .nullable()
    .describe("The user's latest 100 openings in other households, or null if none has changed."),
});
export type OpeningChanges = z.infer<typeof openingChangesSchema>;
