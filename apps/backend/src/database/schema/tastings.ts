export type TastingTables = Record<never, never>;
