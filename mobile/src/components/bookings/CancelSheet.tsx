import type { Side } from '@saleta/core/booking/status';
import type { Booking, CancelScope } from '@saleta/core/contracts/bookings';
import { reason } from '@saleta/core/contracts/fields';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useCancelBooking, useCancellation } from '../../hooks/bookings';
import { useSchemaForm } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';
import { Sheet } from '../chrome/Sheet';
import { toast } from '../chrome/Toast';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Segmented } from '../ui/Segmented';
import { TextField } from '../ui/TextField';

const SCHEMAS = { guest: z.object({ reason }), host: z.object({ reason: reason.min(1) }) };

function RefundNotice({
  count,
  paid,
  refund,
}: {
  count: number;
  paid: number;
  refund: number;
}): ReactNode {
  const { t, f } = useWords();
  if (paid === 0)
    return (
      <Notice
        text={[t('booking.unpaidNote'), count > 1 && t('booking.unpaidSeriesNote')]
          .filter(Boolean)
          .join(' ')}
      />
    );
  if (refund === paid)
    return (
      <Notice
        tone="good"
        title={t('booking.fullRefund', { amount: f.money(refund) })}
        text={t('booking.refundNote')}
      />
    );
  return (
    <Notice
      tone="warn"
      title={
        refund > 0
          ? t('booking.partRefund', { amount: f.money(refund), paid: f.money(paid) })
          : t('booking.noRefund')
      }
      text={t('booking.lateNote')}
    />
  );
}

/** States the refund first, and cancels only if the server still agrees with it. */
export function CancelSheet({
  booking,
  side,
  onClose,
}: {
  booking: Booking;
  side: Side;
  onClose: () => void;
}): ReactNode {
  const { t } = useWords();
  const [scope, setScope] = useState<CancelScope>('one');
  const terms = useCancellation(booking.id, scope);
  const cancel = useCancelBooking();
  const form = useSchemaForm(SCHEMAS[side], { reason: '' });

  const submit = form.submit(async (body) => {
    await cancel({
      params: { id: booking.id },
      body: { ...body, scope, expectedRefund: terms.data?.refund },
    }).catch((error: unknown) => {
      void terms.refetch();
      throw error;
    });
    toast(t('booking.cancelledToast'));
    onClose();
  });
  const count = terms.data?.count ?? 1;

  return (
    <Sheet title={t('booking.cancelTitle')} onClose={onClose} dirty={form.dirty}>
      {booking.series &&
        booking.paidAt !== null &&
        booking.series.position < booking.series.count && (
          <Segmented
            options={['one', 'following']}
            value={scope}
            labelOf={(option) => t(`booking.scope.${option}`)}
            onChange={setScope}
          />
        )}
      <Loaded query={terms} rows={1} height={72}>
        {(data) => <RefundNotice {...data} />}
      </Loaded>
      <TextField
        label={t(side === 'host' ? 'booking.reason' : 'booking.optionalReason')}
        hint={side === 'host' ? t('booking.reasonHint') : undefined}
        multiline
        {...form.field('reason')}
      />
      <Button
        kind="danger"
        label={count > 1 ? t('booking.cancelDates', { count }) : t('booking.cancel')}
        needsNetwork
        disabled={!terms.data || terms.isFetching}
        onPress={submit}
      />
      <Button kind="secondary" label={t('booking.keep')} onPress={onClose} />
    </Sheet>
  );
}
