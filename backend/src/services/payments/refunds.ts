import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { type Tx, transaction } from '../../db/client';
import { type BookingRow, bookings, paymentIntents, refunds } from '../../db/tables/bookings';
import { enqueue, enqueueAll } from '../../jobs/queue';
import { eachInTurn } from '../../lib/each';
import { lockSpace } from '../spaces/access';
import { askGateway } from './gateway';

/** Records each booking's `refundAmount` as owed, and queues it. */
export async function oweRefunds(tx: Tx, rows: readonly BookingRow[], now: Date): Promise<void> {
  const owed = rows.flatMap(({ id, paymentIntentId, refundAmount }) =>
    paymentIntentId && refundAmount > 0
      ? { bookingId: id, intentId: paymentIntentId, amount: refundAmount, createdAt: now }
      : [],
  );
  if (owed.length === 0) return;
  const stored = await tx.insert(refunds).values(owed).returning();
  await enqueueAll(
    tx,
    stored.map(({ id }) => ({ name: 'make-refund', payload: { refundId: id } })),
  );
}

export async function makeRefund(
  context: Context,
  { refundId }: { refundId: string },
): Promise<void> {
  const stillOwed = and(eq(refunds.id, refundId), isNull(refunds.madeAt));
  const [refund] = await context.db
    .select({ id: refunds.id, intentId: refunds.intentId, amount: refunds.amount })
    .from(refunds)
    .where(stillOwed);
  if (!refund) return;
  await askGateway(context, (gateway) => gateway.refund(refund));
  await context.db.update(refunds).set({ madeAt: context.clock.now() }).where(stillOwed);
}

/** Marks the intent of a hold that ended unpaid, and queues its release. */
export async function abandonIntent(tx: Tx, intentId: string): Promise<void> {
  await tx
    .update(paymentIntents)
    .set({ status: 'releasing' })
    .where(eq(paymentIntents.id, intentId));
  await enqueue(tx, 'release-intent', { intentId });
}

/** Voids an abandoned intent or, if a charge got in first, owes all of it back. */
export async function releaseIntent(
  context: Context,
  { intentId }: { intentId: string },
): Promise<void> {
  const releasing = and(eq(paymentIntents.id, intentId), eq(paymentIntents.status, 'releasing'));
  const [intent] = await context.db.select().from(paymentIntents).where(releasing);
  if (!intent) return;
  const status = await askGateway(context, (gateway) => gateway.void(intentId));

  await transaction(context.db, async (tx) => {
    await lockSpace(tx, intent.spaceId);
    const released = await tx.update(paymentIntents).set({ status }).where(releasing).returning();
    if (released.length === 0 || status === 'voided') return;
    const charged = await tx
      .update(bookings)
      .set({ refundAmount: sql`${bookings.total}` })
      .where(eq(bookings.paymentIntentId, intentId))
      .returning();
    await oweRefunds(tx, charged, context.clock.now());
  });
}

/** What is owed lives in our own tables, so it outlives a job that gave up or died with its process. */
export async function retryOwedPayments(context: Context): Promise<void> {
  const { db, log } = context;
  const abandoned = await db
    .select({ intentId: paymentIntents.id })
    .from(paymentIntents)
    .where(eq(paymentIntents.status, 'releasing'));
  await eachInTurn(abandoned, log, (job) => releaseIntent(context, job));
  const owed = await db
    .select({ refundId: refunds.id })
    .from(refunds)
    .where(isNull(refunds.madeAt));
  await eachInTurn(owed, log, (job) => makeRefund(context, job));
}
