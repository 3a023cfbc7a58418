import { z } from "zod";
import { colourSchema, idSchema } from "./common";

/** The bottle form highlights a field whose confidence is below this value. */
export const CONFIDENCE_THRESHOLD = 0.7;

export const labelDraftSchema = z.object({
  name: z.string().nullable(),
  producer: z.string().nullable(),
  vintage: z.int().nullable(),
  region: z.string().nullable(),
  country: z.string().nullable(),
  colour: colourSchema.nullable(),
  grapes: z.array(z.string()).nullable(),
  windowFrom: z.int().nullable(),
  windowTo: z.int().nullable(),
});
export type LabelDraft = z.infer<typeof labelDraftSchema>;

export const labelScanSchema = z.object({
  draft: labelDraftSchema.describe("A field is null where it was neither read nor inferred."),
  confidences: z.record(labelDraftSchema.keyof(), z.number().min(0).max(1)),
  windowReason: z.string().nullable(),
});
export type LabelScan = z.infer<typeof labelScanSchema>;

export const cellarMatchSchema = z.object({
  matchedBottleId: idSchema.nullable().describe("Null unless the match is certain."),
  candidateBottleIds: z.array(idSchema).describe("Best match first."),
});
export type CellarMatch = z.infer<typeof cellarMatchSchema>;
