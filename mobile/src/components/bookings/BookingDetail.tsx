import type { Booking } from '@saleta/core/contracts/bookings';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWords } from '../../i18n/use-words';
import { bookAgainLink } from '../../lib/booking-links';
import { useUserId } from '../../stores/session';
import { Screen } from '../chrome/Screen';
import { CancellationTerms } from '../review/CancellationTerms';
import { Button } from '../ui/Button';
import { Clock } from '../ui/icons';
import { Notice } from '../ui/Notice';
import {
  AcceptedTexts,
  type BookingProps,
  MoneySection,
  PeopleAndPlace,
  WhenCard,
} from './BookingSections';
import { CancelSheet } from './CancelSheet';
import { GuestHistory } from './GuestHistory';
import { PaymentSheet } from './PaymentSheet';
import { RequestAnswer } from './RequestAnswer';
import { SeriesDates } from './SeriesDates';
import { useTimeLeft } from './time-left';
import { Timeline } from './Timeline';

function Waiting({
  booking,
  side,
  status,
}: BookingProps & { status: 'pending' | 'awaiting_payment' }): ReactNode {
  const { t } = useWords();
  return (
    <Notice
      tone="warn"
      icon={Clock}
      title={useTimeLeft(booking)}
      text={t(`booking.waiting.${side}.${status}`)}
    />
  );
}

/** One screen for both sides of a booking. */
export function BookingDetail({
  booking,
  payNow,
}: {
  booking: Booking;
  payNow: boolean;
}): ReactNode {
  const { t, f } = useWords();
  const side = useUserId() === booking.hostId ? 'host' : 'guest';
  const [sheet, setSheet] = useState<'pay' | 'cancel' | undefined>(payNow ? 'pay' : undefined);
  const close = (): void => setSheet(undefined);
  const { status, seriesId } = booking;
  const props = { booking, side } as const;
  const payable = side === 'guest' && status === 'awaiting_payment';

  function mainAction(): ReactNode {
    if (side === 'host') return status === 'pending' && <RequestAnswer booking={booking} />;
    if (payable)
      return (
        <Button
          label={t('review.pay', { amount: f.money((booking.series ?? booking).total) })}
          needsNetwork
          onPress={() => setSheet('pay')}
        />
      );
    return (
      status !== 'pending' &&
      status !== 'confirmed' && (
        <Button
          label={t('booking.bookAgain')}
          onPress={() =>
            router.push(
              bookAgainLink(booking.paidAt ? { ...booking, series: null } : booking, booking.date),
            )
          }
        />
      )
    );
  }

  return (
    <Screen title={t('booking.title')} footer={mainAction()}>
      <WhenCard {...props} />
      {(status === 'pending' || status === 'awaiting_payment') && (
        <Waiting {...props} status={status} />
      )}
      {status === 'expired' && <Notice text={t('booking.expiredNote')} />}
      {booking.cancelReason !== null && (
        <Notice title={t('booking.reason')} text={booking.cancelReason} />
      )}
      <PeopleAndPlace {...props} />
      <MoneySection {...props} />
      {booking.canCancel && side === 'guest' && status === 'confirmed' && (
        <CancellationTerms freeUntil={booking.freeCancellationUntil} />
      )}
      {booking.canCancel && !(side === 'host' && status === 'pending') && (
        <Button
          kind="secondary"
          label={t('booking.cancel')}
          needsNetwork
          onPress={() => setSheet('cancel')}
        />
      )}
      {seriesId !== null && <SeriesDates {...props} seriesId={seriesId} />}
      <Timeline booking={booking} />
      {side === 'host' && <GuestHistory booking={booking} />}
      <AcceptedTexts {...props} />
      {sheet === 'pay' && payable && <PaymentSheet booking={booking} onClose={close} />}
      {sheet === 'cancel' && booking.canCancel && <CancelSheet {...props} onClose={close} />}
    </Screen>
  );
}
