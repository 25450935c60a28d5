import { isHold } from '@saleta/core/booking/status';
import type { Booking, BookingRef } from '@saleta/core/contracts/bookings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { useUserId } from '../../stores/session';
import { Thumbnail } from '../spaces/Photo';
import { ZoneNote } from '../spaces/ZoneNote';
import { Avatar } from '../ui/Avatar';
import { Group } from '../ui/Card';
import { Clock, Repeat } from '../ui/icons';
import { Fact, Row } from '../ui/Row';
import { Hint, Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { StatusBadge } from './StatusBadge';
import { useTimeLeft } from './time-left';

const TimeLeft = ({ booking }: { booking: Booking }): ReactNode => (
  <Fact icon={Clock} color="warn">
    {useTimeLeft(booking)}
  </Fact>
);

/** A series that was never paid moves as one, so one row stands for all its dates. */
export const standsForSeries = (booking: Booking): boolean =>
  booking.series !== null && booking.paidAt === null;

/** What the host gets, or would get if the hold were paid. */
export const hostAmount = (booking: Booking): number =>
  isHold(booking.status) ? booking.subtotal : booking.earned + booking.upcoming;

/** A booking as its viewer cares about it. `amount` replaces the figure that it would show. */
export function BookingRow({ booking, amount }: { booking: Booking; amount?: number }): ReactNode {
  const { t, f } = useWords();
  const hosted = useUserId() === booking.hostId;
  const { series } = booking;
  const whole = standsForSeries(booking) ? series : null;
  const shown =
    amount ??
    (hosted
      ? whole && isHold(booking.status)
        ? whole.subtotal
        : hostAmount(booking)
      : (whole ?? booking).total);
  return (
    <Touch
      role="link"
      onPress={() => router.push(`/bookings/${booking.id}`)}
      className="flex-row gap-3 py-3"
    >
      {hosted ? <Avatar person={booking.guest} /> : <Thumbnail photo={booking.spacePhoto} />}
      <View className="flex-1 gap-0.5">
        <Text variant="heading" numberOfLines={1}>
          {hosted ? f.name(booking.guest) : booking.spaceTitle}
        </Text>
        {hosted && <Hint numberOfLines={1}>{booking.spaceTitle}</Hint>}
        <Hint>{f.when(booking)}</Hint>
        <ZoneNote {...booking} />
        {series && (
          <Fact
            icon={Repeat}
          >{`${t(`picker.every${series.everyWeeks}`)} · ${whole ? t('common.dates', series) : t('booking.position', series)}`}</Fact>
        )}
        {isHold(booking.status) && <TimeLeft booking={booking} />}
        <View className="flex-row flex-wrap items-center justify-between gap-1 pt-1">
          <StatusBadge status={booking.status} />
          {shown > 0 && <Text variant="heading">{f.money(shown)}</Text>}
        </View>
      </View>
    </Touch>
  );
}

export const BookingRows = ({ bookings }: { bookings: Booking[] }): ReactNode => (
  <Group>
    {bookings.map((booking) => (
      <BookingRow key={booking.id} booking={booking} />
    ))}
  </Group>
);

/** Links to the bookings that a refusal or a warning names. */
export function BookingLinks({ bookings }: { bookings: BookingRef[] }): ReactNode {
  const { f } = useWords();
  return (
    <Group>
      {bookings.map((booking) => (
        <Row
          key={booking.id}
          title={f.when(booking)}
          detail={booking.spaceTitle}
          onPress={() => router.push(`/bookings/${booking.id}`)}
        />
      ))}
    </Group>
  );
}
