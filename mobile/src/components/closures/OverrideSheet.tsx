import { type DateOverride, dateOverride } from '@saleta/core/contracts/schedule';
import type { ReactNode } from 'react';
import { useRemoveOverride, useSetOverride } from '../../hooks/closures';
import { useSchemaForm } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';
import { Sheet } from '../chrome/Sheet';
import type { EditorProps } from '../editor/editor-screen';
import { PeriodsEditor, USUAL_PERIOD } from '../hours/PeriodsEditor';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { DateField } from '../ui/MomentFields';
import { Hint } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

export function OverrideSheet({
  space: { id, today },
  override,
  onClose,
}: EditorProps & { override: DateOverride | undefined; onClose: () => void }): ReactNode {
  const { t, f } = useWords();
  const set = useSetOverride();
  const remove = useRemoveOverride();
  const form = useSchemaForm(dateOverride, override ?? { date: today, periods: [] });
  const periods = form.field('periods');
  const open = periods.value.length > 0;
  return (
    <Sheet
      title={override ? f.date(override.date, 'long') : t('overrides.one')}
      onClose={onClose}
      dirty={form.dirty}
    >
      {!override && <DateField label={t('common.date')} min={today} {...form.field('date')} />}
      <Toggle
        label={t('overrides.open')}
        value={open}
        onChange={(on) => periods.onChange(on ? [USUAL_PERIOD] : [])}
      />
      {open && (
        <PeriodsEditor
          name={t('overrides.one')}
          periods={periods.value}
          onChange={periods.onChange}
        />
      )}
      <FieldError error={periods.error} />
      <Hint>{t('overrides.bookingsStand')}</Hint>
      <Button
        label={t('common.save')}
        needsNetwork
        onPress={form.submit(({ date, ...body }) =>
          set({ params: { id, date }, body }).then(onClose),
        )}
      />
      {override && (
        <Button
          kind="danger"
          label={t('overrides.remove')}
          needsNetwork
          onPress={() => remove({ params: { id, date: override.date } }).then(onClose)}
        />
      )}
    </Sheet>
  );
}
