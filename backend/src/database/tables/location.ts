export type LocationTables = unknown;
