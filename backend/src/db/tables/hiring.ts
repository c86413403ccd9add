export type HiringTables = Record<never, never>;
