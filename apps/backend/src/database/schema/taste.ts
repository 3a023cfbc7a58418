export type TasteTables = Record<never, never>;
