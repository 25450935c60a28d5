import type { Block } from '@saleta/core/contracts/closures';
import { addDays } from '@saleta/core/time/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAddBlock, useRemoveBlock, useUpdateBlock } from '../../hooks/closures';
import { useSchemaForm } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';
import { useBookingsInTheWay } from '../bookings/in-the-way';
import { Sheet } from '../chrome/Sheet';
import { toast } from '../chrome/Toast';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { DoorOpen } from '../ui/icons';
import { DateField } from '../ui/MomentFields';
import { DateRangeFields, TimeRangeFields } from '../ui/RangeFields';
import { Fact } from '../ui/Row';
import { Segmented } from '../ui/Segmented';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';
import { blockForm, spanOfBlock } from './block-form';

/** A block to edit, or where a new one starts out. */
export interface BlockTarget {
  space: { id: string; title: string };
  block?: Block;
  date: string;
  from?: string;
  to?: string;
}

export function BlockSheet({
  space,
  block,
  date,
  from = '08:00',
  to = '18:00',
  onClose,
}: BlockTarget & { onClose: () => void }): ReactNode {
  const { t, f } = useWords();
  const add = useAddBlock();
  const update = useUpdateBlock();
  const remove = useRemoveBlock();
  const { notice, showIfRefused } = useBookingsInTheWay(t('blocks.inTheWay'));
  const span = block ? spanOfBlock(block) : { fromDate: date, toDate: date, from, to };
  const form = useSchemaForm(blockForm, {
    ...span,
    allDay: span.from === '00:00' && span.to === '24:00',
    weekly: false,
    repeatWeeklyUntil: addDays(date, 12 * 7),
    reason: block?.reason ?? '',
    scope: 'one',
  });
  const params = block && { id: space.id, blockId: block.id };

  const finish = (message: string) => (): void => {
    toast(message);
    onClose();
  };
  const save = form.submit((body) =>
    (params ? update({ params, body }) : add({ params: { id: space.id }, body })).then(
      finish(t('common.saved')),
      showIfRefused,
    ),
  );

  return (
    <Sheet title={t(block ? 'blocks.edit' : 'blocks.add')} onClose={onClose} dirty={form.dirty}>
      <Fact icon={DoorOpen}>{f.title(space)}</Fact>
      {Boolean(block?.repeatWeeklyUntil) && (
        <Segmented
          options={['one', 'all']}
          labelOf={(scope) => t(`blocks.${scope}`)}
          {...form.field('scope')}
        />
      )}
      <DateRangeFields from={form.field('fromDate')} to={form.field('toDate')} />
      {!form.values.allDay && (
        <TimeRangeFields anyMinute from={form.field('from')} to={form.field('to')} />
      )}
      <View className="-my-2">
        <Toggle label={t('blocks.allDay')} {...form.field('allDay')} />
        {!block && <Toggle label={t('blocks.weekly')} {...form.field('weekly')} />}
      </View>
      {form.values.weekly && (
        <DateField
          label={t('blocks.until')}
          min={form.values.fromDate}
          {...form.field('repeatWeeklyUntil')}
        />
      )}
      <TextField
        label={t('booking.optionalReason')}
        hint={t('blocks.reasonHint')}
        {...form.field('reason')}
      />
      {form.values.allDay && <FieldError error={form.field('to').error} />}
      {notice}
      <Button label={t('common.save')} needsNetwork onPress={save} />
      {params && (
        <Button
          kind="danger"
          label={t('common.remove')}
          needsNetwork
          onPress={() =>
            remove({ params, query: { scope: form.values.scope } }).then(
              finish(t('common.removed')),
            )
          }
        />
      )}
    </Sheet>
  );
}
