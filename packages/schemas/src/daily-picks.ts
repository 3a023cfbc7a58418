import { z } from "zod";
import { idSchema, timestampSchema } from "./common";
import { wishlistWineSchema } from "./wishlist";

export const pickDateSchema = z.iso.date().refine((date) => date >= "1970", "Date is before 1970");
export const pickDateParamsSchema = z.object({ date: pickDateSchema });

const scorePartSchema = z.object({
  key: z.string(),
  label: z.string(),
  detail: z.string(),
  points: z.int(),
});
export type ScorePart = z.infer<typeof scorePartSchema>;

/** The fields that are fixed when the pick is generated. */
const pickContentSchema = z.object({
  wineName: z.string().describe("The producer and the name."),
  region: z.string(),
  score: z.int().min(0).max(100),
  reason: z.string().describe("Two or three sentences of plain text."),
  description: z.string().describe("The first sentence of reason."),
  wine: wishlistWineSchema,
  parts: z.array(scorePartSchema).describe("Their points add up to score."),
  priceNote: z.string(),
  seasonNote: z.string().nullable(),
  isStretch: z
    .boolean()
    .describe("True if the style is not one that the user selected in the quiz."),
});
export type PickContent = z.infer<typeof pickContentSchema>;

export const dailyPickSchema = pickContentSchema.extend({
  userId: idSchema,
  date: pickDateSchema,
  expiresAt: timestampSchema.describe("06:00 on the next day in the user's time zone."),
});
export type DailyPick = z.infer<typeof dailyPickSchema>;

export const dailyPickPageSchema = z.object({
  picks: z.array(dailyPickSchema),
  cursor: z.string().nullable(),
});
export type DailyPickPage = z.infer<typeof dailyPickPageSchema>;

export const similarBottleSchema = z.object({ bottleId: idSchema.nullable() });
export type SimilarBottle = z.infer<typeof similarBottleSchema>;
