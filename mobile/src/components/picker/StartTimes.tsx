import type { SlotView } from '@saleta/core/contracts/availability';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { Picking } from '../../hooks/picker';
import { useWords } from '../../i18n/use-words';
import { ZoneNote } from '../spaces/ZoneNote';
import { Section } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Hint } from '../ui/Text';
import type { PickerProps } from './PickerSheet';
import { RepeatChip, RepeatChoice } from './RepeatChoice';
import { SlotButton } from './SlotButton';

/** Today's past hours would push the free ones out of sight, so only the last two of them are shown. */
function withoutThePast(slots: SlotView[]): SlotView[] {
  return slots.filter((_, index) => slots[index + 2]?.reason !== 'too_soon');
}

function SlotGrid({ offered, picking }: { offered: SlotView[]; picking: Picking }): ReactNode {
  const { t, f } = useWords();
  const stale = picking.slots.isPlaceholderData;
  const pick = useLatestCallback((index: number) => {
    if (offered[index]) picking.pickSlot(offered[index]);
  });
  if (offered.length === 0) return <Hint>{t('picker.noneThisDay')}</Hint>;
  return (
    <View
      role="radiogroup"
      aria-label={t('picker.startTimes')}
      aria-busy={stale}
      className="-mx-1 flex-row flex-wrap pt-1"
    >
      {offered.map((slot, index) => (
        <SlotButton
          key={index}
          index={index}
          hourly={slot.unit === 'hour'}
          name={
            slot.unit === 'hour'
              ? slot.localTime
              : `${slot.shiftName ?? t('picker.wholeDay')} · ${f.times(slot)}`
          }
          note={slot.reason ? t(`picker.reason.${slot.reason}`) : f.price(slot.total)}
          available={slot.available}
          selected={slot === picking.slot}
          stale={stale}
          onPick={pick}
        />
      ))}
    </View>
  );
}

export function StartTimes({ space, picking }: PickerProps): ReactNode {
  const { date, slots } = picking;
  const { t, f } = useWords();
  if (!date) return <Notice text={t('picker.noneThisMonth')} />;
  return (
    <Section title={f.date(date, 'long')} aside={<RepeatChip {...picking} />}>
      <RepeatChoice {...picking} />
      <ZoneNote
        timezone={space.timezone}
        utcOffset={slots.data?.slots.at(-1)?.utcOffset ?? space.utcOffset}
        date={date}
      />
      <Loaded query={slots} rows={2} height={52}>
        {(day) => <SlotGrid offered={withoutThePast(day.slots)} picking={picking} />}
      </Loaded>
    </Section>
  );
}
