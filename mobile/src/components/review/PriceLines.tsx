import type { Quote } from '@saleta/core/contracts/availability';
import { FEE_PERCENT } from '@saleta/core/pricing/price';
import type { ReactNode } from 'react';
import { useWords } from '../../i18n/use-words';
import { Divider } from '../ui/Card';
import { Line } from '../ui/Row';

export function PriceLines({
  price: { lines, unit, shiftName },
}: {
  price: Pick<Quote, 'lines' | 'unit'> & { shiftName?: string | null };
}): ReactNode {
  const { t, f } = useWords();
  return lines.map(({ quantity, unitPrice, amount }, index) => (
    <Line
      key={index}
      label={
        unit === 'hour'
          ? `${t('common.hours', { count: quantity })} × ${f.money(unitPrice)}`
          : (shiftName ?? t('picker.wholeDay'))
      }
      value={f.money(amount)}
    />
  ));
}

export function DiscountLine({ discount }: { discount: number }): ReactNode {
  const { t, f } = useWords();
  return (
    discount > 0 && <Line label={t('review.discount')} value={f.money(-discount)} color="good" />
  );
}

/** From the discount down to what the guest pays. */
export function GuestTotals({
  discount,
  fee,
  total,
}: Pick<Quote, 'discount' | 'fee' | 'total'>): ReactNode {
  const { t, f } = useWords();
  return (
    <>
      <DiscountLine discount={discount} />
      <Line label={t('review.fee', { percent: FEE_PERCENT })} value={f.money(fee)} />
      <Divider />
      <Line strong label={t('review.total')} value={f.money(total)} />
    </>
  );
}
