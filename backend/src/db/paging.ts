import { type Page, id } from '@saleta/core/contracts/fields';
import { invalidField } from '@saleta/core/problem';
import { type Column, type SQL, asc, desc, sql } from 'drizzle-orm';
import { z } from 'zod';
import { arg } from './statements';

/** Where a page ended: the last row's sort value (a time or a distance) and its id. */
export type Position = readonly [value: number, id: string];

const LAST_INSTANT = Date.UTC(3000, 0);
const position = z.tuple([z.coerce.number().min(0).max(LAST_INSTANT), id]);
const NIL = '00000000-0000-0000-0000-000000000000';

export type Direction = 'ascending' | 'descending';

/** With no cursor, a position before every row. */
export function readCursor(cursor: string | undefined, direction: Direction): Position {
  if (!cursor) return [direction === 'ascending' ? 0 : LAST_INSTANT, NIL];
  const { data } = position.safeParse(cursor.split('_'));
  if (!data) throw invalidField('cursor', 'invalid');
  return data;
}

/** The condition and order of a list sorted by a time and an id. Run it with `keysetArgs`. */
export function keyset(
  time: Column,
  rowId: Column,
  direction: Direction,
): { after: SQL; order: SQL[] } {
  const [sort, beyond] = direction === 'ascending' ? [asc, sql`>`] : [desc, sql`<`];
  return {
    // Unlike a row comparison, this bound combines with others on the same index.
    after: sql`${time} ${beyond}= ${arg('afterTime')} and (${time} <> ${arg('afterTime')} or ${rowId} ${beyond} ${arg('afterId')})`,
    order: [sort(time), sort(rowId)],
  };
}

export interface Paging {
  cursor?: string | undefined;
  limit: number;
}

/** Asks for one row more than the page, which tells whether another page follows. */
export function keysetArgs(
  { cursor, limit }: Paging,
  direction: Direction,
): Record<string, unknown> {
  const [time, afterId] = readCursor(cursor, direction);
  return { afterTime: new Date(time), afterId, take: limit + 1 };
}

export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => Position,
  view: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(view),
    nextCursor: last ? positionOf(last).join('_') : null,
  };
}
