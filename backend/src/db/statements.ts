import { Problem } from '@saleta/core/problem';
import { type Column, type SQL, fillPlaceholders, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { QueryResultRow } from 'pg';
import type { Db } from './client';

export const arg = sql.placeholder;

const built = new WeakMap<Db, Map<string, unknown>>();

/** A Drizzle query that is built once and planned once. `name` must identify its text. */
export function prepared<P>(db: Db, name: string, build: () => { prepare(name: string): P }): P {
  let statements = built.get(db);
  if (!statements) built.set(db, (statements = new Map<string, unknown>()));
  if (!statements.has(name)) statements.set(name, build().prepare(name));
  return statements.get(name) as P;
}

export type Statement<Row> = (db: Db, args: Record<string, unknown>) => Promise<Row[]>;

/** The same for SQL that the query builder can't express. */
export function statement<Row extends QueryResultRow>(name: string, query: SQL): Statement<Row> {
  const { sql: text, params } = new PgDialect({ casing: 'snake_case' }).sqlToQuery(query);
  return async (db, args) =>
    (await db.$client.query<Row>({ name, text, values: fillPlaceholders(params, args) })).rows;
}

export type Selected<Fields> = SelectResultFields<Fields>;

/** A statement whose rows are typed by its fields. Values come as the driver reads them. */
export function selection<Fields extends Record<string, Column | SQL>>(
  name: string,
  fields: Fields,
  from: SQL,
): Statement<Selected<Fields>> {
  const list = Object.entries(fields).map(
    ([key, field]) => sql`${field} as ${sql.identifier(key)}`,
  );
  return statement(name, sql`select ${sql.join(list, sql`, `)} from ${from}`);
}

/** The first row, or a 404. */
export function found<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Problem('not_found');
  return row;
}

/** A sum as a number, 0 over no rows. */
export const total = (expression: SQL): SQL<number> =>
  sql<number>`coalesce(sum(${expression}), 0)::float8`;
