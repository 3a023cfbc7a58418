export type DiscoverTables = Record<never, never>;
