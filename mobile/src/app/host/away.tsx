import { closuresApi } from '@saleta/core/contracts/closures';
import { type ReactNode, useState } from 'react';
import { BookingLinks } from '../../components/bookings/BookingRow';
import { Screen } from '../../components/chrome/Screen';
import { toast } from '../../components/chrome/Toast';
import { Button } from '../../components/ui/Button';
import { Card, Section } from '../../components/ui/Card';
import { Loaded } from '../../components/ui/Loaded';
import { DateRangeFields } from '../../components/ui/RangeFields';
import { Hint } from '../../components/ui/Text';
import { useAddTimeAway, useRemoveTimeAway, useTimeAway } from '../../hooks/closures';
import { useSchemaForm } from '../../hooks/form';
import { deviceToday } from '../../i18n/formats';
import { useWords } from '../../i18n/use-words';

export default function Away(): ReactNode {
  const { t, f } = useWords();
  const [today] = useState(deviceToday);
  const add = useAddTimeAway();
  const remove = useRemoveTimeAway();
  const form = useSchemaForm(closuresApi.addAway.body, { fromDate: today, toDate: today });
  return (
    <Screen title={t('away.title')}>
      <Card className="gap-4 p-4">
        <Hint>{t('away.body')}</Hint>
        <DateRangeFields from={form.field('fromDate')} to={form.field('toDate')} min={today} />
        <Button
          label={t('away.close')}
          needsNetwork
          onPress={form.submit((body) => add({ body }).then(() => toast(t('away.closed'))))}
        />
      </Card>
      <Loaded query={useTimeAway()} rows={1}>
        {(periods) =>
          periods.map(({ id, fromDate, toDate, bookings }) => (
            <Section
              key={id}
              title={f.dates(fromDate, toDate)}
              hint={t(bookings.length > 0 ? 'away.standing' : 'away.noneStanding')}
              aside={
                <Button
                  kind="link"
                  label={t('away.undo')}
                  needsNetwork
                  onPress={() => remove({ params: { id } }).then(() => toast(t('away.undone')))}
                />
              }
            >
              <BookingLinks bookings={bookings} />
            </Section>
          ))
        }
      </Loaded>
    </Screen>
  );
}
