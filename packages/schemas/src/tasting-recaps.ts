import { z } from "zod";
import {
  idSchema,
  noteSchema,
  personSchema,
  scoreSchema,
  timestampSchema,
  wineSummarySchema,
} from "./common";

export const recapWineSchema = wineSummarySchema.extend({
  id: idSchema,
  bottleId: idSchema.nullable().describe("Null unless the bottle is in the caller's household."),
  myScore: scoreSchema.nullable(),
  myNote: noteSchema,
  groupAverage: z.number().nullable().describe("Unrounded, over the members who scored."),
  scoreCount: z.int(),
  missed: z.boolean().describe("True if the wine was poured before the caller joined."),
  poured: z.boolean().describe("False if the tasting ended before this wine."),
});
export type RecapWine = z.infer<typeof recapWineSchema>;

export const tastingRecapSchema = z.object({
  tastingId: idSchema,
  name: z.string(),
  placeId: idSchema.nullable(),
  placeName: z.string().nullable(),
  startsAt: timestampSchema,
  tasterCount: z.int(),
  wineOfNightId: idSchema.nullable().describe("Null if nobody scored."),
  tiedWineIds: z.array(idSchema).describe("Later wines with the wine of the night's average."),
  favouriteWineId: idSchema.nullable(),
  summary: z.string(),
  wines: z.array(recapWineSchema).describe("In flight order."),
});
export type TastingRecap = z.infer<typeof tastingRecapSchema>;

const palateAgreementSchema = z.object({
  person: personSchema,
  sharedWineCount: z.int(),
  agreedWineCount: z.int().describe("Shared wines scored within half a point of each other."),
  meanDifference: z.number(),
});
export type PalateAgreement = z.infer<typeof palateAgreementSchema>;

const historyEntrySchema = z.object({
  tastingId: idSchema,
  name: z.string(),
  startsAt: timestampSchema,
  myAverage: z.number(),
  groupAverage: z.number().describe("Over the wines that the caller scored."),
});
export type TastingHistoryEntry = z.infer<typeof historyEntrySchema>;

const scoreTrendSchema = z.object({
  name: z.string(),
  averageScore: z.number(),
  wineCount: z.int(),
});

export const tastingInsightsSchema = z.object({
  scoreSpreads: z.array(z.object({ tastingWineId: idSchema, scores: z.array(scoreSchema) })),
  mostDivisiveWineId: idSchema.nullable(),
  closestPalate: palateAgreementSchema.nullable(),
  history: z.array(historyEntrySchema).describe("Recent tastings up to this one, oldest first."),
  allTastings: z
    .object({
      palateAgreements: z.array(palateAgreementSchema),
      grapeTrends: z.array(scoreTrendSchema),
      regionTrends: z.array(scoreTrendSchema),
    })
    .nullable()
    .describe("Null below the Sommelier plan."),
});
export type TastingInsights = z.infer<typeof tastingInsightsSchema>;
