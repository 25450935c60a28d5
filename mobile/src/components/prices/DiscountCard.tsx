import { integers } from '@saleta/core/collections';
import type { Prices } from '@saleta/core/contracts/schedule';
import { LIMITS } from '@saleta/core/limits';
import { priceUnits } from '@saleta/core/pricing/price';
import type { ReactNode } from 'react';
import type { FieldProps } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';
import { Group } from '../ui/Card';
import { Stepper } from '../ui/Stepper';
import { Hint } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

const PERCENTS = integers(1, LIMITS.maxDiscountPercent / 5).map((step) => step * 5);

export function DiscountCard({
  draft,
  value: discount,
  onChange,
}: FieldProps<Prices['longBookingDiscount']> & { draft: Prices }): ReactNode {
  const { t, f } = useWords();
  const hours = (count: number): string => t('common.hours', { count });
  const { total, subtotal } = priceUnits(
    { ...draft, rates: [] },
    'hour',
    discount?.fromHours ?? 1,
    null,
    () => 0,
  );
  return (
    <Group>
      <Toggle
        label={t('prices.discount')}
        value={discount !== null}
        onChange={(on) => onChange(on ? { fromHours: 3, percent: 10 } : null)}
      />
      {discount && (
        <Stepper
          label={t('prices.discountFrom')}
          value={discount.fromHours}
          steps={integers(2, LIMITS.maxHours)}
          format={hours}
          onChange={(fromHours) => onChange({ ...discount, fromHours })}
        />
      )}
      {discount && (
        <Stepper
          label={t('prices.discountSize')}
          value={discount.percent}
          steps={PERCENTS}
          format={(percent) => `${percent}%`}
          onChange={(percent) => onChange({ ...discount, percent })}
        />
      )}
      {discount && (
        <Hint className="py-3">
          {t('prices.discountExample', {
            hours: hours(discount.fromHours),
            total: f.money(total),
            subtotal: f.money(subtotal),
          })}
        </Hint>
      )}
    </Group>
  );
}
