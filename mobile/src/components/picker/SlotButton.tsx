import { type ReactNode, memo } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

interface Props {
  index: number;
  hourly: boolean;
  name: string;
  /** Its total, or why it can't be booked. */
  note: string;
  available: boolean;
  selected: boolean;
  stale: boolean;
  onPick: (index: number) => void;
}

/** It takes only what it shows, so a change of day redraws just the times that differ. */
export const SlotButton = memo(function SlotButton({
  index,
  hourly,
  name,
  note,
  available,
  selected,
  stale,
  onPick,
}: Props): ReactNode {
  const ground = selected
    ? 'border-brand bg-brand'
    : available
      ? 'border-outline bg-card'
      : 'border-page bg-page';
  return (
    <View className={`p-1 ${hourly ? 'w-1/4' : 'w-full'}`}>
      <Touch
        role="radio"
        aria-checked={selected}
        aria-label={`${name}, ${note}`}
        disabled={!available || stale}
        onPress={() => onPick(index)}
        className={`min-h-[52px] items-center rounded-input border ${hourly ? 'justify-center' : 'flex-row justify-between gap-3 px-4'} ${ground}`}
      >
        <Text
          variant={available ? 'heading' : 'body'}
          color={selected ? 'white' : available ? 'ink' : 'muted'}
          className={available ? 'shrink no-underline' : 'shrink line-through'}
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
});
