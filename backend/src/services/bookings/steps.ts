import { deadlineFor, reminderTime } from '@saleta/core/booking/deadlines';
import { hostShare, refundFor } from '@saleta/core/booking/refunds';
import { type Actor, STATUS_GRAPH, type Step, isHold } from '@saleta/core/booking/status';
import { sumOf } from '@saleta/core/collections';
import { Problem } from '@saleta/core/problem';
import { type SQL, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Tx } from '../../db/client';
import { type Statement, arg, found, statement } from '../../db/statements';
import { type BookingRow, bookings } from '../../db/tables/bookings';
import { appendMessage } from '../chat/append';
import { abandonIntent, oweRefunds } from '../payments/refunds';
import { localTimesOfBooking } from './reading';

export interface Move {
  step: Step;
  actor: Actor;
  now: Date;
  reason?: string | null | undefined;
}

const COLUMNS = getTableColumns(bookings);
const STATE = [
  'status',
  'expiresAt',
  'answeredAt',
  'paidAt',
  'remindAt',
  'cancelReason',
  'refundAmount',
  'earned',
  'upcoming',
] as const;
type State = Pick<BookingRow, (typeof STATE)[number]>;

/** A booking before its first step has none of the columns that steps set. */
export type Steppable = Omit<BookingRow, keyof State> & Partial<State>;

const list = (keys: readonly string[], write: (key: string) => string): SQL =>
  sql.raw(keys.map(write).join(', '));
const sqlType = (key: string): string => COLUMNS[key as keyof BookingRow].getSQLType();

/** Writes any number of bookings, and their timeline rows, in one statement of fixed text. */
function writer(
  name: string,
  keys: readonly string[],
  write: (given: SQL) => SQL,
): Statement<never> {
  const given = sql`json_to_recordset(${arg('rows')}) as given(${list(keys, (key) => `"${key}" ${sqlType(key)}`)})`;
  return statement(
    name,
    sql`
    with written as (${write(given)} returning bookings.id)
    insert into booking_steps (booking_id, step, actor, at) select id, ${arg('step')}, ${arg('actor')}, ${arg('now')} from written`,
  );
}

const ALL = Object.keys(COLUMNS);
const insertBookings = writer(
  'insert_bookings',
  ALL,
  (given) =>
    sql`insert into bookings (${list(ALL, (key) => `"${toSnakeCase(key)}"`)}) select * from ${given}`,
);
const updateBookings = writer(
  'update_bookings',
  ['id', ...STATE],
  (given) =>
    sql`update bookings set ${list(STATE, (key) => `${toSnakeCase(key)} = given."${key}"`)} from ${given} where bookings.id = given.id`,
);

function stateAfter(
  booking: Steppable,
  { step, actor, now, reason }: Move,
  firstStart: Date,
): State {
  const status = STATUS_GRAPH[step].to;
  const paidAt = step === 'pay' ? now : (booking.paidAt ?? null);
  const refundAmount =
    step === 'cancel' && booking.status
      ? refundFor({ ...booking, status: booking.status }, actor, now)
      : 0;
  return {
    status,
    paidAt,
    refundAmount,
    expiresAt: deadlineFor(status, firstStart, now),
    answeredAt:
      booking.status === 'pending' && actor === 'host' ? now : (booking.answeredAt ?? null),
    remindAt: step === 'pay' ? reminderTime(booking.start, now) : null,
    cancelReason: reason || null,
    ...hostShare({ status, paidAt, refundAmount, subtotal: booking.subtotal }),
  };
}

/**
 * The one function that creates bookings or moves them between statuses: one booking, or several
 * dates of one series in order. With the status it writes the timeline and the system message, and
 * queues the push, the mail and any refund. The caller holds the space's lock.
 */
export async function takeStep(tx: Tx, before: readonly Steppable[], move: Move): Promise<void> {
  const { step, actor, now } = move;
  const { from, to, by } = STATUS_GRAPH[step];
  const first = found(before);
  if (
    !by.includes(actor) ||
    before.some(({ status }) => (status ? !from.includes(status) : from.length > 0))
  )
    throw new Problem('invalid_transition');

  const after = before.map((booking): BookingRow => ({
    ...booking,
    ...stateAfter(booking, move, first.start),
  }));
  const write = first.status ? updateBookings : insertBookings;
  await Promise.all([
    write(tx, { rows: JSON.stringify(after), step, actor, now }),
    appendMessage(tx, {
      threadId: first.threadId,
      author: actor,
      bookingId: first.id,
      update: {
        step,
        actor,
        ...localTimesOfBooking(first),
        count: after.length,
        refund: sumOf(after, (booking) => booking.refundAmount),
        reason: move.reason || null,
      },
      createdAt: now,
    }),
  ]);

  await oweRefunds(tx, after, now);
  const endsUnpaid = first.status && isHold(first.status) && !isHold(to) && step !== 'pay';
  if (endsUnpaid && first.paymentIntentId) await abandonIntent(tx, first.paymentIntentId);
}

/** Groups bookings as they are held and paid: a series together, in order, and any other alone. */
export function byHold(rows: readonly BookingRow[]): BookingRow[][] {
  const holds = new Map<string, BookingRow[]>();
  for (const row of rows.toSorted((a, b) => a.position - b.position)) {
    const key = row.seriesId ?? row.id;
    holds.set(key, [...(holds.get(key) ?? []), row]);
  }
  return [...holds.values()];
}
