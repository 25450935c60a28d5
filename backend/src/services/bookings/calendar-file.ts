import { isHold } from '@saleta/core/booking/status';
import type { Booking } from '@saleta/core/contracts/bookings';
import ical, { ICalEventStatus } from 'ical-generator';
import type { Context } from '../../context';
import { getBooking, getSeries } from './reading';

function eventStatusOf({ status }: Booking): ICalEventStatus {
  if (status === 'confirmed' || status === 'completed') return ICalEventStatus.CONFIRMED;
  return isHold(status) ? ICalEventStatus.TENTATIVE : ICalEventStatus.CANCELLED;
}

/** Events carry their booking's id, so importing a file again updates them and adds no twins. */
function calendarOf(dates: Booking[], now: Date): string {
  return ical({
    prodId: { company: 'Saleta', product: 'Saleta' },
    events: dates.map((booking) => ({
      id: booking.id,
      stamp: now,
      sequence: booking.timeline.length,
      start: new Date(booking.start),
      end: new Date(booking.end),
      summary: booking.spaceTitle,
      location: {
        title: booking.address || booking.spaceTitle,
        geo: { lat: booking.lat, lon: booking.lng },
      },
      status: eventStatusOf(booking),
    })),
  }).toString();
}

export async function bookingCalendar(
  context: Context,
  userId: string,
  id: string,
): Promise<string> {
  return calendarOf([await getBooking(context, userId, id)], context.clock.now());
}

export async function seriesCalendar(
  context: Context,
  userId: string,
  id: string,
): Promise<string> {
  const { bookings } = await getSeries(context, userId, id);
  return calendarOf(
    bookings.filter((booking) => eventStatusOf(booking) !== ICalEventStatus.CANCELLED),
    context.clock.now(),
  );
}
