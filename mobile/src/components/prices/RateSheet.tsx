import { toggled } from '@saleta/core/collections';
import { onceValid, reports } from '@saleta/core/contracts/fields';
import { type Rate, UNITS, unit, rate as validRate } from '@saleta/core/contracts/schedule';
import type { Space } from '@saleta/core/contracts/spaces';
import { basePrice } from '@saleta/core/pricing/price';
import { ratesCollide } from '@saleta/core/pricing/rates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';
import { requiredPrice } from '../../lib/typed-numbers';
import { Sheet } from '../chrome/Sheet';
import { WEEK } from '../spaces/catalog';
import { Button } from '../ui/Button';
import { Chip, Chips } from '../ui/Chip';
import { Field } from '../ui/Field';
import { MoneyField } from '../ui/MoneyField';
import { DateRangeFields, TimeRangeFields } from '../ui/RangeFields';
import { Segmented } from '../ui/Segmented';
import { Toggle } from '../ui/Toggle';

const text = z.string();

const typedRate = z
  .object({
    unit,
    price: requiredPrice,
    shiftName: text,
    weekdays: z.array(z.number()),
    dated: z.boolean(),
    fromDate: text,
    toDate: text,
    banded: z.boolean(),
    from: text,
    to: text,
  })
  .transform(
    ({ shiftName, weekdays, dated, fromDate, toDate, banded, from, to, ...rate }): Rate => ({
      ...rate,
      ...(rate.unit === 'shift' && { shiftName }),
      ...(weekdays.length < WEEK.length && { weekdays }),
      ...(dated && { fromDate, toDate }),
      ...(rate.unit === 'hour' && banded && { from, to }),
    }),
  )
  .pipe(validRate);

interface Props {
  draft: Space;
  rate: Rate | undefined;
  others: Rate[];
  /** Null removes it. */
  onDone: (rate: Rate | null) => void;
  onClose: () => void;
}

export function RateSheet({ draft, rate, others, onDone, onClose }: Props): ReactNode {
  const { t, f } = useWords();
  const units = UNITS.filter(
    (option) => option === rate?.unit || basePrice(draft, option) !== null,
  );
  const schema = typedRate.refine(
    (edited) => !others.some((other) => ratesCollide(edited, other)),
    { ...reports('rates_overlap', 'weekdays'), ...onceValid },
  );
  const form = useSchemaForm(schema, {
    unit: units[0] ?? 'hour',
    shiftName: draft.shifts[0]?.name ?? '',
    weekdays: WEEK,
    fromDate: draft.today,
    toDate: draft.today,
    from: rate?.to ? '00:00' : '18:00',
    to: rate?.from ? '24:00' : '22:00',
    ...rate,
    price: f.typedMoney(rate?.price),
    dated: Boolean(rate?.fromDate),
    banded: Boolean(rate?.from ?? rate?.to),
  });
  const { values } = form;
  const [shiftName, weekdays] = [form.field('shiftName'), form.field('weekdays')];

  return (
    <Sheet title={t('rates.one')} onClose={onClose} dirty={form.dirty}>
      <Segmented
        options={units}
        labelOf={(option) => t(`unit.${option}`)}
        {...form.field('unit')}
      />
      {values.unit === 'shift' && (
        <Field label={t('shifts.one')} error={shiftName.error}>
          <Chips>
            {draft.shifts.map(({ name }) => (
              <Chip
                key={name}
                label={name}
                selected={name === shiftName.value}
                onPress={() => shiftName.onChange(name)}
              />
            ))}
          </Chips>
        </Field>
      )}
      <MoneyField label={t('prices.price')} {...form.field('price')} />
      <Field label={t('rates.weekdays')} error={weekdays.error}>
        <View className="flex-row gap-0.5">
          {WEEK.map((weekday) => (
            <Chip
              key={weekday}
              narrow
              label={f.weekday(weekday)}
              selected={weekdays.value.includes(weekday)}
              onPress={() => weekdays.onChange(toggled(weekdays.value, weekday))}
            />
          ))}
        </View>
      </Field>
      <View>
        <Toggle label={t('rates.dated')} {...form.field('dated')} />
        {values.dated && (
          <DateRangeFields from={form.field('fromDate')} to={form.field('toDate')} />
        )}
        {values.unit === 'hour' && <Toggle label={t('rates.banded')} {...form.field('banded')} />}
        {values.unit === 'hour' && values.banded && (
          <TimeRangeFields from={form.field('from')} to={form.field('to')} />
        )}
      </View>
      <Button label={t('common.done')} onPress={form.submit(onDone)} />
      {rate && <Button kind="danger" label={t('common.remove')} onPress={() => onDone(null)} />}
    </Sheet>
  );
}
