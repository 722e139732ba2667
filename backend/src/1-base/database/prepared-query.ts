import {
  sql as raw,
  type Compilable,
  type CompiledQuery,
  type Insertable,
  type InsertQueryBuilder,
  type InsertResult,
  type RawBuilder,
  type Updateable,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Locker, Sql } from './engine.js';
import type { Tables } from './tables/index.js';

/** Each number of rows, and each set of columns, makes another statement. */
const STATEMENTS_KEPT = 32;

interface Builder {
  sql: Sql;
  lock: Locker;
}

/** Stands for the value of that name in a statement. */
export type ValueOf<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

class Placeholder<Values> {
  constructor(readonly read: (values: Values) => unknown) {}
}

const placeholder = <Values, Value>(read: (values: Values) => Value): RawBuilder<Value> =>
  raw.val(new Placeholder(read)) as RawBuilder<Value>;

const valueOf = <Values, Name extends keyof Values>(name: Name) =>
  placeholder((values: Values) => values[name]);

const columnsOf = (row: object): string[] =>
  Object.keys(row).filter(column => row[column as keyof object] !== undefined);

/** Placeholders for the columns that `sample` has. */
function placeholdersFor<Values>(sample: object, rowOf: (values: Values) => object | undefined) {
  const read = (column: string) => (values: Values) => rowOf(values)?.[column as keyof object];
  return Object.fromEntries(columnsOf(sample).map(column => [column, placeholder(read(column))]));
}

/**
 * A query for the path of an alarm, where building it each time would cost more than running it.
 * Whoever writes one names its values and is never handed them, so it cannot branch on one.
 */
export class PreparedQuery<Values, Row = unknown> {
  private readonly byEngine = new WeakMap<Locker, LRUCache<string, CompiledQuery<Row>>>();

  private constructor(
    private readonly build: (builder: Builder, sample: Values) => Compilable<Row>,
    private readonly shapeOf: (values: Values) => string = () => '',
  ) {}

  static of<Values, Row = unknown>(
    write: (builder: Builder & { value: ValueOf<Values> }) => Compilable<Row>,
  ): PreparedQuery<Values, Row> {
    return new PreparedQuery(builder => write({ ...builder, value: valueOf }));
  }

  /** Inserts `rows`. `finish` may add what happens on a conflict. */
  static insert<Table extends keyof Tables, More extends object = object>(
    table: Table,
    finish: (
      insert: InsertQueryBuilder<Tables, Table, InsertResult>,
      value: ValueOf<More>,
    ) => Compilable = insert => insert,
  ): PreparedQuery<{ rows: Insertable<Tables[Table]>[] } & More> {
    type Values = { rows: object[] };
    return new PreparedQuery<Values & More>(
      ({ sql }, { rows }) => {
        const values = rows.map((row, index) =>
          placeholdersFor(row, (given: Values) => given.rows[index]),
        );
        return finish(sql.insertInto(table).values(values as never), valueOf);
      },
      ({ rows }) => rows.map(columnsOf).join(';'),
    );
  }

  /** Sets the columns of `change` in the row with that id. */
  static update<Table extends keyof Tables>(
    table: Table,
  ): PreparedQuery<{ id: string; change: Updateable<Tables[Table]> }> {
    type Values = { id: string; change: object };
    return new PreparedQuery<Values>(
      ({ sql }, { change }) =>
        sql
          .updateTable(table as keyof Tables)
          .set(placeholdersFor(change, (given: Values) => given.change))
          .where(raw<boolean>`id = ${valueOf<Values, 'id'>('id')}`),
      ({ change }) => columnsOf(change).join(),
    );
  }

  fill(builder: Builder, values: Values): CompiledQuery<Row> {
    const statements = this.byEngine.get(builder.lock) ?? new LRUCache({ max: STATEMENTS_KEPT });
    const shape = `shape ${this.shapeOf(values)}`;
    let query = statements.get(shape);
    if (!query) {
      query = this.build(builder, values).compile();
      this.byEngine.set(builder.lock, statements.set(shape, query));
    }
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder ? (parameter.read(values) ?? null) : parameter,
    );
    return { ...query, parameters };
  }
}
