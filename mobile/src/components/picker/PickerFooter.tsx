import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useQuote } from '../../hooks/availability';
import { useWords } from '../../i18n/use-words';
import { choiceOf, reviewLink } from '../../lib/booking-links';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Hint, Text } from '../ui/Text';
import type { PickerProps } from './PickerSheet';

export function PickerFooter({
  space,
  picking: { slot, repeat, pickSlot },
}: PickerProps): ReactNode {
  const { t, f } = useWords();
  const cheaper = useQuote(slot?.unit === 'hour' ? choiceOf(space.id, slot) : null).data?.cheaper;
  return (
    <View className="gap-3">
      {slot && cheaper && (
        <View className="flex-row items-center gap-3 rounded-input bg-good-soft py-2 pl-3.5 pr-2">
          <Text variant="label" color="good" className="flex-1">
            {t('picker.cheaper', {
              name: cheaper.shiftName ?? t('picker.wholeDay'),
              times: f.times(cheaper),
              saving: f.price(slot.total - cheaper.total),
            })}
          </Text>
          <Chip label={t('picker.switch')} onPress={() => pickSlot(cheaper)} />
        </View>
      )}
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {slot && (
            <Text variant="title">
              {repeat ? t('common.dates', { count: repeat.count }) : f.money(slot.total)}
            </Text>
          )}
          <Hint variant={slot ? 'caption' : 'detail'}>
            {slot ? f.when(slot) : t('picker.chooseTime')}
          </Hint>
        </View>
        <Button
          label={t('common.continue')}
          needsNetwork
          disabled={!slot}
          onPress={() => slot && router.push(reviewLink(choiceOf(space.id, slot), repeat))}
        />
      </View>
    </View>
  );
}
