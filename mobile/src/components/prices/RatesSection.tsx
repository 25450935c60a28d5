import type { Rate } from '@saleta/core/contracts/schedule';
import type { Space } from '@saleta/core/contracts/spaces';
import { LIMITS } from '@saleta/core/limits';
import { unitsOnSale } from '@saleta/core/pricing/price';
import { type ReactNode, useState } from 'react';
import { useWords } from '../../i18n/use-words';
import { Button } from '../ui/Button';
import { Group, Section } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { Plus } from '../ui/icons';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { type PriceForm, withItem } from './price-form';
import { RateSheet } from './RateSheet';

export function RatesSection({ form, draft }: { form: PriceForm; draft: Space }): ReactNode {
  const { t, f } = useWords();
  const [editing, setEditing] = useState<number>();
  const { value: rates, onChange, error } = form.field('rates');

  const whenOf = ({ weekdays, fromDate, toDate, from, to }: Rate): string =>
    [
      fromDate && toDate && f.dates(fromDate, toDate),
      weekdays ? f.weekdays(weekdays) : !fromDate && t('rates.everyDay'),
      (from ?? to) && `${from ?? '00:00'}–${to ?? '24:00'}`,
    ]
      .filter(Boolean)
      .join(' · ');

  function put(index: number, rate: Rate | null): void {
    onChange(withItem(rates, index, rate));
    setEditing(undefined);
  }

  return (
    <Section title={t('rates.title')} hint={t('rates.hint')}>
      <Group>
        {rates.map((rate, index) => (
          <Row
            key={index}
            title={rate.shiftName ?? t(`unit.${rate.unit}`)}
            detail={whenOf(rate)}
            onPress={() => setEditing(index)}
          >
            <Text variant="label">{f.money(rate.price)}</Text>
          </Row>
        ))}
      </Group>
      <FieldError error={error} />
      <Button
        kind="secondary"
        icon={Plus}
        label={t('rates.add')}
        disabled={unitsOnSale(draft).length === 0 || rates.length >= LIMITS.rates}
        onPress={() => setEditing(rates.length)}
      />
      {editing !== undefined && (
        <RateSheet
          draft={draft}
          rate={rates[editing]}
          others={withItem(rates, editing, null)}
          onDone={(rate) => put(editing, rate)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
