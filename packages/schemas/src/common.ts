import { isCountryCode } from "@corkwell/domain/countries";
import { WINE_COLOURS } from "@corkwell/domain/wine";
import { z } from "zod";

export const MIN_VINTAGE = 1900;

/** NUL and unpaired surrogates, which PostgreSQL cannot store in text or jsonb. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Schema for trimmed text. Every free-text input is declared with it. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      "Text contains NUL or an unpaired surrogate",
    );
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const cursorQuerySchema = z.object({ cursor: createTextSchema(300).optional() });

export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((timestamp) => Date.parse(timestamp) >= 0, "Timestamp is before 1970")
  .refine((timestamp) => new Date(timestamp).getUTCFullYear() <= 9999, "Timestamp is after 9999");

export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code): boolean => isCountryCode(code), "Expected an ISO 3166 alpha-2 country code");
export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, "Expected an ISO 4217 currency code");
export const colourSchema = z.enum(WINE_COLOURS);
export const scoreSchema = z.number().min(0).max(5).multipleOf(0.5);
export const noteSchema = createTextSchema(1000);

/** Null is a non-vintage wine. */
export const vintageSchema = z
  .int()
  .min(MIN_VINTAGE)
  .refine((year) => year <= new Date().getFullYear(), "Vintage is after the current year")
  .nullable();

/** The public description of a wine. Openings, flights and wishlists keep a copy of it. */
export const wineSummarySchema = z.object({
  name: createTextSchema(200).min(1),
  producer: createTextSchema(200),
  vintage: vintageSchema,
  region: createTextSchema(200),
  country: z.union([z.literal(""), countrySchema]),
  colour: colourSchema.nullable(),
  grapes: z.array(createTextSchema(80).min(1)).max(20),
  labelImageKey: idSchema.nullable(),
});
export type WineSummary = z.infer<typeof wineSummarySchema>;

export const personSchema = z.object({ id: idSchema, displayName: z.string() });
export type Person = z.infer<typeof personSchema>;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
