import { refundFor } from '@saleta/core/booking/refunds';
import { type Side, isHold, mayTake } from '@saleta/core/booking/status';
import { sumOf } from '@saleta/core/collections';
import type { Booking, CancelScope } from '@saleta/core/contracts/bookings';
import { Problem, invalidField } from '@saleta/core/problem';
import type { Context } from '../../context';
import { transaction } from '../../db/client';
import type { BookingRow } from '../../db/tables/bookings';
import { type HeldBooking, lockBooking } from './locking';
import { getBooking } from './reading';
import { takeStep } from './steps';

export async function answerRequest(
  context: Context,
  userId: string,
  id: string,
  step: 'accept' | 'decline',
  reason?: string,
): Promise<Booking> {
  await transaction(context.db, async (tx) => {
    const { booking, hold, side } = await lockBooking(tx, userId, id);
    const now = context.clock.now();
    if (side !== 'host') throw new Problem('forbidden');
    if (!mayTake(step, side, booking, now)) throw new Problem('invalid_transition');
    await takeStep(tx, hold, { step, actor: side, now, reason });
  });
  return getBooking(context, userId, id);
}

/** The dates that a cancellation takes: an unpaid series goes whole. */
function datesToCancel(
  { booking, hold, side }: HeldBooking,
  scope: CancelScope,
  now: Date,
): BookingRow[] {
  if (!mayTake('cancel', side, booking, now)) throw new Problem('invalid_transition');
  if (isHold(booking.status)) return hold;
  return scope === 'one'
    ? [booking]
    : hold.filter(
        (date) => date.position >= booking.position && mayTake('cancel', side, date, now),
      );
}

const refundOf = (dates: BookingRow[], side: Side, now: Date): number =>
  sumOf(dates, (date) => refundFor(date, side, now));

export function previewCancellation(
  { db, clock }: Context,
  userId: string,
  id: string,
  scope: CancelScope,
): Promise<{ count: number; paid: number; refund: number }> {
  return transaction(db, async (tx) => {
    const held = await lockBooking(tx, userId, id);
    const now = clock.now();
    const dates = datesToCancel(held, scope, now);
    return {
      count: dates.length,
      paid: sumOf(dates, (date) => (date.paidAt ? date.total : 0)),
      refund: refundOf(dates, held.side, now),
    };
  });
}

export async function cancelBooking(
  context: Context,
  userId: string,
  id: string,
  {
    reason,
    scope,
    expectedRefund,
  }: { reason?: string | null; scope: CancelScope; expectedRefund?: number },
): Promise<Booking> {
  await transaction(context.db, async (tx) => {
    const held = await lockBooking(tx, userId, id);
    const now = context.clock.now();
    const dates = datesToCancel(held, scope, now);
    if (held.side === 'host' && !reason) throw invalidField('reason', 'required');
    const refund = refundOf(dates, held.side, now);
    if (refund !== (expectedRefund ?? refund)) throw new Problem('price_changed', { refund });
    await takeStep(tx, dates, { step: 'cancel', actor: held.side, now, reason });
  });
  return getBooking(context, userId, id);
}
