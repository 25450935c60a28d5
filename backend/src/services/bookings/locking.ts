import type { Side } from '@saleta/core/booking/status';
import { and, eq, or } from 'drizzle-orm';
import type { Tx } from '../../db/client';
import { arg, found, prepared } from '../../db/statements';
import { type BookingRow, bookings } from '../../db/tables/bookings';
import { lockSpace } from '../spaces/access';
import { involves } from './reading';

export interface HeldBooking {
  booking: BookingRow;
  /** Every date of its series in order, or the booking alone. */
  hold: BookingRow[];
  side: Side;
}

/** Locks the space of one of the user's bookings, and reads the booking afresh under that lock. */
export async function lockBooking(tx: Tx, userId: string, id: string): Promise<HeldBooking> {
  const { spaceId, seriesId } = found(
    await prepared(tx, 'locate_booking', () =>
      tx
        .select({ spaceId: bookings.spaceId, seriesId: bookings.seriesId })
        .from(bookings)
        .where(and(eq(bookings.id, arg('id')), involves(arg('userId')))),
    ).execute({ id, userId }),
  );
  await lockSpace(tx, spaceId);
  const hold = await prepared(tx, 'read_hold', () =>
    tx
      .select()
      .from(bookings)
      .where(or(eq(bookings.id, arg('id')), eq(bookings.seriesId, arg('seriesId'))))
      .orderBy(bookings.position),
  ).execute({ id, seriesId });
  const booking = found(hold.filter((date) => date.id === id));
  return { booking, hold, side: booking.guestId === userId ? 'guest' : 'host' };
}
