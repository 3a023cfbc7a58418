import { wineSummarySchema, type WineSummary } from "@corkwell/schemas/common";
import { tastingInputSchema, type Tasting } from "@corkwell/schemas/tastings";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { randomUUID } from "expo-crypto";
import { z } from "zod";

const flightEntrySchema = wineSummarySchema.extend({
  /** Identifies the row while the flight is reordered. The same wine can appear twice. */
  key: z.string(),
  bottleId: z.string().nullable(),
});
export type FlightEntry = z.infer<typeof flightEntrySchema>;

export const tastingFormSchema = tastingInputSchema.extend({
  placeId: z.string().nullable(),
  blind: z.boolean(),
  wines: z.array(flightEntrySchema).min(1),
});
export type TastingFormValues = z.infer<typeof tastingFormSchema>;

export function createFlightEntry(wine: WineSummary, bottleId: string | null): FlightEntry {
  const { name, producer, vintage, region, country, colour, grapes, labelImageKey } = wine;
  const summary = { name, producer, vintage, region, country, colour, grapes, labelImageKey };
  return { ...summary, key: randomUUID(), bottleId };
}

export function createEmptyFormValues(now: Date): TastingFormValues {
  const startsAt = roundToNearestMinutes(now, { nearestTo: 30, roundingMethod: "ceil" });
  return { name: "", startsAt: startsAt.toISOString(), placeId: null, blind: false, wines: [] };
}

export function createFormValues({
  name,
  startsAt,
  placeId,
  blind,
  wines,
}: Tasting): TastingFormValues {
  const entries = wines.map((wine) => createFlightEntry(wine, wine.bottleId));
  return { name, startsAt, placeId, blind, wines: entries };
}

export function moveEntry(
  entries: readonly FlightEntry[],
  fromIndex: number,
  toIndex: number,
): FlightEntry[] {
  const reorderedEntries = [...entries];
  reorderedEntries.splice(toIndex, 0, ...reorderedEntries.splice(fromIndex, 1));
  return reorderedEntries;
}
