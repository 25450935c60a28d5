import type { Booking } from '@saleta/core/contracts/bookings';
import type { ReactNode } from 'react';
import { useBookings } from '../../hooks/bookings';
import { useWords } from '../../i18n/use-words';
import { Section } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { ShowMore } from '../ui/PagedList';
import { Hint } from '../ui/Text';
import { BookingLinks } from './BookingRow';

export function GuestHistory({ booking }: { booking: Booking }): ReactNode {
  const { t } = useWords();
  const history = useBookings({ role: 'host', tab: 'past', guestId: booking.guestId, limit: 4 });
  return (
    <Section title={t('booking.history')}>
      <Loaded query={history} rows={1} height={64}>
        {(past) => {
          const others = past.filter(({ id }) => id !== booking.id);
          return others.length > 0 ? (
            <BookingLinks bookings={others} />
          ) : (
            <Hint>{t('booking.noHistory')}</Hint>
          );
        }}
      </Loaded>
      <ShowMore query={history} />
    </Section>
  );
}
