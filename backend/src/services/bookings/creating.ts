import { randomUUID } from 'node:crypto';
import type { Slot } from '@saleta/core/availability/slots';
import { readStart, slotsForOrder } from '@saleta/core/booking/order';
import { previewDates, weeksBetween } from '@saleta/core/booking/series';
import { HOLD_STATUSES } from '@saleta/core/booking/status';
import { sumOf } from '@saleta/core/collections';
import type { Booking, OrderBody, Series } from '@saleta/core/contracts/bookings';
import { LIMITS } from '@saleta/core/limits';
import { Problem } from '@saleta/core/problem';
import { dateOfDay, instantOf } from '@saleta/core/time/calendar';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { type Tx, transaction } from '../../db/client';
import { arg, found, statement } from '../../db/statements';
import { series, statusIn } from '../../db/tables/bookings';
import { lockAccount } from '../accounts/users';
import { type SpaceAgenda, loadAgenda } from '../availability/agendas';
import { slotTaken } from '../availability/offers';
import { ensureThread } from '../chat/append';
import { currentVersionOf } from '../legal/legal';
import { assertVisible, lockSpace } from '../spaces/access';
import { expireHoldsInTheWay } from './deadlines';
import { getBooking, getSeries } from './reading';
import { type Steppable, takeStep } from './steps';

interface Placement extends OrderBody {
  guestId: string;
  starts: string[];
  kind: 'booking' | 'series';
  everyWeeks?: 1 | 2;
  idempotencyKey: string | undefined;
}

const readStanding = statement<{
  placed: string | null;
  terms: string;
  contract: string;
  holds: number;
  seriesHolds: number;
}>(
  'guest_standing',
  sql`
  select
    (select coalesce(series_id, id) from bookings where guest_id = ${arg('guestId')} and idempotency_key = ${arg('key')}) as placed,
    ${currentVersionOf('terms')} as terms,
    ${currentVersionOf('rental_contract')} as contract,
    count(*)::int as holds,
    count(series_id)::int as "seriesHolds"
  from bookings
  where guest_id = ${arg('guestId')} and ${statusIn(HOLD_STATUSES)} and expires_at > ${arg('now')} and position = 1`,
);

/** The order's slots, all free in an agenda that was read under the space's lock. */
async function claimSlots(
  tx: Tx,
  agenda: SpaceAgenda,
  order: Placement,
  starts: number[],
  now: Date,
): Promise<Slot[]> {
  const slots = slotsForOrder(agenda, order, starts, now);
  if (!slots && order.kind === 'series')
    throw new Problem('slot_taken', { dates: previewDates(agenda, order, starts, now) });
  if (!slots) throw await slotTaken(tx, order.spaceId, order, found(starts), now);
  if (agenda.hasOverdueHolds) {
    const periods = slots.map(({ start, cleaningEnd }) => ({
      start: instantOf(start),
      end: instantOf(cleaningEnd),
    }));
    await expireHoldsInTheWay(tx, order.spaceId, periods, now);
  }
  return slots;
}

/** Holds one date or a series of them, all or none. Gives the id of the booking or of the series. */
async function place(tx: Tx, { clock }: Context, order: Placement): Promise<string> {
  const { guestId, termsVersion, contractVersion } = order;
  const key = order.idempotencyKey ? `${order.kind}:${order.idempotencyKey}` : null;
  await lockAccount(tx, guestId);
  const [standing, space] = await Promise.all([
    readStanding(tx, { guestId, key, now: clock.now() }).then(found),
    lockSpace(tx, order.spaceId),
  ]);
  if (standing.placed) return standing.placed;

  const now = clock.now();
  assertVisible(space, guestId);
  if (space.hostId === guestId) throw new Problem('own_space');
  if (termsVersion !== standing.terms || contractVersion !== standing.contract)
    throw new Problem('legal_outdated');

  const starts = order.starts
    .map((start) => readStart(space.timezone, start))
    .sort((a, b) => a - b);
  const weeksApart = weeksBetween(space.timezone, starts);
  const [agenda, threadId] = await Promise.all([
    loadAgenda(tx, space.id, { start: Math.min(...starts), end: Math.max(...starts) + 1 }, now),
    ensureThread(tx, space, guestId, now),
  ]);
  const slots = await claimSlots(tx, agenda, order, starts, now);
  if (
    standing.holds >= LIMITS.holds ||
    (order.kind === 'series' && standing.seriesHolds >= LIMITS.seriesHolds)
  )
    throw new Problem('too_many_holds');

  const seriesId = order.kind === 'series' ? randomUUID() : null;
  if (seriesId)
    await tx.insert(series).values({
      id: seriesId,
      everyWeeks: order.everyWeeks ?? weeksApart,
      count: slots.length,
      subtotal: sumOf(slots, ({ price }) => price.subtotal),
      total: sumOf(slots, ({ price }) => price.total),
    });
  const drafts = slots.map((slot, index): Steppable => ({
    id: randomUUID(),
    spaceId: space.id,
    hostId: space.hostId,
    guestId,
    threadId,
    seriesId,
    position: index + 1,
    start: instantOf(slot.start),
    end: instantOf(slot.end),
    cleaningEnd: instantOf(slot.cleaningEnd),
    localDate: dateOfDay(slot.day),
    unit: slot.unit,
    shiftName: slot.shiftName,
    quantity: slot.quantity,
    spaceTitle: space.title,
    address: space.address,
    lat: space.lat ?? 0,
    lng: space.lng ?? 0,
    timezone: space.timezone,
    termsVersion,
    contractVersion,
    requested: !space.instantBook,
    paidOut: 0,
    paymentIntentId: null,
    idempotencyKey: index === 0 ? key : null,
    createdAt: now,
    ...slot.price,
  }));
  await takeStep(tx, drafts, { step: space.instantBook ? 'hold' : 'request', actor: 'guest', now });
  return seriesId ?? found(drafts).id;
}

export async function createBooking(
  context: Context,
  guestId: string,
  body: OrderBody & { start: string },
  idempotencyKey?: string,
): Promise<Booking> {
  const order: Placement = {
    ...body,
    kind: 'booking',
    starts: [body.start],
    guestId,
    idempotencyKey,
  };
  return getBooking(
    context,
    guestId,
    await transaction(context.db, (tx) => place(tx, context, order)),
  );
}

export async function createSeries(
  context: Context,
  guestId: string,
  body: OrderBody & Pick<Placement, 'starts' | 'everyWeeks'>,
  idempotencyKey?: string,
): Promise<Series> {
  const order: Placement = { ...body, kind: 'series', guestId, idempotencyKey };
  return getSeries(
    context,
    guestId,
    await transaction(context.db, (tx) => place(tx, context, order)),
  );
}
