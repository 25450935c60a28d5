import { integers } from '@saleta/core/collections';
import { addDays } from '@saleta/core/time/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Picking } from '../../hooks/picker';
import { useWords } from '../../i18n/use-words';
import { Chip } from '../ui/Chip';
import { Repeat } from '../ui/icons';
import { Segmented } from '../ui/Segmented';
import { Stepper } from '../ui/Stepper';
import { Hint } from '../ui/Text';

export function RepeatChip({ repeat, mostDates, wish }: Picking): ReactNode {
  const { t } = useWords();
  return (
    mostDates(1) > 1 && (
      <Chip
        icon={Repeat}
        label={t('picker.repeat')}
        selected={repeat !== null}
        onPress={() => wish({ everyWeeks: repeat ? undefined : 1 })}
      />
    )
  );
}

export function RepeatChoice({ date, repeat, mostDates, wish }: Picking): ReactNode {
  const { t, f } = useWords();
  if (!date || !repeat) return null;
  return (
    <View className="mt-2 gap-1 rounded-card bg-page p-3">
      <Segmented
        options={([1, 2] as const).filter((weeks) => mostDates(weeks) > 1)}
        value={repeat.everyWeeks}
        labelOf={(weeks) => t(`picker.every${weeks}`)}
        onChange={(everyWeeks) => wish({ everyWeeks })}
      />
      <Stepper
        label={t('picker.dates')}
        value={repeat.count}
        steps={integers(2, mostDates(repeat.everyWeeks))}
        onChange={(count) => wish({ count })}
      />
      <Hint variant="caption">
        {t('picker.until', {
          date: f.dateInline(addDays(date, 7 * repeat.everyWeeks * (repeat.count - 1))),
        })}
      </Hint>
    </View>
  );
}
