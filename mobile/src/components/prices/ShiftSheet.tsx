import { reports } from '@saleta/core/contracts/fields';
import { type Shift, shift as validShift, shiftsCollide } from '@saleta/core/contracts/schedule';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';
import { optionalPrice } from '../../lib/typed-numbers';
import { Sheet } from '../chrome/Sheet';
import { Button } from '../ui/Button';
import { MoneyField } from '../ui/MoneyField';
import { TimeRangeFields } from '../ui/RangeFields';
import { TextField } from '../ui/TextField';

const typedShift = z
  .object({ name: z.string(), start: z.string(), end: z.string(), price: optionalPrice })
  .transform((shift): Shift => shift)
  .pipe(validShift);

interface Props {
  shift: Shift | undefined;
  others: Shift[];
  /** Null removes it. */
  onDone: (shift: Shift | null) => void;
  onClose: () => void;
}

export function ShiftSheet({ shift, others, onDone, onClose }: Props): ReactNode {
  const { t, f } = useWords();
  const schema = typedShift.refine(
    (edited) => !others.some((other) => shiftsCollide(edited, other)),
    reports('shift_name_repeated', 'name'),
  );
  const form = useSchemaForm(schema, {
    name: '',
    start: '08:00',
    end: '12:00',
    ...shift,
    price: f.typedMoney(shift?.price),
  });
  return (
    <Sheet title={t('shifts.one')} onClose={onClose} dirty={form.dirty}>
      <TextField label={t('shifts.name')} {...form.field('name')} />
      <TimeRangeFields from={form.field('start')} to={form.field('end')} />
      <MoneyField
        label={t('shifts.ownPrice')}
        hint={t('shifts.ownPriceHint')}
        {...form.field('price')}
      />
      <Button label={t('common.done')} onPress={form.submit(onDone)} />
      {shift && <Button kind="danger" label={t('common.remove')} onPress={() => onDone(null)} />}
    </Sheet>
  );
}
