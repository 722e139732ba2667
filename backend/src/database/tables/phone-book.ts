export type PhoneBookTables = unknown;
