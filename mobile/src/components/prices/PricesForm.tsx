import { type ReactNode, useState } from 'react';
import { useSchemaForm } from '../../hooks/form';
import { useUpdateSpace } from '../../hooks/spaces';
import { useWords } from '../../i18n/use-words';
import { optionalPrice } from '../../lib/typed-numbers';
import { FormScreen } from '../chrome/FormScreen';
import type { EditorProps } from '../editor/editor-screen';
import { Card } from '../ui/Card';
import { MoneyField } from '../ui/MoneyField';
import { Hint } from '../ui/Text';
import { DiscountCard } from './DiscountCard';
import { priceForm } from './price-form';
import { RatesSection } from './RatesSection';
import { ShiftsSection } from './ShiftsSection';
import { WeekPreview } from './WeekPreview';

const centsOf = (typed: string): number | null => optionalPrice.safeParse(typed).data ?? null;

export function PricesForm({ space }: EditorProps): ReactNode {
  const { t, f } = useWords();
  const update = useUpdateSpace();
  const { shifts, rates, longBookingDiscount } = space;
  const form = useSchemaForm(priceForm, {
    shifts,
    rates,
    longBookingDiscount,
    priceHour: f.typedMoney(space.priceHour),
    priceShift: f.typedMoney(space.priceShift),
    priceDay: f.typedMoney(space.priceDay),
  });
  // Set when the host widens her hours to make a shift fit.
  const [openingHours, setOpeningHours] = useState<typeof space.openingHours>();
  const typed = form.values;
  const draft = {
    ...space,
    ...typed,
    openingHours: openingHours ?? space.openingHours,
    priceHour: centsOf(typed.priceHour),
    priceShift: centsOf(typed.priceShift),
    priceDay: centsOf(typed.priceDay),
  };

  return (
    <FormScreen
      title={t('editor.prices')}
      subtitle={space.title}
      form={{ ...form, dirty: form.dirty || openingHours !== undefined }}
      onSave={(prices) => update({ params: { id: space.id }, body: { ...prices, openingHours } })}
    >
      <Card>
        <MoneyField label={t('prices.of.hour')} {...form.field('priceHour')} />
        <MoneyField label={t('prices.of.shift')} {...form.field('priceShift')} />
        <MoneyField label={t('prices.of.day')} {...form.field('priceDay')} />
        <Hint variant="caption">{t('prices.blank')}</Hint>
      </Card>
      <ShiftsSection form={form} draft={draft} onHours={setOpeningHours} />
      <RatesSection form={form} draft={draft} />
      {draft.priceHour !== null && (
        <DiscountCard draft={draft} {...form.field('longBookingDiscount')} />
      )}
      <WeekPreview draft={draft} />
    </FormScreen>
  );
}
