import type { SlotView } from '@saleta/core/contracts/availability';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { ZoneNote } from '../spaces/ZoneNote';
import { Section } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Hint, Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import type { PickerProps } from './PickerSheet';
import { RepeatChip, RepeatChoice } from './RepeatChoice';

function SlotButton({
  slot,
  selected,
  stale,
  onPress,
}: {
  slot: SlotView;
  selected: boolean;
  stale: boolean;
  onPress: () => void;
}): ReactNode {
  const { t, f } = useWords();
  const hourly = slot.unit === 'hour';
  const name = hourly
    ? slot.localTime
    : `${slot.shiftName ?? t('picker.wholeDay')} · ${f.times(slot)}`;
  const note = slot.reason ? t(`picker.reason.${slot.reason}`) : f.price(slot.total);
  const ground = selected
    ? 'border-brand bg-brand'
    : slot.available
      ? 'border-outline bg-card'
      : 'border-page bg-page';
  return (
    <View className={`p-1 ${hourly ? 'w-1/4' : 'w-full'}`}>
      <Touch
        role="radio"
        aria-checked={selected}
        aria-label={`${name}, ${note}`}
        disabled={!slot.available || stale}
        onPress={onPress}
        className={`min-h-[52px] items-center rounded-input border ${hourly ? 'justify-center' : 'flex-row justify-between gap-3 px-4'} ${ground}`}
      >
        <Text
          variant={slot.available ? 'heading' : 'body'}
          color={selected ? 'white' : slot.available ? 'ink' : 'muted'}
          className={slot.available ? 'shrink no-underline' : 'shrink line-through'}
        >
          {name}
        </Text>
        <Text
          variant={hourly ? 'caption' : 'label'}
          color={selected ? 'white' : 'muted'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {note}
        </Text>
      </Touch>
    </View>
  );
}

/** Today's past hours would push the free ones out of sight, so only the last two of them are shown. */
function withoutThePast(slots: SlotView[]): SlotView[] {
  return slots.filter((_, index) => slots[index + 2]?.reason !== 'too_soon');
}

export function StartTimes({ space, picking }: PickerProps): ReactNode {
  const { date, slots, slot: chosen, pickSlot } = picking;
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
        {({ slots: offered }) =>
          offered.length === 0 ? (
            <Hint>{t('picker.noneThisDay')}</Hint>
          ) : (
            <View
              role="radiogroup"
              aria-label={t('picker.startTimes')}
              aria-busy={slots.isPlaceholderData}
              className="-mx-1 flex-row flex-wrap pt-1"
            >
              {withoutThePast(offered).map((slot, index) => (
                <SlotButton
                  key={index}
                  slot={slot}
                  selected={slot === chosen}
                  stale={slots.isPlaceholderData}
                  onPress={() => pickSlot(slot)}
                />
              ))}
            </View>
          )
        }
      </Loaded>
    </Section>
  );
}
