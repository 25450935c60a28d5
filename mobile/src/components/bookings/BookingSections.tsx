import type { Side } from '@saleta/core/booking/status';
import type { Booking } from '@saleta/core/contracts/bookings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAddToCalendar } from '../../hooks/bookings';
import { useWords } from '../../i18n/use-words';
import { spaceLink } from '../../lib/booking-links';
import { openDirections } from '../../lib/navigation';
import { openLegalText } from '../review/LegalChecks';
import { DiscountLine, GuestTotals, PriceLines } from '../review/PriceLines';
import { Thumbnail } from '../spaces/Photo';
import { ZoneNote } from '../spaces/ZoneNote';
import { Avatar } from '../ui/Avatar';
import { Card, Divider, Group, Section } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { CalendarPlus, MessageCircle, Navigation, Repeat } from '../ui/icons';
import { Fact, Line, Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { hostAmount } from './BookingRow';
import { StatusBadge } from './StatusBadge';

export interface BookingProps {
  booking: Booking;
  side: Side;
}

export function WhenCard({ booking }: BookingProps): ReactNode {
  const { t, f } = useWords();
  const { series } = booking;
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row">
        <StatusBadge status={booking.status} />
      </View>
      <View>
        <Text variant="display">{f.times(booking)}</Text>
        <Text color="muted">{f.date(booking.date, 'long')}</Text>
      </View>
      {series && (
        <Fact
          icon={Repeat}
        >{`${t(`picker.every${series.everyWeeks}`)} · ${t('booking.position', series)}`}</Fact>
      )}
      <ZoneNote {...booking} />
    </Card>
  );
}

export function PeopleAndPlace({ booking, side }: BookingProps): ReactNode {
  const { t, f } = useWords();
  const addToCalendar = useAddToCalendar(booking);
  const other = side === 'host' ? booking.guest : booking.host;
  return (
    <Group>
      <Row
        lead={<Thumbnail photo={booking.spacePhoto} />}
        title={booking.spaceTitle}
        detail={booking.address}
        onPress={() => router.push(spaceLink(booking.spaceId))}
      />
      <Row
        lead={<Avatar person={other} size={40} />}
        title={f.name(other)}
        detail={t(side === 'host' ? 'booking.guest' : 'space.host')}
      >
        <Chip
          icon={MessageCircle}
          label={t('booking.chat')}
          onPress={() => router.push(`/threads/${booking.threadId}`)}
        />
      </Row>
      {side === 'guest' && (
        <Row
          icon={Navigation}
          title={t('booking.directions')}
          onPress={() => openDirections(booking)}
        />
      )}
      {booking.status === 'confirmed' && (
        <Row icon={CalendarPlus} title={t('booking.addToCalendar')} onPress={addToCalendar} />
      )}
    </Group>
  );
}

export function MoneySection({ booking, side }: BookingProps): ReactNode {
  const { t, f } = useWords();
  return (
    <Section title={t('review.price')}>
      <Card>
        <PriceLines price={booking} />
        {side === 'guest' ? (
          <GuestTotals {...booking} />
        ) : (
          <>
            <DiscountLine discount={booking.discount} />
            <Divider />
            <Line strong label={t('booking.youEarn')} value={f.money(hostAmount(booking))} />
          </>
        )}
        {booking.refundAmount > 0 && (
          <Line label={t('booking.refund')} value={f.money(booking.refundAmount)} color="good" />
        )}
      </Card>
    </Section>
  );
}

export function AcceptedTexts({ booking }: BookingProps): ReactNode {
  const { t } = useWords();
  const accepted = [
    ['terms', booking.termsVersion],
    ['rental_contract', booking.contractVersion],
  ] as const;
  return (
    <Section title={t('booking.accepted')}>
      <Group>
        {accepted.map(([kind, version]) => (
          <Row
            key={kind}
            title={t(`legal.${kind}`)}
            detail={t('legal.version', { version })}
            onPress={() => openLegalText(kind, version)}
          />
        ))}
      </Group>
    </Section>
  );
}
