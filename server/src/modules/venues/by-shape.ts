import { prepared, type Executor } from '../../db/connection';

/** Drizzle keeps such a query's text, while PostgreSQL plans it for the values of each request. */
export const UNNAMED = '';

/** Builds a query once for each choice of filters, since building costs as much as running it. */
export function byShape<Shape, Query>(
  build: (db: Executor, shape: Shape) => Query,
): (db: Executor, shape: Shape) => Query {
  const builtFor = prepared(() => new Map<string, Query>());
  return (db, shape) => {
    const [built, key] = [builtFor(db), JSON.stringify(shape)];
    const query = built.get(key) ?? build(db, shape);
    built.set(key, query);
    return query;
  };
}
