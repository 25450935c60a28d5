import { sumOf } from '@saleta/core/collections';
import type { ReactNode } from 'react';
import type { Repeat } from '../../hooks/availability';
import { useWords } from '../../i18n/use-words';
import { Badge } from '../ui/Badge';
import { Card, Group } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Line } from '../ui/Row';
import { Text } from '../ui/Text';
import { Checkbox } from '../ui/Toggle';
import { type OfferProps, OfferSummary } from './OfferSummary';
import { GuestTotals } from './PriceLines';

export function SeriesOffer({
  space,
  order: { preview, chosenDates, toggleDate, total },
  repeat,
}: OfferProps & { repeat: Repeat }): ReactNode {
  const { t, f } = useWords();
  const sum = (key: 'discount' | 'subtotal' | 'fee'): number =>
    sumOf(chosenDates, (date) => date[key]);
  return (
    <Loaded query={preview} rows={2} height={180}>
      {({ dates }) => (
        <>
          <OfferSummary
            space={space}
            slot={chosenDates[0]}
            day={`${f.date(dates[0]?.date ?? space.today, 'weekday')} · ${t(`picker.every${repeat.everyWeeks}`)}`}
          />
          <Group>
            {dates.map((date) => (
              <Checkbox
                key={date.start}
                label={
                  date.available && f.times(date) !== f.times(chosenDates[0] ?? date)
                    ? f.when(date)
                    : f.date(date.date)
                }
                detail={
                  date.holiday ??
                  (date.available && !date.freeCancellationUntil
                    ? t('review.noFreeCancellation')
                    : undefined)
                }
                value={chosenDates.includes(date)}
                disabled={!date.available}
                onChange={() => toggleDate(date)}
              >
                {date.reason ? (
                  <Badge
                    tone={date.reason === 'taken' ? 'danger' : 'muted'}
                    label={t(`picker.reason.${date.reason}`)}
                  />
                ) : (
                  <Text variant="label">{f.money(date.total)}</Text>
                )}
              </Checkbox>
            ))}
          </Group>
          <Card>
            <Line
              label={t('common.dates', { count: chosenDates.length })}
              value={f.money(sum('subtotal') + sum('discount'))}
            />
            <GuestTotals discount={sum('discount')} fee={sum('fee')} total={total} />
          </Card>
          <Notice tone="good" text={t('review.seriesCancellation')} />
        </>
      )}
    </Loaded>
  );
}
