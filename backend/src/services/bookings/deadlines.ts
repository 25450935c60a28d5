import { HOLD_STATUSES } from '@saleta/core/booking/status';
import { type SQL, and, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { type Tx, transaction } from '../../db/client';
import { bookings, paymentIntents, statusIn } from '../../db/tables/bookings';
import { eachInTurn } from '../../lib/each';
import { settleIntent } from '../payments/intents';
import { lockSpace } from '../spaces/access';
import { byHold, takeStep } from './steps';

/** Asking for the oldest few keeps PostgreSQL on the index. The next sweep takes the rest. */
const ENDED_PER_SWEEP = 5000;

const DUE = {
  expire: (now: Date): SQL => sql`(${statusIn(HOLD_STATUSES)} and ${bookings.expiresAt} <= ${now})`,
  complete: (now: Date): SQL => sql`(${statusIn(['confirmed'])} and ${bookings.end} <= ${now})`,
};

async function stepDue(
  tx: Tx,
  spaceId: string,
  step: keyof typeof DUE,
  now: Date,
  only?: SQL,
): Promise<void> {
  const due = await tx
    .select()
    .from(bookings)
    .where(and(eq(bookings.spaceId, spaceId), DUE[step](now), only))
    .orderBy(bookings.start);
  for (const hold of byHold(due)) await takeStep(tx, hold, { step, actor: 'system', now });
}

export interface Period {
  start: Date;
  end: Date;
}

/** A booking that, with its cleaning, overlaps any of these. */
export function meetsAny(periods: readonly Period[]): SQL {
  return sql`(${sql.join(
    periods.map(
      ({ start, end }) => sql`(bookings.start < ${end} and bookings.cleaning_end > ${start})`,
    ),
    sql` or `,
  )})`;
}

/**
 * Expires the overdue holds of a locked space that are in the way, a series whole. Others wait for
 * the sweep, which may find that they were charged in time.
 */
export function expireHoldsInTheWay(
  tx: Tx,
  spaceId: string,
  periods: readonly Period[],
  now: Date,
): Promise<void> {
  const inTheWay = sql`coalesce(series_id, id) in (
    select coalesce(series_id, id) from bookings where space_id = ${spaceId} and ${DUE.expire(now)} and ${meetsAny(periods)})`;
  return stepDue(tx, spaceId, 'expire', now, inTheWay);
}

/** Records, for a locked space, all that the clock has already decided. */
export async function settleSpace(
  tx: Tx,
  spaceId: string,
  now: Date,
  expireOnly?: SQL,
): Promise<void> {
  await stepDue(tx, spaceId, 'expire', now, expireOnly);
  await stepDue(tx, spaceId, 'complete', now);
}

/**
 * Asks the gateway about each overdue hold before expiring it, and confirms one that was charged in
 * time. A hold that the gateway can't speak for waits for the next sweep; it blocks nobody meanwhile.
 */
export async function settleDueBookings(context: Context): Promise<void> {
  const { db, log } = context;
  const now = context.clock.now();
  const space = { spaceId: bookings.spaceId };
  const due = await db
    .select(space)
    .from(bookings)
    .where(DUE.expire(now))
    .union(
      db
        .select(space)
        .from(bookings)
        .where(DUE.complete(now))
        .orderBy(bookings.end)
        .limit(ENDED_PER_SWEEP),
    );

  await eachInTurn(due, log, async ({ spaceId }) => {
    const overdue = db
      .select({ id: bookings.paymentIntentId })
      .from(bookings)
      .where(and(eq(bookings.spaceId, spaceId), DUE.expire(now)));
    const asked: string[] = [];
    await eachInTurn(
      await db.select().from(paymentIntents).where(inArray(paymentIntents.id, overdue)),
      log,
      async (intent) => {
        await settleIntent(context, intent);
        asked.push(intent.id);
      },
    );
    await transaction(db, async (tx) => {
      await lockSpace(tx, spaceId);
      await settleSpace(
        tx,
        spaceId,
        now,
        or(isNull(bookings.paymentIntentId), inArray(bookings.paymentIntentId, asked)),
      );
    });
  });
}
