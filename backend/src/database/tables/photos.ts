export type PhotoTables = unknown;
