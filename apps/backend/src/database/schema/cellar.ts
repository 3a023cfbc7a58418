import type { BottleFields } from "@corkwell/schemas/bottles";
import type { WineSummary } from "@corkwell/schemas/common";
import type { Generated, Selectable } from "kysely";

export interface CellarTables {
  /** `householdId` is null once the owning household has been deleted. */
  media: { key: string; householdId: string | null; createdAt: Date };
  places: {
    id: string;
    householdId: string;
    name: string;
    nameKey: string;
    renamedAt: Date | null;
    deletedAt: Date | null;
  };
  bottles: BottleFields & {
    id: string;
    householdId: string;
    version: number;
    /** The member who brought this row when joining the household. */
    broughtBy: string | null;
    broughtQuantity: Generated<number>;
    /** Epoch milliseconds of the latest write to each edited field. */
    fieldWriteTimes: Generated<Partial<Record<keyof BottleFields, number>>>;
    createdAt: Date;
    updatedAt: Date;
    /** Set on a tombstone, whose `quantity` is 0. */
    deletedAt: Date | null;
  };
  departedBottles: { householdId: string; version: number; id: string };
  openings: WineSummary & {
    id: string;
    householdId: string | null;
    version: number;
    bottleId: string;
    wineKey: string;
    openedBy: string | null;
    placeId: string | null;
    placeName: string | null;
    openedAt: Date;
    undone: Generated<boolean>;
  };
  openingParticipants: { openingId: string; userId: string };
  ratings: {
    id: Generated<string>;
    openingId: string | null;
    tastingWineId: string | null;
    userId: string;
    score: number | null;
    note: Generated<string>;
    updatedAt: Date;
  };
  appliedOperations: { userId: string; id: string };
}

export type BottleRow = Selectable<CellarTables["bottles"]>;
export type OpeningRow = Selectable<CellarTables["openings"]>;
export type PlaceRow = Selectable<CellarTables["places"]>;
