import { type Booking, bookingsApi } from '@saleta/core/contracts/bookings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useAcceptBooking, useDeclineBooking } from '../../hooks/bookings';
import { useSchemaForm } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';
import { Sheet } from '../chrome/Sheet';
import { toast } from '../chrome/Toast';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function RequestAnswer({ booking: { id, series } }: { booking: Booking }): ReactNode {
  const { t } = useWords();
  const accept = useAcceptBooking();
  const decline = useDeclineBooking();
  const [declining, setDeclining] = useState(false);
  const form = useSchemaForm(bookingsApi.decline.body, { reason: '' });
  const answered = (): void => toast(t('booking.answered'));
  return (
    <>
      {series && series.count > 1 && (
        <Hint variant="caption" className="text-center">
          {t('booking.answerAll', series)}
        </Hint>
      )}
      <View className="flex-row gap-3">
        <Button
          className="flex-1"
          kind="secondary"
          label={t('booking.decline')}
          onPress={() => setDeclining(true)}
        />
        <Button
          className="flex-1"
          label={t('booking.accept')}
          needsNetwork
          onPress={() => accept({ params: { id } }).then(answered)}
        />
      </View>
      {declining && (
        <Sheet
          title={t('booking.declineTitle')}
          onClose={() => setDeclining(false)}
          dirty={form.dirty}
        >
          <TextField
            label={t('booking.reason')}
            hint={t('booking.reasonHint')}
            multiline
            {...form.field('reason')}
          />
          <Button
            kind="danger"
            label={t('booking.declineTitle')}
            needsNetwork
            onPress={form.submit((body) => decline({ params: { id }, body }).then(answered))}
          />
        </Sheet>
      )}
    </>
  );
}
