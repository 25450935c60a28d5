import { statusAt } from '@saleta/core/booking/status';
import { sumOf } from '@saleta/core/collections';
import type { PaymentIntent, PaymentStatus } from '@saleta/core/contracts/payments';
import { Problem } from '@saleta/core/problem';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { type Db, transaction } from '../../db/client';
import { found } from '../../db/statements';
import {
  type BookingRow,
  type IntentRow,
  bookings,
  paymentIntents,
} from '../../db/tables/bookings';
import type { ChargeState } from '../../lib/gateway';
import { lockBooking } from '../bookings/locking';
import { takeStep } from '../bookings/steps';
import { lockSpace } from '../spaces/access';
import { askGateway, gatewayOf } from './gateway';

/** Stores the hold's one intent, and only then opens it at the gateway. */
export async function createIntent(
  context: Context,
  userId: string,
  bookingId: string,
): Promise<PaymentIntent> {
  const intent = await transaction(context.db, async (tx) => {
    const { booking, hold, side } = await lockBooking(tx, userId, bookingId);
    const now = context.clock.now();
    if (side !== 'guest') throw new Problem('forbidden');
    if (statusAt(booking, now) !== 'awaiting_payment') throw new Problem('invalid_transition');
    gatewayOf(context);

    const amount = sumOf(hold, (date) => date.total);
    if (booking.paymentIntentId) return { id: booking.paymentIntentId, amount };
    const { id } = found(
      await tx
        .insert(paymentIntents)
        .values({ guestId: userId, spaceId: booking.spaceId, amount, createdAt: now })
        .returning(),
    );
    await tx
      .update(bookings)
      .set({ paymentIntentId: id })
      .where(
        inArray(
          bookings.id,
          hold.map((date) => date.id),
        ),
      );
    return { id, amount };
  });
  const { clientSecret } = await askGateway(context, (gateway) => gateway.open(intent));
  return { ...intent, clientSecret };
}

const holdOf = (db: Db, intentId: string): Promise<BookingRow[]> =>
  db
    .select()
    .from(bookings)
    .where(eq(bookings.paymentIntentId, intentId))
    .orderBy(bookings.position);

/** Asks the gateway. A charge made in time confirms the hold; a late one expires it, which refunds it. */
export async function settleIntent(context: Context, intent: IntentRow): Promise<ChargeState> {
  const charge = await askGateway(context, (gateway) => gateway.check(intent.id));
  if (charge.state !== 'charged') return charge;

  await transaction(context.db, async (tx) => {
    await lockSpace(tx, intent.spaceId);
    const hold = await holdOf(tx, intent.id);
    const first = found(hold);
    if (first.status !== 'awaiting_payment') return;
    const inTime = statusAt(first, charge.chargedAt) === 'awaiting_payment';
    if (inTime)
      await tx
        .update(paymentIntents)
        .set({ status: 'charged' })
        .where(eq(paymentIntents.id, intent.id));
    await takeStep(tx, hold, {
      step: inTime ? 'pay' : 'expire',
      actor: 'system',
      now: context.clock.now(),
    });
  });
  return charge;
}

export async function confirmIntent(
  context: Context,
  userId: string,
  id: string,
): Promise<PaymentStatus> {
  const intent = found(
    await context.db
      .select()
      .from(paymentIntents)
      .where(and(eq(paymentIntents.id, id), eq(paymentIntents.guestId, userId))),
  );
  const { state } = await settleIntent(context, intent);
  const booking = found(await holdOf(context.db, id));
  if (booking.paidAt) return 'succeeded';
  if (statusAt(booking, context.clock.now()) !== 'awaiting_payment')
    throw new Problem('invalid_transition');
  return state === 'declined' ? 'declined' : 'failed';
}
