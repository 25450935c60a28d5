import type { Side } from '@saleta/core/booking/status';
import { sumOf } from '@saleta/core/collections';
import type { Booking } from '@saleta/core/contracts/bookings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSeries } from '../../hooks/bookings';
import { useWords } from '../../i18n/use-words';
import { bookAgainLink } from '../../lib/booking-links';
import { Button } from '../ui/Button';
import { Group, Section } from '../ui/Card';
import { Repeat } from '../ui/icons';
import { Loaded } from '../ui/Loaded';
import { Row } from '../ui/Row';
import { Hint, Text } from '../ui/Text';
import { hostAmount } from './BookingRow';
import { StatusBadge } from './StatusBadge';

export function SeriesDates({
  booking,
  seriesId,
  side,
}: {
  booking: Booking;
  seriesId: string;
  side: Side;
}): ReactNode {
  const { t, f } = useWords();
  return (
    <Section title={t('picker.dates')}>
      <Loaded query={useSeries(seriesId)} rows={1}>
        {({ bookings, total, nextDate, extendFrom }) => (
          <>
            <Group>
              {bookings.map((date) => (
                <Row
                  key={date.id}
                  title={f.date(date.date)}
                  onPress={
                    date.id === booking.id
                      ? undefined
                      : () => router.replace(`/bookings/${date.id}`)
                  }
                >
                  {booking.paidAt ? (
                    <StatusBadge status={date.status} />
                  ) : (
                    <Hint>{f.money(side === 'host' ? date.subtotal : date.total)}</Hint>
                  )}
                </Row>
              ))}
              <Row title={t(side === 'host' ? 'booking.seriesEarnings' : 'booking.seriesTotal')}>
                <Text variant="heading">
                  {f.money(side === 'host' ? sumOf(bookings, hostAmount) : total)}
                </Text>
              </Row>
            </Group>
            {side === 'guest' && booking.paidAt !== null && (
              <>
                <Button
                  kind="secondary"
                  icon={Repeat}
                  label={t('booking.extend')}
                  disabled={extendFrom !== null}
                  onPress={() => router.push(bookAgainLink(booking, nextDate))}
                />
                {extendFrom !== null && (
                  <Hint className="text-center">
                    {t('booking.extendFrom', { date: f.dateInline(extendFrom) })}
                  </Hint>
                )}
              </>
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
