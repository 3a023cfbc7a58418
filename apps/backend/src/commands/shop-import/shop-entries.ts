import { createTextSchema } from "@corkwell/schemas/common";
import {
  MAX_FEATURED_TITLE_LENGTH,
  MAX_FEATURED_WINE_COUNT,
  positionSchema,
} from "@corkwell/schemas/shops";
import { z } from "zod";

const DEGREES_PATTERN =
  /^(?<sign>[+\-−–])?(?<magnitude>\d*[.,]?\d+(?:E[+-]?\d+)?)\s*°?\s*(?<hemisphere>[NSEW])?$/i;

/** Accepts "-9.14", "-9,14" and "9.14° W". */
function parseDegrees(value: unknown, hemispheres: "NS" | "EW", context: z.RefinementCtx): number {
  const { sign, magnitude, hemisphere } = DEGREES_PATTERN.exec(String(value))?.groups ?? {};
  const hemisphereIndex = hemispheres.indexOf(hemisphere?.toUpperCase() ?? "");
  if (!magnitude || hemisphereIndex < 0 || (sign && hemisphere)) {
    context.addIssue({ code: "custom", message: "Expected decimal degrees, such as -9.1384" });
    return z.NEVER;
  }
  const isNegative = hemisphereIndex === 1 || (sign !== undefined && sign !== "+");
  return (isNegative ? -1 : 1) * Number(magnitude.replace(",", "."));
}

function createLineSchema(maxLength: number, lineSeparator = " "): z.ZodString {
  return createTextSchema(maxLength).overwrite((text) =>
    text
      .normalize()
      .replace(/\s*\n\s*/g, lineSeparator)
      .replace(/\s+/g, " "),
  );
}

/** An undefined field keeps the stored value. */
const shopFieldsSchema = z
  .object({
    externalId: createTextSchema(200).optional(),
    name: createLineSchema(200).min(1, "Expected a name"),
    lat: z.preprocess(
      (value, context) => parseDegrees(value, "NS", context),
      positionSchema.shape.lat,
    ),
    lng: z.preprocess(
      (value, context) => parseDegrees(value, "EW", context),
      positionSchema.shape.lng,
    ),
    address: createLineSchema(300, ", ").optional(),
    hoursText: createLineSchema(500, "; ").optional(),
    featured: z
      .array(createLineSchema(MAX_FEATURED_TITLE_LENGTH))
      .max(MAX_FEATURED_WINE_COUNT)
      .optional(),
  })
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0, {
    path: ["lat"],
    error: "lat and lng are both 0, which marks a missing position",
  });

export type ShopFields = z.infer<typeof shopFieldsSchema>;
export type ShopFieldName = keyof ShopFields;

/** `source` locates the entry in its file, such as "Row 3". */
export type ShopEntry = { source: string } & ({ fields: ShopFields } | { error: string });

export function validateShopEntry(
  source: string,
  input: Partial<Record<ShopFieldName, unknown>>,
): ShopEntry {
  const result = shopFieldsSchema.safeParse(input);
  if (result.success) return { source, fields: result.data };
  const reasons = result.error.issues.map(({ path, message }) => {
    const fieldName = path[0] as ShopFieldName;
    return `${fieldName} ${JSON.stringify(input[fieldName] ?? "").slice(0, 60)}: ${message}`;
  });
  return { source, error: reasons.join("; ") };
}
