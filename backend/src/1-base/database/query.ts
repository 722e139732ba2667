import type { Compilable, Insertable } from 'kysely';
import type { Locker, Sql } from './engine.js';
import type { Tables } from './tables/index.js';

/**
 * A query for `Tx.run`, which builds it only once. It may look at which keys and how many items
 * `values` has, but must only pass each value on, since it is handed a marker in that value's place.
 */
export type Query<Values, Row = unknown> = (
  builder: { sql: Sql; lock: Locker },
  values: Values,
) => Compilable<Row>;

export const insertInto =
  <Table extends keyof Tables>(table: Table): Query<Insertable<Tables[Table]>[]> =>
  ({ sql }, rows) =>
    sql.insertInto(table).values(rows as never);
