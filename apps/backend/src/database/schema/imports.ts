import type { BottleFields } from "@corkwell/schemas/bottles";

export interface UndoLog {
  addedRows: { id: string; quantity: number }[];
  updatedRows: { id: string; before: Partial<BottleFields>; after: Partial<BottleFields> }[];
  addedPlaceIds: string[];
}

export interface ImportTables {
  latestImports: {
    householdId: string;
    id: string;
    wineCount: number;
    bottleCount: number;
    updatedCount: number;
    /** Null once the import is undone. */
    undoLog: UndoLog | null;
    createdAt: Date;
  };
}
