import type { CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Query } from './query.js';

/** Each length of a list makes another query. */
const SHAPES_KEPT = 32;

class Marker {
  constructor(readonly index: number) {}
}

/** Collects the plain values in order, and returns a text that stands for all that is around them. */
function shapeOf(values: unknown, found: unknown[]): string {
  if (values === undefined) return '-';
  if (values === null || typeof values !== 'object') {
    found.push(values);
    return '';
  }
  let shape = '{';
  for (const key in values) shape += `${key}${shapeOf(values[key as keyof object], found)},`;
  return `${shape}}`;
}

function withMarkers<Values>(values: Values): Values {
  let index = 0;
  const mark = (value: unknown): unknown => {
    if (value === undefined) return value;
    if (value === null || typeof value !== 'object') return new Marker(index++);
    if (Array.isArray(value)) return value.map(mark);
    return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, mark(inner)]));
  };
  return mark(values) as Values;
}

/** Building a query costs several times more than SQLite takes to run it, so each is built once. */
export class CompiledQueries {
  private readonly byTemplate = new WeakMap<object, LRUCache<string, CompiledQuery>>();

  fill<Values, Row>(
    template: Query<Values, Row>,
    builder: Parameters<typeof template>[0],
    values: Values,
  ): CompiledQuery<Row> {
    const found: unknown[] = [];
    const shape = shapeOf(values, found);
    const byShape = this.byTemplate.get(template) ?? new LRUCache({ max: SHAPES_KEPT });
    let query = byShape.get(shape);
    if (!query) {
      query = template(builder, withMarkers(values)).compile();
      this.byTemplate.set(template, byShape.set(shape, query));
    }
    const parameters = query.parameters.map(one =>
      one instanceof Marker ? found[one.index] : one,
    );
    return { ...query, parameters };
  }
}
