import { slotsOf } from '@saleta/backend/services/availability/offers';
import { answerRequest, cancelBooking } from '@saleta/backend/services/bookings/actions';
import { createBooking } from '@saleta/backend/services/bookings/creating';
import { getLegalDoc } from '@saleta/backend/services/legal/legal';
import { confirmIntent, createIntent } from '@saleta/backend/services/payments/intents';
import { settleDueBookings } from '@saleta/backend/services/bookings/deadlines';
import { integers } from '@saleta/core/collections';
import type { Booking } from '@saleta/core/contracts/bookings';
import type { Space } from '@saleta/core/contracts/spaces';
import { unitsOnSale } from '@saleta/core/pricing/price';
import { DAY_MS, HOUR_MS, MINUTE_MS, addDays } from '@saleta/core/time/calendar';
import { localDateOf } from '@saleta/core/time/zone';
import type { DevServer } from '../create';
import { TEST_CARDS } from '../test-cards';
import { nth } from './nth';

interface Plan {
  space: Space;
  guestId: string;
  daysFromNow: number;
  ending: 'paid' | 'cancelled' | 'unanswered';
}

/** Lives one booking through the real services, with the clock held at the time of each step. */
async function live(
  { context, clock, gateway }: DevServer,
  { space, guestId, daysFromNow, ending }: Plan,
  variety: number,
): Promise<Booking | undefined> {
  const bookedAt =
    Date.now() +
    (ending === 'unanswered'
      ? -(2 + (variety % 5)) * HOUR_MS
      : Math.min(daysFromNow - 3, -1) * DAY_MS);
  clock.heldAt = new Date(bookedAt);
  await settleDueBookings(context);

  const unit = nth(unitsOnSale(space), variety % 7 === 0 ? 2 : variety % 2);
  const kind = { unit, quantity: unit === 'hour' ? 2 : 1 };
  const date = addDays(localDateOf(space.timezone, new Date()), daysFromNow);
  const free = (
    await slotsOf(context, { spaceId: space.id, viewerId: guestId }, { ...kind, date })
  ).slots.filter((slot) => slot.available);
  if (free.length === 0) return undefined;

  const booking = await createBooking(context, guestId, {
    ...kind,
    spaceId: space.id,
    start: nth(free, variety * 5).start,
    termsVersion: (await getLegalDoc(context.db, 'terms', undefined, 'en')).version,
    contractVersion: (await getLegalDoc(context.db, 'rental_contract', undefined, 'en')).version,
  });
  if (ending === 'unanswered') return booking;
  if (!space.instantBook) {
    clock.heldAt = new Date(bookedAt + (10 + (variety % 40)) * MINUTE_MS);
    await answerRequest(context, space.hostId, booking.id, 'accept');
  }
  const intent = await createIntent(context, guestId, booking.id);
  await gateway.presentCard(intent.id, TEST_CARDS.charged);
  await confirmIntent(context, guestId, intent.id);
  return ending === 'cancelled'
    ? cancelBooking(context, guestId, booking.id, { scope: 'one', reason: 'O paciente remarcou.' })
    : booking;
}

/** Nine months of a clinic that grows busier, a few open requests, and a booking or two everywhere else. */
export async function seedHistory(
  server: DevServer,
  clinic: Space[],
  others: Space[],
  guestIds: string[],
): Promise<Booking[]> {
  const plan = (
    space: Space,
    index: number,
    daysFromNow: number,
    ending: Plan['ending'] = 'paid',
  ): Plan => ({ space, guestId: nth(guestIds, index), daysFromNow, ending });
  const plans = [
    ...integers(0, 169).map((index) =>
      plan(
        nth(clinic, index),
        Math.floor(index / 3),
        18 - Math.round(index * 0.3 + index ** 3 / 20_000),
        index % 23 === 12 ? 'cancelled' : 'paid',
      ),
    ),
    ...others.map((space, index) => plan(space, index, ((index * 11) % 40) - 22)),
  ].sort((a, b) => a.daysFromNow - b.daysFromNow);
  const byRequest = clinic.filter((space) => !space.instantBook);
  plans.push(
    ...[19, 21, 23].map((days, index) => plan(nth(byRequest, index), index, days, 'unanswered')),
  );

  const made: Booking[] = [];
  for (const [index, next] of plans.entries()) {
    const booking = await live(server, next, index);
    if (booking) made.push(booking);
  }
  return made;
}
