import { z } from "zod";
import { bottleSchema } from "./bottles";
import { createTextSchema, idSchema, timestampSchema } from "./common";

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;

export const IMPORT_FIELDS = [
  "name",
  "producer",
  "vintage",
  "quantity",
  "colour",
  "region",
  "country",
  "locale",
  "grapes",
  "place",
  "bin",
  "size",
  "price",
  "currency",
  "window",
  "windowFrom",
  "windowTo",
  "notes",
  "status",
  "consumed",
  "id",
  "ignored",
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const importOptionsSchema = z.object({
  dryRun: z.union([z.literal("").transform(() => false), z.stringbool()]).default(false),
  importId: idSchema
    .optional()
    .describe("A repeated id writes nothing and gives 409 already_imported."),
  columns: z
    .string()
    .transform((text) => text.split(","))
    .pipe(z.array(z.enum(IMPORT_FIELDS)))
    .optional()
    .describe("The field of each column in order, separated by commas."),
  sheetName: createTextSchema(100).optional(),
  listLimit: z.coerce
    .number()
    .int()
    .min(0)
    .optional()
    .describe("The maximum length of each list in the response."),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** `reason` is written for the user. */
const rowIssueSchema = z.object({ rowNumber: z.int(), reason: z.string() });
export type RowIssue = z.infer<typeof rowIssueSchema>;

const importColumnSchema = z.object({
  header: z.string(),
  field: z.enum(IMPORT_FIELDS),
  sample: z.string(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

const importCountsSchema = z.object({
  wineCount: z.int().describe("Rows added to the cellar."),
  bottleCount: z.int().describe("Total quantity of the added rows."),
  updatedCount: z.int().describe("Existing rows changed by a re-imported export."),
});

export const importResultSchema = importCountsSchema.extend({
  bottles: z.array(bottleSchema.extend({ placeName: z.string().nullable() })),
  newPlaceNames: z.array(z.string()),
  reviewCount: z.int().describe("Added rows whose colour is unknown."),
  duplicateCount: z.int().describe("Added rows whose wine and vintage are already in stock."),
  excessBottleCount: z.int().describe("Bottles over the plan limit. Only a dry run can exceed 0."),
  skippedRows: z.array(rowIssueSchema),
  skippedRowCount: z.int(),
  unreadValues: z.array(rowIssueSchema).describe("Values that are kept as text in the notes."),
  advice: z.string().nullable().describe("Which export to use, if this one holds no stock."),
  columns: z.array(importColumnSchema),
  sheetName: z.string().nullable(),
  sheetNames: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResultSchema>;

const importRecordSchema = importCountsSchema.extend({ id: idSchema, createdAt: timestampSchema });
export type ImportRecord = z.infer<typeof importRecordSchema>;

export const latestImportSchema = z.object({ latestImport: importRecordSchema.nullable() });
