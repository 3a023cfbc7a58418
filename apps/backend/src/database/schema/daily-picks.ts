export type DailyPickTables = Record<never, never>;
