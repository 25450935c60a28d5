import type { Booking, BookingFilter, Figure } from '@saleta/core/contracts/bookings';
import type { ReactElement, ReactNode } from 'react';
import { useBookings } from '../../hooks/bookings';
import { Card } from '../ui/Card';
import { PagedList } from '../ui/PagedList';
import { BookingRow, standsForSeries } from './BookingRow';

/** A booking's part in an earnings figure. */
function partIn(figure: Figure, { earned, upcoming, paidOut = 0 }: Booking): number {
  return { earned, upcoming, paidOut, owed: earned - paidOut }[figure];
}

export function BookingList({
  filter,
  empty,
}: {
  filter: Partial<BookingFilter>;
  empty: ReactElement;
}): ReactNode {
  const query = useBookings(filter);
  const items = query.data?.filter(
    (booking, _, all) =>
      !standsForSeries(booking) ||
      !all.some(({ seriesId, start }) => seriesId === booking.seriesId && start < booking.start),
  );
  return (
    <PagedList key={JSON.stringify(filter)} query={query} items={items} empty={empty}>
      {(booking) => (
        <Card className="px-3">
          <BookingRow booking={booking} amount={filter.figure && partIn(filter.figure, booking)} />
        </Card>
      )}
    </PagedList>
  );
}
