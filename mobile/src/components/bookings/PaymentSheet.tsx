import type { Booking } from '@saleta/core/contracts/bookings';
import { type ReactNode, useState } from 'react';
import { usePayment } from '../../hooks/payments';
import { useWords } from '../../i18n/use-words';
import { Sheet } from '../chrome/Sheet';
import { toast } from '../chrome/Toast';
import { Clock } from '../ui/icons';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Fact, Line } from '../ui/Row';
import { useTimeLeft } from './time-left';

export function PaymentSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose: () => void;
}): ReactNode {
  const { t, f } = useWords();
  const { intent, Form, confirm } = usePayment(booking.id);
  const [failure, setFailure] = useState<'declined' | 'failed'>();
  const timeLeft = useTimeLeft(booking);

  async function settle(intentId: string): Promise<void> {
    const status = await confirm(intentId);
    if (status !== 'succeeded') return setFailure(status);
    toast(t('payment.succeeded'));
    onClose();
  }

  return (
    <Sheet title={t('payment.title')} onClose={onClose} dirty>
      <Loaded query={intent} rows={3}>
        {(opened) => (
          <>
            <Line strong label={booking.spaceTitle} value={f.money(opened.amount)} />
            <Fact icon={Clock} color="warn">
              {timeLeft}
            </Fact>
            {failure && <Notice tone="danger" text={t(`payment.${failure}`)} />}
            {Form && (
              <Form
                intent={opened}
                payLabel={t('review.pay', { amount: f.money(opened.amount) })}
                onPresented={() => settle(opened.id)}
              />
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
