import type { ColumnDefinitionBuilder as Column } from 'kysely';

export const required = (column: Column): Column => column.notNull();

export const key = (column: Column): Column => column.notNull().primaryKey();

export const unique = (column: Column): Column => column.notNull().unique();

export const orElse =
  (value: string | number) =>
  (column: Column): Column =>
    column.notNull().defaultTo(value);

/** The row is deleted with the row of `table` that it belongs to. */
export const partOf =
  (table: string) =>
  (column: Column): Column =>
    column.notNull().references(`${table}.id`).onDelete('cascade');
