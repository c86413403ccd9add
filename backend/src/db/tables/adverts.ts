export type AdvertTables = Record<never, never>;
