import { randomUUID } from 'node:crypto';
import { integers } from '@saleta/core/collections';
import type { Block, BlockScope } from '@saleta/core/contracts/closures';
import type { Page } from '@saleta/core/contracts/fields';
import { LIMITS } from '@saleta/core/limits';
import { Problem, invalidField } from '@saleta/core/problem';
import { DAY_MINUTES, dayOfDate, instantOf, minuteOf } from '@saleta/core/time/calendar';
import type { Range } from '@saleta/core/time/ranges';
import { addWeeks, localDayOf, localStampOf, readInstant } from '@saleta/core/time/zone';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { type Tx, transaction } from '../../db/client';
import { type Paging, keyset, keysetArgs, toPage } from '../../db/paging';
import { arg, found, prepared } from '../../db/statements';
import { bookings } from '../../db/tables/bookings';
import { type BlockRow, blocks } from '../../db/tables/spaces';
import { expireHoldsInTheWay, meetsAny } from '../bookings/deadlines';
import { bookingRefs, liveAt } from '../bookings/reading';
import { lockOwnSpace, readOwnSpace } from '../spaces/access';

interface BlockFields {
  start: string;
  end: string;
  reason?: string | null;
}

interface BlockAddress {
  id: string;
  blockId: string;
}

export function viewOfBlock(zone: string, row: BlockRow): Block {
  return {
    ...row,
    start: row.start.toISOString(),
    end: row.end.toISOString(),
    localStart: localStampOf(zone, row.start),
    localEnd: localStampOf(zone, row.end),
  };
}

function readRange(zone: string, fields: BlockFields, weekly: boolean): Range {
  const [start, end] = [readInstant(zone, fields.start), readInstant(zone, fields.end)];
  if (end <= start) throw invalidField('end', 'ends_before_start');
  const maxDays = weekly ? 7 : LIMITS.closureDays;
  if (end - start > maxDays * DAY_MINUTES) throw invalidField('end', 'too_many_days', maxDays);
  return { start: Math.floor(start), end: Math.ceil(end) };
}

function weeksLater(
  zone: string,
  { start, end }: Range,
  weeks: number,
): Pick<BlockRow, 'start' | 'end'> {
  return {
    start: instantOf(addWeeks(zone, start, weeks)),
    end: instantOf(addWeeks(zone, end, weeks)),
  };
}

/** Stores a locked space's blocks, unless one of them would cover a live booking or its cleaning. */
async function storeBlocks(tx: Tx, spaceId: string, rows: BlockRow[], now: Date): Promise<void> {
  await expireHoldsInTheWay(tx, spaceId, rows, now);
  const inTheWay = await bookingRefs(
    tx,
    eq(bookings.spaceId, spaceId),
    liveAt(now),
    meetsAny(rows),
  );
  if (inTheWay.length > 0) throw new Problem('block_over_booking', { bookings: inTheWay });
  await tx
    .insert(blocks)
    .values(rows)
    .onConflictDoUpdate({
      target: blocks.id,
      set: { start: sql`excluded.start`, end: sql`excluded.end`, reason: sql`excluded.reason` },
    });
}

export function addBlock(
  { db, clock }: Context,
  hostId: string,
  spaceId: string,
  { repeatWeeklyUntil = null, ...fields }: BlockFields & { repeatWeeklyUntil?: string | null },
): Promise<Block> {
  return transaction(db, async (tx) => {
    const zone = (await lockOwnSpace(tx, hostId, spaceId)).timezone;
    const range = readRange(zone, fields, repeatWeeklyUntil !== null);
    const days = repeatWeeklyUntil
      ? dayOfDate(repeatWeeklyUntil) - localDayOf(zone, range.start)
      : 0;
    if (days < 0) throw invalidField('repeatWeeklyUntil', 'ends_before_start');
    if (days > LIMITS.closureDays)
      throw invalidField('repeatWeeklyUntil', 'too_many_days', LIMITS.closureDays);

    const shared = {
      spaceId,
      groupId: randomUUID(),
      reason: fields.reason || null,
      repeatWeeklyUntil,
    };
    const rows = integers(0, Math.floor(days / 7)).map((week) => ({
      ...shared,
      id: randomUUID(),
      week,
      ...weeksLater(zone, range, week),
    }));
    const now = clock.now();
    if (rows.every(({ end }) => end <= now)) throw invalidField('end', 'in_the_past');
    await storeBlocks(tx, spaceId, rows, now);
    return viewOfBlock(zone, found(rows));
  });
}

async function findBlock(tx: Tx, { id, blockId }: BlockAddress): Promise<BlockRow> {
  return found(
    await tx
      .select()
      .from(blocks)
      .where(and(eq(blocks.spaceId, id), eq(blocks.id, blockId))),
  );
}

export function updateBlock(
  { db, clock }: Context,
  hostId: string,
  address: BlockAddress,
  changes: Partial<BlockFields> & { scope: BlockScope },
): Promise<Block> {
  return transaction(db, async (tx) => {
    const zone = (await lockOwnSpace(tx, hostId, address.id)).timezone;
    const now = clock.now();
    const edited = await findBlock(tx, address);
    const fields = { ...viewOfBlock(zone, edited), ...changes };
    const range = readRange(
      zone,
      fields,
      changes.scope === 'all' && edited.repeatWeeklyUntil !== null,
    );
    const moved = range.start !== minuteOf(edited.start) || range.end !== minuteOf(edited.end);

    const group =
      changes.scope === 'all'
        ? await tx
            .select()
            .from(blocks)
            .where(
              and(
                eq(blocks.spaceId, address.id),
                eq(blocks.groupId, edited.groupId),
                gt(blocks.end, now),
              ),
            )
        : [];
    const rows = [edited, ...group.filter(({ id }) => id !== edited.id)].map((row) => ({
      ...row,
      reason: fields.reason || null,
      ...(moved && weeksLater(zone, range, row.week - edited.week)),
    }));
    await storeBlocks(tx, address.id, rows, now);
    return viewOfBlock(zone, found(rows));
  });
}

export function removeBlock(
  { db }: Context,
  hostId: string,
  address: BlockAddress,
  scope: BlockScope,
): Promise<void> {
  return transaction(db, async (tx) => {
    await lockOwnSpace(tx, hostId, address.id);
    const block = await findBlock(tx, address);
    await tx
      .delete(blocks)
      .where(
        and(
          eq(blocks.spaceId, address.id),
          scope === 'all' ? eq(blocks.groupId, block.groupId) : eq(blocks.id, block.id),
        ),
      );
  });
}

const soonestFirst = keyset(blocks.start, blocks.id, 'ascending');

export async function listBlocks(
  { db, clock }: Context,
  hostId: string,
  spaceId: string,
  paging: Paging,
): Promise<Page<Block>> {
  const zone = (await readOwnSpace(db, hostId, spaceId)).timezone;
  const rows = await prepared(db, 'list_blocks', () =>
    db
      .select()
      .from(blocks)
      .where(
        and(eq(blocks.spaceId, arg('spaceId')), gt(blocks.end, arg('now')), soonestFirst.after),
      )
      .orderBy(...soonestFirst.order)
      .limit(arg('take')),
  ).execute({ spaceId, now: clock.now(), ...keysetArgs(paging, 'ascending') });
  return toPage(
    rows,
    paging.limit,
    (row) => [row.start.getTime(), row.id],
    (row) => viewOfBlock(zone, row),
  );
}
