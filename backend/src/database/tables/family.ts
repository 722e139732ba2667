export type FamilyTables = unknown;
